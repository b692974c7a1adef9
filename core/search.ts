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
