import { type Entry, getTotalPoints, type Language } from '@muhasabah/core';
import { v4 as createId } from 'uuid';
import { createStandardDeed } from '../../src/utils/standardDeeds';
import { sampleEntries } from './diary';

/** A made-up Ramadan 1448 in Malaysia, with a few gaps. Newest first. */
export const createSampleRamadan = (language: Language): Entry[] =>
  sampleEntries({ count: 31, lastNight: '2027-03-09', languages: [language] })
    .map((entry, index) => {
      const practices = [
        ...(index < 11 || index > 16 ? (['fast'] as const) : []),
        ...(index % 4 > 0 ? (['tarawih'] as const) : []),
      ];
      const deeds = [
        ...entry.deeds.filter(({ practice }) => practice !== 'fast'),
        ...practices.map(practice => ({
          id: createId(),
          ...createStandardDeed(practice, language),
        })),
      ];
      return { ...entry, deeds, totalPoints: getTotalPoints(deeds) };
    })
    .filter((_, index) => ![10, 19, 27].includes(index));
