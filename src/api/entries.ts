import {
  type Entry,
  entryPageSchema,
  type EntryWrite,
  mergedSchema,
  writtenEntrySchema,
} from '@muhasabah/core';
import type { Http } from './http';

// A full page on a slow mobile connection.
const timeout = 60_000;

export const entriesApi = (http: Http) => ({
  pull: (token: string, since: string | null) =>
    http(
      { url: '/entries', params: { since }, token, timeout },
      entryPageSchema,
    ),
  put: (token: string, data: EntryWrite) =>
    http(
      { method: 'PUT', url: `/entries/${data.id}`, data, token },
      writtenEntrySchema,
    ),
  merge: (token: string, entries: Entry[]) =>
    http(
      {
        method: 'POST',
        url: '/entries/merge',
        data: { entries },
        token,
        timeout,
      },
      mergedSchema,
    ),
});
