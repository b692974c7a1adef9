import { getNightState, type LocalDate } from '@muhasabah/core';
import { useEntriesBetween } from './useEntries';

export const useNight = (night: LocalDate) => {
  const { withDeleted, isLoading } = useEntriesBetween(night);
  return { ...getNightState(withDeleted), isLoading };
};
