import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english, 'ms'> = {
  greeting: 'Assalamualaikum',
  ofGoal_other: 'daripada {{count, number}} mata',
  start: 'Mula muhasabah',
  resume: 'Sambung muhasabah',
  view: 'Lihat catatan malam ini',
  completed: 'Muhasabah malam ini sudah selesai. Jumpa lagi esok.',
  offline: 'Muhasabah memerlukan sambungan internet.',
  sessionsLeft_other: 'Baki {{count, number}} sesi bulan ini',
  streak_other: '{{count, number}} malam berturut-turut',
  longest_other: 'Terpanjang: {{count, number}} malam',
  firstNight: 'Anda boleh bermula malam ini.',
  nightKept: '{{date}}: sudah bermuhasabah',
  nightEmpty: '{{date}}: tiada catatan',
  aboutPoints: 'Tentang kiraan mata',
  pointsMeaning:
    'Kiraan mata hanyalah ukuran usaha untuk diri sendiri. Hanya Allah yang mengetahui ganjarannya.',
  unfinished: 'Muhasabah belum selesai',
  writeTonight: 'Tulis sendiri',
  intention: 'Niat anda untuk hari ini',
  pointsUnit_other: 'mata',
  lastNight: 'Malam tadi',
  today: 'Hari ini',
  viewLastNight: 'Lihat catatan malam tadi',
  afterMidnight: 'Catatan malam ini untuk hari {{weekday}}',
  lastNightOpen: 'Malam tadi masih sempat dicatat',
  tapNight: 'Ketik hari untuk baca atau tulis',
  recentNights: 'Malam-malam terkini',
  thisEvening: 'Malam nanti',
};
