import CRC32 from 'crc-32';
import { monthOf } from '../dates';
import { NO_VERSE, type SyncedEntry } from '../entry';
import type { SourceEntry } from './sourceEntry';
import { splitBody } from './splitBody';

// Makes the time of every valid date positive.
const TIME_ORIGIN = Date.UTC(999, 0, 1);
const UUID_GROUPS = /^(.{8})(.{4})(.{3})(.{3})(.{12})$/;

// Earlier than any change of the star in this app, which a second import must not undo.
const IMPORTED_STAR_TIME = '1970-01-01T00:00:00.000Z';

const toHex = (value: number, digitCount: number) =>
  value.toString(16).padStart(digitCount, '0').slice(-digitCount);

/**
 * What every import of one entry has in common: its id without the day of the month. An entry
 * with no time zone can fall on different days on two phones, and one id must have one date.
 */
export const getImportKey = (id: string): string => id.slice(0, -2);

/**
 * Returns a function that converts each source entry of one file to its parts. Their ids are
 * version 8 UUIDs that sort by time and part. Changing them would duplicate earlier imports.
 */
export const createEntryConverter = (now: string) => {
  const occurrenceCounts = new Map<string, number>();

  return (source: SourceEntry): SyncedEntry[] => {
    const { localDate, time, favourite } = source;
    const idPrefix =
      toHex(time - TIME_ORIGIN, 12) +
      toHex(Math.abs(CRC32.str(source.sourceId)), 8);
    const occurrence = occurrenceCounts.get(idPrefix) ?? 0;
    occurrenceCounts.set(idPrefix, occurrence + 1);

    return splitBody(source.body).map((body, partIndex) => {
      const id = [
        idPrefix,
        toHex(occurrence, 4),
        toHex(partIndex, 4),
        localDate.slice(8),
      ]
        .join('')
        .replace(UUID_GROUPS, '$1-$2-8$3-8$4-$5');
      return {
        id,
        sessionId: null,
        localDate,
        monthKey: monthOf(localDate),
        imported: true,
        updatedAt: new Date(Math.min(time, Date.parse(now))).toISOString(),
        deleted: false,
        favourite,
        favouriteUpdatedAt: favourite ? IMPORTED_STAR_TIME : null,
        // The same on every phone, so an edit or a deletion on one replaces it on all.
        versionId: id,
        replacedVersions: [],
        deviceCopy: false,
        body,
        intention: '',
        ...NO_VERSE,
        totalPoints: 0,
        deeds: [],
        otherVersions: [],
      };
    });
  };
};
