import { type Chat, lengthOf, LIMITS, type Turn } from '@muhasabah/core';
import { OWN_TEXTS } from '../ownTexts';
import { type Told, toldIn } from '../told';
import { closedTopics, isExcused, mayEndEarly, openTopics } from '../topics';
import { categoriesIn, FASTING, isAbout } from '../words/deedWords';
import { fitsLanguage } from '../words/language';
import { contentWordsOf } from '../words/overlap';
import { HOW_MUCH } from '../words/phrases';
import { isQuestion, plain, sentencesOf } from '../words/words';
import { inventionTest, preaches } from './sentences';

const MAX_REMARKS = 2;
const MAX_SENTENCE_LENGTH =
  Math.floor(LIMITS.aiMessageLength / (MAX_REMARKS + 1)) - 2;

const sayableSentences = (message: string, chat: Chat): string[] => {
  const excused = isExcused(chat);
  return [
    ...new Set(sentencesOf(message).map(sentence => sentence.trim())),
  ].filter(sentence => {
    const words = plain(sentence);
    return (
      words &&
      lengthOf(sentence) <= MAX_SENTENCE_LENGTH &&
      fitsLanguage(sentence, chat.language) &&
      !preaches(sentence) &&
      !HOW_MUCH.test(words) &&
      !(excused && (isAbout('salah', words) || FASTING.test(words))) &&
      !chat.messages.some(({ text }) => plain(text).includes(words))
    );
  });
};

// A `remark` that shares two content words with a reply may classify it as kindness.
const hasUnsupportedClaim = (remark: string, told: readonly Told[]) => {
  const words = contentWordsOf(plain(remark));
  const overlapsReply = told.some(
    ({ claims }) => words.filter(claims).length >= 2,
  );
  return inventionTest(told, overlapsReply ? ['kindness'] : [])(remark);
};

// A `sentence` without terminal punctuation is treated as truncated.
const isCompleteStatement = (sentence: string) =>
  !isQuestion(sentence) && /[.!…]["”»)]?$/.test(sentence);

/** Keeps what may be said of the model's message, and makes up the rest from the server's own texts. */
export const checkedTurn = (
  chat: Chat,
  { message, done }: { message: string; done?: boolean },
): Turn => {
  const own = OWN_TEXTS[chat.language];
  const sentences = sayableSentences(message, chat);
  const told = toldIn(chat);
  // A quotation or a ruling runs on into sentences that look harmless alone.
  const remarks = (preaches(message) ? [] : sentences)
    .filter(
      sentence =>
        isCompleteStatement(sentence) && !hasUnsupportedClaim(sentence, told),
    )
    .slice(0, MAX_REMARKS);

  const open = openTopics(chat);
  if (!open[0] || (done && mayEndEarly(chat))) {
    const parting =
      done && remarks.length > 0 ? remarks : [...remarks, own.farewell];
    return { end: true, reason: 'done', message: parting.join(' ') };
  }

  const closed = closedTopics(chat);
  const question = sentences.filter(isQuestion).find(sentence => {
    const topics = categoriesIn(plain(sentence));
    return (
      topics.some(topic => open.includes(topic)) &&
      !topics.some(topic => closed.includes(topic))
    );
  });
  const saidGoodNight = done && !question;
  return {
    end: false,
    message: [
      ...(saidGoodNight ? [] : remarks),
      question ?? own.questions[open[0]],
    ].join(' '),
  };
};
