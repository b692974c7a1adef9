import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english, 'ms'> = {
  appName: 'Muhasabah Diary',
  tabs: {
    home: 'Utama',
    diary: 'Diari',
    calendar: 'Kalendar',
    settings: 'Tetapan',
  },
  back: 'Kembali',
  menu: 'Pilihan',
  undo: 'Buat asal',
  close: 'Tutup',
  cancel: 'Batal',
  done: 'Selesai',
  save: 'Simpan',
  edit: 'Sunting',
  delete: 'Padam',
  discard: 'Buang',
  tryAgain: 'Cuba lagi',
  loading: 'Sedang dimuatkan',
  failed: 'Tidak berjaya. Sila cuba lagi.',
  length: '{{length, number}} daripada {{limit, number}} aksara',
  tooLong:
    'Terlalu panjang: {{length, number}} daripada {{limit, number}} aksara.',
  numberRange:
    'Masukkan nombor bulat dari {{min, number}} hingga {{max, number}}.',
  points_other: '{{count, number}} mata',
  storageFailing:
    'Perubahan terkini belum disimpan dalam telefon ini. Kosongkan sedikit ruang sebelum menutup aplikasi.',
  crash: {
    title: 'Ada sesuatu yang tidak kena',
    text: 'Diari anda selamat dalam telefon ini.',
  },
  unreadable: {
    title: 'Diari anda tidak dapat dibuka',
    text: 'Tiada apa-apa yang diubah atau dipadam. Cuba lagi, mulakan semula telefon, atau kemas kini aplikasi.',
  },
};
