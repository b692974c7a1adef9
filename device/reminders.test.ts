import { createCalendarSettings } from '../test/support/calendarSettings';

// The library's own JavaScript runs, with its checks, over a stand-in for its native module.
const openOn = os => {
  jest.resetModules();
  const { Linking, Platform, TurboModuleRegistry } = require('react-native');
  Platform.OS = os;
  const { createReminders } = require('./reminders');

  const booked = new Map();
  const system = { authorizationStatus: -1, answer: 1, isBlocked: false };
  const native = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    createChannel: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
    isChannelBlocked: async () => system.isBlocked,
    getNotificationSettings: async () => system,
    requestPermission: async () =>
      Object.assign(system, { authorizationStatus: system.answer }),
    cancelAllNotifications: async () => booked.clear(),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      booked.set(notification.id, { ...notification, ...trigger });
    }),
  };
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation(name =>
      name === 'NotifeeApiModule' ? native : getEnforcing(name),
    );
  const reminders = createReminders(() => new Date());
  return { reminders, booked, system, native, Linking };
};

const createOptions = savedNights => ({
  savedNights,
  calendar: createCalendarSettings('MY'),
});

const at = localTime => new Date(localTime).getTime();

beforeEach(() => jest.useFakeTimers({ now: at('2027-03-01T20:00') }));

describe.each(['android', 'ios'])('on %s', os => {
  test('a night saved at 20:00 is silent, and the next 60 are booked', async () => {
    const { reminders, booked } = openOn(os);
    await reminders.schedule('21:30', 'en', createOptions([]));
    expect(booked.get('2027-03-01').timestamp).toBe(at('2027-03-01T21:30'));

    await reminders.schedule('21:30', 'en', createOptions(['2027-03-01']));
    expect(booked.size).toBe(60);
    expect([...booked.values()][0]).toMatchObject({
      title: 'Time for muhasabah',
      timestamp: at('2027-03-02T21:30'),
    });
  });

  test('overlapping calls end in the state of the last', async () => {
    const { reminders, booked } = openOn(os);
    await Promise.all([
      reminders.schedule('21:30', 'en', createOptions([])),
      reminders.cancel(),
    ]);
    expect(booked.size).toBe(0);

    await Promise.all([
      reminders.schedule('21:30', 'en', createOptions([])),
      reminders.cancel(),
      reminders.schedule('22:15', 'en', createOptions(['2027-03-01'])),
    ]);
    expect(
      [...booked.values()].map(({ timestamp }) =>
        new Date(timestamp).getHours(),
      ),
    ).toEqual(Array(60).fill(22));
  });

  test('a failed plan is reported, and the next one still runs', async () => {
    const { reminders, booked, native } = openOn(os);
    native.createTriggerNotification.mockRejectedValueOnce(new Error('full'));
    await expect(
      reminders.schedule('21:30', 'en', createOptions([])),
    ).rejects.toThrow('full');
    await reminders.schedule('21:30', 'en', createOptions([]));
    expect(booked.size).toBe(60);
  });

  test('a time that passes while planning costs no later night', async () => {
    const { reminders, booked } = openOn(os);
    jest.setSystemTime(at('2027-03-01T21:30') - 1);
    jest.spyOn(Date, 'now').mockReturnValue(at('2027-03-01T21:30') + 5);
    await reminders.schedule('21:30', 'en', createOptions([]));
    expect(booked.size).toBe(60);
  });

  test.each([
    [1, true],
    [0, false],
  ])(
    'the answer %i to the request is permission: %s',
    async (answer, isGiven) => {
      const { reminders, system } = openOn(os);
      system.answer = answer;
      expect(await reminders.hasPermission()).toBe(false);
      expect(await reminders.requestPermission()).toBe(isGiven);
    },
  );
});

test('on Android a reminder wakes the phone, opens the app and names its channel in the language', async () => {
  const { reminders, booked, native } = openOn('android');
  const { AlarmType } = require('react-native-notify-kit');
  await reminders.schedule('21:30', 'ar', createOptions([]));

  const [[channel]] = native.createChannel.mock.calls;
  expect(channel.name).toMatch(/^[\u0600-\u06FF ]+$/);
  expect(booked.get('2027-03-01')).toMatchObject({
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    android: {
      channelId: channel.id,
      pressAction: { launchActivity: 'default' },
    },
  });
});

test('on Android a blocked channel counts as no permission', async () => {
  const { reminders, system } = openOn('android');
  system.isBlocked = true;
  expect(await reminders.requestPermission()).toBe(false);
});

test('each platform opens its own settings page', async () => {
  const android = openOn('android');
  await android.reminders.openSystemSettings();
  expect(android.native.openNotificationSettings).toHaveBeenCalled();

  const ios = openOn('ios');
  await ios.reminders.openSystemSettings();
  expect(ios.Linking.openSettings).toHaveBeenCalled();
});

test('only Android asks the user to allow exact timing', async () => {
  const { reminders, system } = openOn('android');
  system.android = { alarm: 0 };
  expect(await reminders.exactTiming.isAllowed()).toBe(false);
  system.android = { alarm: 1 };
  expect(await reminders.exactTiming.isAllowed()).toBe(true);
  expect(openOn('ios').reminders.exactTiming).toBeUndefined();
});
