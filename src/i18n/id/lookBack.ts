import type { lookBack as english } from '../en/lookBack';
import type { Translation } from '../translation';

export const lookBack: Translation<typeof english, 'id'> = {
  title: 'Kilas balik',
  lastYear: 'Malam ini, setahun Hijriah lalu',
  period: 'Periode',
  periods: {
    week: 'Pekan',
    month: 'Bulan',
    hijriMonth: 'Bulan Hijriah',
    year: 'Tahun',
  },
  nights: 'Malam',
  deeds: 'Amal',
  byCategory: 'Amal per kategori',
  empty: 'Tidak ada catatan pada periode ini.',
  earlier: 'Sebelumnya',
  later: 'Berikutnya',
};
