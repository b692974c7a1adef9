// What is written onto a word without making it another: the Arabic article, conjunctions and
// prepositions, the common Malay affixes, the English plural and the Turkish accusative.
export const PREFIX = /^(?:al|ber|ke|[وف]?(?:[بك]?ال|لل|[بكل])?)$/;
export const SUFFIX = /^(?:nya|ku|mu|lah|an|s|i)?$/;
export const MAX_AFFIX_LENGTH = 4;
