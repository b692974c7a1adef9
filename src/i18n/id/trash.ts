import type { trash as english } from '../en/trash';
import type { Translation } from '../translation';

export const trash: Translation<typeof english, 'id'> = {
  title: 'Baru dihapus',
  deleteText:
    'Catatan ini pindah ke Baru dihapus di ponsel ini selama {{days, number}} hari.',
  deleteSynced: 'Di ponselmu yang lain, catatan ini langsung hilang.',
  note: 'Catatan yang dihapus tersimpan di sini selama {{days, number}} hari, hanya di ponsel ini.',
  empty: 'Tidak ada apa-apa di sini',
  keptUntil: 'Disimpan sampai {{date}}',
  restore: 'Pulihkan',
  restored: 'Catatan dipulihkan',
  erase: 'Hapus permanen',
  eraseTitle: 'Hapus permanen?',
  eraseText: 'Teks, amal, dan ayatnya akan dihapus. Ini tidak bisa diurungkan.',
  noticeTitle: 'Perubahanmu tetap disimpan',
  noticeText:
    'Catatan yang kamu ubah di sini dihapus di ponsel lain. Versimu ada di Baru dihapus.',
};
