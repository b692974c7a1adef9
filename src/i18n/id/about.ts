import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english, 'id'> = {
  title: 'Tentang',
  version: 'Versi {{version}}',
  leaves: 'Apa yang dikirim dari ponselmu',
  chat: {
    title: 'Saat bermuhasabah',
    text: 'Pesan, nama, bentuk sapaan, niatmu kemarin, dan nomor ayat yang baru ditampilkan dikirim ke server kami untuk dijawab. Semuanya tidak disimpan di sana.',
  },
  sync: {
    title: 'Saat masuk ke akun',
    text: 'Alamat email dan catatanmu disimpan di server kami sampai kamu menghapusnya. Data dienkripsi saat dikirim, tetapi tidak secara end-to-end.',
  },
  report: {
    title: 'Saat melaporkan teks',
    text: 'Hanya teks itu yang dikirim lewat email ke tim kami.',
  },
  never: {
    title: 'Tidak ada yang lain',
    text: 'Tanpa iklan, analitik, atau pelacak. Aplikasi hanya memeriksa apakah server kami bisa dijangkau.',
  },
  credits: 'Atribusi',
  quranText: "Teks Al-Qur'an",
  translations: 'Terjemahan',
  fonts: 'Fon dan ikon',
  notScholar:
    'Teman bicaramu adalah AI dan bisa keliru. Ia bukan ulama dan tidak memberi fatwa.',
};
