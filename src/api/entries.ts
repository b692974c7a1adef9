import {
  entryPageSchema,
  entryResponseSchema,
  type EntryWrite,
  type Merge,
  mergedSchema,
  type SyncConditions,
  writtenEntrySchema,
} from '@muhasabah/core';
import type { Http } from './http';

// A full page on a slow mobile connection.
const timeout = 60_000;

export const createEntriesApi = (http: Http) => ({
  getPage: (since: string | null, checkpoint: string | null) =>
    http(
      { url: '/entries', params: { since, checkpoint }, timeout },
      entryPageSchema,
    ),
  getEntry: (id: string, checkpoint: string | null) =>
    http(
      { url: `/entries/${id}`, params: { checkpoint } },
      entryResponseSchema,
    ),
  putEntry: (data: EntryWrite, params: SyncConditions) =>
    http(
      { method: 'PUT', url: `/entries/${data.id}`, data, params },
      writtenEntrySchema,
    ),
  mergeEntries: (data: Merge, params: SyncConditions) =>
    http(
      { method: 'POST', url: '/entries/merge', data, params, timeout },
      mergedSchema,
    ),
});
