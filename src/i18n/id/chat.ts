import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english, 'id'> = {
  title: 'Muhasabah malam ini',
  progress: 'Balasan {{replies, number}} dari {{limit, number}}',
  duration: 'Sekitar lima menit',
  finish: 'Selesai',
  reply: 'Tulis balasan',
  send: 'Kirim',
  waiting: 'Menunggu balasan',
  writing: 'Sedang menulis catatanmu…',
  writeEntry: 'Tulis catatanku',
  turnFailed: 'Balasan tidak diterima. Tulisanmu tetap tersimpan.',
  closeFailed: 'Catatanmu gagal ditulis — coba lagi.',
  busy: 'Kami belum bisa membalas sekarang. Tulisanmu tetap tersimpan; coba lagi nanti.',
  discard: 'Buang muhasabah',
  discardTitle: 'Buang muhasabah ini?',
  discardText:
    'Percakapan ini akan dihapus dari ponsel ini. Jatah sesimu tidak berkurang.',
};
