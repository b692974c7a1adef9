import type { MonthKey } from '@muhasabah/core';
import { createAction } from '@reduxjs/toolkit';

/** The session's entry is on disk. One event, so that the count and the chat change together. */
export const sessionCompleted = createAction<{
  entryId: string;
  monthKey: MonthKey;
}>('sessionCompleted');

/** The account has left this phone. Every slice that holds something of its owner's lets go of it. */
export const accountLeft = createAction<{ isErased: boolean }>('accountLeft');
