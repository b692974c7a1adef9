import type { Entry } from '../entry';
import { createDaylioParser } from './daylioRows';
import {
  hasDiarySignature,
  identifyJsonDocument,
  isJsonObjectText,
  readSourceEntry,
  type RootFields,
} from './documents';
import { FILE_LIMITS } from './limits';
import { FileError } from './problems';
import type { ImportSource } from './sourceEntry';
import { splitBody } from './splitBody';

export interface ParsedDiary {
  /** In the file's order. A long text gives several, and an entry with no text gives none. */
  entries: Pick<Entry, 'localDate' | 'body' | 'favourite'>[];
  /** The entries that have no usable date or text. */
  unreadableCount: number;
}

const parseJsonObject = (text: string): RootFields => {
  try {
    return JSON.parse(text);
  } catch {
    throw new FileError(hasDiarySignature(text) ? 'damaged' : 'foreign');
  }
};

const parseItems = (
  text: string,
): { source: ImportSource; items: unknown[] } => {
  if (!isJsonObjectText(text)) {
    return { source: 'daylio', items: createDaylioParser()(text, true) };
  }
  // Trimming also drops a byte order mark.
  const root = parseJsonObject(text.trim());
  const items: unknown[] = Array.isArray(root.entries) ? root.entries : [];
  const source = identifyJsonDocument(root, items[0]);
  if (source === 'backup') {
    throw new FileError('foreign');
  }
  return { source, items: source === 'journey' ? [root] : items };
};

/**
 * Reads a whole Day One or Journey JSON file, or a Daylio CSV file, by the rules with which the
 * app reads one in chunks. Throws a `FileError` that names the cause.
 */
export const parseDiaryText = (text: string): ParsedDiary => {
  if (text.length > FILE_LIMITS.textBytes) {
    throw new FileError('tooLarge');
  }
  if (!text.trim()) {
    throw new FileError('empty');
  }
  const { source, items } = parseItems(text);
  const readable = items.flatMap(item => readSourceEntry(source, item) ?? []);
  return {
    entries: readable.flatMap(({ localDate, body, favourite }) =>
      splitBody(body).map(part => ({ localDate, body: part, favourite })),
    ),
    unreadableCount: items.length - readable.length,
  };
};
