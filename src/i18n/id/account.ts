import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english, 'id'> = {
  title: 'Akun',
  guest: 'Tamu',
  signIn: 'Masuk',
  signInWhy: 'Simpan jurnalmu di setiap ponsel',
  signInText: 'Catatan di ponsel ini ikut tersimpan di akunmu.',
  email: 'Alamat email',
  emailInvalid: 'Masukkan alamat seperti nama@example.com.',
  sendCode: 'Kirim kode ke emailku',
  codeSent: 'Kode enam digit sudah dikirim ke {{email}}.',
  code: 'Kode',
  codeInvalid: 'Masukkan enam digit dari email itu.',
  codeRefused: 'Kode itu salah atau sudah kedaluwarsa.',
  resend: 'Kirim kode baru',
  resendIn: 'Kode baru dalam {{seconds, number}} detik',
  otherEmail: 'Pakai alamat lain',
  haveCode: 'Aku sudah punya kode',
  continueWith: 'Lanjutkan dengan {{provider}}',
  refused: 'Upaya masuk itu ditolak. Coba lagi, atau pakai emailmu.',
  tooOften: 'Terlalu banyak percobaan. Tunggu sebentar lalu coba lagi.',
  unreachable:
    'Belum bisa masuk sekarang. Coba lagi, atau lanjutkan sebagai tamu.',
  signInAgain: 'Sesi masukmu sudah berakhir. Silakan masuk lagi.',
  sync: 'Sinkronisasi',
  status: {
    idle: 'Sudah terbaru',
    syncing: 'Menyinkronkan…',
    failed: 'Gagal menyinkronkan. Kami akan terus mencoba.',
    offline: 'Menunggu koneksi',
  },
  unsent_other: '{{count, number}} catatan belum tersinkron',
  pending: 'Belum tersinkron',
  signOut: 'Keluar',
  signOutTitle: 'Keluar dari akun?',
  signOutText:
    'Jurnalmu dihapus dari ponsel ini dan tetap ada di akunmu. Muhasabah yang belum selesai dan tulisan yang belum disimpan akan dibuang.',
  signOutUnsent:
    '{{unsent}}. Perubahan itu disembunyikan di ponsel ini sampai kamu masuk lagi di sini.',
  delete: 'Hapus akun',
  deleteTitle: 'Hapus akunmu?',
  deleteText:
    'Semua catatan akan dihapus dari server kami dan ponsel ini, selamanya. Ekspor jurnalmu dulu jika ingin menyimpannya.',
  deleteFailed:
    'Server belum mengonfirmasi, jadi tidak ada yang dihapus dari ponsel ini. Coba lagi.',
};
