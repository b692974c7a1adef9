import { FileError } from '@muhasabah/core';
import { strToU8, zipSync } from 'fflate';
import {
  createDaylioCsv,
  createDayOneJson,
  createJourneyJson,
  createZip,
} from '../../../test/support/diaryFiles';
import { toPickedFile } from '../../../test/support/fileActions';
import { readDiaryFile } from './diaryFile';

const JOURNAL = createDayOneJson([{ text: 'صليت 🌙' }]);
const BACKUP = '{"format":"muhasabah-diary-backup","version":2,"entries":[]}';
const CSV = createDaylioCsv([{ note: 'Çay içtik' }]);

const readFile = async file => {
  const { format, items } = await readDiaryFile(file, async () => {});
  return { kind: format.kind, items: [...items.readBatches()].flat() };
};
const readContents = contents => readFile(toPickedFile(contents));

/** A zip of `JOURNAL` whose directory record has `value` in the 32-bit field at `offset`. */
const patchMemberRecord = (offset, value) => {
  const zip = Buffer.from(createZip({ 'Journal.json': JOURNAL }));
  zip.writeUInt32LE(value, zip.indexOf('PK\x01\x02') + offset);
  return zip;
};
const [FLAGS_OFFSET, SIZE_OFFSET] = [8, 24];

test.each([
  ['backup', BACKUP],
  ['backup', '{"entries":[],"version":1,"format":"muhasabah-diary-backup"}'],
  ['dayOne', JOURNAL],
  ['journey', createJourneyJson()],
  ['daylio', CSV],
])('a %s file is told by its content, zipped or not', async (kind, text) => {
  const contents = await readContents(text);
  expect(contents.kind).toBe(kind);
  expect(await readContents(createZip({ 'export/a.JSON': text }))).toEqual(
    contents,
  );
  expect(
    await readContents(zipSync({ 'a.csv': strToU8(text) }, { level: 0 })),
  ).toEqual(contents);
});

test('every journal of a zip is read, and no other member', async () => {
  const { items } = await readContents(
    createZip({
      'Journal.json': JOURNAL,
      '__MACOSX/._Journal.json': '\0\x05\x16\x07',
      'settings.json': '{"theme":"dark"}',
      'photos/a.jpeg': JOURNAL,
      'سفر.json': createDayOneJson([{ text: 'Umrah' }]),
    }),
  );
  expect(items.map(({ text }) => text)).toEqual(['صليت 🌙', 'Umrah']);
});

test.each([0, 1, 2, 3])(
  'a character that crosses a chunk at offset %i is kept',
  async offset => {
    const text = 'a'.repeat(offset) + '🌙'.repeat(20_000);
    const { items } = await readContents(createDayOneJson([{ text }]));
    expect(items[0].text === text).toBe(true);
  },
);

test('less than 100 kB of a 1 GB zip of photos is read', async () => {
  const gapBytes = 1_000_000_000;
  const zip = Buffer.from(createZip({ 'Journal.json': JOURNAL }));
  const directoryStart = zip.indexOf('PK\x01\x02');
  zip.writeUInt32LE(directoryStart + gapBytes, zip.length - 6);
  const getByte = position =>
    position < directoryStart ? zip[position] : (zip[position - gapBytes] ?? 0);
  let readByteCount = 0;
  const { items } = await readFile({
    byteCount: zip.length + gapBytes,
    readBytes: async (position, length) => {
      readByteCount += length;
      return Uint8Array.from({ length }, (_, index) =>
        getByte(position + index),
      );
    },
  });
  expect(items).toHaveLength(1);
  expect(readByteCount).toBeLessThan(100_000);
});

