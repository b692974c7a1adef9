import { BACKUP_FORMAT } from '../backup';
import { readDaylioEntry } from './daylioEntries';
import type { DaylioRow } from './daylioRows';
import { readDayOneEntry, readJourneyEntry } from './jsonEntries';
import { FileError } from './problems';
import type { ImportSource, SourceEntry } from './sourceEntry';

export type DiaryFileKind = ImportSource | 'backup';

/** The top-level JSON fields, apart from `entries`, that any of the formats needs. */
export const ROOT_FIELDS = [
  // A backup
  'format',
  'version',
  'preferences',
  'observance',
  // Day One
  'metadata',
  // Journey
  'id',
  'date_journal',
  'timezone',
  'text',
  'type',
  'favourite',
  'photos',
];
export type RootFields = Record<string, unknown>;

const SIGNATURE = new RegExp(
  `${BACKUP_FORMAT}|"(verseSurah|creationDate|date_journal)"|"metadata"[^]{0,80}"entries"|full.date|weekday.{1,12}mood`,
  'i',
);

/** Tells a damaged diary from a foreign file, by the `start` of its text. */
export const hasDiarySignature = (start: string): boolean =>
  SIGNATURE.test(start);

export const isJsonObjectText = (start: string): boolean =>
  /^\s*\{/.test(start);

/** `firstItem` is the first element of `entries`, if there is one. */
export const identifyJsonDocument = (
  fields: RootFields,
  firstItem: unknown,
): Exclude<DiaryFileKind, 'daylio'> => {
  if (fields.format === BACKUP_FORMAT) {
    return 'backup';
  }
  if ('date_journal' in fields) {
    return 'journey';
  }
  const isDayOne = firstItem
    ? ['creationDate', 'uuid'].some(name => name in Object(firstItem))
    : 'version' in Object(fields.metadata);
  if (!isDayOne) {
    throw new FileError('foreign');
  }
  return 'dayOne';
};

/** Null if `item` has no usable date or text. */
export const readSourceEntry = (
  source: ImportSource,
  item: unknown,
): SourceEntry | null => {
  switch (source) {
    case 'dayOne':
      return readDayOneEntry(item);
    case 'journey':
      return readJourneyEntry(item);
    case 'daylio':
      return readDaylioEntry(item as DaylioRow);
  }
};
