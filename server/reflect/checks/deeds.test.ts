import {
  closingSchema,
  DECLINES,
  DEED_CATEGORIES,
  LANGUAGES,
} from '@muhasabah/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { scriptedCompanion } from '../../../dev/server/scriptedCompanion';
import { callAnswering, dialogue } from '../../../test/support/modelServer';
import { greetingFor } from '../greeting';
import { OWN_TEXTS } from '../ownTexts';
import { closeChat } from '../reflection';

const deed = (category, description, more = {}) => ({
  category,
  description,
  points: 10,
  ...more,
});
const close = (chat, deeds) =>
  closeChat(chat, callAnswering({ deeds, diary: 'A day.' }));
const kept = async (chat, ...deeds) =>
  (await close(chat, deeds)).deeds.map(({ description }) => description);

test.each([
  ['en', 'I prayed fajr', 'salah', 'Fajr prayer'],
  ['en', 'never missed fajr this time', 'salah', 'Prayed Fajr'],
  ['en', 'didnt sleep well prayed fajr anyway', 'salah', 'Prayed Fajr'],
  ['en', 'I missed Fajr and prayed Isha', 'salah', 'Prayed Isha'],
  ['en', '33x subhanallah', 'dhikr', 'Subhanallah'],
  ['ar', 'نمت بعد ما صليت الفجر', 'salah', 'صلاة الفجر'],
  ['en', 'gave RM10 at the surau', 'sadaqah', 'Donated RM10'],
  [
    'en',
    "late again, had to fix my sister's bike",
    'kindness',
    "Fixed my sister's bike",
  ],
  [
    'en',
    'bought lunch for a man with no home',
    'sadaqah',
    'Bought lunch for a man with no home',
  ],
  ['ms', 'solat subuh tak sempat mengaji', 'salah', 'Solat Subuh'],
  ['id', 'td bantuin adek bikin pr', 'kindness', 'Membantu adek bikin PR'],
  ['ar', 'وصّلت جاري للمستشفى', 'kindness', 'وصلت جاري إلى المستشفى'],
  ['tr', 'yatsıyı kıldım kuran okuyamadım', 'salah', 'Yatsı namazı'],
])(
  'a deed in the bare shape is served (%s: %s)',
  async (language, reply, category, description) => {
    expect(
      await kept(dialogue(language, reply), deed(category, description)),
    ).toEqual([description]);
  },
);

test.each([
  ['en', 'Work, then dinner', 'sadaqah', 'Donated to an orphanage'],
  ['en', 'Work, then dinner', 'kindness', 'Helped a colleague at work'],
  ['en', 'I read a novel on the train', 'quran', 'Read Quran on the train'],
  ['en', "I didn't pray", 'salah', 'Prayed'],
  ['en', "I didn't pray", 'salah', "I didn't pray"],
  ['en', "didn't get a chance to read the Quran", 'quran', 'Read the Quran'],
  ['en', "I didn't call my mum", 'kindness', 'Called my mum'],
  ['en', "I didn't fast", 'other', 'Fasted'],
  ['ms', 'mengaji pun tak sempat', 'quran', 'Mengaji'],
  ['id', 'gak sedekah hari ini', 'sadaqah', 'Sedekah'],
  ['ar', 'لم أقرأ القرآن', 'quran', 'قراءة القرآن'],
  ['tr', 'sabah namazını kılamadım', 'salah', 'Sabah namazı'],
])(
  'an invented deed is dropped, with a true quote or none (%s: %s)',
  async (language, reply, category, description) => {
    expect(
      await kept(
        dialogue(language, reply),
        deed(category, description),
        deed(category, description, { quote: reply }),
      ),
    ).toEqual([]);
  },
);

test('a made-up quote is no evidence', async () => {
  expect(
    await kept(
      dialogue('en', 'I gave a talk'),
      deed('sadaqah', 'Gave money', { quote: 'sent money to the orphans' }),
    ),
  ).toEqual([]);
});

test('an invented deed does not ride on a true one', async () => {
  expect(
    await kept(
      dialogue('en', 'I helped my neighbour. I missed Fajr but prayed Isha.'),
      deed('kindness', 'Helped an orphan'),
      deed('kindness', 'Helped my neighbour'),
      deed('salah', 'Prayed Fajr'),
      deed('salah', 'Prayed Isha'),
    ),
  ).toEqual(['Helped my neighbour', 'Prayed Isha']);
});

test("a true deed with invented details is put back in the user's words", async () => {
  expect(
    await kept(
      dialogue('en', 'Busy. I gave to a beggar.'),
      deed('sadaqah', 'Gave 500 to a beggar'),
    ),
  ).toEqual(['I gave to a beggar']);
});

describe.each(LANGUAGES)('after a direct question in %s', language => {
  const { questions, deeds } = OWN_TEXTS[language];
  const [yes, no] = {
    en: ['Yes!', 'no'],
    ms: ['ada', 'tak'],
    id: ['iya', 'nggak'],
    ar: ['نعم', 'لا'],
    tr: ['Evet', 'Hayır'],
  }[language];

  test.each(DEED_CATEGORIES)(
    'yes counts as %s, and a no or a decline never does',
    async category => {
      const after = reply =>
        kept(
          dialogue(language, '🙂', questions[category], reply),
          deed(category, deeds[category], { quote: reply }),
          deed(category, reply),
        );
      expect(await after(yes)).toEqual([deeds[category]]);
      for (const reply of [no, ...Object.values(DECLINES[language])]) {
        expect(await after(reply)).toEqual([]);
      }
    },
  );
});

