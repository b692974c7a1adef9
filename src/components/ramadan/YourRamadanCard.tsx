import { useAppSelector } from '../../hooks/useStore';
import { selectEidWeekYear, selectHasRamadan } from '../../store/diary/ramadan';
import { RamadanLink } from './RamadanLink';

/** Renders only in the week of Eid al-Fitr, and only if the diary holds some of that Ramadan. */
export const YourRamadanCard = () => {
  const hijriYear = useAppSelector(state => {
    const year = selectEidWeekYear(state);
    return year !== null && selectHasRamadan(state, year) ? year : null;
  });
  return hijriYear !== null && <RamadanLink hijriYear={hijriYear} />;
};
