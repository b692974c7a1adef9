import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english, 'ms'> = {
  title: 'Akaun',
  guest: 'Tetamu',
  signIn: 'Log masuk',
  signInWhy: 'Simpan diari anda dalam setiap telefon',
  signInText: 'Catatan dalam telefon ini akan dibawa bersama.',
  email: 'Alamat e-mel',
  emailInvalid: 'Masukkan alamat seperti nama@example.com.',
  sendCode: 'Hantar kod ke e-mel saya',
  codeSent: 'Kod enam digit telah dihantar ke {{email}}.',
  code: 'Kod',
  codeInvalid: 'Masukkan enam digit daripada e-mel itu.',
  codeRefused: 'Kod itu salah atau sudah tamat tempoh.',
  resend: 'Hantar kod baharu',
  resendIn: 'Kod baharu dalam {{seconds, number}} saat',
  otherEmail: 'Guna alamat lain',
  haveCode: 'Saya sudah ada kod',
  continueWith: 'Teruskan dengan {{provider}}',
  refused: 'Log masuk itu tidak diterima. Cuba lagi, atau gunakan e-mel anda.',
  tooOften: 'Terlalu banyak cubaan. Tunggu sebentar dan cuba lagi.',
  unreachable:
    'Log masuk tidak berjaya sekarang. Cuba lagi, atau teruskan sebagai tetamu.',
  signInAgain: 'Sesi log masuk anda sudah tamat. Log masuk semula.',
  sync: 'Penyegerakan',
  status: {
    idle: 'Terkini',
    syncing: 'Sedang menyegerak…',
    failed: 'Tidak dapat menyegerak. Kami akan terus mencuba.',
    offline: 'Menunggu sambungan',
  },
  unsent_other: '{{count, number}} catatan belum disegerakkan',
  pending: 'Belum disegerakkan',
  signOut: 'Log keluar',
  signOutTitle: 'Log keluar?',
  signOutText:
    'Diari anda dikeluarkan daripada telefon ini dan kekal dalam akaun anda. Muhasabah yang belum selesai dan tulisan yang belum disimpan akan dibuang.',
  signOutUnsent:
    '{{unsent}}. Perubahan itu disembunyikan dalam telefon ini sehingga anda log masuk semula di sini.',
  delete: 'Padam akaun',
  deleteTitle: 'Padam akaun anda?',
  deleteText:
    'Semua catatan akan dipadam daripada pelayan kami dan telefon ini, selama-lamanya. Eksport diari anda dahulu jika mahu menyimpannya.',
  deleteFailed:
    'Pelayan tidak mengesahkannya, jadi tiada apa-apa dipadam daripada telefon ini. Cuba lagi.',
};
