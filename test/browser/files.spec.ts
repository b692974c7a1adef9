import { readFile } from 'node:fs/promises';
import { expect, pastNights, test } from './fixtures';
import { describeLanguages, findControl } from './languages';

describeLanguages(({ language, openApp }) => {
  test('a backup restores on another phone, and a text export is told apart from it', async ({
    phone,
    secondPhone,
    page,
  }) => {
    const openExport = async (device, contents) => {
      await openApp(device, contents);
      await device.openTab('settings');
      await findControl(device, 'button', 'backup.title').click();
    };
    const download = async kind => {
      await findControl(phone, 'radio', `backup.${kind}.title`).click();
      const [file] = await Promise.all([
        page.waitForEvent('download'),
        phone.press('backup.export'),
      ]);
      return file.path();
    };
    const pick = async path => {
      const chooser = secondPhone.page.waitForEvent('filechooser');
      await findControl(secondPhone, 'button', 'backup.restore').click();
      await (await chooser).setFiles(path);
    };

    const entries = pastNights(3, language);
    await openExport(phone, { entries });
    const [text, backup] = [await download('text'), await download('backup')];
    expect(await readFile(text, 'utf8')).toContain(entries[2].body);

    await openExport(secondPhone, {});
    await pick(text);
    await expect(
      secondPhone.text(phone.t('backup.problems.foreign')),
    ).toBeVisible();
    await pick(backup);
    await expect(
      secondPhone.text(
        phone
          .t('backup.preview', { added: 3, updated: 0, kept: 0 })
          .split('\n')[0],
      ),
    ).toBeVisible();
    await secondPhone.press('backup.confirm');
    await pick(backup);
    await expect(secondPhone.text(phone.t('backup.nothingNew'))).toBeVisible();
    await secondPhone.relaunch();
    await expect(
      secondPhone.text(phone.t('home.streak', { count: 3 })),
    ).toBeVisible();
  });
});
