import type { book as english } from '../en/book';
import type { Translation } from '../translation';

export const book: Translation<typeof english, 'id'> = {
  title: 'Jadikan buku',
  detail: 'Setahun atau periode apa pun, dalam PDF untuk dicetak dan disimpan.',
  period: 'Periode',
  gregorianYear: 'Tahun Masehi',
  hijriYear: 'Tahun Hijriah',
  dates: 'Pilih tanggal',
  from: 'Dari',
  to: 'Sampai',
  starredOnly: 'Hanya catatan berbintang',
  includeDeeds: 'Sertakan amal baik',
  note: 'Buku dibuat di ponsel ini. Siapa pun yang menerima PDF-nya bisa membacanya.',
  volumes:
    'Buku sepanjang ini dibagi menjadi beberapa jilid, masing-masing satu PDF.',
  volume: 'Jilid {{volume, number}}',
  empty:
    'Tidak ada catatan untuk dicetak. Pilih periode lain atau sertakan semua catatan.',
  make: 'Buat PDF',
  making: 'Menyusun halaman…',
  failed:
    'Buku gagal dibuat. Kosongkan ruang penyimpanan atau pilih periode yang lebih pendek, lalu coba lagi.',
  entries_other: '{{count, number}} catatan',
  quranCredit: "Teks Al-Qur'an: Tanzil Project, tanzil.net",
};
