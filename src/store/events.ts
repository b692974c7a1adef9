import type { EntryIdentity } from '@muhasabah/core';
import { createAction } from '@reduxjs/toolkit';

interface SavedEntry extends Pick<EntryIdentity, 'id' | 'monthKey'> {
  /** True for the first save of an AI session's entry, which consumes a session. */
  completesSession: boolean;
}

/** A draft is on disk. One event, so that the draft, the chat and the session count change together. */
export const entrySaved = createAction<SavedEntry>('entrySaved');

/** The entry with this id is deleted, and any text of its draft is in Recently deleted. */
export const entryDeleted = createAction<string>('entryDeleted');

/**
 * What happens to the previous owner's entries when the account changes: they go to the new owner,
 * are all hidden, are hidden if unsent and otherwise removed, or are erased.
 */
export const ENTRY_POLICIES = [
  'transfer',
  'hold',
  'holdUnsent',
  'erase',
] as const;
export type EntryPolicy = (typeof ENTRY_POLICIES)[number];

/** The account has left this phone. Every slice that holds its owner's data resets. */
export const accountLeft = createAction<EntryPolicy>('accountLeft');
