import {
  entryPageSchema,
  entryResponseSchema,
  entryWriteSchema,
  idSchema,
  instantSchema,
  mergedSchema,
  mergeSchema,
  syncConditionsSchema,
  writtenEntrySchema,
} from '@muhasabah/core';
import * as v from 'valibot';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import type { Api } from '../http/validation';
import { verifyCheckpoint } from './checkpoints';
import { readEntry, readPage } from './read';
import { writeEntries } from './write';

const WRITE_LIMIT_BYTES = 8 * 1024 * 1024;

const entryParamsSchema = v.object({ id: idSchema });
const checkpointQuerySchema = v.pick(syncConditionsSchema, ['checkpoint']);

export const addEntryRoutes = (api: Api, context: Context): void => {
  api.get(
    '/entries',
    {
      schema: {
        summary: 'Entries changed since a cursor',
        querystring: v.object({
          since: v.optional(v.union([v.literal(''), instantSchema])),
          ...checkpointQuerySchema.entries,
        }),
        response: { 200: entryPageSchema },
      },
    },
    async ({ caller, query, log }) => {
      const { user } = caller!;
      await verifyCheckpoint(context.db, user, query.checkpoint);
      const page = await readPage(context, user, new Date(query.since || 0));
      if (page.damagedEntries) {
        log.error(
          { rowCount: page.damagedEntries.length },
          'entry rows failed authentication',
        );
      }
      return page;
    },
  );

  api.get(
    '/entries/:id',
    {
      schema: {
        summary: 'One entry',
        params: entryParamsSchema,
        querystring: checkpointQuerySchema,
        response: { 200: entryResponseSchema },
      },
    },
    ({ caller, params, query }) =>
      readEntry(context, caller!.userId, params.id, query.checkpoint),
  );

  api.put(
    '/entries/:id',
    {
      bodyLimit: WRITE_LIMIT_BYTES,
      schema: {
        summary: 'Write one entry; the later updatedAt wins',
        params: entryParamsSchema,
        querystring: syncConditionsSchema,
        body: entryWriteSchema,
        response: { 200: writtenEntrySchema },
      },
    },
    async ({ caller, params, query, body }) => {
      if (params.id !== body.id) {
        throw new HttpError('invalid_request');
      }
      const { entries, checkpoint, previousCursor, cursor } =
        await writeEntries(context, caller!, query, { entries: [body] });
      return { entry: entries[0]!, checkpoint, previousCursor, cursor };
    },
  );

  api.post(
    '/entries/merge',
    {
      bodyLimit: WRITE_LIMIT_BYTES,
      schema: {
        summary: 'Write up to 200 entries, and the preferences',
        querystring: syncConditionsSchema,
        body: mergeSchema,
        response: { 200: mergedSchema },
      },
    },
    ({ caller, query, body }) => writeEntries(context, caller!, query, body),
  );
};
