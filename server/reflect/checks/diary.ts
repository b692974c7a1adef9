import {
  type FoundDeed,
  type Language,
  LIMITS,
  truncateText,
} from '@muhasabah/core';
import { OWN_TEXTS } from '../ownTexts';
import type { Told } from '../told';
import { clausesOf, hasNegator } from '../words/claims';
import { categoriesIn } from '../words/deedWords';
import { fitsLanguage } from '../words/language';
import { contentWordsOf, shareOf, wordTest } from '../words/overlap';
import { isBareAnswer } from '../words/phrases';
import { anyOf, plain, sentencesOf } from '../words/words';
import { inventionTest, preaches } from './sentences';

// An entry retells, so it may put more than half of a sentence in other words.
const MIN_KNOWN_SHARE = 0.4;

// A clause of this many words, all new, tells of something new.
const NEW_EVENT_WORDS = 3;

// Words that make an entry kind without telling of any event.
const GENTLE_WORDS = anyOf(
  'days?, night, quiet, calm, peace*, ordinary, simple, small, good, enough, okay, rest*, tomorrow, new, hope*, grateful, thankful, glad, fe(el|lt)*, heart, allah, [ae]lhamdulillah, insh?y?aa?(llah)?',
  'malam, hariku, tenang, biasa, sederhana, kecil, baik, cukup, (be)?rehat, (ber)?istirahat, b?esok, baru, semoga, (ber)?harap, (ber)?syukur, (me)?rasa*, hati*, tetap',
  'يومي, ليلة, هادئ*, عادي*, بسيط*, خير, بأس, راحة, أرتاح, غدا?, بكر[ةا], جديد, أرجو, أتمنى, حمد, لله, الله, شاء, ممتن*, أشعر, قلبي',
  'gün, gün[dü]*, gece, sakin*, huzur*, sıradan, küçük, iyi, güzel, yeter*, dinlen*, yarın*, yeni, umarım, şük*, hisse*, kalbim',
);

const retells = (sentence: string, isKnown: (word: string) => boolean) =>
  shareOf(contentWordsOf(plain(sentence)), isKnown) >= MIN_KNOWN_SHARE &&
  clausesOf(sentence)
    .map(clause => contentWordsOf(plain(clause)))
    .every(words => words.length < NEW_EVENT_WORDS || words.some(isKnown));

/** The replies as the user wrote them, less those that mean nothing without their question. */
export const ownEntry = (told: readonly Told[], language: Language): string => {
  const text = told
    .filter(({ reply }) => !isBareAnswer(plain(reply)))
    .map(({ reply }) => reply + (/[.!?؟…]$/.test(reply) ? ' ' : '\n'))
    .join('');
  return (
    truncateText(text, LIMITS.bodyLength).trim() ||
    OWN_TEXTS[language].emptyEntry
  );
};

/** The model's entry without what the user did not say. If most of it goes, their own words stand in. */
export const checkedDiary = (
  diary: string,
  told: readonly Told[],
  deeds: readonly FoundDeed[],
  language: Language,
): string => {
  const invents = inventionTest(
    told,
    deeds.map(deed => deed.category),
  );
  const wasSaid = wordTest(
    told.map(({ reply, claimed }) => `${plain(reply)} ${claimed}`).join(' '),
  );
  const isKnown = (word: string) =>
    GENTLE_WORDS.test(word) ||
    hasNegator(word) ||
    categoriesIn(word).length > 0 ||
    wasSaid(word);
  const userMixesLanguages = told.some(({ reply }) =>
    sentencesOf(reply).some(sentence => !fitsLanguage(sentence, language)),
  );

  const sentences = sentencesOf(diary);
  const plainSentences = sentences.map(plain);
  const kept = sentences.filter(
    (sentence, index) =>
      plainSentences.indexOf(plain(sentence)) === index &&
      (userMixesLanguages || fitsLanguage(sentence, language)) &&
      !preaches(sentence, told) &&
      !invents(sentence) &&
      retells(sentence, isKnown),
  );
  return kept.length * 2 >= sentences.length
    ? kept.join('').trim()
    : ownEntry(told, language);
};
