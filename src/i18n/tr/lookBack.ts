import type { lookBack as english } from '../en/lookBack';
import type { Translation } from '../translation';

export const lookBack: Translation<typeof english, 'tr'> = {
  title: 'Geriye bakış',
  lastYear: 'Bir hicri yıl önce bu gece',
  period: 'Dönem',
  periods: {
    week: 'Hafta',
    month: 'Ay',
    hijriMonth: 'Hicri ay',
    year: 'Yıl',
  },
  nights: 'Gece',
  deeds: 'İyilik',
  byCategory: 'Türlere göre iyilikler',
  empty: 'Bu dönemde kayıt yok.',
  earlier: 'Önceki',
  later: 'Sonraki',
};
