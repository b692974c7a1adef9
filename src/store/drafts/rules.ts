import {
  type Deed,
  type EntryContent,
  LIMITS,
  textProblem,
  verseOf,
} from '@muhasabah/core';
import type { StoredEntry } from '../diary/storedEntry';
import type { Draft } from './slice';

export const keptDeeds = ({ deeds, removedDeedIds }: Draft): Deed[] =>
  deeds.filter(({ id }) => !removedDeedIds.includes(id));

export const isBlank = (draft: Draft): boolean =>
  textProblem(draft.body, LIMITS.bodyLength) === 'empty' &&
  keptDeeds(draft).length === 0;

export const canSave = (draft: Draft): boolean =>
  !isBlank(draft) &&
  !textProblem(draft.body, LIMITS.bodyLength, 0) &&
  !textProblem(draft.intention, LIMITS.intentionLength, 0) &&
  keptDeeds(draft).length <= LIMITS.deeds;

export const draftOf = (
  entry: StoredEntry,
  content: EntryContent = entry,
): Draft => ({
  id: entry.id,
  sessionId: entry.sessionId,
  localDate: entry.localDate,
  monthKey: entry.monthKey,
  baseUpdatedAt: entry.baseUpdatedAt,
  body: content.body,
  intention: content.intention,
  deeds: content.deeds,
  removedDeedIds: [],
  verse: verseOf(content),
});

const editableParts = (draft: Draft) =>
  JSON.stringify([draft.body, draft.intention, keptDeeds(draft), draft.verse]);

export const differsFrom = (draft: Draft, entry: StoredEntry): boolean =>
  editableParts(draft) !== editableParts(draftOf(entry));
