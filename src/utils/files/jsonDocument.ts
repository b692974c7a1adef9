import './textDecoderPolyfill';
import {
  FILE_LIMITS,
  FileError,
  ROOT_FIELDS,
  type RootFields,
} from '@muhasabah/core';
import { JSONParser, TokenType } from '@streamparser/json';

const PATHS = ['$.entries.*', ...ROOT_FIELDS.map(name => `$.${name}`)];

export interface JsonDocument {
  fields: RootFields;
  hasEntryList: boolean;
}

/** Parses a JSON object in bounded memory, and passes each element of its `entries` to `onItem`. */
export const readJsonDocument = async (
  chunks: AsyncIterable<string>,
  onItem: (item: unknown) => void,
): Promise<JsonDocument> => {
  const document: JsonDocument = { fields: {}, hasEntryList: false };
  const parser = new JSONParser({ paths: PATHS, keepStack: false });
  let depth = 0;
  let rootKey: unknown;
  let lengthSinceValue = 0;

  parser.onToken = ({ token, value }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      depth += 1;
      if (depth > FILE_LIMITS.jsonDepth) {
        throw new FileError('damaged');
      }
      if (depth === 2 && rootKey === 'entries') {
        document.hasEntryList = token === TokenType.LEFT_BRACKET;
      }
    } else if (
      token === TokenType.RIGHT_BRACE ||
      token === TokenType.RIGHT_BRACKET
    ) {
      depth -= 1;
    } else if (depth === 1 && token === TokenType.STRING) {
      rootKey = value;
    }
  };
  parser.onValue = ({ key, value, stack }) => {
    lengthSinceValue = 0;
    if (stack.length === 1) {
      document.fields[key!] = value;
    } else {
      onItem(value);
    }
  };
  // The parser's own messages quote the text.
  parser.onError = error => {
    throw error instanceof FileError ? error : new FileError('damaged');
  };

  for await (const chunk of chunks) {
    lengthSinceValue += chunk.length;
    parser.write(chunk);
    if (lengthSinceValue > FILE_LIMITS.itemLength) {
      throw new FileError('entryTooLarge');
    }
  }
  if (!parser.isEnded) {
    throw new FileError('damaged');
  }
  return document;
};
