import type { lookBack as english } from '../en/lookBack';
import type { Translation } from '../translation';

export const lookBack: Translation<typeof english, 'ms'> = {
  title: 'Imbas kembali',
  lastYear: 'Malam ini, setahun Hijrah yang lalu',
  period: 'Tempoh',
  periods: {
    week: 'Minggu',
    month: 'Bulan',
    hijriMonth: 'Bulan Hijrah',
    year: 'Tahun',
  },
  nights: 'Malam',
  deeds: 'Amal',
  byCategory: 'Amal mengikut kategori',
  empty: 'Tiada catatan dalam tempoh ini.',
  earlier: 'Sebelumnya',
  later: 'Seterusnya',
};
