import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english, 'id'> = {
  title: 'Ekspor dan cadangan',
  text: {
    title: 'Teks untuk dibaca',
    detail:
      'Semua catatan beserta tanggal, amal, dan ayatnya. Tidak bisa dipulihkan.',
  },
  backup: {
    title: 'Cadangan untuk dipulihkan',
    detail: 'Berkas yang mengembalikan jurnalmu di ponsel mana pun.',
  },
  plain:
    'Siapa pun yang memegang berkas ini bisa membacanya. Simpan di tempat yang aman.',
  export: 'Ekspor',
  empty: 'Belum ada catatan untuk diekspor.',
  restore: 'Pulihkan cadangan',
  restoreDetail:
    'Menambah yang belum ada, dan mempertahankan perubahan yang lebih baru.',
  previewTitle: 'Pulihkan cadangan ini?',
  preview:
    'Catatan yang ditambah: {{added, number}}\nDiganti versi lebih baru: {{updated, number}}\nTidak berubah: {{kept, number}}',
  confirm: 'Pulihkan',
  restored: 'Cadangan dipulihkan',
  nothingNew:
    'Cadangan ini tidak memuat apa pun yang lebih baru dari jurnalmu.',
  problems: {
    tooLarge:
      'Berkas ini lebih dari 100 MB, terlalu besar untuk cadangan. Tidak ada yang diubah.',
    foreign:
      'Ini bukan cadangan Muhasabah Diary, yaitu berkas UTF-8 berakhiran .json. Tidak ada yang diubah.',
    damaged:
      'Cadangan ini terpotong atau rusak. Coba salinan lain. Tidak ada yang diubah.',
    newer:
      'Cadangan ini dari versi yang lebih baru. Perbarui aplikasi dulu. Tidak ada yang diubah.',
  },
  unreadable:
    'Berkas itu tidak bisa dibaca. Cadangan berupa teks UTF-8. Tidak ada yang diubah.',
};
