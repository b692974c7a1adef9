import type { MonthKey } from '@muhasabah/core';
import { createAction } from '@reduxjs/toolkit';

/** The session's entry is on disk. One event, so that the count and the chat change together. */
export const sessionCompleted = createAction<{
  entryId: string;
  monthKey: MonthKey;
}>('sessionCompleted');
