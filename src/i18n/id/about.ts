import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english, 'id'> = {
  title: 'Tentang',
  version: 'Versi {{version}}',
  leaves: 'Apa yang dikirim dari ponselmu',
  chat: {
    title: 'Saat bermuhasabah',
    text: 'Pesan, nama, bentuk sapaan, bahasa, niatmu kemarin, momen istimewa malam itu, apakah itu malam kemarin, topik yang dilewati, dan nomor ayat yang baru ditampilkan dikirim ke server kami untuk dijawab. Semuanya tidak disimpan di sana.',
  },
  sync: {
    title: 'Saat masuk ke akun',
    text: 'Alamat email, catatan, dan preferensimu disimpan di server kami sampai kamu menghapusnya. Dengan enkripsi end-to-end, hanya kamu yang bisa membaca catatan dan preferensi itu.',
  },
  report: {
    title: 'Saat melaporkan teks',
    text: 'Hanya teks itu yang dikirim lewat email ke tim kami.',
  },
  never: {
    title: 'Tanpa pelacakan',
    text: 'Tanpa iklan, analitik, atau pelacak. Aplikasi memeriksa apakah server kami bisa dijangkau, sehingga server melihat alamat jaringanmu.',
  },
  credits: 'Atribusi',
  quranText: "Teks Al-Qur'an",
  translations: 'Terjemahan',
  fonts: 'Fon dan ikon',
  notScholar:
    'Teman bicaramu adalah AI dan bisa keliru. Ia bukan ulama dan tidak memberi fatwa.',
  privacyPolicy: 'Kebijakan privasi',
  contact: 'Hubungi kami',
};
