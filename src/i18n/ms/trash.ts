import type { trash as english } from '../en/trash';
import type { Translation } from '../translation';

export const trash: Translation<typeof english, 'ms'> = {
  title: 'Baru dipadam',
  deleteText:
    'Catatan ini dipindahkan ke Baru dipadam dalam telefon ini selama {{days, number}} hari.',
  deleteSynced: 'Ia terus dikeluarkan daripada telefon anda yang lain.',
  note: 'Catatan yang dipadam kekal di sini selama {{days, number}} hari, dalam telefon ini sahaja.',
  empty: 'Tiada apa-apa di sini',
  keptUntil: 'Disimpan hingga {{date}}',
  restore: 'Pulihkan',
  restored: 'Catatan dipulihkan',
  erase: 'Padam selama-lamanya',
  eraseTitle: 'Padam selama-lamanya?',
  eraseText:
    'Teks, amal dan ayatnya akan dipadam. Tindakan ini tidak boleh dibatalkan.',
  noticeTitle: 'Perubahan anda disimpan',
  noticeText:
    'Catatan yang anda ubah di sini telah dipadam pada telefon lain. Versi anda ada dalam Baru dipadam.',
};
