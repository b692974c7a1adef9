import { categoryOfWord } from './deedWords';
import { isSmallWord } from './language';
import { EXCEPT } from './phrases';
import { anyOf, plain } from './words';

const MISSING =
  'missed, skipped, forgot, terlepas, tertinggal, terlewat, kelewat, lupa, فات(ت)?ني, نسيت, kaçırdım, kaçtı, unuttum';

const MISSED = anyOf(MISSING);

const NEGATOR = anyOf(
  MISSING,
  'no, not, never, (did|could|have|had|was|do|ca)nt',
  'tidak, tak, x, takde, xde, tiada, belum, blm, e?n?g?gak?',
  'ما, لم, لا, مش, م*تش',
  '(?!kaçırma)*m[ae]d[ıu]m, yok',
);

// What stands between a negator and its deed in "didn't get a chance to read the Quran".
const BRIDGE = anyOf(
  'get, got, manage, able, even, time, chance, find, read, open, make, say, much, either, yet',
  'sempat, dapat, bisa, jadi, (mem)?baca, buat',
  'أقرأ, قرأت, قريت, قلت, أستطع, أتمكن, قدرت, لحقت',
);

// These begin a new claim in "missed Fajr and prayed Isha".
const DONE = anyOf('prayed, did, managed, gave, helped, sempat, صليت');

// "بعد ما صليت" is "after I prayed".
const CONJUNCTION_WITH_MA = /(بعد|قبل|اول|مثل|زي) ما /g;

// A Turkish clause ends with its verb, often with no comma after it.
const CLAUSE_END =
  /[.!?؟,،;؛…]+(?!\d)|\n|\s(?:(?<!all )but|only|tapi|tetapi|tp|cuma|hanya|ama|fakat|sadece|و?لكن\S*|بس)\s|(?<=[dt][ıiuü]m)(?<!yard[ıi]m|yatim)\s/iu;

export const clausesOf = (text: string): string[] =>
  text
    .split(CLAUSE_END)
    .map(clause => clause.trim())
    .filter(Boolean);

export const hasNegator = (plainText: string): boolean =>
  NEGATOR.test(plainText);

const isFiller = (word: string) => isSmallWord(word) || BRIDGE.test(word);

/** How many of the words beside a negator it denies: the nearest, and if that names a deed, all up to the next claim. */
const reachOver = (words: string[]): number => {
  const start = words.findIndex(word => !isFiller(word));
  const first = words[start] ?? '';
  const denied = first === 'fast' ? 'other' : categoryOfWord(first);
  if (!denied) {
    return start + 1;
  }
  const end = words.findIndex(
    (word, index) =>
      index > start &&
      (DONE.test(word) || (categoryOfWord(word) ?? denied) !== denied),
  );
  return end < 0 ? words.length : end;
};

const withoutDenials = (words: string[]): string[] => {
  const at = words.findIndex(hasNegator);
  if (at < 0) {
    return words;
  }
  const before = words.slice(0, at);
  const after = words.slice(at + 1);
  if (after.every(isFiller)) {
    return before.slice(0, at - reachOver(before.toReversed()));
  }
  // "Never missed Fajr" and "didn't pray except Isha" both claim a prayer.
  if (MISSED.test(after[0] ?? '') || EXCEPT.test(after.join(' '))) {
    return words.filter(word => !hasNegator(word) || categoryOfWord(word));
  }
  return [...before, ...withoutDenials(after.slice(reachOver(after)))];
};

/** The plain text without its negators and the deeds that they plainly deny. Subtler denials are the model's to see. */
export const claimsIn = (text: string): string =>
  clausesOf(text)
    .map(clause => plain(clause).replace(CONJUNCTION_WITH_MA, '$1 '))
    .flatMap(clause => withoutDenials(clause.split(' ')))
    .filter(Boolean)
    .join(' ');
