import { dequal } from 'dequal';
import {
  type EntryContent,
  type EntryMetadata,
  ERASED_CONTENT,
  type VersionedEntry,
  type VersionMetadata,
} from './entry';
import { LIMITS } from './limits';

export interface Version<Content> extends VersionMetadata {
  /** Null for a deletion. */
  content: Content | null;
}

/** The mutable state of an entry. The conflict rule only compares `Content` for equality. */
export interface History<Content> extends Pick<
  EntryMetadata,
  'replacedVersions' | 'favourite' | 'favouriteUpdatedAt'
> {
  /** The current version, then the other versions. A deletion is always the only element. */
  versions: Version<Content>[];
}

export const getCurrentVersion = <Content>({
  versions,
}: History<Content>): Version<Content> => versions[0]!;

export const toHistory = <Content>(
  entry: VersionedEntry<Content>,
  pickContent: (source: Content) => Content,
): History<Content> => ({
  versions: [
    {
      id: entry.versionId,
      updatedAt: entry.updatedAt,
      content: entry.deleted ? null : pickContent(entry),
    },
    ...entry.otherVersions.map(version => ({
      id: version.id,
      updatedAt: version.updatedAt,
      content: pickContent(version),
    })),
  ],
  replacedVersions: entry.replacedVersions,
  favourite: entry.favourite,
  favouriteUpdatedAt: entry.favouriteUpdatedAt,
});

/** The inverse of `toHistory`: every field of an entry except its identity and `deviceCopy`. */
export const toEntryFields = <Content>(history: History<Content>) => {
  const { versions, ...fields } = history;
  const current = getCurrentVersion(history);
  const content: Content | EntryContent = current.content ?? ERASED_CONTENT;
  return {
    ...content,
    ...fields,
    versionId: current.id,
    updatedAt: current.updatedAt,
    deleted: current.content === null,
    otherVersions: versions.slice(1).map(version => ({
      id: version.id,
      updatedAt: version.updatedAt,
      ...version.content!,
    })),
  };
};

// Dropping an old id can bring a replaced text back as an other version, but cannot lose one.
export const joinVersionIds = (older: string[], newer: string[]): string[] =>
  [...new Set([...older, ...newer])].slice(-LIMITS.replacedVersions);

const isDeletion = ({ content }: Version<unknown>) => content === null;

/** Newest first. A tie keeps the given order, and a repeated id or content appears once. */
const sortDistinctVersions = <Content>(versions: Version<Content>[]) =>
  versions
    .filter(
      ({ id }, index) => index === versions.findIndex(other => other.id === id),
    )
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .filter(
      ({ content }, index, sorted) =>
        index === sorted.findIndex(other => dequal(other.content, content)),
    );

/**
 * The conflict rule, for the server, the phone and a restore. A text stays until a user replaces
 * it, and the newest is current. A deletion therefore yields to any stored text that its author
 * had not seen, and a stored deletion yields only to a later text.
 */
export const mergeHistories = <Content>(
  stored: History<Content>,
  incoming: History<Content>,
): History<Content> => {
  const { favourite, favouriteUpdatedAt } =
    (incoming.favouriteUpdatedAt ?? '') > (stored.favouriteUpdatedAt ?? '')
      ? incoming
      : stored;

  const replacedIds = new Set([
    ...stored.replacedVersions,
    ...incoming.replacedVersions,
  ]);
  const candidates = [...stored.versions, ...incoming.versions].filter(
    ({ id }) => !replacedIds.has(id),
  );
  // Each side dismissed what the other kept.
  if (candidates.length === 0) {
    return { ...stored, favourite, favouriteUpdatedAt };
  }

  const texts = sortDistinctVersions(
    candidates.filter(version => !isDeletion(version)),
  );
  const deletions = candidates.filter(isDeletion);
  const storedDeletion = deletions.find(
    deletion => deletion === getCurrentVersion(stored),
  );
  const isDeleted = texts.every(
    text => storedDeletion && text.updatedAt <= storedDeletion.updatedAt,
  );
  const overruledDeletions = isDeleted ? [] : deletions;
  return {
    versions: isDeleted ? deletions.slice(0, 1) : texts,
    replacedVersions: joinVersionIds(
      [...replacedIds],
      overruledDeletions.map(({ id }) => id),
    ),
    favourite,
    favouriteUpdatedAt,
  };
};
