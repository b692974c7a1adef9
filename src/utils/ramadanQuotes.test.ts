import { createCalendarSettings } from '../../test/support/calendarSettings';
import { chooseRamadanQuotes } from './ramadanQuotes';

const chooseTexts = async (...entries) =>
  (
    await chooseRamadanQuotes(
      createCalendarSettings('MY'),
      entries.map(entry => ({ localDate: '2027-02-10', ...entry })),
    )
  ).map(quote => quote.text);

test('prefers starred entries, Laylatul Qadr and hand-written ones, and lists them by date', async () => {
  expect(
    await chooseTexts(
      { body: 'A long entry that the AI wrote.', sessionId: 'a' },
      { body: 'The 27th.', sessionId: 'b', localDate: '2027-03-05' },
      {
        body: 'Starred.',
        sessionId: 'c',
        favourite: true,
        localDate: '2027-02-20',
      },
      { body: 'By hand.' },
    ),
  ).toEqual(['By hand.', 'Starred.', 'The 27th.']);
});

test('skips empty and repeated texts', async () => {
  expect(
    await chooseTexts({ body: '' }, { body: 'Fasted.' }, { body: 'Fasted.' }),
  ).toEqual(['Fasted.']);
});

test('does not quote words about self-harm', async () => {
  expect(
    await chooseTexts({ body: 'I want to kill myself.', favourite: true }),
  ).toEqual([]);
});

test.each([
  ['the first paragraph', 'Iftar at home.\r\nThen tarawih.', 'Iftar at home.'],
  [
    'the last sentence that fits',
    `We broke the fast together. ${'word '.repeat(50)}`,
    'We broke the fast together.',
  ],
  [
    'the last word that fits',
    'كلمات '.repeat(50),
    `${'كلمات '.repeat(19)}كلمات…`,
  ],
])('a quote ends with %s', async (_, body, text) => {
  expect(await chooseTexts({ body })).toEqual([text]);
});
