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
    syncing: 'Menyinkronkan…',
    offline: 'Menunggu koneksi',
    upToDate: 'Sudah terbaru',
    locked: 'Terkunci. Masukkan kode pemulihanmu.',
    undecryptable:
      'Sebagian catatan di akunmu tidak bisa dibuka. Salinan di ponsel ini tidak berubah.',
  },
  unsent_other: '{{count, number}} catatan belum tersinkron',
  pending: 'Belum tersinkron',
  signOut: 'Keluar',
  signOutTitle: 'Keluar dari akun?',
  signOutText:
    'Jurnalmu dihapus dari ponsel ini dan tetap ada di akunmu. Yang belum tersimpan di akun disembunyikan di sini sampai kamu masuk lagi.',
  delete: 'Hapus akun',
  deleteTitle: 'Hapus akunmu?',
  deleteText:
    'Semua catatan akan dihapus dari server kami dan ponsel ini, selamanya. Ekspor jurnalmu dulu jika ingin menyimpannya.',
  deleteFailed:
    'Server belum mengonfirmasi, jadi tidak ada yang dihapus dari ponsel ini. Coba lagi.',
  whoCanRead:
    'Server kami menyimpan jurnalmu secara terenkripsi, tetapi memegang kuncinya dan bisa membacanya, kecuali kamu mengaktifkan enkripsi end-to-end.',
  codeExhausted: 'Terlalu banyak percobaan yang salah. Minta kode baru.',
  addName: 'Tambahkan namamu',
  problems: {
    unknown: 'Gagal menyinkronkan. Kami akan terus mencoba.',
    futureDate:
      'Ada catatan bertanggal lebih dari setahun ke depan. Betulkan tanggal ponsel ini, dan catatan itu akan pindah ke malam ini.',
    nightFull:
      'Catatan pada satu hari melebihi batas akun. Sisanya tetap di ponsel ini.',
    accountFull:
      'Akunmu sudah penuh. Catatan baru tetap di ponsel ini, jadi buatlah cadangan.',
    tooManyVersions:
      'Satu catatan punya terlalu banyak versi lain untuk disinkronkan. Buka catatan itu dan buang beberapa versi.',
  },
  signOutEncrypted:
    'Kamu memerlukan kode pemulihan untuk membaca jurnalmu lagi.',
  ended: {
    title: 'Sesi masukmu sudah berakhir',
    text: 'Akunnya mungkin sudah dihapus. Catatanmu aman di ponsel ini, tetapi tidak tersinkron.',
    signIn: 'Masuk lagi bersama catatanku',
    keep: 'Simpan sebagai tamu',
    keepText:
      'Catatanmu hanya ada di ponsel ini, dan akan masuk ke akun berikutnya yang dipakai di sini.',
    erase: 'Hapus dari ponsel ini',
    eraseText:
      'Semua catatan dihapus dari ponsel ini selamanya. Jika akunnya sudah tidak ada, ini mungkin satu-satunya salinan.',
  },
  transfer: {
    title: 'Ini akun yang berbeda',
    text: 'Catatan di ponsel ini ditulis dengan akun lain. Tambahkan ke akun ini hanya jika itu milikmu. Jika tidak, catatan disembunyikan sampai pemiliknya masuk di sini.',
    add: 'Itu milikku: tambahkan',
    hide: 'Sembunyikan saja',
  },
  guestDiary: {
    title: 'Jurnalmu hanya ada di ponsel ini',
    text: 'Masuk atau buat cadangan agar tidak ikut hilang bersama ponsel.',
  },
  damagedState: {
    title: 'Periksa pengaturanmu',
    text: 'Sebagian rusak di ponsel ini, dan kami sudah memulihkan yang bisa dipulihkan. Catatan yang tersimpan tidak terpengaruh.',
  },
  load: {
    loading: 'Memuat jurnalmu…',
    failed:
      'Jurnalmu tidak bisa dimuat dari akun. Periksa koneksi lalu coba lagi.',
  },
  existing: {
    title: 'Aku sudah punya jurnal',
    signIn: 'Ambil dari akunmu',
    ready: 'Selamat datang kembali. Periksa rincian di bawah, lalu mulai.',
  },
};
