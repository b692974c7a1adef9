import { toAsciiDigits } from '../text';

const VARIANTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
};

// Accents, Arabic vowel marks and hamza carriers, the tatweel, and invisible marks.
const MARKS = /[\p{M}\p{Cf}\u0640]/gu;
const APOSTROPHES_AND_HYPHENS = /['`´ʻʾʿ\-\u2010\u2011]/g;

// ASCII and the Arabic letters that fold to themselves.
const FOLDED_RUN = /[\0-~\u0627\u0628\u062A-\u063A\u0641-\u0648\u064A]*/y;
// The exceptions in lower-case ASCII.
const ASCII_JOINERS = ["'", '`', '-'];

const skipFoldedRun = (text: string, index: number): number => {
  FOLDED_RUN.lastIndex = index;
  return FOLDED_RUN.test(text) ? FOLDED_RUN.lastIndex : text.length;
};

const createTextFolder = (foldCharacter: (character: string) => string) => {
  const cache = new Map<string, string>();
  const getFolded = (character: string): string => {
    let folded = cache.get(character);
    if (folded === undefined) {
      folded = foldCharacter(character);
      cache.set(character, folded);
    }
    return folded;
  };

  // On Hermes, one native pass over every occurrence beats a callback for each.
  const foldEveryOccurrence = (text: string, character: string): string => {
    const folded = getFolded(character);
    return folded === character ? text : text.replaceAll(character, folded);
  };

  return (text: string): string => {
    let result = text.toLowerCase();
    for (const character of ASCII_JOINERS) {
      result = foldEveryOccurrence(result, character);
    }
    let index = skipFoldedRun(result, 0);
    while (index < result.length) {
      const character = String.fromCodePoint(result.codePointAt(index)!);
      result = foldEveryOccurrence(result, character);
      index = skipFoldedRun(result, index + getFolded(character).length);
    }
    return result;
  };
};

/** Removes differences of case, accents, vowel marks, letter forms and digits. */
export const foldText = createTextFolder(character => {
  const letters = toAsciiDigits(character)
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS, '')
    .normalize('NFC');
  return Array.from(letters, letter => VARIANTS[letter] ?? letter).join('');
});

/** `foldText`, without apostrophes and hyphens. Search terms are matched against this form. */
export const toSearchText = createTextFolder(character =>
  foldText(character.replace(APOSTROPHES_AND_HYPHENS, '')).replace(
    APOSTROPHES_AND_HYPHENS,
    '',
  ),
);
