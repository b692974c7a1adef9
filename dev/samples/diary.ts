import {
  addDays,
  BASE_POINTS,
  type Entry,
  getTotalPoints,
  type Language,
  type LocalDate,
  monthOf,
} from '@muhasabah/core';
import { v4 } from 'uuid';
import surah94 from '../../assets/quran/94.json';
import { findPractice, SENTENCES } from './sentences';

interface SampleOptions {
  count: number;
  lastNight: LocalDate;
  languages?: readonly Language[];
  seed?: number;
}

/** The Park-Miller generator: the same seed gives the same diary. */
export const seededRandom = (seed: number) => {
  let state = (seed * 7919 + 12345) % 2147483647;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
};

/** One made-up entry a night, newest first. */
export const sampleEntries = ({
  count,
  lastNight,
  languages = ['en'],
  seed = 1,
}: SampleOptions): Entry[] => {
  const random = seededRandom(seed);
  const pick = <Item>(items: readonly Item[]) =>
    items[Math.floor(random() * items.length)]!;
  const newId = () =>
    v4({ random: Uint8Array.from({ length: 16 }, () => random() * 256) });

  const entries: Entry[] = [];
  for (let back = 0; back < count; back++) {
    const language = pick(languages);
    const sentences = [
      ...new Set(
        Array.from({ length: 3 + random() * 9 }, () =>
          pick(SENTENCES[language]),
        ),
      ),
    ];
    const deeds = sentences.flatMap(([text, category, description]) =>
      category && description
        ? {
            id: newId(),
            category,
            practice: findPractice(language, text),
            description,
            points: BASE_POINTS[category],
          }
        : [],
    );
    const ayah = pick([1, 5, 6, 8]);
    const localDate = addDays(lastNight, -back);
    entries.push({
      id: newId(),
      sessionId: null,
      localDate,
      monthKey: monthOf(localDate),
      body: sentences.map(([text]) => text).join(' '),
      intention: '',
      verseSurah: 94,
      verseAyah: ayah,
      verseArabic: surah94.verses.ar[ayah - 1]!,
      verseTranslation:
        language === 'ar' ? '' : surah94.verses[language][ayah - 1]!,
      totalPoints: getTotalPoints(deeds),
      deeds,
      updatedAt: `${localDate}T13:00:00.000Z`,
      imported: false,
      favourite: false,
      deleted: false,
    });
  }
  return entries;
};
