import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english, 'id'> = {
  title: 'Muhasabah',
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
  noticeTitle: 'Sebelum mulai',
  notice:
    'Kamu akan berbicara dengan AI. Tulisanmu dikirim ke server kami untuk dijawab, dan tidak disimpan di sana.',
  reportMessage: 'Laporkan pesan',
  reportEntry: 'Laporkan tulisan AI',
  reportTitle: 'Kirim hanya teks ini ke tim kami?',
  report: 'Laporkan',
  reported: 'Sudah dilaporkan. Terima kasih.',
  finishByHand: 'Lanjut tulis sendiri',
  nightCompleted:
    'Muhasabah untuk malam tersebut sudah selesai. Kamu bisa menambahkan tulisan ini sendiri.',
  allowanceUsed:
    'Sesi gratis bulan tersebut sudah habis, termasuk catatan yang belum disimpan. Tulisanmu tidak hilang.',
  seePlans: 'Lihat paket',
  chooseMessage: 'Pesan yang mana?',
  starters: {
    today: 'Hari ini aku',
    grateful: 'Aku bersyukur karena',
    feeling: 'Aku merasa',
    wish: 'Aku berharap',
  },
  answers: {
    yes: 'Ya',
    allFive: 'Lima waktu',
    notToday: 'Hari ini belum',
    ratherNotSay: 'Aku tidak ingin membahasnya',
  },
};