test("a yes to the greeting counts for yesterday's intention", async () => {
  const chat = { language: 'en', intention: 'Phone my aunt' };
  const after = text =>
    kept(
      {
        ...chat,
        messages: [
          { role: 'ai', text: greetingFor(chat) },
          { role: 'user', text },
        ],
      },
      deed('kindness', 'Phoned my aunt'),
    );
  expect(await after('Yes, at noon')).toEqual(['Phoned my aunt']);
  expect(await after('I forgot')).toEqual([]);
});

test('each prayer is one deed, however the model groups or repeats them', async () => {
  expect(
    await kept(
      dialogue('en', 'Fine', OWN_TEXTS.en.questions.salah, 'All five'),
      deed('salah', 'All five prayers', { quote: 'All five' }),
      deed('salah', 'Fajr prayer'),
    ),
  ).toEqual(Object.values(OWN_TEXTS.en.prayers));
});

test('"all five" from the model leaves out the prayer that the user excepted', async () => {
  expect(
    await kept(
      dialogue('en', 'Prayed all except Fajr'),
      deed('salah', 'All five prayers'),
    ),
  ).toEqual(Object.values(OWN_TEXTS.en.prayers).slice(1));
});

test.each([1, 37, 500])(
  'a deed earns its base points when the model says %i',
  async points => {
    const { deeds } = await close(dialogue('en', 'I donated'), [
      deed('sadaqah', 'Donated', { points }),
    ]);
    expect(deeds).toEqual([
      { category: 'sadaqah', description: 'Donated', points: 15 },
    ]);
  },
);

test('any text from either side gives a valid closing', async () => {
  const text = fc
    .string({ unit: 'grapheme', maxLength: 150 })
    .map(noise => `${noise} prayed`);
  await fc.assert(
    fc.asyncProperty(
      text,
      text,
      fc.constantFrom(...DEED_CATEGORIES),
      async (reply, said, category) => {
        const closing = await closeChat(
          dialogue('en', reply),
          callAnswering({ deeds: [deed(category, said)], diary: said }),
        );
        expect(v.is(closingSchema, closing)).toBe(true);
      },
    ),
    { seed: 6 },
  );
});

test.each([
  ['en', "I didn't pray. I helped my mum."],
  ['ms', 'Saya tak solat. Saya tolong mak.'],
  ['id', 'Aku nggak salat. Aku bantu ibu.'],
  ['ar', 'ما صليت. ساعدت أمي.'],
  ['tr', 'Namaz kılmadım. Anneme yardım ettim.'],
])(
  'the scripted stand-in lists what was done and not what was missed (%s)',
  async (language, reply) => {
    const closing = await closeChat(dialogue(language, reply), {
      ...callAnswering(),
      companion: scriptedCompanion,
    });
    expect(closing).toMatchObject({
      deeds: [{ category: 'kindness' }],
      diary: reply,
    });
  },
);

test.each([
  ['en', 'I prayed Fajr. We walked by the river at sunset.', 'Prayed Maghrib'],
  ['ar', 'صليت الفجر. قضيت العصر مع أمي.', 'صلاة العصر'],
  ['ar', 'صليت الفجر، وطبخت العشاء لأهلي', 'صلاة العشاء'],
  ['tr', 'Sabah namazını kıldım. Akşam annemi aradım.', 'Akşam namazı'],
])(
  'a time-of-day word is not evidence of a prayer (%s: %s)',
  async (language, reply, description) => {
    expect(
      await kept(dialogue(language, reply), deed('salah', description)),
    ).not.toContain(description);
  },
);

test.each([
  ['ar', 'صليت الفجر، والظهر، والعصر', 'صلاة العصر'],
  ['ar', 'صليت الفجر في البيت، والعشاء في المسجد', 'صلاة العشاء'],
  ['tr', 'Sabah, öğle, akşam namazlarını kıldım', 'Öğle namazı'],
  ['tr', 'Sabah namazını kıldım, öğleyi de camide', 'Öğle namazı'],
])(
  'a prayer in a comma-separated list is kept (%s: %s)',
  async (language, reply, description) => {
    expect(
      await kept(dialogue(language, reply), deed('salah', description)),
    ).toEqual([description]);
  },
);

test('an exception in a separate clause excludes that prayer', async () => {
  const chat = dialogue('ar', 'صليت الصلوات الخمس، إلا العصر نمت عنها');
  const descriptions = await kept(chat, deed('salah', 'الصلوات الخمس'));
  expect(descriptions).toHaveLength(4);
  expect(descriptions).not.toContain(OWN_TEXTS.ar.prayers.asr);
});

test.each([
  ['Öğle hariç beş vakit namazı kıldım', ['fajr', 'asr', 'maghrib', 'isha']],
  ['Beş vakit namazı kıldım, öğle dışında', ['fajr', 'asr', 'maghrib', 'isha']],
  ['Sabah ve öğle namazları hariç hepsini kıldım', ['asr', 'maghrib', 'isha']],
])(
  'a Turkish exception excludes the prayers before it (%s)',
  async (reply, expectedPrayers) => {
    expect(
      await kept(dialogue('tr', reply), deed('salah', 'Beş vakit namaz')),
    ).toEqual(expectedPrayers.map(prayer => OWN_TEXTS.tr.prayers[prayer]));
  },
);

test('a fallback description is capitalized by the rules of its language', async () => {
  const chat = dialogue('tr', 'Evet, işte salavat çektim');
  expect(await kept(chat, deed('dhikr', 'Camide uzun tesbihat'))).toEqual([
    'İşte salavat çektim',
  ]);
});

test('a fallback description omits a second deed in the same clause', async () => {
  const chat = dialogue('en', 'I prayed Fajr and helped my mum.');
  expect(await kept(chat, deed('kindness', 'Helped 30 orphans'))).toEqual([
    'Helped my mum',
  ]);
});
