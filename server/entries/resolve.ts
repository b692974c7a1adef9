import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  type EntryWrite,
  ERASED_CONTENT,
  getContent,
  getTotalPoints,
  LIMITS,
} from '@muhasabah/core';
import type { entries } from '../db/schema';
import { HttpError } from '../http/errors';

export type EntryRow = typeof entries.$inferSelect;

type Edit = Pick<EntryRow, 'content' | 'deleted' | 'updatedAt' | 'writtenBy'>;
type Resolved = Edit & Pick<EntryRow, 'otherVersions'>;

const editOf = (write: EntryWrite, signInId: string): Edit => ({
  content: write.deleted
    ? ERASED_CONTENT
    : { ...getContent(write), totalPoints: getTotalPoints(write.deeds) },
  deleted: write.deleted,
  updatedAt: new Date(write.updatedAt),
  writtenBy: signInId,
});

/** The later edit wins. The other is kept beside it unless the winner's author had seen it. */
export const resolveWrite = (
  stored: Resolved | undefined,
  write: EntryWrite,
  signInId: string,
): Resolved => {
  const incoming = editOf(write, signInId);
  if (!stored) {
    return { ...incoming, otherVersions: [] };
  }
  const wins = incoming.updatedAt > stored.updatedAt;
  const [winner, loser] = wins ? [incoming, stored] : [stored, incoming];
  if (winner.deleted) {
    return { ...winner, otherVersions: [] };
  }

  const { baseUpdatedAt, dismissedVersions = [] } = write;
  const otherVersions = stored.otherVersions.filter(
    ({ id }) => !dismissedVersions.includes(id),
  );

  const onlyDismisses =
    dismissedVersions.length > 0 && baseUpdatedAt === write.updatedAt;
  const isUnseen = wins
    ? baseUpdatedAt !== stored.updatedAt.toISOString()
    : !onlyDismisses;
  const isKept = [winner.content, ...otherVersions.map(getContent)].some(
    content => isDeepStrictEqual(content, loser.content),
  );
  if (stored.writtenBy !== signInId && isUnseen && !loser.deleted && !isKept) {
    otherVersions.push({
      id: randomUUID(),
      ...loser.content,
      updatedAt: loser.updatedAt.toISOString(),
    });
  }
  // Refusing leaves the edit pending on its phone, where dropping a version would lose it.
  if (otherVersions.length > LIMITS.otherVersions) {
    throw new HttpError('too_large');
  }
  return { ...winner, otherVersions };
};
