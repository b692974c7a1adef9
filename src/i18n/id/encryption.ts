import type { encryption as english } from '../en/encryption';
import type { Translation } from '../translation';

export const encryption: Translation<typeof english, 'id'> = {
  title: 'Enkripsi',
  setting: 'Enkripsi end-to-end',
  states: {
    off: 'Nonaktif',
    on: 'Aktif',
    locked: 'Perlu kode pemulihanmu',
  },
  heading: 'Hanya kamu yang bisa membacanya',
  explanation: 'Catatanmu dikunci di ponsel ini sebelum dikirim ke akunmu.',
  offerTitle: 'Jadikan hanya milikmu',
  offerText:
    'Dengan enkripsi end-to-end, kami pun tidak bisa membaca jurnalmu.',
  setUp: 'Siapkan',
  code: 'Kode pemulihanmu',
  codeUse: 'Kode ini membuka jurnalmu di ponsel baru.',
  copy: 'Salin',
  copied: 'Kode disalin',
  saveFile: 'Simpan sebagai file',
  warning:
    'Jika ponsel ini dan kode ini sama-sama hilang, tidak ada yang bisa mengembalikan jurnalmu, termasuk kami.',
  notCovered:
    'Tidak termasuk: tanggal, ukuran, tanda bintang, dan obrolan, yang harus dibaca AI dan tidak pernah disimpan server kami.',
  turnOn: 'Aktifkan enkripsi',
  confirmTitle: 'Sudah menyimpan kodenya?',
  confirmLabel: 'Empat karakter terakhir kode yang kamu simpan',
  confirmWrong:
    'Itu bukan akhir kode ini. Tutup lalu simpan kodenya sekali lagi.',
  confirm: 'Sudah kusimpan',
  encrypting:
    'Jurnal di akunmu sedang dienkripsi. Kamu tetap bisa memakai aplikasi.',
  paused:
    'Enkripsi belum selesai. Prosesnya berlanjut saat ponsel ini bisa menyinkronkan.',
  done: 'Enkripsi sudah aktif.',
  showCode: 'Tampilkan kode pemulihanku',
  lockedTitle: 'Jurnalmu terkunci',
  lockedText:
    'Jurnal ini terenkripsi end-to-end. Masukkan kode pemulihan satu kali untuk membukanya di ponsel ini.',
  enterCode: 'Masukkan kode',
  otherPhone:
    'Ponsel yang sudah bisa membuka jurnalmu dapat menampilkan kodenya di Pengaturan, pada Enkripsi end-to-end.',
  unlock: 'Buka jurnalku',
  problems: {
    length:
      'Kodenya terdiri dari {{length, number}} huruf dan angka. Ada yang kurang atau berlebih.',
    typo: 'Ada salah ketik pada kode ini. Periksa setiap karakter.',
    otherKey: 'Kodenya diketik dengan benar, tetapi bukan kode jurnal ini.',
  },
  lost: 'Aku tidak punya kode maupun ponsel itu',
  resetTitle: 'Mulai dari awal?',
  resetText:
    'Jurnal yang terkunci dihapus dari akunmu selamanya, meskipun kodenya nanti ditemukan. Ponselmu yang lain dikeluarkan dari akun dan enkripsi dinonaktifkan. Catatan yang bisa dibaca di ponsel ini tetap ada dan dikirim ke akunmu.',
  reset: 'Hapus dan mulai lagi',
};
