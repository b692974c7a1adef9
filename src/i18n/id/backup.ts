import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english, 'id'> = {
  title: 'Cadangan dan impor',
  text: {
    title: 'Teks untuk dibaca',
    detail:
      'Semua catatan beserta tanggal, amal, dan ayatnya. Tidak bisa dipulihkan.',
  },
  backup: {
    title: 'Cadangan untuk dipulihkan',
    detail:
      'Mengembalikan jurnal, pengaturan, dan riwayat puasamu di ponsel mana pun.',
  },
  plain:
    'Siapa pun yang memegang berkas ini bisa membacanya. Simpan di tempat yang aman.',
  export: 'Ekspor',
  empty: 'Belum ada catatan untuk diekspor.',
  tooLargeToExport:
    'Jurnalmu terlalu besar untuk dicadangkan (maksimal 100 MB). Ekspor sebagai teks saja.',
  restore: 'Pulihkan atau impor',
  restoreDetail:
    'Cadangan, atau berkas dari Day\u00A0One, Journey, atau Daylio',
  reading: {
    busy: 'Membaca berkas…',
    failed:
      'Berkas itu tidak bisa dibuka. Pastikan unduhannya sudah selesai dan ponselmu punya ruang untuk salinannya. Tidak ada yang diubah.',
  },
  writing: {
    busy: 'Menambahkan ke jurnalmu…',
    failed:
      'Belum semuanya tersimpan. Penyimpanan ponselmu mungkin penuh. Pilih berkasnya lagi untuk menambahkan sisanya.',
  },
  entries_other: '{{count, number}} catatan',
  dates: '{{from}} sampai {{to}}',
  previewTitle: 'Pulihkan cadangan ini?',
  outcomes: {
    added: 'Akan ditambahkan',
    updated: 'Akan digabung dengan catatan yang ada',
    unchanged: 'Sudah ada di jurnalmu',
  },
  choices: {
    deleted: 'Kembalikan catatan yang dihapus',
    damaged: 'Perbaiki catatan yang rusak',
    preferences: 'Pakai pengaturan dari cadangan',
  },
  preferences: 'Seperti nama, negara, dan target harian',
  observance: 'Hari berhalangan dan utang puasa di dalamnya ikut ditambahkan.',
  confirm: 'Pulihkan',
  restored: 'Cadangan dipulihkan',
  nothingNew:
    'Cadangan ini tidak memuat apa pun yang lebih baru dari jurnalmu.',
  import: {
    titles: {
      dayOne: 'Impor dari Day One',
      journey: 'Impor dari Journey',
      daylio: 'Impor dari Daylio',
    },
    split: 'Catatan panjang yang dibagi',
    leftBehind: 'Tidak diimpor',
    omissions: {
      present: 'Sudah pernah diimpor',
      media: 'Foto dan lampiran lain',
      textless: 'Catatan tanpa teks',
      unreadable: 'Catatan yang tanggal atau teksnya rusak',
      future: 'Catatan bertanggal lebih dari setahun ke depan',
      dayFull: 'Catatan di atas batas {{limit, number}} per hari',
    },
    textOnly:
      'Teks, tanggal, dan bintang ikut diimpor. Tag, lokasi, dan cuaca tidak.',
    notesOnly:
      'Catatan dan tanggalnya ikut diimpor. Suasana hati dan aktivitas tidak.',
    confirm: 'Impor',
    done: 'Catatan berhasil diimpor',
    nothingNew: 'Tidak ada catatan baru di berkas ini.',
  },
  problems: {
    empty: 'Berkas ini kosong. Ekspor atau unduh ulang.',
    foreign:
      'Ini bukan cadangan Muhasabah Diary, ekspor JSON Day One, zip Journey, atau ekspor CSV Daylio.',
    damaged: 'Berkas ini terpotong atau rusak. Coba salinan lain.',
    encoding:
      'Teks berkas ini tidak disimpan sebagai UTF-8. Pilih berkas aslinya, atau simpan ulang sebagai UTF-8.',
    encrypted:
      'Zip ini dikunci kata sandi atau memakai kompresi yang tidak didukung. Ekstrak dulu, lalu pilih berkas di dalamnya.',
    mixed:
      'Zip ini berisi beberapa jurnal yang berbeda. Ekstrak dulu, lalu pilih satu per satu.',
    newer: 'Cadangan ini dari versi yang lebih baru. Perbarui aplikasi dulu.',
    oldDaylio:
      'Berkas ini dari Daylio versi lama dan tidak memuat tanggal lengkap. Perbarui Daylio, lalu ekspor ulang.',
    missingColumn:
      'Berkas Daylio ini tidak punya kolom “full_date” atau “note”. Ekspor ulang dari Daylio.',
    badRow:
      'Baris {{row, number}} terpotong, atau kelebihan tanda kutip atau sel. Perbaiki, atau ekspor ulang dari Daylio.',
    badDate:
      'Baris {{row, number}} berisi “{{value}}”, bukan tanggal seperti 2024-12-31. Mungkin diubah oleh aplikasi spreadsheet. Ekspor ulang dari Daylio.',
    tooLarge:
      'Teks di berkas ini melebihi batas 100 MB. Ekspor per beberapa tahun saja.',
    archiveTooLarge:
      'Zip ini lebih dari 2 GB. Ekspor tanpa foto, atau per beberapa tahun saja.',
    entryTooLarge: 'Ada catatan di berkas ini yang melebihi batas 4 MB.',
    tooManyEntries:
      'Dengan berkas ini, jurnalmu akan melebihi batas {{limit, number}} catatan.',
  },
  unchanged: 'Tidak ada yang diubah.',
};
