import type { book as english } from '../en/book';
import type { Translation } from '../translation';

export const book: Translation<typeof english, 'ms'> = {
  title: 'Jadikan buku',
  detail:
    'Setahun atau mana-mana tempoh, sebagai PDF untuk dicetak dan disimpan.',
  period: 'Tempoh',
  gregorianYear: 'Tahun Masihi',
  hijriYear: 'Tahun Hijrah',
  dates: 'Pilih tarikh',
  from: 'Dari',
  to: 'Hingga',
  starredOnly: 'Catatan berbintang sahaja',
  includeDeeds: 'Sertakan amal baik',
  note: 'Buku ini dibuat dalam telefon ini. Sesiapa yang menerima PDF itu boleh membacanya.',
  volumes:
    'Buku sepanjang ini dibahagikan kepada beberapa jilid, satu PDF setiap jilid.',
  volume: 'Jilid {{volume, number}}',
  empty:
    'Tiada catatan untuk dicetak. Pilih tempoh lain atau sertakan semua catatan.',
  make: 'Buat PDF',
  making: 'Menyusun halaman…',
  failed:
    'Buku tidak dapat dibuat. Kosongkan sedikit ruang atau pilih tempoh yang lebih pendek, kemudian cuba lagi.',
  entries_other: '{{count, number}} catatan',
  quranCredit: 'Teks al-Quran: Tanzil Project, tanzil.net',
};
