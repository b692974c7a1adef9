import type { calendar as english } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof english, 'tr'> = {
  months: {
    muharram: 'Muharrem',
    safar: 'Safer',
    rabiAlAwwal: 'Rebiülevvel',
    rabiAlThani: 'Rebiülahir',
    jumadaAlUla: 'Cemaziyelevvel',
    jumadaAlAkhirah: 'Cemaziyelahir',
    rajab: 'Recep',
    shaban: 'Şaban',
    ramadan: 'Ramazan',
    shawwal: 'Şevval',
    dhulQadah: 'Zilkade',
    dhulHijjah: 'Zilhicce',
  },
};
