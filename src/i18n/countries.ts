import {
  foldText,
  type Language,
  LANGUAGES,
  matchesSearch,
} from '@muhasabah/core';
import ar from 'i18n-iso-countries/langs/ar.json';
import en from 'i18n-iso-countries/langs/en.json';
import id from 'i18n-iso-countries/langs/id.json';
import ms from 'i18n-iso-countries/langs/ms.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import { COUNTRY_ALIASES } from './countryAliases';

const NAMES: Record<
  Language,
  { countries: Record<string, string | string[]> }
> = { en, ms, id, ar, tr };

const LIKELY_COUNTRY: Record<Language, string> = {
  en: 'GB',
  ms: 'MY',
  id: 'ID',
  ar: 'SA',
  tr: 'TR',
};

export const COUNTRY_CODES = Object.keys(en.countries);

/** The usual name first, then others such as "UAE". */
const getCountryNames = (code: string, language: Language): string[] =>
  [NAMES[language].countries[code] ?? []].flat();

export const getCountryName = (code: string, language: Language): string =>
  getCountryNames(code, language)[0] ?? code;

const getSearchNames = (code: string): string[] => [
  ...LANGUAGES.flatMap(language => getCountryNames(code, language)),
  ...(COUNTRY_ALIASES[code] ?? []),
];

/** The `codes` with a name that matches `query` in any language. Exact matches come first. */
export const searchCountries = (codes: string[], query: string): string[] => {
  const foldedQuery = foldText(query.trim());
  if (!foldedQuery) {
    return codes;
  }
  const matches = codes.filter(code =>
    matchesSearch(query, getSearchNames(code).join(' ')),
  );
  const exactMatches = matches.filter(code =>
    getSearchNames(code).some(name => foldText(name) === foldedQuery),
  );
  return [...new Set([...exactMatches, ...matches])];
};

export const presetCountry = (
  deviceCode: string,
  language: Language,
): string =>
  COUNTRY_CODES.includes(deviceCode) ? deviceCode : LIKELY_COUNTRY[language];
