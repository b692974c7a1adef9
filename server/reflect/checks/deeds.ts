import {
  BASE_POINTS,
  type DeedCategory,
  type FoundDeed,
  type Language,
  LIMITS,
  truncateText,
} from '@muhasabah/core';
import { OWN_TEXTS } from '../ownTexts';
import type { Told } from '../told';
import { claimsIn, clausesOf } from '../words/claims';
import { categoriesIn, isAbout } from '../words/deedWords';
import { contentWordsOf, wordTest } from '../words/overlap';
import { isVoluntary, prayersIn } from '../words/prayers';
import { plain } from '../words/words';
import { looseSourceOf, sourceOf, type Suggestion } from './evidence';

const dailyPrayersOf = ({ category, description }: Suggestion) => {
  const claims = claimsIn(description);
  return category === 'salah' && !isVoluntary(claims) ? prayersIn(claims) : [];
};

const onePerPrayer = (deed: Suggestion, language: Language): Suggestion[] => {
  const prayers = dailyPrayersOf(deed);
  return prayers.length > 1
    ? prayers.map(prayer => ({
        ...deed,
        description: OWN_TEXTS[language].prayers[prayer],
      }))
    : [deed];
};

const isWithin = (part: Suggestion, whole: Suggestion) =>
  contentWordsOf(plain(part.description)).every(
    wordTest(plain(whole.description)),
  );

const isSameDeed = (a: Suggestion, b: Suggestion): boolean => {
  if (
    a.category !== b.category ||
    isVoluntary(plain(a.description)) !== isVoluntary(plain(b.description))
  ) {
    return false;
  }
  const [first] = dailyPrayersOf(a);
  const [second] = dailyPrayersOf(b);
  return first && second ? first === second : isWithin(a, b) || isWithin(b, a);
};

const CONJUNCTION = /\s(?:and|dan|ve)\s|\s(?=و)/i;

/** Splits `clause` at conjunctions if each part names a different deed category. */
const splitByCategory = (clause: string): string[] => {
  const parts = clause.split(CONJUNCTION);
  const categories = parts.flatMap(part =>
    categoriesIn(plain(part)).slice(0, 1),
  );
  return new Set(categories).size === parts.length ? parts : [clause];
};

const capitalizeText = (text: string, language: Language) =>
  text.replace(/^\p{Ll}/u, letter => letter.toLocaleUpperCase(language));

/** The user's own clauses about a category, or its bare name when all they said was "yes". */
export const ownDescriptions = (
  { reply }: Told,
  category: DeedCategory,
  language: Language,
): string[] => {
  const claimsCategory = (text: string) => isAbout(category, claimsIn(text));
  // The first filter applies a negation whose scope crosses a conjunction.
  const clauses = clausesOf(reply)
    .filter(claimsCategory)
    .flatMap(splitByCategory)
    .filter(claimsCategory);
  return clauses.length > 0
    ? clauses.map(clause =>
        truncateText(
          capitalizeText(clause, language),
          LIMITS.deedLength,
        ).trimEnd(),
      )
    : [OWN_TEXTS[language].deeds[category]];
};

/** The suggested deeds that rest on the user's words, each once and at its category's points. */
export const checkedDeeds = (
  suggestions: readonly Suggestion[],
  told: readonly Told[],
  language: Language,
): FoundDeed[] => {
  const traced = suggestions
    .flatMap(deed => onePerPrayer(deed, language))
    .slice(0, LIMITS.deeds)
    .map(deed => ({ deed, source: sourceOf(deed, told) }));

  const reworded = ({ category, ...rest }: Suggestion): Suggestion[] => {
    const source = looseSourceOf({ category, ...rest }, told);
    if (
      !source ||
      traced.some(
        other => other.source === source && other.deed.category === category,
      )
    ) {
      return [];
    }
    return ownDescriptions(source, category, language)
      .slice(0, 1)
      .flatMap(description =>
        onePerPrayer({ category, description }, language),
      );
  };

  const kept: Suggestion[] = [];
  for (const deed of traced.flatMap(item =>
    item.source ? item.deed : reworded(item.deed),
  )) {
    if (!kept.some(earlier => isSameDeed(earlier, deed))) {
      kept.push(deed);
    }
  }
  return kept.slice(0, LIMITS.deeds).map(({ category, description }) => ({
    category,
    practice: null,
    description,
    points: BASE_POINTS[category],
  }));
};
