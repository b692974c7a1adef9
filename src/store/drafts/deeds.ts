import type { FoundDeed } from '@muhasabah/core';
import { v4 as createId } from 'uuid';
import { FASTS, getDeedKey } from '../../utils/standardDeeds';
import { getKeptDeeds } from './rules';
import type { Draft } from './slice';

type DraftDeeds = Pick<Draft, 'deeds' | 'removedDeedIds'>;

export const hasDeed = (draft: Draft, deed: FoundDeed): boolean =>
  getKeptDeeds(draft).map(getDeedKey).includes(getDeedKey(deed));

const findIds = ({ deeds }: DraftDeeds, keys: readonly string[]) =>
  deeds.filter(deed => keys.includes(getDeedKey(deed))).map(({ id }) => id);

// A removed deed stays in `deeds`, so adding it again restores its description and points.
const removeDeeds = (draft: DraftDeeds, keys: readonly string[]) => ({
  deeds: draft.deeds,
  removedDeedIds: [
    ...new Set([...draft.removedDeedIds, ...findIds(draft, keys)]),
  ],
});

const addDeed = (draft: DraftDeeds, deed: FoundDeed): DraftDeeds => {
  const key = getDeedKey(deed);
  // A day has one fast.
  const { deeds, removedDeedIds } = FASTS.includes(key)
    ? removeDeeds(draft, FASTS)
    : draft;
  const [knownId] = findIds(draft, [key]);
  return knownId
    ? { deeds, removedDeedIds: removedDeedIds.filter(id => id !== knownId) }
    : { deeds: [...deeds, { ...deed, id: createId() }], removedDeedIds };
};

/** Removes `deeds` if the draft has all of them, and otherwise adds the missing ones. */
export const toggleDeeds = (draft: Draft, deeds: FoundDeed[]): DraftDeeds => {
  const missing = deeds.filter(deed => !hasDeed(draft, deed));
  return missing.length === 0
    ? removeDeeds(draft, deeds.map(getDeedKey))
    : missing.reduce<DraftDeeds>(addDeed, draft);
};
