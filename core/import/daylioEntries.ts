import CRC32 from 'crc-32';
import { toAsciiDigits } from '../text';
import type { DaylioRow } from './daylioRows';
import { stripFormattingTags } from './html';
import type { SourceEntry } from './sourceEntry';

const CLOCK_TIME = /(\d\d?)[:.](\d\d)/;
// In the app's languages.
const BEFORE_NOON = /a\.? ?m|pg|öö|ص/i;
const AFTER_NOON = /p\.? ?m|ptg|ös|م/i;

/** A time that cannot be read counts as midnight, since it only orders the day's entries. */
const parseMinuteOfDay = (value: string): number => {
  const time = toAsciiDigits(value);
  const [, hours = 0, minutes = 0] = CLOCK_TIME.exec(time)?.map(Number) ?? [];
  if (AFTER_NOON.test(time)) {
    return ((hours % 12) + 12) * 60 + minutes;
  }
  return (BEFORE_NOON.test(time) ? hours % 12 : hours) * 60 + minutes;
};

// Rows have no id and can share a minute. The server sees the ids of an encrypted diary, so one
// byte of checksum is used: a full hash would let it confirm a guess at the text.
const getTextFingerprint = (text: string): string => {
  const characters = text.normalize().replace(/\s+/g, '');
  return `${characters.length}:${Math.abs(CRC32.str(characters)) % 256}`;
};

export const readDaylioEntry = (row: DaylioRow): SourceEntry => {
  const body = [row.title, row.note]
    .map(stripFormattingTags)
    .filter(Boolean)
    .join('\n\n');
  return {
    sourceId: getTextFingerprint(row.title + row.note),
    time: Date.parse(row.localDate) + parseMinuteOfDay(row.time) * 60_000,
    localDate: row.localDate,
    body,
    favourite: false,
    mediaCount: 0,
  };
};
