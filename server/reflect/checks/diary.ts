import { type Chat, type Closing, getReplies } from '@muhasabah/core';
import {
  containsPhrase,
  getOverlapRatio,
  normalizeText,
  splitSentences,
  splitWords,
} from '../words';
import { createScriptureFinder } from './scripture';

// The overlap of a shorter sentence, such as "That was my day", says little.
const MIN_SENTENCE_WORDS = 6;
const MIN_OVERLAP_RATIO = 0.25;

const removeScripture = async (diary: string, chat: Chat) => {
  const findScripture = await createScriptureFinder(chat);
  const passages = findScripture(diary);
  // A verse's short sentences are found only as part of a run across their neighbours.
  const hasScripture = (sentence: string) =>
    findScripture(sentence).length > 0 ||
    passages.some(passage => containsPhrase(passage, normalizeText(sentence)));
  return splitSentences(diary)
    .filter(sentence => !hasScripture(sentence))
    .join('')
    .trim();
};

const findUnsupportedSentences = (diary: string, replies: string[]) => {
  const source = normalizeText(replies.join(' '));
  const sentences = splitSentences(diary).map(sentence => sentence.trim());
  return [...new Set(sentences)].filter(
    sentence =>
      splitWords(sentence).length >= MIN_SENTENCE_WORDS &&
      getOverlapRatio(normalizeText(sentence), source) < MIN_OVERLAP_RATIO,
  );
};

/** Removes only the sentences of `suggestedDiary` that hold scripture. If none is left, the replies are the entry. */
export const validateDiary = async (
  suggestedDiary: string,
  chat: Chat,
): Promise<Pick<Closing, 'diary' | 'unsupportedSentences'>> => {
  const replies = getReplies(chat.messages);
  const diary =
    (await removeScripture(suggestedDiary, chat)) || replies.join('\n');
  return {
    diary,
    unsupportedSentences: findUnsupportedSentences(diary, replies),
  };
};
