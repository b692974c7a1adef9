import { dequal } from 'dequal';
import { type EntryContent, getContent, type SyncedEntry } from './entry';
import {
  type History,
  joinVersionIds,
  mergeHistories,
  toEntryFields,
  toHistory,
  type Version,
} from './history';

export const getHistory = (entry: SyncedEntry): History<EntryContent> =>
  toHistory<EntryContent>(entry, getContent);

export const getVersionIds = (entry: SyncedEntry): string[] => [
  entry.versionId,
  ...entry.otherVersions.map(({ id }) => id),
];

/** Makes `version` current. Every different text outside `replacedIds` stays as an other version. */
export const addVersion = <Entry extends SyncedEntry>(
  entry: Entry,
  version: Version<EntryContent>,
  replacedIds: string[],
): Entry => {
  const history = getHistory(entry);
  const removedIds = entry.deleted
    ? [...replacedIds, entry.versionId]
    : replacedIds;
  const kept = history.versions.filter(
    ({ id, content }) =>
      !removedIds.includes(id) && !dequal(content, version.content),
  );
  return {
    ...entry,
    ...toEntryFields({
      ...history,
      versions: [version, ...kept],
      replacedVersions: joinVersionIds(entry.replacedVersions, removedIds),
    }),
  };
};

/** Not an edit: `updatedAt` stays, so it cannot win against an edit made elsewhere. */
export const removeOtherVersion = <Entry extends SyncedEntry>(
  entry: Entry,
  versionId: string,
): Entry =>
  entry.otherVersions.some(({ id }) => id === versionId)
    ? {
        ...entry,
        otherVersions: entry.otherVersions.filter(({ id }) => id !== versionId),
        replacedVersions: joinVersionIds(entry.replacedVersions, [versionId]),
      }
    : entry;

/** Applies the conflict rule to two copies of one entry. */
export const mergeEntries = <Entry extends SyncedEntry>(
  stored: Entry,
  incoming: SyncedEntry,
): Entry => ({
  ...stored,
  ...toEntryFields(mergeHistories(getHistory(stored), getHistory(incoming))),
});
