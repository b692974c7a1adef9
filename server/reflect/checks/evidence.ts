import type { DeedCategory } from '@muhasabah/core';
import type { Told } from '../told';
import { claimsIn } from '../words/claims';
import { categoryOfWord, isAbout, WORSHIP } from '../words/deedWords';
import { contentWordsOf, shareOf } from '../words/overlap';
import { isBareAnswer } from '../words/phrases';
import { namedPrayersIn } from '../words/prayers';
import { plain } from '../words/words';
import { inventionTest, preaches } from './sentences';

/** A deed as the model gave it. */
export interface Suggestion {
  category: DeedCategory;
  description: string;
  quote?: string;
}

// Models mend spelling as they copy.
const MIN_QUOTE_SHARE = 0.6;

const isQuotedFrom = ({ mentions }: Told, { quote = '' }: Suggestion) =>
  shareOf(contentWordsOf(plain(quote)), mentions) >= MIN_QUOTE_SHARE;

const isWordedFrom = (source: Told, { category, description }: Suggestion) => {
  const words = contentWordsOf(claimsIn(description));
  const shared = words.filter(source.claims);
  const sharedDetails = shared.filter(word => !categoryOfWord(word));
  const isSpecific = sharedDetails.length >= Math.min(2, words.length);
  const share = shareOf(
    words,
    word => source.claims(word) || categoryOfWord(word) === category,
  );
  if (words.length === 0 || share < 0.5 || (share === 0.5 && !isSpecific)) {
    return false;
  }
  if (source.named.includes(category)) {
    return true;
  }
  if (source.answered.includes(category)) {
    return (
      shared.length > 0 || (category === 'salah' && source.prayers.length > 0)
    );
  }
  // A deed that the user told without seeing it as one.
  return isSpecific && !WORSHIP.includes(category);
};

/** The reply that bears a deed out as the model worded it. */
export const sourceOf = (
  deed: Suggestion,
  told: readonly Told[],
): Told | undefined => {
  const { category, description } = deed;
  const words = plain(description);
  const prayers = category === 'salah' ? namedPrayersIn(words) : [];
  const isDenial =
    isAbout(category, words) && !isAbout(category, claimsIn(description));
  if (
    isDenial ||
    isBareAnswer(words) ||
    preaches(description, told) ||
    inventionTest(told, [category])(description)
  ) {
    return undefined;
  }
  return told.find(
    source =>
      prayers.every(prayer => source.prayers.includes(prayer)) &&
      isWordedFrom(source, deed) &&
      isQuotedFrom(source, deed),
  );
};

/** The reply that tells of such a deed, though not in the model's words. */
export const looseSourceOf = (
  deed: Suggestion,
  told: readonly Told[],
): Told | undefined =>
  told.find(
    source =>
      source.named.includes(deed.category) &&
      isQuotedFrom(source, deed) &&
      (WORSHIP.includes(deed.category) ||
        source.answered.includes(deed.category) ||
        contentWordsOf(plain(`${deed.description} ${deed.quote ?? ''}`)).some(
          word => isAbout(deed.category, word) && source.claims(word),
        )),
  );
