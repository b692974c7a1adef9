import type { Language } from '@muhasabah/core';
import ar from 'i18n-iso-countries/langs/ar.json';
import en from 'i18n-iso-countries/langs/en.json';
import id from 'i18n-iso-countries/langs/id.json';
import ms from 'i18n-iso-countries/langs/ms.json';
import tr from 'i18n-iso-countries/langs/tr.json';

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
export const countryNames = (code: string, language: Language): string[] =>
  [NAMES[language].countries[code] ?? []].flat();

export const countryName = (code: string, language: Language): string =>
  countryNames(code, language)[0] ?? code;

export const presetCountry = (
  deviceCode: string,
  language: Language,
): string =>
  COUNTRY_CODES.includes(deviceCode) ? deviceCode : LIKELY_COUNTRY[language];
