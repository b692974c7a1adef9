import { readFile } from 'node:fs/promises';

/** Exports from the Export screen of a browser phone, and resolves to the file's text. */
export const downloadExport = async (phone, kind) => {
  await phone.page
    .getByRole('radio', { name: phone.t(`backup.${kind}.title`) })
    .click();
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.press('backup.export'),
  ]);
  return readFile(await download.path(), 'utf8');
};

/** The file has no extension, so only `contents` can tell the app what it is. */
export const pickFile = async (phone, contents) => {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.page.getByRole('button', { name: phone.t('backup.restore') }).click(),
  ]);
  await chooser.setFiles({
    name: 'diary',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  });
};
