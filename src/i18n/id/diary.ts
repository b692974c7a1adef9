import type { diary as english } from '../en/diary';
import type { Translation } from '../translation';

export const diary: Translation<typeof english, 'id'> = {
  empty: 'Belum ada catatan — mulai muhasabah malam ini.',
  goHome: 'Ke muhasabah malam ini',
  deviceCopy: '{{date}} (perangkat)',
  unreadable_other:
    '{{count, number}} catatan tidak bisa dibaca, tetapi masih ada di ponsel ini.',
  searchHint: 'Cari di jurnalmu',
  filter: 'Saring per kategori',
  clearSearch: 'Hapus pencarian',
  filters: 'Filter',
  starred: 'Bintang',
  more: 'Lain',
  anyCategory: 'Semua kategori',
  noMatch: 'Tidak ditemukan. Coba kata lain, nama surah, bulan, atau tahun.',
  noStars:
    'Belum ada catatan berbintang. Buka catatan, lalu ketuk bintangnya agar muncul di sini.',
  showAll: 'Tampilkan semua catatan',
  found_other: '{{count, number}} catatan ditemukan',
  goToMonth: 'Pilih bulan',
  year: 'Tahun',
  latest: 'Kembali ke terbaru',
  hasOtherVersion: 'Ada versi lain',
  star: 'Beri bintang pada catatan ini',
  previousEntry: 'Catatan sebelumnya',
  nextEntry: 'Catatan berikutnya',
  shareVerse: 'Bagikan ayat ini',
};
