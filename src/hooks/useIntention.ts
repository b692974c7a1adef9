import { addDays, type LocalDate } from '@muhasabah/core';
import { findIntention } from '../store/diary/recent';
import { useEntriesBetween } from './useEntries';

/** The intention that was written the night before `night`. */
export const useIntention = (night: LocalDate) =>
  findIntention(night, useEntriesBetween(addDays(night, -1)).entries);
