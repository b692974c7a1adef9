import * as v from 'valibot';
import { instantSchema, localDateSchema } from '../dates';
import { convertHtmlToText } from './html';
import { convertMarkdownToText } from './markdown';
import type { SourceEntry } from './sourceEntry';
import { getDateInZone } from './timeZones';

// Only the date and the text can make an entry unreadable.
const optionalText = v.fallback(v.string(), '');
const optionalFlag = v.fallback(v.boolean(), false);
const optionalList = v.fallback(v.array(v.unknown()), []);
const bodySchema = v.nullish(v.string(), '');

const dayOneSchema = v.object({
  uuid: optionalText,
  creationDate: instantSchema,
  timeZone: optionalText,
  text: bodySchema,
  starred: optionalFlag,
  photos: optionalList,
  videos: optionalList,
  audios: optionalList,
  pdfAttachments: optionalList,
});

const journeySchema = v.object({
  id: optionalText,
  date_journal: v.pipe(
    v.number(),
    v.transform(time => new Date(time)),
    v.date(),
  ),
  timezone: optionalText,
  text: bodySchema,
  type: optionalText,
  favourite: optionalFlag,
  photos: optionalList,
});

const STARTS_AS_HTML = /^\s*<(p|div|h[1-6]|[ou]l|blockquote)[\s>]/i;

/** Null if the date at `moment` is not one that an entry can have. */
const locateMoment = (moment: Date, timeZone: string) => {
  const localDate = getDateInZone(moment, timeZone.trim());
  return v.is(localDateSchema, localDate)
    ? { localDate, time: moment.getTime() }
    : null;
};

/** Null if `item` has no usable date or text. */
export const readDayOneEntry = (item: unknown): SourceEntry | null => {
  const { success, output: entry } = v.safeParse(dayOneSchema, item);
  if (!success) {
    return null;
  }
  const date = locateMoment(new Date(entry.creationDate), entry.timeZone);
  const { photos, videos, audios, pdfAttachments } = entry;
  return (
    date && {
      ...date,
      sourceId: entry.uuid,
      body: convertMarkdownToText(entry.text),
      favourite: entry.starred,
      mediaCount: [photos, videos, audios, pdfAttachments].flat().length,
    }
  );
};

/** Null if `item` has no usable date or text. */
export const readJourneyEntry = (item: unknown): SourceEntry | null => {
  const { success, output: entry } = v.safeParse(journeySchema, item);
  if (!success) {
    return null;
  }
  const date = locateMoment(entry.date_journal, entry.timezone);
  const isHtml = entry.type === 'html' || STARTS_AS_HTML.test(entry.text);
  return (
    date && {
      ...date,
      sourceId: entry.id,
      body: (isHtml ? convertHtmlToText : convertMarkdownToText)(entry.text),
      favourite: entry.favourite,
      mediaCount: entry.photos.length,
    }
  );
};
