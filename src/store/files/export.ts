import { utf8fromString } from '@exodus/bytes/utf8.js';
import {
  BACKUP_END,
  FILE_LIMITS,
  FileError,
  formatBackupStart,
  getPreferences,
} from '@muhasabah/core';
import { translatorFor } from '../../i18n';
import { formatEntryAsText } from '../../utils/entryAsText';
import { createProgressReporter } from '../../utils/files/progress';
import { createYielder, type Progress, toChunks } from '../../utils/steps';
import { getReadableEntries } from '../diary/entryRows';
import { damagedRowsFound } from '../diary/slice';
import {
  isLive,
  omitPhoneFields,
  type StoredEntry,
} from '../diary/storedEntry';
import type { AsyncThunk, RootState } from '../types';

export type ExportKind = 'text' | 'backup';

// Small enough for entries of the maximum length.
const BATCH_SIZE = 20;

type EntryBatches = AsyncIterable<StoredEntry[]>;

async function* formatText(batches: EntryBatches, { profile }: RootState) {
  const { t } = translatorFor(profile.language);
  yield `${t('common.appName')}\n${profile.displayName}`.trimEnd() + '\n\n';
  for await (const batch of batches) {
    const texts: string[] = [];
    const yieldIfDue = createYielder();
    for (const entry of batch.filter(isLive)) {
      texts.push(await formatEntryAsText(entry, profile));
      await yieldIfDue();
    }
    yield texts.join('');
  }
}

// Deleted entries go in too. They hold no text, and their nights bring the streak back.
async function* formatBackup(batches: EntryBatches, state: RootState) {
  yield formatBackupStart(getPreferences(state.profile), state.observance);
  let separator = '\n';
  for await (const batch of batches) {
    let part = '';
    for (const entry of batch) {
      const json = JSON.stringify(omitPhoneFields(entry));
      if (json.length > FILE_LIMITS.itemLength) {
        throw new FileError('entryTooLarge');
      }
      part += separator + json;
      separator = ',\n';
    }
    yield part;
  }
  yield BACKUP_END;
}

async function* limitByteCount(parts: AsyncIterable<string>) {
  let byteCount = 0;
  for await (const part of parts) {
    byteCount += utf8fromString(part).length;
    if (byteCount > FILE_LIMITS.textBytes) {
      throw new FileError('tooLarge');
    }
    yield part;
  }
}

/**
 * Hands the diary, oldest first, to the share sheet, and resolves to the number of unreadable
 * entries. Rejects with a `FileError`, and shares nothing, if a restore would refuse the backup.
 */
export const exportDiary =
  (kind: ExportKind, onProgress: Progress): AsyncThunk<number> =>
  async (dispatch, getState, { rows, services }) => {
    const state = getState();
    const reportProgress = createProgressReporter(onProgress);
    let unreadableCount = 0;

    async function* readBatches() {
      const keyBatches = toChunks([...state.diary.keys].reverse(), BATCH_SIZE);
      for (const [index, keys] of keyBatches.entries()) {
        const result = await rows.readEach(keys);
        if (result.damagedKeys.length > 0) {
          unreadableCount += result.damagedKeys.length;
          dispatch(damagedRowsFound(result.damagedKeys));
        }
        yield getReadableEntries(result);
        await reportProgress((index + 1) / keyBatches.length);
      }
    }

    const { today } = state.device;
    await services.files.share(
      kind === 'text'
        ? {
            name: `muhasabah-diary-${today}.txt`,
            mimeType: 'text/plain',
            parts: formatText(readBatches(), state),
          }
        : {
            name: `muhasabah-backup-${today}.json`,
            mimeType: 'application/json',
            parts: limitByteCount(formatBackup(readBatches(), state)),
          },
    );
    return unreadableCount;
  };
