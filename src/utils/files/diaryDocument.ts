import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import {
  type BackupHeader,
  createDaylioParser,
  FileError,
  hasDiarySignature,
  identifyJsonDocument,
  type ImportSource,
  isJsonObjectText,
  readBackupHeader,
} from '@muhasabah/core';
import { readJsonDocument } from './jsonDocument';

export type DocumentFormat =
  { kind: 'backup'; header: BackupHeader } | { kind: ImportSource };

type ItemListener = (item: unknown) => void;

/** `firstChunk` has already been taken from `chunks`. */
async function* decodeChunks(
  firstChunk: Uint8Array,
  chunks: AsyncIterable<Uint8Array>,
) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decodeChunk = (chunk?: Uint8Array) => {
    try {
      return decoder.decode(chunk, { stream: !!chunk });
    } catch {
      // Without a chunk, the file has ended inside a character.
      throw new FileError(chunk ? 'encoding' : 'damaged');
    }
  };
  yield decodeChunk(firstChunk);
  for await (const chunk of chunks) {
    yield decodeChunk(chunk);
  }
  decodeChunk();
}

const readCsv = async (
  chunks: AsyncIterable<string>,
  onItem: ItemListener,
): Promise<DocumentFormat> => {
  const parseChunk = createDaylioParser();
  for await (const chunk of chunks) {
    parseChunk(chunk, false).forEach(onItem);
  }
  parseChunk('', true).forEach(onItem);
  return { kind: 'daylio' };
};

const readJson = async (
  chunks: AsyncIterable<string>,
  onItem: ItemListener,
): Promise<DocumentFormat> => {
  let firstItem: unknown;
  const { fields, hasEntryList } = await readJsonDocument(chunks, item => {
    firstItem ??= item;
    onItem(item);
  });
  const kind = identifyJsonDocument(fields, firstItem);
  if (kind === 'journey') {
    onItem(fields);
  } else if (!hasEntryList) {
    throw new FileError('damaged');
  }
  return kind === 'backup'
    ? { kind, header: readBackupHeader(fields) }
    : { kind };
};

/** Tells one JSON or CSV file's format by its content, and passes each raw entry to `onItem`. */
export const readDiaryDocument = async (
  chunks: AsyncGenerator<Uint8Array>,
  onItem: ItemListener,
): Promise<DocumentFormat> => {
  const first = await chunks.next();
  if (first.done) {
    throw new FileError('empty');
  }
  // Without its zero bytes, the start of a UTF-16 file can be recognized too.
  const start = utf8toStringLoose(first.value).replaceAll('\0', '');
  const readText = isJsonObjectText(start) ? readJson : readCsv;
  try {
    return await readText(decodeChunks(first.value, chunks), onItem);
  } catch (error) {
    throw error instanceof FileError && !hasDiarySignature(start)
      ? new FileError('foreign')
      : error;
  }
};
