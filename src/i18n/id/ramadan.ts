import type { ramadan as english } from '../en/ramadan';
import type { Translation } from '../translation';

export const ramadan: Translation<typeof english, 'id'> = {
  title: 'Ramadanmu',
  greeting: '{{greeting}}, {{name}}',
  nights_other: '{{count, number}} malam',
  lastTen: 'Sepuluh terakhir',
  written: 'Malam tercatat',
  fasts: 'Hari berpuasa',
  tarawih: 'Malam tarawih',
  ownWords: 'Dari catatanmu',
  quote: '“{{text}}”',
  night: 'Malam ke-{{night, number}}',
  empty:
    'Catatanmu selama Ramadan dikumpulkan di sini. Malam yang sudah lewat masih bisa ditulis melalui kalender.',
  excused: 'Berhalangan',
  excusedText:
    'Tanpa pertanyaan soal salat atau puasa, dan tanpa target harian',
  privateNote:
    'Ini catatan pribadimu, bukan fatwa. Hanya tersimpan di ponsel ini dan file cadangannya, tidak di akunmu.',
  makeUp: {
    title: 'Qada puasa',
    offer: 'Catat hari tidak berpuasa',
    owed_other: '{{count, number}} hari qada puasa',
    noHurry: 'Pelan-pelan saja',
    allDone: 'Semua sudah diqada',
    oneDone: 'Selesai satu',
    counted: 'Qada puasa dicatat',
    choose: 'Pilih hari saat kamu tidak berpuasa, apa pun alasannya.',
    madeUp: 'Sudah diqada: {{total, number}} hari',
    fromEntries: 'Qada puasa di catatan harian juga dihitung.',
    undoOne: 'Kurangi satu',
  },
};
