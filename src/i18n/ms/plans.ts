import type { plans as english } from '../en/plans';
import type { Translation } from '../translation';

export const plans: Translation<typeof english, 'ms'> = {
  title: 'Muhasabah tanpa had',
  screen: 'Pelan',
  text: 'Berbual tentang hari anda setiap malam. Diari, catatan sendiri dan eksport sentiasa percuma.',
  names: {
    none: 'Percuma',
    monthly: 'Bulanan',
    annual: 'Tahunan',
    lifetime: 'Seumur hidup',
  },
  prices: {
    monthly: '{{price}} sebulan',
    annual: '{{price}} setahun',
    lifetime: '{{price}}, bayar sekali',
  },
  buy: 'Teruskan',
  restore: 'Pulihkan pembelian',
  active: 'Pelan anda sudah aktif',
  failed: 'Tidak berjaya, dan tiada apa-apa yang berubah. Cuba lagi.',
  nothingToRestore: 'Tiada pembelian aktif ditemui.',
  loadFailed: 'Harga tidak dapat dimuatkan.',
  freeReturns: 'Sesi percuma anda diperbaharui pada {{date}}.',
  subscription: 'Langganan',
  until: '{{plan}}, hingga {{date}}',
  freeTitle: 'Sesi percuma',
  byHand: 'Tulis sendiri tanpa had',
  byHandText:
    'Amalan, sepotong ayat dan kata-kata anda, pada bila-bila malam. Boleh juga tanpa internet.',
};
