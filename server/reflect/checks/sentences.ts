import type { DeedCategory } from '@muhasabah/core';
import type { Told } from '../told';
import { clausesOf, hasNegator } from '../words/claims';
import { categoriesIn, FASTING, isAbout } from '../words/deedWords';
import { PREACHING } from '../words/phrases';
import { prayersIn } from '../words/prayers';
import { isQuestion, plain, sentencesOf } from '../words/words';

// The Quran's brackets and reading signs, or a reference such as "(2:255)".
const SCRIPTURE_MARKS = /[\uFD3E\uFD3F\u0671\u06D6-\u06ED]|\d:\d+[)\]]/;

/** True for a ruling, verdict, promise or scripture, unless the user stated one of that kind in `told`. */
export const preaches = (
  sentence: string,
  told: readonly Told[] = [],
): boolean => {
  const stated = () =>
    plain(
      told
        .flatMap(({ reply }) => sentencesOf(reply))
        .filter(said => !isQuestion(said))
        .join(' '),
    );
  return (
    SCRIPTURE_MARKS.test(sentence) ||
    PREACHING.some(kind => kind.test(plain(sentence)) && !kind.test(stated()))
  );
};

/** What code can recognise in plain text, prayers' names aside. Small numbers are as often spelled out. */
const factsIn = (plainText: string): string[] => [
  ...categoriesIn(plainText),
  ...(FASTING.test(plainText) ? ['fasting'] : []),
  ...(plainText.match(/[1-9]\d+/g) ?? []),
];

const factsAndPrayersIn = (plainText: string) => [
  ...factsIn(plainText),
  ...(isAbout('salah', plainText) ? prayersIn(plainText) : []),
];

/** Gives a test for a sentence that brings in a kind of deed, a prayer, a fast or a number. */
export const inventionTest = (
  told: readonly Told[],
  found: readonly DeedCategory[] = [],
) => {
  const claimed = [
    ...found,
    ...told.flatMap(item => [...factsIn(item.claimed), ...item.prayers]),
  ];
  const mentioned = [
    ...claimed,
    ...told.flatMap(item => factsAndPrayersIn(item.mentioned)),
  ];
  return (sentence: string): boolean =>
    factsAndPrayersIn(plain(sentence)).some(
      fact => !mentioned.includes(fact),
    ) ||
    clausesOf(sentence).some(
      clause =>
        !hasNegator(plain(clause)) &&
        factsAndPrayersIn(plain(clause)).some(fact => !claimed.includes(fact)),
    );
};
