import type { diary as english } from '../en/diary';
import type { Translation } from '../translation';

export const diary: Translation<typeof english, 'ms'> = {
  empty: 'Belum ada catatan — mulakan muhasabah malam ini.',
  goHome: 'Ke muhasabah malam ini',
  deviceCopy: '{{date}} (peranti)',
  unreadable_other:
    '{{count, number}} catatan tidak dapat dibaca, tetapi masih ada dalam telefon ini.',
  searchHint: 'Cari dalam diari anda',
  filter: 'Tapis mengikut kategori',
  clearSearch: 'Kosongkan carian',
  filters: 'Penapis',
  starred: 'Bintang',
  more: 'Lagi',
  anyCategory: 'Semua kategori',
  noMatch:
    'Tiada yang ditemui. Cuba perkataan lain, nama surah, bulan atau tahun.',
  noStars:
    'Belum ada catatan berbintang. Buka catatan dan ketik bintangnya untuk menyimpannya di sini.',
  showAll: 'Tunjukkan semua catatan',
  found_other: '{{count, number}} catatan ditemui',
  goToMonth: 'Pergi ke bulan',
  year: 'Tahun',
  latest: 'Kembali ke terkini',
  hasOtherVersion: 'Ada versi lain',
  star: 'Bintangkan catatan ini',
  previousEntry: 'Catatan sebelumnya',
  nextEntry: 'Catatan seterusnya',
  shareVerse: 'Kongsi ayat ini',
};
