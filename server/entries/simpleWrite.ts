import {
  type EntryContent,
  getContent,
  getCurrentVersion,
  getTotalPoints,
  isEncrypted,
  type SimpleWrite,
  type WireContent,
} from '@muhasabah/core';
import { dequal } from 'dequal';
import { v5 as createNameId } from 'uuid';
import type { WireHistory } from './rows';

/** Fills the fields that `write` omits from `stored`. */
const toContent = (
  write: SimpleWrite,
  stored?: WireContent | null,
): EntryContent => {
  const previous = stored && !isEncrypted(stored) ? stored : undefined;
  const findPractice = (deedId: string) =>
    previous?.deeds.find(({ id }) => id === deedId)?.practice ?? null;
  return getContent({
    ...write,
    intention: write.intention ?? previous?.intention ?? '',
    totalPoints: getTotalPoints(write.deeds),
    deeds: write.deeds.map(({ practice, ...deed }) => ({
      ...deed,
      practice: practice === undefined ? findPractice(deed.id) : practice,
    })),
  });
};

const getStar = ({ favourite }: SimpleWrite, stored?: WireHistory) => {
  if (favourite === undefined || favourite === (stored?.favourite ?? false)) {
    return { favourite: false, favouriteUpdatedAt: null };
  }
  const storedTime = new Date(stored?.favouriteUpdatedAt ?? 0).getTime();
  const time = Math.max(Date.now(), storedTime + 1);
  return { favourite, favouriteUpdatedAt: new Date(time).toISOString() };
};

/**
 * Derives the history that a write without version ids implies.
 * `isSameWriter` is true if the caller's sign-in also wrote the stored current version.
 */
export const toSimpleHistory = (
  write: SimpleWrite,
  stored: WireHistory | undefined,
  isSameWriter: boolean,
): WireHistory => {
  const { updatedAt, baseUpdatedAt } = write;
  const current = stored && getCurrentVersion(stored);
  const content = write.deleted ? null : toContent(write, current?.content);
  // Deterministic, so that a repeated write is the same version.
  const getVersionId = (time: string) =>
    createNameId(
      JSON.stringify([time, content]),
      createNameId(write.id, createNameId.URL),
    );
  const version = { id: getVersionId(updatedAt), updatedAt, content };
  const otherVersions = (write.deleted ? [] : write.otherVersions).map(
    other => ({
      id: other.id,
      updatedAt: other.updatedAt,
      content: getContent(other),
    }),
  );
  const star = getStar(write, stored);
  if (!stored || !current) {
    return {
      ...star,
      versions: [version, ...otherVersions],
      replacedVersions: [],
    };
  }

  const storedIds = stored.versions.map(({ id }) => id);
  const dismissedIds = storedIds
    .slice(1)
    .filter(id => write.dismissedVersions.includes(id));
  const isLater = updatedAt > current.updatedAt;

  const isBaseContent =
    (baseUpdatedAt === updatedAt && updatedAt < current.updatedAt) ||
    dequal(content, current.content) ||
    (!!baseUpdatedAt &&
      [...storedIds, ...stored.replacedVersions].includes(
        getVersionId(baseUpdatedAt),
      ));
  const isStarOrDismissal =
    (write.favourite !== undefined || write.dismissedVersions.length > 0) &&
    isBaseContent &&
    current.content !== null;
  if (isStarOrDismissal || (isSameWriter && !isLater)) {
    return { ...star, versions: otherVersions, replacedVersions: dismissedIds };
  }

  const hasSeenCurrent =
    isSameWriter ||
    baseUpdatedAt === current.updatedAt ||
    (write.deleted && !baseUpdatedAt);
  const seenIds = write.deleted ? storedIds : [current.id];
  return {
    ...star,
    versions: [version, ...otherVersions],
    replacedVersions: [
      ...dismissedIds,
      ...(isLater && hasSeenCurrent ? seenIds : []),
    ],
  };
};
