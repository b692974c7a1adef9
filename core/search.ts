import type { EntryContent } from './entry';
import { toAsciiDigits } from './text';

const VARIANTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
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

// Accents, Arabic vowel marks and hamza carriers, the stretching stroke, and invisible marks.
const IGNORED = /[\p{M}\p{Cf}\u0640]/gu;

const foldedCharacters = new Map<string, string>();

const foldCharacter = (character: string): string => {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const bare = toAsciiDigits(character)
      .toLowerCase()
      .normalize('NFD')
      .replace(IGNORED, '');
    folded = Array.from(bare, letter => VARIANTS[letter] ?? letter).join('');
    foldedCharacters.set(character, folded);
  }
  return folded;
};

/** Text with the differences removed that a reader would not search by. */
export const foldText = (text: string): string => {
  let folded = '';
  for (const character of text) {
    folded += foldCharacter(character);
  }
  return folded;
};

const wordsOf = (query: string) => foldText(query).split(/\s+/).filter(Boolean);

/** True when the text holds every word of the query, in any order. */
export const matchesSearch = (query: string, text: string): boolean => {
  const folded = foldText(text);
  return wordsOf(query).every(word => folded.includes(word));
};

export interface Match {
  start: number;
  end: number;
}

/** Where the query's words stand in the original text: in order, and never overlapping. */
export const findMatches = (query: string, text: string): Match[] => {
  const words = wordsOf(query);
  if (words.length === 0) {
    return [];
  }
  const folded = foldText(text);
  const isMatched = new Array<boolean>(folded.length).fill(false);
  for (const word of words) {
    for (
      let at = folded.indexOf(word);
      at >= 0;
      at = folded.indexOf(word, at + 1)
    ) {
      isMatched.fill(true, at, at + word.length);
    }
  }

  const matches: Match[] = [];
  let [start, foldedStart] = [0, 0];
  for (const character of text) {
    const [end, foldedEnd] = [
      start + character.length,
      foldedStart + foldCharacter(character).length,
    ];
    const open = matches.at(-1)?.end === start ? matches.at(-1) : undefined;
    // A vowel mark folds to nothing, and belongs with the letter before it.
    if (
      foldedEnd === foldedStart
        ? open
        : isMatched.slice(foldedStart, foldedEnd).includes(true)
    ) {
      if (open) {
        open.end = end;
      } else {
        matches.push({ start, end });
      }
    }
    [start, foldedStart] = [end, foldedEnd];
  }
  return matches;
};

export const searchableText = ({
  body,
  deeds,
  intention,
}: EntryContent): string =>
  [body, ...deeds.map(deed => deed.description), intention]
    .filter(Boolean)
    .join(' · ');
