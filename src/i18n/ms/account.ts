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
    syncing: 'Sedang menyegerak…',
    offline: 'Menunggu sambungan',
    upToDate: 'Terkini',
    locked: 'Dikunci. Masukkan kod pemulihan anda.',
    undecryptable:
      'Sebahagian catatan dalam akaun anda tidak dapat dibuka. Salinan dalam telefon ini tidak berubah.',
  },
  unsent_other: '{{count, number}} catatan belum disegerakkan',
  pending: 'Belum disegerakkan',
  signOut: 'Log keluar',
  signOutTitle: 'Log keluar?',
  signOutText:
    'Diari anda dikeluarkan daripada telefon ini dan kekal dalam akaun anda. Apa-apa yang belum ada dalam akaun disembunyikan di sini sehingga anda log masuk semula.',
  delete: 'Padam akaun',
  deleteTitle: 'Padam akaun anda?',
  deleteText:
    'Semua catatan akan dipadam daripada pelayan kami dan telefon ini, selama-lamanya. Eksport diari anda dahulu jika mahu menyimpannya.',
  deleteFailed:
    'Pelayan tidak mengesahkannya, jadi tiada apa-apa dipadam daripada telefon ini. Cuba lagi.',
  whoCanRead:
    'Pelayan kami menyimpan diari anda secara tersulit, tetapi memegang kuncinya dan boleh membacanya, kecuali anda menghidupkan penyulitan hujung ke hujung.',
  codeExhausted: 'Terlalu banyak cubaan yang salah. Minta kod baharu.',
  addName: 'Tambah nama anda',
  problems: {
    unknown: 'Tidak dapat menyegerak. Kami akan terus mencuba.',
    futureDate:
      'Ada catatan bertarikh lebih setahun ke hadapan. Betulkan tarikh telefon ini, dan catatan itu akan dipindahkan ke malam ini.',
    nightFull:
      'Catatan pada satu hari melebihi had akaun. Selebihnya kekal dalam telefon ini.',
    accountFull:
      'Akaun anda sudah penuh. Catatan baharu kekal dalam telefon ini, jadi buatlah sandaran.',
    tooManyVersions:
      'Satu catatan mempunyai terlalu banyak versi lain untuk disegerakkan. Buka catatan itu dan buang beberapa versi.',
  },
  signOutEncrypted:
    'Anda memerlukan kod pemulihan untuk membaca diari anda semula.',
  ended: {
    title: 'Sesi log masuk anda sudah tamat',
    text: 'Akaun itu mungkin sudah dipadam. Catatan anda selamat dalam telefon ini, tetapi tidak disegerakkan.',
    signIn: 'Log masuk semula bersama catatan saya',
    keep: 'Simpan sebagai tetamu',
    keepText:
      'Catatan anda kekal dalam telefon ini sahaja, dan akan dimasukkan ke akaun seterusnya yang log masuk di sini.',
    erase: 'Padam daripada telefon ini',
    eraseText:
      'Semua catatan dipadam daripada telefon ini selama-lamanya. Jika akaun itu sudah tiada, ini mungkin satu-satunya salinan.',
  },
  transfer: {
    title: 'Ini akaun yang lain',
    text: 'Catatan dalam telefon ini ditulis dengan akaun lain. Tambahkannya ke akaun ini hanya jika ia milik anda. Jika tidak, ia disembunyikan sehingga pemiliknya log masuk di sini.',
    add: 'Milik saya: tambahkan',
    hide: 'Sembunyikan sahaja',
  },
  guestDiary: {
    title: 'Diari anda hanya ada dalam telefon ini',
    text: 'Log masuk atau buat sandaran supaya ia tidak hilang bersama telefon.',
  },
  damagedState: {
    title: 'Sila semak tetapan anda',
    text: 'Sebahagiannya rosak dalam telefon ini, dan kami telah memulihkan yang dapat dipulihkan. Catatan yang disimpan tidak terjejas.',
  },
  load: {
    loading: 'Memuatkan diari anda…',
    failed:
      'Diari anda tidak dapat dimuatkan daripada akaun. Semak sambungan dan cuba lagi.',
  },
  existing: {
    title: 'Saya sudah ada diari',
    signIn: 'Ambil daripada akaun anda',
    ready: 'Selamat kembali. Semak butiran di bawah, kemudian mulakan.',
  },
};
