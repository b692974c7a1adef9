import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english, 'id'> = {
  appName: 'Muhasabah Diary',
  tabs: {
    home: 'Beranda',
    diary: 'Jurnal',
    calendar: 'Kalender',
    settings: 'Pengaturan',
  },
  back: 'Kembali',
  menu: 'Opsi',
  undo: 'Urungkan',
  close: 'Tutup',
  cancel: 'Batal',
  done: 'Selesai',
  save: 'Simpan',
  edit: 'Ubah',
  delete: 'Hapus',
  discard: 'Buang',
  tryAgain: 'Coba lagi',
  loading: 'Memuat',
  failed: 'Belum berhasil. Silakan coba lagi.',
  length: '{{length, number}} dari {{limit, number}} karakter',
  tooLong:
    'Terlalu panjang: {{length, number}} dari {{limit, number}} karakter.',
  numberRange:
    'Masukkan bilangan bulat dari {{min, number}} sampai {{max, number}}.',
  points_other: '{{count, number}} poin',
  storageFailing:
    'Perubahan terbaru belum tersimpan di ponsel ini. Kosongkan ruang sebelum menutup aplikasi.',
  crash: {
    title: 'Terjadi kesalahan',
    text: 'Jurnalmu aman di ponsel ini.',
  },
  unreadable: {
    title: 'Jurnalmu tidak bisa dibuka',
    text: 'Tidak ada yang diubah atau dihapus. Coba lagi, mulai ulang ponsel, atau perbarui aplikasi.',
  },
};
