import { getHijriDate, SHAWWAL } from '@muhasabah/core';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasRamadan } from '../../store/diary/ramadan';
import { RamadanLink } from './RamadanLink';

const OFFER_DAYS = 7;

/** Renders only in the week of Eid al-Fitr, and only if the diary holds some of that Ramadan. */
export const YourRamadanCard = () => {
  const today = useAppSelector(state => state.device.today);
  const { year, month, day } = getHijriDate(useProfile().profile, today);
  const isOffered = useAppSelector(
    state =>
      month === SHAWWAL && day <= OFFER_DAYS && selectHasRamadan(state, year),
  );
  return isOffered && <RamadanLink hijriYear={year} />;
};
