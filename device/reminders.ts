import { Linking, Platform } from 'react-native';
import notifications, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { PALETTES } from '../src/constants/theme';
import { translatorFor } from '../src/i18n';
import type { Reminders } from '../src/services/reminders';
import { createQueue } from '../src/utils/queue';
import { planReminders, type Reminder } from '../src/utils/reminderPlan';
import { withSystemDialog } from './appState';
import { createReminderData, MIN_LEAD_TIME_MS } from './reminderTimeZone';

const CHANNEL = 'nightly-reminder';

const scheduleNotification = ({ night, at, title, body }: Reminder) =>
  notifications.createTriggerNotification(
    {
      id: night,
      title,
      body,
      data: createReminderData(at),
      android: {
        channelId: CHANNEL,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: PALETTES.light.brand,
        pressAction: { id: 'default', launchActivity: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      // Where Android withholds exact alarms, the library sets an inexact one.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );

const hasPermission = async () => {
  const { authorizationStatus } = await notifications.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifications.isChannelBlocked(CHANNEL))
  );
};

const exactTiming: Reminders['exactTiming'] = {
  isAllowed: async () => {
    const { android } = await notifications.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  },
  openSystemSettings: () => notifications.openAlarmPermissionSettings(),
};

export const createReminders = (now: () => Date): Reminders => {
  const runExclusive = createQueue();
  // A tap only opens the app, but the library expects a handler.
  notifications.onBackgroundEvent(async () => {});

  return {
    hasPermission,
    exactTiming: Platform.OS === 'android' ? exactTiming : undefined,
    requestPermission: async () => {
      await withSystemDialog(() =>
        notifications.requestPermission({ badge: false, carPlay: false }),
      );
      return hasPermission();
    },
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifications.openNotificationSettings()
        : Linking.openSettings(),
    schedule: (time, language, options) =>
      runExclusive(async () => {
        await notifications.createChannel({
          id: CHANNEL,
          name: translatorFor(language).t('reminder.name'),
          importance: AndroidImportance.HIGH,
          sound: 'default',
        });
        await notifications.cancelAllNotifications();
        const from = new Date(now().getTime() + MIN_LEAD_TIME_MS);
        const plan = planReminders(time, language, options, from);
        // Nearest first, so that an app closed midway still has the coming nights.
        for (const reminder of plan) {
          await scheduleNotification(reminder);
        }
      }),
    cancel: () => runExclusive(() => notifications.cancelAllNotifications()),
  };
};
