import { type DateRange, type MonthKey, monthOf } from '@muhasabah/core';
import {
  renderDocument,
  renderEntry,
  renderMonthHeading,
  renderTitlePage,
} from '../../utils/book/pages';
import {
  BOOK_FONTS,
  getPageLayout,
  renderFontFace,
  renderStyles,
} from '../../utils/book/styles';
import { createYielder, type Progress, toChunks } from '../../utils/steps';
import { type EntryKey, getKeyDate, getKeysBetween } from '../diary/keys';
import { scanEntries } from '../diary/scan';
import { isLive, type StoredEntry } from '../diary/storedEntry';
import { EMPTY_SEARCH, searchDiary } from '../search/thunks';
import type { AsyncThunk } from '../types';

export interface BookOptions extends DateRange {
  starredOnly: boolean;
  includesDeeds: boolean;
}

/** Android's PDF library gives up on a document after 30 seconds. */
export const MAX_VOLUME_ENTRIES = 500;
// The PDF library reports no progress, so its part of a volume counts once it is done.
const HTML_PROGRESS_RATIO = 0.6;

const splitIntoVolumes = (keys: EntryKey[]): EntryKey[][] => {
  const volumeCount = Math.ceil(keys.length / MAX_VOLUME_ENTRIES);
  return toChunks(keys, Math.ceil(keys.length / volumeCount));
};

const renderEntries =
  (
    keys: EntryKey[],
    includesDeeds: boolean,
    onProgress: Progress,
  ): AsyncThunk<string> =>
  async (dispatch, getState) => {
    const { profile } = getState();
    let month: MonthKey | undefined;
    const renderBatch = async (entries: StoredEntry[]) => {
      const parts: string[] = [];
      const yieldIfDue = createYielder();
      for (const entry of entries.filter(isLive)) {
        if (monthOf(entry.localDate) !== month) {
          month = monthOf(entry.localDate);
          parts.push(renderMonthHeading(month, profile));
        }
        parts.push(await renderEntry(entry, profile, includesDeeds));
        await yieldIfDue();
      }
      return parts.join('\n');
    };
    const { batches } = await dispatch(
      scanEntries(keys, renderBatch, onProgress),
    );
    return batches.join('\n');
  };

/** Opens the share sheet on the book's PDFs. Resolves to the number of entries left out as unreadable. */
export const shareBook =
  (options: BookOptions, onProgress: Progress): AsyncThunk<number> =>
  async (dispatch, getState, { services: { sharing } }) => {
    const { from, to, starredOnly, includesDeeds } = options;
    const { profile } = getState();
    const foundKeys = await dispatch(
      searchDiary({ ...EMPTY_SEARCH, starredOnly }),
    );
    const bookKeys = getKeysBetween(foundKeys, from, to).reverse();
    if (bookKeys.length === 0) {
      throw new Error(`No entries between ${from} and ${to}`);
    }
    const layout = getPageLayout(profile.countryCode);
    const fontFaces = await Promise.all(
      BOOK_FONTS.map(async name =>
        renderFontFace(name, await sharing.readFontUrl(name)),
      ),
    );
    const css = fontFaces.join('\n') + renderStyles(layout);

    const volumes = splitIntoVolumes(bookKeys);
    const documents = volumes.map((keys, index) => {
      const range = {
        from: index === 0 ? from : getKeyDate(keys[0]!),
        to: index === volumes.length - 1 ? to : getKeyDate(keys.at(-1)!),
      };
      const volume = volumes.length > 1 ? index + 1 : null;
      const onHtmlProgress: Progress = progress =>
        onProgress((index + progress * HTML_PROGRESS_RATIO) / volumes.length);
      return {
        name: `muhasabah-book-${range.from}-${range.to}`,
        renderHtml: async () => {
          const pages = await dispatch(
            renderEntries(keys, includesDeeds, onHtmlProgress),
          );
          return renderDocument(
            css,
            renderTitlePage({ range, volume }, profile) + pages,
            profile,
          );
        },
      };
    });
    await sharing.sharePdfs(documents, layout);
    return getKeysBetween(getState().diary.damagedKeys, from, to).length;
  };
