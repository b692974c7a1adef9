import type { calendar as english } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof english, 'ar'> = {
  months: {
    muharram: 'محرم',
    safar: 'صفر',
    rabiAlAwwal: 'ربيع الأول',
    rabiAlThani: 'ربيع الآخر',
    jumadaAlUla: 'جمادى الأولى',
    jumadaAlAkhirah: 'جمادى الآخرة',
    rajab: 'رجب',
    shaban: 'شعبان',
    ramadan: 'رمضان',
    shawwal: 'شوال',
    dhulQadah: 'ذو القعدة',
    dhulHijjah: 'ذو الحجة',
  },
};
