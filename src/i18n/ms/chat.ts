import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english, 'ms'> = {
  title: 'Muhasabah',
  progress: 'Balasan {{replies, number}} daripada {{limit, number}}',
  duration: 'Kira-kira lima minit',
  finish: 'Tamat',
  reply: 'Tulis balasan',
  send: 'Hantar',
  waiting: 'Menunggu balasan',
  writing: 'Sedang menulis catatan anda…',
  writeEntry: 'Tulis catatan saya',
  turnFailed: 'Gagal mendapatkan balasan. Tulisan anda masih ada.',
  closeFailed: 'Catatan anda tidak dapat ditulis — cuba lagi.',
  busy: 'Kami tidak dapat membalas sekarang. Tulisan anda masih ada; cuba lagi sebentar nanti.',
  discard: 'Buang muhasabah',
  discardTitle: 'Buang muhasabah ini?',
  discardText:
    'Perbualan ini akan dipadam daripada telefon ini. Baki sesi anda tidak berkurang.',
  noticeTitle: 'Sebelum anda bermula',
  notice:
    'Anda akan berbual dengan AI. Tulisan anda dihantar ke pelayan kami untuk dijawab, dan tidak disimpan di sana.',
  reportMessage: 'Laporkan mesej',
  reportEntry: 'Laporkan tulisan AI',
  reportTitle: 'E-melkan teks ini sahaja kepada pasukan kami?',
  report: 'Laporkan',
  reported: 'Sudah dilaporkan. Terima kasih.',
  finishByHand: 'Sambung tulis sendiri',
  nightCompleted:
    'Muhasabah untuk malam tersebut sudah selesai. Anda boleh menambah tulisan ini sendiri.',
  allowanceUsed:
    'Sesi percuma bulan berkenaan sudah habis, termasuk catatan yang belum disimpan. Tulisan anda masih ada.',
  seePlans: 'Lihat pelan',
  chooseMessage: 'Mesej yang mana?',
  starters: {
    today: 'Hari ini saya',
    grateful: 'Saya bersyukur kerana',
    feeling: 'Saya rasa',
    wish: 'Saya harap',
  },
  answers: {
    yes: 'Ya',
    allFive: 'Cukup lima waktu',
    notToday: 'Tidak hari ini',
    ratherNotSay: 'Biarlah saya simpan sendiri',
  },
};