test('a zip64 archive is read', async () => {
  // Python's zipfile wrote this with its zip64 limit set to 0.
  const zip = Buffer.from(
    'UEsDBC0AAAAAAPkNKV7OuGVY//////////8GABQAYS5qc29uAQAQABIAAAAAAAAAEgAA' +
      'AAAAAAB7ImRhdGVfam91cm5hbCI6MX1QSwECLQMtAAAAAAD5DSlezrhlWP//////////' +
      'BgAUAAAAAAAAAAAAgAEAAAAAYS5qc29uAQAQABIAAAAAAAAAEgAAAAAAAABQSwYGLAAA' +
      'AAAAAAAtAC0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAASAAAAAAAAABKAAAAAAAAAFBL' +
      'BgcAAAAAkgAAAAAAAAABAAAAUEsFBgAAAAABAAEASAAAAEoAAAAAAA==',
    'base64',
  );
  expect((await readContents(zip)).items).toEqual([{ date_journal: 1 }]);
});

test.each([
  ['is empty', '', 'empty'],
  ['is a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16]), 'foreign'],
  ["is another app's JSON", '{"entries": []}', 'foreign'],
  ['is only brackets', '['.repeat(1_000_000), 'foreign'],
  [
    'is a zip with no diary',
    createZip({ 'a.json': '{}', 'b.txt': 'Text' }),
    'foreign',
  ],
  ['is cut off', JOURNAL.slice(0, -5), 'damaged'],
  ['has text after its end', `${BACKUP}{}`, 'damaged'],
  ['has no list of entries', BACKUP.replace('[]', '{}'), 'damaged'],
  [
    'is deeply nested',
    BACKUP.replace('[]', '['.repeat(1e6) + ']'.repeat(1e6)),
    'damaged',
  ],
  [
    'has an endless entry',
    BACKUP.replace('[]', `["${'a'.repeat(4_100_000)}"]`),
    'entryTooLarge',
  ],
  ['is of a newer version', BACKUP.replace('2', '3'), 'newer'],
  ['is JSON in UTF-16', Buffer.from(`\uFEFF${JOURNAL}`, 'utf16le'), 'encoding'],
  ['is CSV in Latin-1', Buffer.from(CSV.slice(1), 'latin1'), 'encoding'],
  [
    'is a zip that is cut off',
    createZip({ 'a.json': JOURNAL }).slice(0, -30),
    'damaged',
  ],
  ['is a zip with a password', patchMemberRecord(FLAGS_OFFSET, 1), 'encrypted'],
  [
    'unpacks past the limit',
    patchMemberRecord(SIZE_OFFSET, 100_000_001),
    'tooLarge',
  ],
  [
    'unpacks past its declared size',
    patchMemberRecord(SIZE_OFFSET, 10),
    'damaged',
  ],
  [
    'is a zip of two backups',
    createZip({ 'a.json': BACKUP, 'b.json': BACKUP }),
    'mixed',
  ],
  [
    "is a zip of two apps' files",
    createZip({ 'a.json': JOURNAL, 'b.csv': CSV }),
    'mixed',
  ],
])('a file that %s is refused by its cause', async (_, contents, problem) => {
  await expect(readContents(contents)).rejects.toMatchObject({ problem });
});

test.each([
  ['tooLarge', BACKUP, 100_000_001],
  ['archiveTooLarge', createZip({ 'a.json': JOURNAL }), 2_000_000_001],
])(
  'an oversized file is refused as %s by its size alone',
  async (problem, contents, byteCount) => {
    await expect(
      readFile({ ...toPickedFile(contents), byteCount }),
    ).rejects.toMatchObject({ problem });
  },
);

test('a zip with any one byte changed is read whole or refused', async () => {
  const zip = createZip({
    'a.json': createJourneyJson(),
    'b.json': createJourneyJson({ id: 'b' }),
  });
  const expected = await readContents(zip);
  for (const position of zip.keys()) {
    const damaged = zip.with(position, zip[position] + 64);
    const result = await readContents(damaged).catch(error => error);
    if (!(result instanceof FileError)) {
      expect({ position, ...result }).toEqual({ position, ...expected });
    }
  }
});
