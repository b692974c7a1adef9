import type { encryption as english } from '../en/encryption';
import type { Translation } from '../translation';

export const encryption: Translation<typeof english, 'ms'> = {
  title: 'Penyulitan',
  setting: 'Penyulitan hujung ke hujung',
  states: {
    off: 'Tidak aktif',
    on: 'Aktif',
    locked: 'Memerlukan kod pemulihan anda',
  },
  heading: 'Hanya anda boleh membacanya',
  explanation:
    'Catatan anda dikunci dalam telefon ini sebelum dihantar ke akaun anda.',
  offerTitle: 'Jadikan ia milik anda sahaja',
  offerText:
    'Dengan penyulitan hujung ke hujung, kami pun tidak dapat membaca diari anda.',
  setUp: 'Sediakan',
  code: 'Kod pemulihan anda',
  codeUse: 'Kod ini membuka diari anda pada telefon baharu.',
  copy: 'Salin',
  copied: 'Kod disalin',
  saveFile: 'Simpan sebagai fail',
  warning:
    'Jika telefon ini dan kod ini kedua-duanya hilang, tiada sesiapa dapat mengembalikan diari anda, termasuk kami.',
  notCovered:
    'Tidak dilindungi: tarikh, saiz, tanda bintang, dan perbualan, yang perlu dibaca oleh AI dan tidak pernah disimpan oleh pelayan kami.',
  turnOn: 'Hidupkan penyulitan',
  confirmTitle: 'Sudahkah anda menyimpan kod itu?',
  confirmLabel: 'Empat aksara terakhir kod yang anda simpan',
  confirmWrong:
    'Itu bukan hujung kod ini. Tutup dan simpan kod itu sekali lagi.',
  confirm: 'Saya sudah menyimpannya',
  encrypting:
    'Diari dalam akaun anda sedang disulitkan. Anda boleh terus menggunakan aplikasi.',
  paused:
    'Penyulitan belum selesai. Ia bersambung apabila telefon ini dapat menyegerak.',
  done: 'Penyulitan sudah aktif.',
  showCode: 'Tunjukkan kod pemulihan saya',
  lockedTitle: 'Diari anda dikunci',
  lockedText:
    'Ia disulitkan hujung ke hujung. Masukkan kod pemulihan sekali untuk membukanya dalam telefon ini.',
  enterCode: 'Masukkan kod',
  otherPhone:
    'Telefon yang sudah dapat membuka diari anda boleh menunjukkan kod itu dalam Tetapan, di bawah Penyulitan hujung ke hujung.',
  unlock: 'Buka diari saya',
  problems: {
    length:
      'Kod itu mempunyai {{length, number}} huruf dan digit. Ada yang kurang atau terlebih.',
    typo: 'Ada salah taip dalam kod ini. Semak setiap aksara.',
    otherKey: 'Kod itu ditaip dengan betul, tetapi bukan kod diari ini.',
  },
  lost: 'Saya tiada kod mahupun telefon itu',
  resetTitle: 'Mula semula?',
  resetText:
    'Diari yang dikunci dipadam daripada akaun anda selama-lamanya, walaupun anda menemui kod itu kemudian. Telefon anda yang lain dilog keluar dan penyulitan dimatikan. Catatan yang boleh dibaca dalam telefon ini kekal dan dihantar ke akaun anda.',
  reset: 'Padam dan mula semula',
};
