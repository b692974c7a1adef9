import { backupParts } from '@muhasabah/core';
import { translatorFor } from '../../i18n';
import { entryAsText } from '../../utils/entryAsText';
import type { Progress } from '../../utils/steps';
import { scanEntries } from '../diary/scan';
import {
  isLive,
  omitPhoneFields,
  type StoredEntry,
} from '../diary/storedEntry';
import type { AsyncThunk } from '../types';

export type ExportKind = 'text' | 'backup';

// Deleted entries go in too. They hold no text, and their nights bring the streak back.
const asJson = (entry: StoredEntry) => JSON.stringify(omitPhoneFields(entry));

/** Hands the diary, oldest first, to the share sheet. Resolves to the number of entries left out as unreadable. */
export const exportDiary =
  (kind: ExportKind, onProgress: Progress): AsyncThunk<number> =>
  async (dispatch, getState, { services }) => {
    const { diary, device, profile } = getState();
    const isText = kind === 'text';
    const write = (entries: StoredEntry[]) =>
      isText
        ? Promise.all(
            entries.filter(isLive).map(entry => entryAsText(entry, profile)),
          )
        : entries.map(asJson);
    const { batches, unreadableCount } = await dispatch(
      scanEntries([...diary.keys].reverse(), write, onProgress),
    );

    const title = `${translatorFor(profile.language).t('common.appName')}\n${profile.displayName}\n\n`;
    await services.files.share(
      isText
        ? {
            name: `muhasabah-diary-${device.today}.txt`,
            mimeType: 'text/plain',
            parts: [title, ...batches.map(batch => batch.join(''))],
          }
        : {
            name: `muhasabah-backup-${device.today}.json`,
            mimeType: 'application/json',
            parts: backupParts(batches),
          },
    );
    return unreadableCount;
  };
