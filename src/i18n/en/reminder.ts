export const reminder = {
  name: 'Nightly reminder',
  title: 'Time for muhasabah',
  body: 'Take five minutes to look back on your day.',
  denied: 'Enable in system settings.',
  exact: 'Remind me on the minute',
  exactText: 'Allow “Alarms & reminders”, or it may come up to an hour late.',
};
