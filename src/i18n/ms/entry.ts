import type { entry as english } from '../en/entry';
import type { Translation } from '../translation';

export const entry: Translation<typeof english, 'ms'> = {
  summaryTitle: 'Catatan malam ini',
  body: 'Catatan anda',
  bodyHint: 'Beberapa baris tentang hari anda',
  intention: 'Niat untuk esok',
  intentionHint: 'Pilihan',
  deeds_other: '{{count, number}} amal baik',
  noDeeds: 'Ada hari yang berlalu dengan tenang. Merenunginya juga bermakna.',
  categories: {
    salah: 'Solat',
    quran: 'Al-Quran',
    dhikr: 'Zikir',
    sadaqah: 'Sedekah',
    kindness: 'Budi baik',
    other: 'Lain-lain',
  },
  addDeed: 'Tambah amal',
  editDeed: 'Betulkan amal ini',
  removeDeed: 'Buang: {{deed}}',
  restoreDeed: 'Kembalikan: {{deed}}',
  deedCategory: 'Kategori',
  deedText: 'Apa yang anda lakukan',
  deedTextMissing: 'Terangkan amal ini dengan ringkas.',
  deedPoints: 'Mata',
  tooManyDeeds: 'Satu catatan boleh memuatkan sehingga {{limit, number}} amal.',
  translatedBy: 'Terjemahan: {{translator}}',
  verseFailed: 'Ayat tidak dapat dimuatkan. Buka semula catatan ini.',
  anotherVerse: 'Ayat lain',
  blank: 'Tulis sebaris atau tambah amal untuk menyimpan.',
  saved: 'Catatan disimpan',
  saveFailed:
    'Tidak dapat disimpan. Storan telefon mungkin penuh. Catatan anda masih ada di sini.',
  discardChanges: 'Buang perubahan',
  discardTitle: 'Buang perubahan anda?',
  discardText: 'Apa yang belum disimpan akan hilang.',
  unsaved: 'Tulisan belum disimpan',
  deleteTitle: 'Padam catatan ini?',
  deleteText:
    'Teks, amal dan ayatnya akan dipadam selama-lamanya. Rentetan malam anda kekal.',
  deleteTonight:
    'Muhasabah malam ini tetap dikira selesai, jadi yang seterusnya bermula esok.',
  deleted: 'Catatan dipadam',
};
