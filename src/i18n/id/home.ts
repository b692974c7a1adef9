import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english, 'id'> = {
  greeting: 'Assalamualaikum',
  ofGoal_other: 'dari {{count, number}} poin',
  start: 'Mulai muhasabah',
  resume: 'Lanjutkan muhasabah',
  view: 'Lihat catatan malam ini',
  completed: 'Muhasabah malam ini sudah selesai. Sampai jumpa besok.',
  offline: 'Muhasabah butuh koneksi internet.',
  sessionsLeft_other: 'Sisa {{count, number}} sesi bulan ini',
  streak_other: '{{count, number}} malam beruntun',
  longest_other: 'Terpanjang: {{count, number}} malam',
  firstNight: 'Malam ini bisa jadi yang pertama.',
  nightKept: '{{date}}: sudah bermuhasabah',
  nightEmpty: '{{date}}: tidak ada catatan',
  aboutPoints: 'Tentang poin',
  pointsMeaning:
    'Poin hanyalah ukuran usaha untuk diri sendiri. Hanya Allah yang tahu balasannya.',
  unfinished: 'Muhasabah belum selesai',
  writeTonight: 'Tulis sendiri',
  intention: 'Niatmu untuk hari ini',
  pointsUnit_other: 'poin',
  lastNight: 'Semalam',
  today: 'Hari ini',
  viewLastNight: 'Lihat catatan semalam',
  afterMidnight: 'Catatan malam ini untuk hari {{weekday}}',
  lastNightOpen: 'Catatan semalam masih bisa diisi',
  tapNight: 'Ketuk hari untuk baca atau tulis',
  recentNights: 'Beberapa malam terakhir',
  thisEvening: 'Nanti malam',
};
