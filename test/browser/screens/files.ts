export const visitFilesScreens = async ({
  phone,
  visit,
  openHome,
  pressRow,
}) => {
  await openHome();
  await phone.openTab('settings');
  await visit('export', () => pressRow('backup.title'));
};
