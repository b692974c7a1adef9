import { lengthOf, LIMITS } from '@muhasabah/core';
import { v4 as createId } from 'uuid';
import type { StoredEntry } from '../diary/storedEntry';
import type { Thunk } from '../types';
import { getKeptDeeds, isJoinedInto, joinTexts, toDraft } from './rules';
import { type Draft, draftChanged, type DraftDeed, draftOpened } from './slice';

const joinDescriptions = (first: string, second: string) =>
  [first, second].find(text => text.includes(first) && text.includes(second)) ??
  joinTexts(first, second, ' / ');

/** A practice in both lists is one deed, so it counts once and keeps both descriptions. */
const joinDeeds = (deeds: DraftDeed[], addedDeeds: DraftDeed[]) => {
  const joined = [...deeds];
  for (const added of addedDeeds) {
    const index = joined.findIndex(
      ({ practice }) => practice && practice === added.practice,
    );
    const same = joined[index];
    const description = joinDescriptions(
      same?.description ?? '',
      added.description,
    );
    if (same && lengthOf(description) <= LIMITS.deedLength) {
      const points = Math.max(same.points, added.points);
      joined[index] = { ...same, description, points };
    } else {
      joined.push({ ...added, id: createId() });
    }
  }
  return joined;
};

const joinDrafts = (target: Draft, source: Draft): Draft => ({
  ...target,
  body: joinTexts(target.body, source.body),
  hiddenBody:
    target.hiddenBody === null
      ? null
      : joinTexts(target.hiddenBody, source.body),
  intention: joinTexts(target.intention, source.intention, ' / '),
  deeds: joinDeeds(getKeptDeeds(target), getKeptDeeds(source)),
  removedDeedIds: [],
  verse: target.verse ?? source.verse,
});

/** Copies `entries`, with their unsaved edits, into `draft`. Nothing is deleted before Save. */
export const joinIntoDraft =
  (draft: Draft, entries: StoredEntry[]): Thunk =>
  (dispatch, getState) => {
    const { drafts } = getState();
    const joined = entries
      .filter(entry => !isJoinedInto(draft, entry))
      .map(entry => drafts[entry.id] ?? toDraft(entry))
      .reduce(joinDrafts, draft);
    const joinedVersionIds = {
      ...draft.joinedVersionIds,
      ...Object.fromEntries(entries.map(entry => [entry.id, entry.versionId])),
    };
    dispatch(draftChanged({ ...joined, joinedVersionIds }));
  };

/** Opens one of `entries` in the editor, with the others joined into it. */
export const openJoinedDraft =
  (entries: StoredEntry[]): Thunk<Draft> =>
  (dispatch, getState) => {
    // The session's entry survives, so that the AI's text can still be reported.
    const target = entries.find(entry => entry.sessionId) ?? entries[0]!;
    const draft = getState().drafts[target.id] ?? toDraft(target);
    const others = entries.filter(entry => entry !== target);
    dispatch(draftOpened(draft));
    dispatch(joinIntoDraft(draft, others));
    return draft;
  };
