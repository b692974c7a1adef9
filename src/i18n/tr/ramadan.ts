import type { ramadan as english } from '../en/ramadan';
import type { Translation } from '../translation';

export const ramadan: Translation<typeof english, 'tr'> = {
  title: 'Senin Ramazanın',
  greeting: '{{greeting}} {{name}}',
  nights_one: '{{count, number}} gece',
  nights_other: '{{count, number}} gece',
  lastTen: 'Son on gece',
  written: 'Yazdığın gece',
  fasts: 'Oruç',
  tarawih: 'Teravih',
  ownWords: 'Kendi sözlerinle',
  quote: '“{{text}}”',
  night: '{{night, number}}. gece',
  empty:
    "Ramazan'da yazdığın geceler burada toplanır. Geçmiş bir geceyi takvimden hâlâ yazabilirsin.",
  excused: 'Mazeretliyim',
  excusedText: 'Namaz ve oruç sorulmaz, günlük hedef gösterilmez',
  privateNote:
    'Bu senin kendi kaydındır, fetva değildir. Yalnızca bu telefonda ve yedek dosyasında durur, hesabına gönderilmez.',
  makeUp: {
    title: 'Kaza oruçları',
    offer: 'Tutamadığın günleri işaretle',
    owed_one: '{{count, number}} gün kaza orucu',
    owed_other: '{{count, number}} gün kaza orucu',
    noHurry: 'Fırsat buldukça',
    allDone: 'Hepsi kaza edildi',
    oneDone: 'Birini tuttum',
    counted: 'Kaza orucu kaydedildi',
    choose: 'Sebebi ne olursa olsun, oruç tutmadığın günlere dokun.',
    madeUp: 'Kaza edilen: {{total, number}} gün',
    fromEntries: 'Günlüğüne eklediğin kaza oruçları da sayılır.',
    undoOne: 'Birini geri al',
  },
};
