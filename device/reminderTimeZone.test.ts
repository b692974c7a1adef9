import notifications from 'react-native-notify-kit';
import {
  createReminderData,
  moveRemindersToLocalTime,
} from './reminderTimeZone';

jest.mock('react-native-notify-kit', () => ({
  getTriggerNotifications: jest.fn(),
  createTriggerNotification: jest.fn(),
  cancelTriggerNotification: jest.fn(),
}));

const REMINDER_TIME = new Date(2027, 0, 7, 21, 30);
const NOTIFICATION = {
  id: '2027-01-07',
  data: createReminderData(REMINDER_TIME),
};
// As set five time zones to the west: 21:30 in Istanbul is 02:30 in Kuala Lumpur.
const TRIGGER = {
  timestamp: new Date(2027, 0, 8, 2, 30).getTime(),
  alarmManager: { type: 3 },
};

const moveAtHour = (hour, notification = NOTIFICATION) => {
  notifications.getTriggerNotifications.mockResolvedValue([
    { notification, trigger: TRIGGER },
  ]);
  return moveRemindersToLocalTime(() => new Date(2027, 0, 7, hour));
};

beforeEach(() => jest.clearAllMocks());

test('a reminder moves to its wall-clock time in the new time zone', async () => {
  await moveAtHour(18);
  expect(notifications.createTriggerNotification.mock.calls).toEqual([
    [NOTIFICATION, { ...TRIGGER, timestamp: REMINDER_TIME.getTime() }],
  ]);
});

test('a reminder whose time has passed in the new time zone is cancelled', async () => {
  await moveAtHour(23);
  expect(notifications.cancelTriggerNotification).toHaveBeenCalledWith(
    '2027-01-07',
  );
  expect(notifications.createTriggerNotification).not.toHaveBeenCalled();
});

test('a reminder without a wall-clock time is left alone', async () => {
  await moveAtHour(18, { id: '2027-01-07' });
  expect(notifications.cancelTriggerNotification).not.toHaveBeenCalled();
  expect(notifications.createTriggerNotification).not.toHaveBeenCalled();
});
