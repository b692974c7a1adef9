import type { Language } from '@muhasabah/core';
import { anyOf, plain } from './words';

const MALAY_AND_INDONESIAN = `saya, aku, yang, yg, dan, di, ke, dari, untuk, dengan, dgn, pada, kepada, dalam, ini,
  itu, hari, tadi, td, ada, juga, jg, pun, sudah, telah, atau, lagi, apa, dia, seseorang, sesuatu`;

const SMALL_WORDS: Record<Language, string> = {
  en: `i, im, ive, me, my, you, your, we, our, he, him, his, she, her, they, them, their, it, its, a, an, the, this,
    that, some, any, someone, anyone, something, anything, and, or, so, to, of, in, on, at, for, from, with, by, as,
    is, am, are, was, were, be, been, have, has, had, do, did, today, tonight, just, also, then, very, really, how, what`,
  ms: `${MALAY_AND_INDONESIAN}, anda, awak, sy, kerana, sahaja, bahawa, adakah, selepas, sesiapa, nak, dah, je, kat, ni, tu`,
  id: `${MALAY_AND_INDONESIAN}, kamu, gue, gw, karena, bahwa, udah, udh, aja, sih, deh, banget, bgt, nih, tuh`,
  ar: `أنا, في, من, على, إلى, عن, مع, أن, أني, أو, ثم, هذا, هذه, التي, الذي, اللي, كان, كانت, كنت, قد, هل, لك, يوم, و`,
  tr: `ben, benim, bana, sen, senin, sana, bir, bi, bu, şu, ve, veya, ile, için, de, da, mi, mu, ki, çok, biraz,
    bugün*, gibi, daha, sonra, olarak, nasıl*, oldu, ettim, yaptım, birine`,
};

const TELLTALES: Record<Exclude<Language, 'ar'>, RegExp> = {
  en: anyOf(SMALL_WORDS.en, 'not, but, day, good, pray*, [a-z]{3,}ed'),
  ms: anyOf(
    SMALL_WORDS.ms,
    'tidak, solat, mahu, petang, wang, khabar, berkongsi, cuba, fikir, rehat, berehat',
  ),
  id: anyOf(
    SMALL_WORDS.id,
    'tidak, sh?alat(mu)?, sholat*, bisa, sore, uang, kabar*, berbagi, coba, pikir, harimu, n?g?gak',
  ),
  tr: anyOf(
    SMALL_WORDS.tr,
    'ama, değil, güzel, iyi, namaz[ıl]*, *[ıu]yor*, [a-z]{3,}[dt][ıu]m',
  ),
};

const SMALL_WORD = anyOf(...Object.values(SMALL_WORDS));

export const isSmallWord = (word: string): boolean => SMALL_WORD.test(word);

const countOf = (pattern: RegExp, text: string) =>
  text.match(pattern)?.length ?? 0;

/** False when the script or the common words point to another language. A text with no clue passes. */
export const fitsLanguage = (text: string, language: Language): boolean => {
  const script = language === 'ar' ? /\p{sc=Arabic}/gu : /\p{sc=Latin}/gu;
  if (countOf(script, text) < countOf(/\p{L}/gu, text) * 0.7) {
    return false;
  }
  if (language === 'ar') {
    return true;
  }
  const words = plain(text).split(' ');
  const score = (telltale: RegExp) =>
    words.filter(word => telltale.test(word)).length;
  return (
    score(TELLTALES[language]) ===
    Math.max(...Object.values(TELLTALES).map(score))
  );
};
