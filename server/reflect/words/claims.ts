import { categoriesIn } from './deedWords';
import { isSmallWord } from './language';
import { namedPrayersIn } from './prayers';
import { anyOf, plain } from './words';

const NEGATOR = anyOf(
  'no, not, never, (did|could|have|had|was|do|ca)nt, missed, skipped, forgot',
  'tidak, tak, x, takde, xde, tiada, belum, blm, e?n?g?gak?, terlepas, tertinggal, terlewat, kelewat, lupa',
  'ما, لم, لا, مش, فات(ت)?ني, نسيت, م*تش',
  '*m[ae]d[ıu]m, kaçırdım, kaçtı, unuttum, yok',
);

// What stands between a negator and its deed in "didn't get a chance to read the Quran".
const BRIDGE = anyOf(
  'get, got, manage, able, even, time, chance, find, read, open, make, say, much, either, yet',
  'sempat, dapat, bisa, jadi, (mem)?baca, buat',
  'أقرأ, قرأت, قريت, قلت, أستطع, أتمكن, قدرت, لحقت',
);

// A Turkish clause ends with its verb, often with no comma after it.
const CLAUSE_END =
  /[.!?؟,،;؛…]+(?!\d)|\n|\s(?:but|except|only|tapi|tetapi|tp|cuma|hanya|kecuali|ama|fakat|sadece|و?لكن\S*|بس|غير|[إا]لا)\s|(?<=[dt][ıiuü]m)(?<!yard[ıi]m|yatim)\s/iu;

export const clausesOf = (text: string): string[] =>
  text
    .split(CLAUSE_END)
    .map(clause => clause.trim())
    .filter(Boolean);

export const hasNegator = (plainText: string): boolean =>
  NEGATOR.test(plainText);

const categoryOf = (word = '') =>
  categoriesIn(word)[0] ??
  (namedPrayersIn(word).length > 0 ? 'salah' : undefined);

/** How many of the words beside a negator it denies: none unless a deed comes first, then up to another deed. */
const reachOver = (words: string[]): number => {
  const first = words.find(word => !isSmallWord(word) && !BRIDGE.test(word));
  const denied = first === 'fast' ? 'other' : categoryOf(first);
  if (!denied) {
    return 0;
  }
  const next = words.findIndex(word => (categoryOf(word) ?? denied) !== denied);
  return next < 0 ? words.length : next;
};

const withoutDenials = (words: string[]): string[] => {
  const at = words.findIndex(hasNegator);
  if (at < 0) {
    return words;
  }
  const after = words.slice(at + 1);
  if (after.every(word => isSmallWord(word) || BRIDGE.test(word))) {
    const before = words.slice(0, at);
    return before.slice(0, at - reachOver(before.toReversed()));
  }
  // "Never missed Fajr" denies nothing.
  const reach = hasNegator(after[0] ?? '') ? 1 : reachOver(after);
  return [...words.slice(0, at), ...withoutDenials(after.slice(reach))];
};

/** The plain text without its negators and the deeds that they plainly deny. Subtler denials are the model's to see. */
export const claimsIn = (text: string): string =>
  clausesOf(text)
    .flatMap(clause => withoutDenials(plain(clause).split(' ')))
    .filter(Boolean)
    .join(' ');
