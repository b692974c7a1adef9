import {
  entryPageSchema,
  entryWriteSchema,
  idSchema,
  instantSchema,
  mergedSchema,
  mergeSchema,
  writtenEntrySchema,
} from '@muhasabah/core';
import * as v from 'valibot';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import type { Api } from '../http/validation';
import { pullEntries, writeEntries } from './store';

const MERGE_LIMIT_BYTES = 8 * 1024 * 1024;

export const addEntryRoutes = (api: Api, { db }: Context): void => {
  api.get(
    '/entries',
    {
      schema: {
        summary: 'Entries changed since a cursor',
        querystring: v.object({
          since: v.optional(v.union([v.literal(''), instantSchema])),
        }),
        response: { 200: entryPageSchema },
      },
    },
    ({ caller, query }) => pullEntries(db, caller!, new Date(query.since || 0)),
  );

  api.put(
    '/entries/:id',
    {
      schema: {
        summary: 'Write one entry; the later updatedAt wins',
        params: v.object({ id: idSchema }),
        body: entryWriteSchema,
        response: { 200: writtenEntrySchema },
      },
    },
    async ({ caller, params, body }) => {
      if (params.id !== body.id) {
        throw new HttpError('invalid_request');
      }
      const { entries } = await writeEntries(db, caller!, [body]);
      return { entry: entries[0]! };
    },
  );

  api.post(
    '/entries/merge',
    {
      bodyLimit: MERGE_LIMIT_BYTES,
      schema: {
        summary: "Upload a guest's entries",
        body: mergeSchema,
        response: { 200: mergedSchema },
      },
    },
    ({ caller, body }) => writeEntries(db, caller!, body.entries),
  );
};
