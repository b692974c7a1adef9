import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english, 'ms'> = {
  title: 'Perihal',
  version: 'Versi {{version}}',
  leaves: 'Apa yang keluar dari telefon anda',
  chat: {
    title: 'Semasa bermuhasabah',
    text: 'Mesej, nama, kata sapaan, bahasa, niat anda semalam, peristiwa pada malam itu, sama ada ia malam tadi, topik yang dilangkau dan nombor ayat al-Quran yang baru dipaparkan dihantar ke pelayan kami untuk dijawab. Semuanya tidak disimpan di sana.',
  },
  sync: {
    title: 'Apabila log masuk',
    text: 'Alamat e-mel, catatan dan pilihan anda disimpan dalam pelayan kami sehingga anda memadamnya. Dengan penyulitan hujung ke hujung, hanya anda boleh membaca catatan dan pilihan itu.',
  },
  report: {
    title: 'Apabila melaporkan teks',
    text: 'Teks itu sahaja dihantar melalui e-mel kepada pasukan kami.',
  },
  never: {
    title: 'Tiada penjejakan',
    text: 'Tiada iklan, analitik atau penjejak. Aplikasi menyemak sama ada pelayan kami dapat dihubungi, maka pelayan melihat alamat rangkaian anda.',
  },
  credits: 'Penghargaan',
  quranText: 'Teks al-Quran',
  translations: 'Terjemahan',
  fonts: 'Fon dan ikon',
  notScholar:
    'Teman anda ialah AI dan boleh tersilap. Ia bukan ulama dan tidak memberi fatwa.',
  privacyPolicy: 'Dasar privasi',
  contact: 'Hubungi kami',
};
