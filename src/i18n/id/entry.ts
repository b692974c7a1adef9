import type { entry as english } from '../en/entry';
import type { Translation } from '../translation';

export const entry: Translation<typeof english, 'id'> = {
  summaryTitle: 'Catatan malam ini',
  body: 'Catatanmu',
  bodyHint: 'Beberapa baris tentang harimu',
  intention: 'Niat untuk besok',
  intentionHint: 'Opsional',
  deeds_other: '{{count, number}} amal baik',
  noDeeds: 'Ada hari yang berlalu biasa saja. Merenungkannya pun berarti.',
  categories: {
    salah: 'Salat',
    quran: "Al-Qur'an",
    dhikr: 'Zikir',
    sadaqah: 'Sedekah',
    kindness: 'Kebaikan',
    other: 'Lainnya',
  },
  addDeed: 'Tambah amal',
  editDeed: 'Perbaiki amal ini',
  removeDeed: 'Hapus: {{deed}}',
  restoreDeed: 'Kembalikan: {{deed}}',
  deedCategory: 'Kategori',
  deedText: 'Yang kamu lakukan',
  deedTextMissing: 'Jelaskan amal ini dengan singkat.',
  deedPoints: 'Poin',
  tooManyDeeds: 'Satu catatan memuat paling banyak {{limit, number}} amal.',
  translatedBy: 'Terjemahan: {{translator}}',
  verseFailed: 'Ayat gagal dimuat. Buka lagi catatan ini.',
  anotherVerse: 'Ayat lain',
  blank: 'Tulis satu baris atau tambah amal untuk menyimpan.',
  saved: 'Catatan tersimpan',
  saveFailed:
    'Gagal menyimpan. Penyimpanan ponsel mungkin penuh. Catatanmu masih ada di sini.',
  discardChanges: 'Buang perubahan',
  discardTitle: 'Buang perubahanmu?',
  discardText: 'Yang belum disimpan akan hilang.',
  unsaved: 'Tulisan belum disimpan',
  deleteTitle: 'Hapus catatan ini?',
  deleteText:
    'Teks, amal, dan ayatnya akan dihapus selamanya. Runtunan malammu tetap ada.',
  deleteTonight:
    'Muhasabah malam ini tetap terhitung selesai, jadi yang berikutnya dimulai besok.',
  deleted: 'Catatan dihapus',
};
