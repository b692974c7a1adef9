import { DEFAULT_VERSE, type VerseRef } from '../verse';

/** Verses that console or encourage, and stand alone in Arabic and in all four translations. */
export const VERSES_BY_THEME = {
  ordinaryDay: '25:47 28:73 30:23 6:13 3:8 1:6',
  gratitude: '16:18 1:2 93:11 2:172 25:62 18:46',
  remembrance: '13:28 2:152 2:186 33:41 73:8 76:25 30:17',
  worry: '33:3 11:6 29:60 42:19 64:13 73:9 35:2 11:123 31:22',
  hardship: '94:5 93:3 93:5 2:153 11:115 4:28 52:48 39:10 87:8',
  grief: '12:86 64:11 16:96 9:51 33:43 94:8 10:62 46:13 14:41',
  regret: '39:53 4:110 42:25 15:49 20:82 11:90 4:106 23:118 85:14 6:54 17:25',
  prayer: '2:110 2:277 14:40 1:5 15:98 11:114 20:14',
  quran: '10:57 17:9 38:29 54:17 7:204 35:29',
  giving: '2:261 2:274 2:262 57:11 57:18 64:17 34:39',
  kindness: '99:7 55:60 16:128 41:34 42:43 18:30 16:97 21:94 49:10',
} as const;
export type VerseTheme = keyof typeof VERSES_BY_THEME;
export const VERSE_THEMES = Object.keys(VERSES_BY_THEME) as VerseTheme[];

/** The words that a user can choose for the day. */
export const MOODS = ['grateful', 'ordinary', 'worried', 'heavy'] as const;
export type Mood = (typeof MOODS)[number];

// The closest theme first. Each row holds more verses than MAX_RECENT_VERSES.
const THEMES_BY_MOOD: Record<Mood, VerseTheme[]> = {
  grateful: ['gratitude', 'remembrance', 'ordinaryDay', 'kindness', 'quran'],
  ordinary: ['ordinaryDay', 'remembrance', 'kindness', 'gratitude', 'quran'],
  worried: ['worry', 'remembrance', 'hardship', 'ordinaryDay'],
  heavy: ['hardship', 'grief', 'worry', 'remembrance'],
};

const parseVerses = (list: string): VerseRef[] =>
  list.split(' ').map(reference => {
    const [surah, ayah] = reference.split(':');
    return { surah: Number(surah), ayah: Number(ayah) };
  });

const hasVerse = (verses: readonly VerseRef[], { surah, ayah }: VerseRef) =>
  verses.some(verse => verse.surah === surah && verse.ayah === ayah);

/** The verses of `themes`, in order, without those in `excluded`. */
export const listVerses = (
  excluded: readonly VerseRef[] = [],
  themes: readonly VerseTheme[] = VERSE_THEMES,
): VerseRef[] =>
  themes
    .flatMap(theme => parseVerses(VERSES_BY_THEME[theme]))
    .filter(verse => !hasVerse(excluded, verse));

/** A verse outside `recent` that fits `mood`. `random` returns a number in [0, 1), like `Math.random`. */
export const suggestVerse = (
  recent: readonly VerseRef[],
  random: () => number,
  mood: Mood = 'ordinary',
): VerseRef => {
  const choices =
    THEMES_BY_MOOD[mood]
      .map(theme => listVerses(recent, [theme]))
      .find(verses => verses.length > 0) ??
    listVerses([], THEMES_BY_MOOD[mood]);
  return choices[Math.floor(random() * choices.length)] ?? DEFAULT_VERSE;
};

/** Replaces an unlisted `choice` with the default, and a recent one with another of its theme. */
export const resolveVerse = (
  choice: VerseRef,
  recent: readonly VerseRef[],
): VerseRef => {
  const requested = hasVerse(listVerses(), choice) ? choice : DEFAULT_VERSE;
  if (!hasVerse(recent, requested)) {
    return requested;
  }
  const ownThemes = VERSE_THEMES.filter(theme =>
    hasVerse(listVerses([], [theme]), requested),
  );
  return listVerses(recent, [...ownThemes, ...VERSE_THEMES])[0] ?? requested;
};
