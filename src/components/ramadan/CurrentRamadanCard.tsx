import { getLatestRamadanYear, getRamadanRange } from '@muhasabah/core';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { RamadanLink } from './RamadanLink';

/** Leads to "Your Ramadan" during the month, and renders nothing after it. */
export const CurrentRamadanCard = () => {
  const { profile } = useProfile();
  const tonight = useAppSelector(state => state.device.tonight);
  const hijriYear = getLatestRamadanYear(profile, tonight);
  const isCurrent = tonight <= getRamadanRange(profile, hijriYear).to;
  return isCurrent && <RamadanLink hijriYear={hijriYear} />;
};
