export const reminder = {
  name: 'Nightly reminder',
  title: 'Time for muhasabah',
  body: 'Take five minutes to look back on your day.',
  denied: 'Enable in system settings.',
};
