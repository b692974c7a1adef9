import { ERASED_CONTENT } from '@muhasabah/core';
import { sampleEntries } from '../../dev/samples/diary';
import { storedRows } from '../../dev/samples/storedRows';
import { createPhone } from './phone';

/** One blank entry for each of `fields`, on the nights up to yesterday unless it has a `localDate`. */
export const createEntries = fields =>
  sampleEntries({ count: fields.length, lastNight: '2027-01-06' }).map(
    (entry, index) => ({ ...entry, ...ERASED_CONTENT, ...fields[index] }),
  );

export const toVerseFields = (verseSurah, verseAyah) => ({
  verseSurah,
  verseAyah,
  verseArabic: 'آية',
});

export const createDiaryPhone = (fields, profile = {}) =>
  createPhone('', storedRows({ entries: createEntries(fields), profile }));
