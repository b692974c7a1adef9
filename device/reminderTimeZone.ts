import notifications, { type TimestampTrigger } from 'react-native-notify-kit';

// The library refuses a time that has passed by the time it receives the trigger.
export const MIN_LEAD_TIME_MS = 1000;

/** The notification `data` from which `moveRemindersToLocalTime` reads a reminder's wall-clock time. */
export const createReminderData = (at: Date) => ({
  localTime: new Date(at.getTime() - at.getTimezoneOffset() * 60_000)
    .toISOString()
    .replace('Z', ''),
});

/**
 * Android's alarms are instants, so TimeZoneReceiver.kt runs this after a time zone change, even
 * while the app is closed. iOS stores wall-clock times, which need no update.
 */
export const moveRemindersToLocalTime = async (now: () => Date) => {
  for (const {
    notification,
    trigger,
  } of await notifications.getTriggerNotifications()) {
    // `now` also clears Hermes's cached time zone, so it must run before `localTime` is parsed.
    const earliestTimestamp = now().getTime() + MIN_LEAD_TIME_MS;
    const localTime = notification.data?.localTime;
    if (typeof localTime !== 'string') {
      continue;
    }
    const timestamp = new Date(localTime).getTime();
    if (timestamp > earliestTimestamp) {
      // The same id replaces the existing alarm.
      await notifications.createTriggerNotification(notification, {
        ...(trigger as TimestampTrigger),
        timestamp,
      });
    } else {
      await notifications.cancelTriggerNotification(notification.id!);
    }
  }
};
