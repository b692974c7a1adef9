import { strToU8, Zip, ZipDeflate } from 'fflate';

/** Each of `entries` overrides fields of a Day One entry. */
export const createDayOneJson = entries =>
  JSON.stringify(
    {
      metadata: { version: '1.0' },
      entries: entries.map((entry, index) => ({
        uuid: String(index).padStart(32, 'A'),
        creationDate: '2024-04-17T12:00:00Z',
        timeZone: 'Europe/London',
        starred: false,
        text: 'A quiet day\\.',
        ...entry,
      })),
    },
    null,
    2,
  );

export const createJourneyJson = (entry = {}) =>
  JSON.stringify({
    id: '1700000000000-abcdefgh12345678',
    date_journal: Date.parse('2024-04-17T12:00:00Z'),
    timezone: 'Asia/Jakarta',
    type: 'html',
    text: '<p dir="auto">Hari yang tenang.</p>',
    preview_text: 'Hari',
    favourite: false,
    photos: [],
    ...entry,
  });

export const DAYLIO_HEADER =
  'full_date,date,weekday,time,mood,activities,note_title,note';

export const createDaylioCsv = rows =>
  [
    `\uFEFF${DAYLIO_HEADER}`,
    ...rows.map(
      ({ date = '2024-04-17', time = '20:39', title = '', note = '' }) =>
        `${date},April 17,Wednesday,${time},good,"family | walk","${title}","${note.replaceAll('"', '""')}"`,
    ),
  ].join('\n');

/** `members` maps names to texts. Their sizes go in data descriptors, as Day One's do. */
export const createZip = members => {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, text] of Object.entries(members)) {
    const member = new ZipDeflate(name, { level: 1, mem: 1 });
    member.mtime = new Date(2024, 0, 1);
    zip.add(member);
    member.push(strToU8(text), true);
  }
  zip.end();
  const bytes = new Uint8Array(
    chunks.reduce((sum, chunk) => sum + chunk.length, 0),
  );
  let position = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, position);
    position += chunk.length;
  }
  return bytes;
};
