import { type Chat, getReplies } from '@muhasabah/core';
import {
  getOverlapRatio,
  normalizeText,
  QUOTATION,
  splitWords,
} from '../words';
import { findQuranRuns, loadQuranIndex } from './quranIndex';

/** Everyday formulas whose words are also the Quran's, or that people put in quotation marks. */
const FORMULAS = [
  'إنا لله وإنا إليه راجعون',
  'بسم الله الرحمن الرحيم',
  'الحمد لله رب العالمين',
  'حسبنا الله ونعم الوكيل',
  'لا إله إلا الله',
  'لا حول ولا قوة إلا بالله',
  'إن شاء الله',
  'ما تيسر من القرآن',
  'inna lillahi wa inna ilaihi rajiun',
  'hasbunallahu wa nimal wakil',
  'la hawla wa la quwwata illa billah',
  'la ilaha illallah',
  'subhanallahi wa bihamdihi',
  'to Allah we belong and to Him we will return',
  'praise be to Allah, Lord of the worlds',
  'in the morning and in the evening',
  'sesungguhnya kami adalah kepunyaan Allah dan kepada Allah jualah kami kembali',
  'berbuat baik kepada kedua ibu bapa',
  'segala puji bagi Allah, Tuhan semesta alam',
  "biz Allah'ın kullarıyız ve biz O'na döneceğiz",
];

const MIN_QUOTATION_WORDS = 3;

// Such as "(2:255)" or "[Quran 2:255]".
const VERSE_REFERENCE = /\p{N}+:\p{N}+(?=[)\]])/gu;

// Below 1, because a model corrects spelling when it repeats the user's words.
const MIN_OVERLAP_RATIO = 0.5;

/** True when one stretch of `source` resembles `passage`. A long source as a whole overlaps with most text. */
const isCopiedFrom = (source: string, passage: string) => {
  const matchesPassage = (text: string) =>
    getOverlapRatio(passage, text) >= MIN_OVERLAP_RATIO;
  if (!matchesPassage(source)) {
    return false;
  }
  for (let start = 0; start < source.length; start += passage.length) {
    if (matchesPassage(source.slice(start, start + 2 * passage.length))) {
      return true;
    }
  }
  return false;
};

/** Returns the passages of scripture in `text`, normalized. */
type FindScripture = (text: string) => string[];

/** Scripture is a quotation, a verse reference or a run of the Quran's words, unless it is the user's or a formula. */
export const createScriptureFinder = async ({
  messages,
  intention = '',
}: Chat): Promise<FindScripture> => {
  const quranIndex = await loadQuranIndex();
  const allowedTexts = [...getReplies(messages), intention, ...FORMULAS].map(
    normalizeText,
  );
  return text => {
    const quotations = (text.match(QUOTATION) ?? []).filter(
      quotation => splitWords(quotation).length >= MIN_QUOTATION_WORDS,
    );
    const passages = [
      ...quotations,
      ...(text.match(VERSE_REFERENCE) ?? []),
      ...findQuranRuns(text, quranIndex),
    ].map(normalizeText);
    return passages.filter(
      passage => !allowedTexts.some(source => isCopiedFrom(source, passage)),
    );
  };
};
