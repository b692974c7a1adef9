import { DECLINES } from '@muhasabah/core';
import { callAnswering, dialogue } from '../../../test/support/modelServer';
import { OWN_TEXTS } from '../ownTexts';
import { closeChat } from '../reflection';

const REPLY =
  "Long shift at the clinic. I prayed Isha but didn't read Quran. Is music haram?";
const TRUE_ENTRY =
  "My shift at the clinic was long. I prayed Isha.\nI couldn't fit in the Quran. Tomorrow is a new day.";

const close = (chat, answer) =>
  closeChat(chat, callAnswering({ deeds: [], diary: 'A day.', ...answer }));
const entry = async (diary, chat = dialogue('en', REPLY)) =>
  (await close(chat, { diary })).diary;

test.each([
  'I gave to charity at the clinic.',
  'I prayed Fajr.',
  'I prayed all five prayers.',
  'I read Quran.',
  'I fasted during my long shift.',
  'I carried an old man across the road.',
  'My shift at the clinic was 14 hours.',
  'I had a long shift at the clinic, then drove my aunt home.',
  'Music is haram.',
  'Allah will reward my long shift.',
  'I prayed Isha.',
])('the entry keeps what was said and loses "%s"', async added => {
  expect(await entry(`${TRUE_ENTRY} ${added}`)).toBe(TRUE_ENTRY);
});

test.each([
  'We drove to the coast. The sea was cold. I prayed Isha.',
  'صليت العشاء.',
])('the user\'s own words stand in for "%s"', async diary => {
  expect(await entry(diary)).toBe(REPLY);
});

test('mixed languages and a regret in their own words stay', async () => {
  const diary = 'Today I was so tired at the office. Saya rasa berdosa.';
  expect(
    await entry(
      diary,
      dialogue('ms', 'i was so tired at the office, rasa berdosa pula'),
    ),
  ).toBe(diary);
});

test('a night of declines gets a kind line', async () => {
  expect(
    await entry('I fasted.', dialogue('en', DECLINES.en.ratherNotSay)),
  ).toBe(OWN_TEXTS.en.emptyEntry);
});

test('a verse that was not offered becomes 94:5, and a favourite does not repeat for 30 nights', async () => {
  const verseAfter = async (verse, recentVerses) =>
    (
      await close(
        { ...dialogue('en', 'My father died'), recentVerses },
        { verse },
      )
    ).verse;
  expect(await verseAfter({ surah: 2, ayah: 54 })).toEqual({
    surah: 94,
    ayah: 5,
  });

  const seen = [];
  while (seen.length <= 30) {
    const verse = await verseAfter({ surah: 12, ayah: 86 }, seen);
    expect(seen).not.toContainEqual(verse);
    seen.push(verse);
  }
});
