export const reminder = {
  name: 'Nightly reminder',
  title: 'Time for muhasabah',
  body: 'Take five minutes to look back on your day.',
  tomorrowNight: 'Tomorrow night',
  blocked: 'Notifications are off',
  blockedText: 'Allow them to get your nightly reminder.',
  denied: 'Enable in system settings.',
  exact: 'Remind me on the minute',
  exactText: 'Allow “Alarms & reminders”, or it may come up to an hour late.',
};
