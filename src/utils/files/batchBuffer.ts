import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { FILE_LIMITS, FileError } from '@muhasabah/core';

const BATCH_ITEMS = 50;
const BATCH_LENGTH = 48_000;
// Entries grow when they are migrated or imported.
const MAX_BYTES = 1.5 * FILE_LIMITS.textBytes;
// More than fit in a backup of the maximum size.
const MAX_ITEMS = 500_000;

/** Holds JSON values as UTF-8, which takes a fraction of the memory of objects, in small batches. */
export const createBatchBuffer = <Item>() => {
  const batches: Uint8Array[] = [];
  let pendingItems: string[] = [];
  let pendingLength = 0;
  let byteCount = 0;
  let itemCount = 0;

  const flushBatch = () => {
    if (pendingItems.length > 0) {
      const batch = utf8fromString(`[${pendingItems.join(',')}]`);
      batches.push(batch);
      byteCount += batch.length;
      pendingItems = [];
      pendingLength = 0;
    }
  };

  const decodeBatch = (batch: Uint8Array): Item[] =>
    JSON.parse(utf8toString(batch));

  return {
    getItemCount: () => itemCount,

    addItem: (item: Item) => {
      const json = JSON.stringify(item);
      pendingItems.push(json);
      pendingLength += json.length;
      itemCount += 1;
      if (pendingItems.length >= BATCH_ITEMS || pendingLength >= BATCH_LENGTH) {
        flushBatch();
      }
      if (itemCount > MAX_ITEMS) {
        throw new FileError('tooManyEntries');
      }
      if (byteCount > MAX_BYTES) {
        throw new FileError('tooLarge');
      }
    },

    *readBatches() {
      flushBatch();
      for (const batch of batches) {
        yield decodeBatch(batch);
      }
    },

    /** Like `readBatches`, but frees each batch. */
    *consumeBatches() {
      flushBatch();
      for (let batch = batches.shift(); batch; batch = batches.shift()) {
        yield decodeBatch(batch);
      }
    },
  };
};

export type BatchBuffer<Item> = ReturnType<typeof createBatchBuffer<Item>>;
