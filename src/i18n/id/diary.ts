import type { diary as english } from '../en/diary';
import type { Translation } from '../translation';

export const diary: Translation<typeof english, 'id'> = {
  empty: 'Belum ada catatan — mulai muhasabah malam ini.',
  goHome: 'Ke muhasabah malam ini',
  deviceCopy: '{{date}} (perangkat)',
  unreadable_other:
    '{{count, number}} catatan tidak bisa dibaca, tetapi masih ada di ponsel ini.',
  search: 'Cari',
  searchHint: 'Cari di jurnalmu',
  filter: 'Saring per kategori',
  noMatch: 'Tidak ditemukan. Coba kata atau kategori lain.',
};
