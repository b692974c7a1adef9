import {
  findTextProblem,
  getVerse,
  LIMITS,
  type OtherVersion,
} from '@muhasabah/core';
import { dequal } from 'dequal';
import type { StoredEntry } from '../diary/storedEntry';
import { BLANK_DRAFT, type Draft, type DraftDeed } from './slice';

export const getKeptDeeds = ({ deeds, removedDeedIds }: Draft): DraftDeed[] =>
  deeds.filter(({ id }) => !removedDeedIds.includes(id));

export const isNewByHand = ({ sessionId, baseVersionId }: Draft): boolean =>
  sessionId === null && baseVersionId === null;

/** Whether `draft` holds the current text of `entry`, so that saving it replaces that entry. */
export const isJoinedInto = (draft: Draft, entry: StoredEntry): boolean =>
  draft.joinedVersionIds[entry.id] === entry.versionId;

/** Omits a text that is empty or equal to the other. */
export const joinTexts = (
  first: string,
  second: string,
  separator = '\n\n',
): string =>
  [...new Set([first.trim(), second.trim()])].filter(Boolean).join(separator);

export const isBlank = (draft: Draft): boolean =>
  findTextProblem(draft.body, LIMITS.bodyLength) === 'empty' &&
  getKeptDeeds(draft).length === 0;

/** Why `draft` cannot be saved, or null if it can. */
export const findSaveProblem = (draft: Draft) => {
  if (isBlank(draft)) {
    return 'blank';
  }
  if (findTextProblem(draft.body, LIMITS.bodyLength, 0)) {
    return 'bodyTooLong';
  }
  if (findTextProblem(draft.intention, LIMITS.intentionLength, 0)) {
    return 'intentionTooLong';
  }
  return getKeptDeeds(draft).length > LIMITS.deeds ? 'tooManyDeeds' : null;
};

export const toDraft = (
  entry: StoredEntry,
  otherVersion?: OtherVersion,
): Draft => {
  const content = otherVersion ?? entry;
  return {
    ...BLANK_DRAFT,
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

const getEditableFields = (draft: Draft) => [
  draft.body,
  draft.intention,
  getKeptDeeds(draft),
  draft.verse,
  draft.joinedVersionIds,
];

export const differsFrom = (draft: Draft, entry: StoredEntry): boolean =>
  !dequal(getEditableFields(draft), getEditableFields(toDraft(entry)));
