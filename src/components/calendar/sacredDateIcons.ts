import type { SacredDateKey } from '@muhasabah/core';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';

interface Look {
  icon: IconName;
  tone: Tone;
}

const NEW_MONTH: Look = { icon: 'star-crescent', tone: 'brand' };
const DAY: Look = { icon: 'weather-sunset', tone: 'teal' };
const NIGHT: Look = { icon: 'weather-night', tone: 'violet' };
const HISTORY: Look = { icon: 'script-text-outline', tone: 'brand' };
const EID: Look = { icon: 'mosque', tone: 'gold' };
const MINA: Look = { icon: 'tent', tone: 'teal' };

export const SACRED_DATE_ICONS: Record<SacredDateKey, Look> = {
  newYear: NEW_MONTH,
  tasua: DAY,
  ashura: DAY,
  mawlid: { icon: 'octagram-outline', tone: 'teal' },
  rajab: NEW_MONTH,
  regaib: NIGHT,
  israMiraj: NIGHT,
  shaban: NEW_MONTH,
  midShaban: NIGHT,
  ramadan: { ...NEW_MONTH, tone: 'teal' },
  nuzulAlQuran: { icon: 'book-open-variant', tone: 'teal' },
  badr: HISTORY,
  openingOfMakkah: HISTORY,
  lastTenNights: NIGHT,
  laylatulQadr: { ...NIGHT, tone: 'gold' },
  eveOfEidAlFitr: DAY,
  eidAlFitr: EID,
  sixOfShawwal: DAY,
  dhulQadah: NEW_MONTH,
  tenOfDhulHijjah: NEW_MONTH,
  tarwiyah: MINA,
  arafah: { icon: 'image-filter-hdr', tone: 'gold' },
  eidAlAdha: EID,
  firstTashriq: MINA,
  secondTashriq: MINA,
  thirdTashriq: MINA,
};
