import { createDayOneJson } from '../../support/diaryFiles';
import { downloadExport, pickFile } from '../../support/filePicker';

const JOURNAL = createDayOneJson([
  { creationDate: '2019-09-21T10:00:00Z', photos: [{}, {}] },
  { text: 'word '.repeat(1200) },
  { text: undefined },
]);

export const visitFilesScreens = async ({
  phone,
  visit,
  openHome,
  pressRow,
}) => {
  const previewFile = async contents => {
    await pickFile(phone, contents);
    await phone.page.getByRole('dialog').first().waitFor();
  };
  await openHome();
  await phone.openTab('settings');
  await visit('export', () => pressRow('backup.title'));
  await visit('import-preview', () => previewFile(JOURNAL));
  await phone.press('common.close');
  await visit('restore-preview', async () => {
    const backup = JSON.parse(await downloadExport(phone, 'backup'));
    backup.preferences.dailyGoal += 10;
    backup.entries[0].id = '00000000-0000-4000-8000-000000000001';
    await previewFile(JSON.stringify(backup));
  });
  await phone.press('common.close');
  await visit('refused-file', async () => {
    await pickFile(phone, 'full_date,note\n04/05/2024,Tea');
    await phone.page.getByRole('alert').waitFor();
  });
};
