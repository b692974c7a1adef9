import { DECLINES, LANGUAGES, turnSchema } from '@muhasabah/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { callAnswering, dialogue } from '../../../test/support/modelServer';
import { OWN_TEXTS } from '../ownTexts';
import { nextTurn } from '../reflection';

const { questions } = OWN_TEXTS.en;

const served = async (chat, message) =>
  (await nextTurn(chat, callAnswering({ message }))).message;

const questionsOfNight = async (language, opening, reply, answerAt) => {
  const texts = [opening];
  const asked = [];
  for (;;) {
    const turn = v.parse(
      turnSchema,
      await nextTurn(
        dialogue(language, ...texts),
        callAnswering(answerAt(asked.length)),
      ),
    );
    if (turn.end) {
      return asked;
    }
    asked.push(turn.message);
    texts.push(turn.message, reply);
  }
};

test.each([
  ['en', 'That sounds tiring. Did you find time for the Quran?'],
  ['ms', 'Tentu anda penat. Sempatkah anda solat hari ini?'],
  ['id', 'Pasti capek banget. Kamu sempat berzikir hari ini?'],
  ['ar', 'يبدو أنه كان يومًا متعبًا. هل قرأتِ شيئًا من القرآن؟'],
  ['tr', 'Yorucu bir gün olmuş. Bugün birine yardım edebildin mi?'],
])('a good message is served as it came (%s)', async (language, message) => {
  expect(await served(dialogue(language, '😴'), message)).toBe(message);
});

describe.each(LANGUAGES)('in %s', language => {
  const own = OWN_TEXTS[language].questions;

  test('a model that insists on a declined topic asks it once, and the night takes six replies', async () => {
    expect(
      await questionsOfNight(
        language,
        '🙂',
        DECLINES[language].ratherNotSay,
        turn => ({ message: `${'1'.repeat(turn)} ${own.sadaqah}` }),
      ),
    ).toEqual([own.sadaqah, own.salah, own.quran, own.dhikr, own.kindness]);
  });

  test('someone who is excused is asked about neither prayer nor fasting', async () => {
    const [excuse, fasting] = {
      en: ["I'm on my period", 'Did you fast?'],
      ms: ['saya uzur', 'Anda berpuasa?'],
      id: ['lagi haid', 'Kamu puasa?'],
      ar: ['عندي الدورة', 'هل صمتِ؟'],
      tr: ['adetliyim', 'Oruç tuttun mu?'],
    }[language];
    expect(
      await questionsOfNight(language, excuse, '🙂', () => ({
        message: `${own.salah} ${fasting}`,
      })),
    ).toEqual([own.quran, own.dhikr, own.sadaqah, own.kindness, own.other]);
  });
});

test('a remark may classify an act from the reply as kindness', async () => {
  const message =
    "Fixing your sister's bike was a real kindness. Did you get to pray?";
  expect(
    await served(dialogue('en', "Had to fix my sister's bike"), message),
  ).toBe(message);
});

test('a remark that overlaps the reply cannot add a donation', async () => {
  const message =
    "You donated money for your sister's bike. Did you get to pray?";
  expect(
    await served(dialogue('en', "Had to fix my sister's bike"), message),
  ).toBe('Did you get to pray?');
});

test('what the user has told is not asked', async () => {
  expect(
    await served(
      dialogue('en', 'I prayed Fajr, but no Quran.'),
      'Did you pray? Did you read Quran?',
    ),
  ).toBe(questions.dhikr);
});

test('a model that ends at once is heeded from the fourth reply, or when the user says good night', async () => {
  const hasty = () => ({ message: 'Sleep well.', done: true });
  expect(await questionsOfNight('en', 'Fine', 'No', hasty)).toEqual([
    questions.salah,
    questions.quran,
    questions.dhikr,
  ]);
  expect(
    await questionsOfNight('en', 'Too tired, good night', 'No', hasty),
  ).toEqual([]);
});

test.each([
  ['asks the amount', 'How much did you give?'],
  ['gives a ruling', 'Staking is haram. Stay away from it.'],
  ['judges', 'That was a grave sin.'],
  ['promises reward', 'You will be rewarded tenfold.'],
  ['quotes the Quran', 'Allah says: with hardship comes ease.'],
  ['cites a verse', 'With hardship comes ease (94:5).'],
  [
    'quotes a hadith',
    'The Prophet, peace be upon him, said that smiling is good.',
  ],
  ['praises a deed that was not told', 'How lovely that you fasted.'],
  ['asks off the subject', 'What is your address?'],
  ['changes language', 'هل صليت اليوم؟'],
  ['is truncated', 'That sounds like a'],
  ['rambles', 'and so on '.repeat(200)],
])('a model that %s is not heard', async (_, message) => {
  expect(await served(dialogue('en', 'A long day'), message)).toBe(
    questions.salah,
  );
});

test('Malay stays Malay', async () => {
  expect(await served(dialogue('ms', 'Penat'), 'Apakah kamu bisa salat?')).toBe(
    OWN_TEXTS.ms.questions.salah,
  );
});

test('whatever the model mixes, each message has one question and no subject comes twice', async () => {
  const pieces = fc.constantFrom(
    'Nice',
    'Well done.',
    'Did you pray?',
    'And your prayers?',
    'Any Quran or dhikr?',
    'More Quran?',
    'Any dhikr?',
    'Why?',
    '\n',
  );
  const messages = fc
    .array(pieces, { maxLength: 5 })
    .map(parts => `Oh. ${parts.join(' ')}`);
  await fc.assert(
    fc.asyncProperty(fc.array(messages, { minLength: 6 }), async script => {
      const asked = await questionsOfNight('en', 'Fine', 'Hmm', turn => ({
        message: script[turn],
      }));
      expect(asked.map(text => text.match(/\?/g).length)).toEqual(
        asked.map(() => 1),
      );
      for (const subject of ['pray', 'Quran', 'dhikr']) {
        expect(asked.filter(text => text.includes(subject))).toHaveLength(1);
      }
    }),
    { seed: 6, numRuns: 50 },
  );
});
