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
  turnFailed: 'Gagal mendapat balasan. Tulisanmu tetap tersimpan.',
  closeFailed: 'Catatanmu gagal ditulis — coba lagi.',
  busy: 'Kami belum bisa membalas sekarang. Tulisanmu tetap tersimpan; coba lagi nanti.',
  discard: 'Buang muhasabah',
  discardTitle: 'Buang muhasabah ini?',
  discardText:
    'Percakapan ini akan dihapus dari ponsel ini. Jatah sesimu tidak berkurang.',
  starter: 'Hari ini aku',
  gratefulStarter: 'Aku bersyukur karena',
  noticeTitle: 'Sebelum mulai',
  notice:
    'Kamu akan berbicara dengan AI. Tulisanmu dikirim ke server kami untuk dijawab, dan tidak disimpan di sana.',
  reportMessage: 'Laporkan pesan ini',
  reportEntry: 'Laporkan tulisan AI',
  reportTitle: 'Kirim hanya teks ini ke tim kami?',
  report: 'Laporkan',
  reported: 'Sudah dilaporkan. Terima kasih.',
};
