import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english, 'ms'> = {
  title: 'Eksport dan sandaran',
  text: {
    title: 'Teks untuk dibaca',
    detail:
      'Setiap catatan dengan tarikh, amal dan ayatnya. Tidak boleh dipulihkan.',
  },
  backup: {
    title: 'Sandaran untuk dipulihkan',
    detail: 'Fail yang mengembalikan diari anda dalam mana-mana telefon.',
  },
  plain:
    'Sesiapa yang memiliki fail ini boleh membacanya. Simpan di tempat yang selamat.',
  export: 'Eksport',
  empty: 'Belum ada catatan untuk dieksport.',
  restore: 'Pulihkan sandaran',
  restoreDetail:
    'Menambah yang tiada, dan mengekalkan suntingan yang lebih baharu.',
  previewTitle: 'Pulihkan sandaran ini?',
  preview:
    'Catatan untuk ditambah: {{added, number}}\nDiganti suntingan lebih baharu: {{updated, number}}\nTidak berubah: {{kept, number}}',
  confirm: 'Pulihkan',
  restored: 'Sandaran dipulihkan',
  nothingNew:
    'Sandaran ini tidak mengandungi apa-apa yang lebih baharu daripada diari anda.',
  problems: {
    tooLarge:
      'Fail ini melebihi 100 MB, terlalu besar untuk sandaran. Tiada apa-apa yang diubah.',
    foreign:
      'Ini bukan sandaran Muhasabah Diary, iaitu fail UTF-8 yang berakhir dengan .json. Tiada apa-apa yang diubah.',
    damaged:
      'Sandaran ini terpotong atau rosak. Cuba salinan lain. Tiada apa-apa yang diubah.',
    newer:
      'Sandaran ini daripada versi yang lebih baharu. Kemas kini aplikasi dahulu. Tiada apa-apa yang diubah.',
  },
  unreadable:
    'Fail itu tidak dapat dibaca. Sandaran ialah teks UTF-8. Tiada apa-apa yang diubah.',
};
