import {
  createDaylioCsv,
  createDayOneJson,
  createJourneyJson,
  DAYLIO_HEADER,
} from '../../test/support/diaryFiles';
import { createDaylioParser } from './daylioRows';
import { parseDiaryText } from './parseDiaryText';

const expectProblem = (text, fields) =>
  expect(() => parseDiaryText(text)).toThrow(expect.objectContaining(fields));

describe('Day One', () => {
  test('an entry keeps its star, and its date with no 04:00 shift', () => {
    const text = createDayOneJson([
      { creationDate: '2024-04-17T23:00:00Z', starred: true },
    ]);
    expect(parseDiaryText(`\uFEFF${text}`).entries).toEqual([
      { localDate: '2024-04-18', body: 'A quiet day.', favourite: true },
    ]);
  });

  test('an entry with no text is left out', () => {
    const text = createDayOneJson([
      { text: undefined },
      { text: '![](dayone-moment://A1)' },
    ]);
    expect(parseDiaryText(text)).toEqual({ entries: [], unreadableCount: 0 });
  });

  test('an entry with an invalid date is counted, and hides no other', () => {
    const text = createDayOneJson([
      { creationDate: '2024-02-31T10:00:00Z' },
      {},
    ]);
    expect(parseDiaryText(text)).toMatchObject({
      entries: { length: 1 },
      unreadableCount: 1,
    });
  });

  test('other fields may hold anything', () => {
    const text = createDayOneJson([
      { location: 7, photos: null, uuid: null, richText: {} },
    ]);
    expect(parseDiaryText(text).entries).toHaveLength(1);
  });

  test('a long text becomes several entries', () => {
    const { entries } = parseDiaryText(
      createDayOneJson([{ text: 'word '.repeat(2400) }]),
    );
    expect(entries.map(({ body }) => body.length)).toEqual([4999, 4999, 1999]);
  });
});

describe('Journey', () => {
  test('an entry keeps its star and the date in its own zone', () => {
    const text = createJourneyJson({
      date_journal: Date.parse('2024-04-17T18:00:00Z'),
      favourite: true,
    });
    expect(parseDiaryText(text).entries).toEqual([
      { localDate: '2024-04-18', body: 'Hari yang tenang.', favourite: true },
    ]);
  });

  test.each(['# Old\n*text*', '<h1>Old</h1><p>text</p>'])(
    'an entry %j with no type is clean',
    text => {
      const { entries } = parseDiaryText(
        createJourneyJson({ type: undefined, timezone: undefined, text }),
      );
      expect(entries[0].body).toBe('Old\ntext');
    },
  );
});

describe('Daylio', () => {
  const CSV = createDaylioCsv([
    {
      date: '2024-04-07',
      title: 'İftar',
      note: 'She said "come".<br>I went\nlate',
    },
    {},
    { date: '2024-04-05', time: '3:26 AM', note: 'صليت الفجر' },
  ]);
  const EXPECTED = [
    {
      localDate: '2024-04-07',
      body: 'İftar\n\nShe said "come".\nI went\nlate',
      favourite: false,
    },
    { localDate: '2024-04-05', body: 'صليت الفجر', favourite: false },
  ];

  test.each([
    ['no change', CSV],
    ['CRLF', `${CSV}\n`.replaceAll('\n', '\r\n')],
    ['CR', CSV.replaceAll('\n', '\r')],
    ['semicolons', `sep=;\n${CSV.replaceAll(',', ';')}`],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a title and empty rows', `My moods,,\n\n${CSV}\n,,,,,,,\n\n`],
    [
      'a header in capitals',
      CSV.replace(DAYLIO_HEADER, DAYLIO_HEADER.toUpperCase()),
    ],
    ['a repeated header', `${CSV}\n${DAYLIO_HEADER}`],
    ['no trailing empty cells', CSV.replace(',"",""\n', '\n')],
    [
      'other year-first dates',
      CSV.replace('2024-04-07', '2024/4/7 0:00').replace(
        '2024-04-05',
        '٢٠٢٤-٠٤-٠٥',
      ),
    ],
  ])('a file saved with %s reads the same', (_, text) => {
    expect(parseDiaryText(text).entries).toEqual(EXPECTED);
  });

  test.each([
    'full_date,date,weekday,time,mood,activities,note\n2024-04-07,,,,,,Text',
    'full_date,date,weekday,time,mood,activities,scales,note_title,note\n2024-04-07,,,,,,5,,Text',
  ])('columns are read by name in %j', text => {
    expect(parseDiaryText(text).entries[0].body).toBe('Text');
  });

  test('a chunk can end anywhere', () => {
    const text = `${createDaylioCsv(Array(90).fill({}))}\n${CSV}`.replaceAll(
      '\n',
      '\r\n',
    );
    const parseChunk = createDaylioParser();
    const rows = [...text].flatMap(character => parseChunk(character, false));
    expect([...rows, ...parseChunk('', true)]).toEqual(
      createDaylioParser()(text, true),
    );
  });

  test('a date whose month is ambiguous is refused with its row', () => {
    expectProblem(CSV.replace('2024-04-05', '05/04/2024'), {
      problem: 'badDate',
      location: { row: 4, value: '05/04/2024' },
    });
  });

  test.each([
    ['ends inside a note', CSV.slice(0, -3)],
    ['ends before its note', CSV.slice(0, CSV.lastIndexOf(',good'))],
    ['has an extra cell', `${CSV},more`],
  ])('a row that %s is refused with its number', (_, text) => {
    expectProblem(text, { problem: 'badRow', location: { row: 4 } });
  });

  test('a file with no note column is refused', () => {
    expectProblem(CSV.replace(',note\n', '\n'), { problem: 'missingColumn' });
  });

  test('the layout of 2018 is refused', () => {
    expectProblem(
      'year,date,weekday,time,mood,activities,note\n2018,June 22,Friday,20:39,bad,"",""',
      {
        problem: 'oldDaylio',
      },
    );
  });
});

test.each([
  [' ', 'empty'],
  ['{"entries":[{"title":"A feed"}]}', 'foreign'],
  ['name,amount\nrice,3', 'foreign'],
  [createDayOneJson([{}]).slice(0, -9), 'damaged'],
])('case %# is refused by its cause', (text, problem) => {
  expectProblem(text, { problem });
});
