import { type Chat, lengthOf, LIMITS, type Turn } from '@muhasabah/core';
import { OWN_TEXTS } from '../ownTexts';
import { toldIn } from '../told';
import { closedTopics, isExcused, mayEndEarly, openTopics } from '../topics';
import { categoriesIn, FASTING, isAbout } from '../words/deedWords';
import { fitsLanguage } from '../words/language';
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

// Without a full stop, a remark would be read back as part of the question after it.
const withFullStop = (sentence: string) =>
  /[.!…]["”»)]?$/.test(sentence) ? sentence : `${sentence}.`;

/** Keeps what may be said of the model's message, and makes up the rest from the server's own texts. */
export const checkedTurn = (
  chat: Chat,
  { message, done }: { message: string; done?: boolean },
): Turn => {
  const own = OWN_TEXTS[chat.language];
  const sentences = sayableSentences(message, chat);
  const invents = inventionTest(toldIn(chat));
  // A quotation or a ruling runs on into sentences that look harmless alone.
  const remarks = (preaches(message) ? [] : sentences)
    .filter(sentence => !isQuestion(sentence) && !invents(sentence))
    .slice(0, MAX_REMARKS)
    .map(withFullStop);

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
