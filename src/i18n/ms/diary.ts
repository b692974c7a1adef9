import type { diary as english } from '../en/diary';
import type { Translation } from '../translation';

export const diary: Translation<typeof english, 'ms'> = {
  empty: 'Belum ada catatan — mulakan muhasabah malam ini.',
  goHome: 'Ke muhasabah malam ini',
  deviceCopy: '{{date}} (peranti)',
  unreadable_other:
    '{{count, number}} catatan tidak dapat dibaca, tetapi masih ada dalam telefon ini.',
  search: 'Cari',
  searchHint: 'Cari dalam diari anda',
  filter: 'Tapis mengikut kategori',
  noMatch: 'Tiada yang ditemui. Cuba perkataan atau kategori lain.',
};
