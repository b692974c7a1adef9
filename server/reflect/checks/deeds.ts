import {
  BASE_POINTS,
  type Closing,
  isDailyPrayer,
  type Practice,
  type RepairedClosing,
} from '@muhasabah/core';
import {
  containsPhrase,
  normalizeText,
  splitSentences,
  splitWords,
} from '../words';

type SuggestedDeed = RepairedClosing['deeds'][number];
type Deed = Closing['deeds'][number];

// A shorter quote must be a whole word: "yes" also occurs in "yesterday".
const MIN_SUBSTRING_LENGTH = 4;
const STEM_LENGTH = 4;

const FASTS: (Practice | null)[] = ['fast', 'makeUpFast'];

// Spaces are ignored with the punctuation, so "al-Kahf" matches "al kahf" and "alkahf".
const containsQuote = (reply: string, quote: string) => {
  const letters = splitWords(quote).join('');
  return letters.length >= MIN_SUBSTRING_LENGTH
    ? splitWords(reply).join('').includes(letters)
    : containsPhrase(normalizeText(reply), normalizeText(quote));
};

// A description rewords the reply, so its words may come in any order and with other endings.
const containsDescription = (sentence: string, description: string) => {
  const words = splitWords(description);
  return (
    words.length > 0 &&
    words.every(word => containsQuote(sentence, word.slice(0, STEM_LENGTH)))
  );
};

/** The user's words that `deed` rests on, or undefined when no reply holds them. */
const findQuote = (
  { quote, description }: SuggestedDeed,
  replies: string[],
) => {
  if (!quote) {
    return replies
      .flatMap(splitSentences)
      .find(sentence => containsDescription(sentence, description))
      ?.trim();
  }
  return replies.some(reply => containsQuote(reply, quote)) ? quote : undefined;
};

const toDeed = (
  { category, practice, description, points }: SuggestedDeed,
  quote: string,
): Deed => {
  // Dhikr after Fajr is not the Fajr prayer.
  const validPractice =
    category === 'salah' || FASTS.includes(practice) ? practice : null;
  return {
    category,
    practice: validPractice,
    description,
    points: isDailyPrayer(validPractice) ? BASE_POINTS.salah : points,
    quote,
  };
};

const getDeedKey = ({ category, practice, description, quote }: Deed) =>
  isDailyPrayer(practice)
    ? practice
    : normalizeText([category, practice, description, quote].join(' '));

/** The deeds that are done and rest on one of `replies`, each once. */
export const validateDeeds = (
  suggestedDeeds: SuggestedDeed[],
  replies: string[],
): Deed[] => {
  const deeds = suggestedDeeds
    .filter(({ status }) => (status ?? 'done') === 'done')
    .flatMap(deed => {
      const quote = findQuote(deed, replies);
      return quote ? toDeed(deed, quote) : [];
    });
  const keys = deeds.map(getDeedKey);
  return deeds.filter((_, index) => keys.indexOf(keys[index]!) === index);
};
