import { createDayOneJson, createZip } from '../support/diaryFiles';
import { downloadExport, pickFile } from '../support/filePicker';
import { expect, pastNights, test } from './fixtures';
import { findControl } from './languages';

const openExportScreen = async phone => {
  await phone.openTab('settings');
  await findControl(phone, 'button', 'backup.title').click();
};

test('a backup brings the streak to another phone, and its name when asked', async ({
  phone,
  secondPhone,
}) => {
  await phone.open({
    entries: pastNights(3),
    profile: { displayName: 'Maryam' },
  });
  await openExportScreen(phone);
  const backup = await downloadExport(phone, 'backup');

  await secondPhone.open({});
  await openExportScreen(secondPhone);
  await pickFile(secondPhone, backup);
  const settings = findControl(
    secondPhone,
    'switch',
    'backup.choices.preferences',
  );
  await expect(settings).not.toBeChecked();
  await settings.click();
  await secondPhone.press('backup.confirm');
  await expect(secondPhone.text(phone.t('backup.restored'))).toBeVisible();

  await secondPhone.relaunch();
  await expect(secondPhone.text('Maryam')).toBeVisible();
  await expect(
    secondPhone.text(phone.t('home.streak', { count: 3 })),
  ).toBeVisible();
});

test('a text export is readable, and is told apart from a backup', async ({
  phone,
}) => {
  const entries = pastNights(3);
  await phone.open({ entries });
  await openExportScreen(phone);
  const text = await downloadExport(phone, 'text');
  expect(text).toContain(entries[2].body);
  await pickFile(phone, text);
  await expect(phone.page.getByRole('alert')).toContainText(
    phone.t('backup.problems.foreign'),
  );
});

test('a Day One zip is previewed, imported once and shown in the diary', async ({
  phone,
}) => {
  const zip = createZip({
    'Journal.json': createDayOneJson([
      {
        creationDate: '2024-04-17T23:00:00Z',
        text: 'A **late** walk\\.',
        photos: [{}],
      },
    ]),
  });
  await phone.open({});
  await openExportScreen(phone);
  await pickFile(phone, zip);
  await expect(phone.text('18 April 2024')).toBeVisible();
  await expect(
    phone.text(phone.t('backup.import.omissions.media')),
  ).toBeVisible();
  await phone.press('backup.import.confirm');
  await expect(phone.text(phone.t('backup.import.done'))).toBeVisible();

  await pickFile(phone, zip);
  await expect(phone.text(phone.t('backup.import.nothingNew'))).toBeVisible();
  await phone.relaunch();
  await phone.openTab('diary');
  await expect(phone.text('A late walk.')).toBeVisible();
});
