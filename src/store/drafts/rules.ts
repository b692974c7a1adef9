import {
  type Deed,
  getVerse,
  LIMITS,
  type OtherVersion,
  textProblem,
} from '@muhasabah/core';
import type { StoredEntry } from '../diary/storedEntry';
import type { Draft } from './slice';

export const getKeptDeeds = ({ deeds, removedDeedIds }: Draft): Deed[] =>
  deeds.filter(({ id }) => !removedDeedIds.includes(id));

export const isBlank = (draft: Draft): boolean =>
  textProblem(draft.body, LIMITS.bodyLength) === 'empty' &&
  getKeptDeeds(draft).length === 0;

export const canSave = (draft: Draft): boolean =>
  !isBlank(draft) &&
  !textProblem(draft.body, LIMITS.bodyLength, 0) &&
  !textProblem(draft.intention, LIMITS.intentionLength, 0) &&
  getKeptDeeds(draft).length <= LIMITS.deeds;

export const toDraft = (
  entry: StoredEntry,
  otherVersion?: OtherVersion,
): Draft => {
  const content = otherVersion ?? entry;
  return {
    id: entry.id,
    sessionId: entry.sessionId,
    localDate: entry.localDate,
    monthKey: entry.monthKey,
    baseVersionId: otherVersion?.id ?? entry.versionId,
    body: content.body,
    intention: content.intention,
    deeds: content.deeds,
    removedDeedIds: [],
    verse: getVerse(content),
  };
};

const editableParts = (draft: Draft) =>
  JSON.stringify([
    draft.body,
    draft.intention,
    getKeptDeeds(draft),
    draft.verse,
  ]);

export const differsFrom = (draft: Draft, entry: StoredEntry): boolean =>
  editableParts(draft) !== editableParts(toDraft(entry));
