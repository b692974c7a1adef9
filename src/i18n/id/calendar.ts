import type { calendar as english } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof english, 'id'> = {
  months: {
    muharram: 'Muharam',
    safar: 'Safar',
    rabiAlAwwal: 'Rabiulawal',
    rabiAlThani: 'Rabiulakhir',
    jumadaAlUla: 'Jumadilawal',
    jumadaAlAkhirah: 'Jumadilakhir',
    rajab: 'Rajab',
    shaban: 'Syakban',
    ramadan: 'Ramadan',
    shawwal: 'Syawal',
    dhulQadah: 'Zulkaidah',
    dhulHijjah: 'Zulhijah',
  },
};
