import type { calendar as english } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof english, 'ms'> = {
  months: {
    muharram: 'Muharam',
    safar: 'Safar',
    rabiAlAwwal: 'Rabiulawal',
    rabiAlThani: 'Rabiulakhir',
    jumadaAlUla: 'Jamadilawal',
    jumadaAlAkhirah: 'Jamadilakhir',
    rajab: 'Rejab',
    shaban: 'Syaaban',
    ramadan: 'Ramadan',
    shawwal: 'Syawal',
    dhulQadah: 'Zulkaedah',
    dhulHijjah: 'Zulhijah',
  },
};
