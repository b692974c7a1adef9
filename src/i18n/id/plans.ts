import type { plans as english } from '../en/plans';
import type { Translation } from '../translation';

export const plans: Translation<typeof english, 'id'> = {
  title: 'Muhasabah tanpa batas',
  screen: 'Paket',
  text: 'Ceritakan harimu setiap malam. Jurnal, menulis sendiri, dan ekspor selalu gratis.',
  names: {
    none: 'Gratis',
    monthly: 'Bulanan',
    annual: 'Tahunan',
    lifetime: 'Seumur hidup',
  },
  prices: {
    monthly: '{{price}} per bulan',
    annual: '{{price}} per tahun',
    lifetime: '{{price}}, sekali bayar',
  },
  buy: 'Lanjutkan',
  restore: 'Pulihkan pembelian',
  active: 'Paketmu sudah aktif',
  failed: 'Belum berhasil, dan tidak ada yang berubah. Coba lagi.',
  nothingToRestore: 'Tidak ditemukan pembelian aktif.',
  loadFailed: 'Harga gagal dimuat.',
  freeReturns: 'Sesi gratismu diperbarui pada {{date}}.',
  subscription: 'Langganan',
  until: '{{plan}}, sampai {{date}}',
  freeTitle: 'Sesi gratis',
  byHand: 'Menulis sendiri tanpa batas',
  byHandText:
    'Amalan, satu ayat, dan kata-katamu sendiri, kapan saja. Bisa juga tanpa internet.',
};
