import {
  type EntryWrite,
  getWireContent,
  isEncrypted,
  LIMITS,
  mergeHistories,
  toHistory,
  type WireContent,
} from '@muhasabah/core';
import { HttpError } from '../http/errors';
import type { WireHistory } from './rows';
import { toSimpleHistory } from './simpleWrite';

/** A phone's ciphertext replaces the stored content of the same version, which is plain or damaged. */
const applyCiphertexts = (
  stored: WireHistory,
  incoming: WireHistory,
): WireHistory => ({
  ...stored,
  versions: stored.versions.map(version => {
    const content = incoming.versions.find(
      ({ id }) => id === version.id,
    )?.content;
    return version.content && content && isEncrypted(content)
      ? { ...version, content }
      : version;
  }),
});

// An error leaves the edit pending on its phone, where dropping a version would lose it.
const verifyVersionCount = ({ versions }: WireHistory) => {
  if (versions.length > LIMITS.otherVersions + 1) {
    throw new HttpError('too_large', { reason: 'too_many_versions' });
  }
};

/** Returns the entry's history after `write`. */
export const resolveWrite = (
  stored: WireHistory | undefined,
  write: EntryWrite,
  isSameWriter: boolean,
): WireHistory => {
  const incoming = write.versioned
    ? toHistory<WireContent>(write, getWireContent)
    : toSimpleHistory(write, stored, isSameWriter);
  verifyVersionCount(incoming);
  const [current] = incoming.versions;
  if (write.versioned && incoming.replacedVersions.includes(current!.id)) {
    throw new HttpError('invalid_request');
  }
  const merged = mergeHistories(
    stored ? applyCiphertexts(stored, incoming) : incoming,
    incoming,
  );
  verifyVersionCount(merged);
  return merged;
};
