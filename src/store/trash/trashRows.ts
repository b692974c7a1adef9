import { FORMAT_VERSION, idSchema, instantSchema } from '@muhasabah/core';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { getKeysUnder } from '../diary/entryRows';
import { storedEntrySchema } from '../diary/storedEntry';
import { draftSchema } from '../drafts/slice';

const TRASH_PREFIX = 'trash:';

const trashItemSchema = v.object({
  id: idSchema,
  deletedAt: instantSchema,
  /** The entry as it was before the deletion. Its `ownerId` decides who sees the item. */
  entry: storedEntrySchema,
  /** Changes that were open in the editor. */
  draft: v.optional(draftSchema),
});
export type TrashItem = v.InferOutput<typeof trashItemSchema>;

const rowSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), item: trashItemSchema }),
);

/** Recently deleted. These rows are in neither the account nor a backup. */
export const createTrashRows = (storage: AsyncStorage) => {
  const read = async (ids: string[]): Promise<TrashItem[]> => {
    const rows = await storage.getMany(ids.map(id => TRASH_PREFIX + id));
    return Object.values(rows)
      .map(row => v.safeParse(rowSchema, row))
      .flatMap(result => (result.success ? result.output.item : []));
  };

  return {
    read,
    readAll: async () =>
      read(getKeysUnder(TRASH_PREFIX, await storage.getAllKeys())),
    write: (items: TrashItem[]) =>
      storage.setMany(
        Object.fromEntries(
          items.map(item => [
            TRASH_PREFIX + item.id,
            JSON.stringify({ version: FORMAT_VERSION, item }),
          ]),
        ),
      ),
    remove: (ids: string[]) =>
      storage.removeMany(ids.map(id => TRASH_PREFIX + id)),
  };
};

export type TrashRows = ReturnType<typeof createTrashRows>;
