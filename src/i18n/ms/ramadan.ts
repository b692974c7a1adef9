import type { ramadan as english } from '../en/ramadan';
import type { Translation } from '../translation';

export const ramadan: Translation<typeof english, 'ms'> = {
  title: 'Ramadan anda',
  greeting: '{{greeting}}, {{name}}',
  nights_other: '{{count, number}} malam',
  lastTen: 'Sepuluh terakhir',
  written: 'Malam dicatat',
  fasts: 'Hari berpuasa',
  tarawih: 'Malam bertarawih',
  ownWords: 'Daripada catatan anda',
  quote: '“{{text}}”',
  night: 'Malam ke-{{night, number}}',
  empty:
    'Catatan anda sepanjang Ramadan dikumpulkan di sini. Malam yang sudah berlalu masih boleh dicatat melalui kalendar.',
  excused: 'Uzur',
  excusedText:
    'Tiada soalan tentang solat atau puasa, dan tiada sasaran harian',
  privateNote:
    'Ini catatan peribadi anda, bukan ketetapan hukum. Ia disimpan dalam telefon ini dan fail sandarannya sahaja, bukan dalam akaun anda.',
  makeUp: {
    title: 'Puasa ganti',
    offer: 'Catat hari tidak berpuasa',
    owed_other: '{{count, number}} hari puasa ganti',
    noHurry: 'Ikut kemampuan anda',
    allDone: 'Semua sudah diganti',
    oneDone: 'Selesai satu',
    counted: 'Puasa ganti dicatat',
    choose: 'Pilih hari anda tidak berpuasa, apa pun sebabnya.',
    madeUp: 'Sudah diganti: {{total, number}} hari',
    fromEntries: 'Puasa ganti dalam catatan harian turut dikira.',
    undoOne: 'Kurangkan satu',
  },
};
