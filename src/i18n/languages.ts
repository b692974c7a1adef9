import { type Direction, type Language, LANGUAGES } from '@muhasabah/core';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ms: 'Bahasa Melayu',
  id: 'Bahasa Indonesia',
  ar: 'العربية',
  tr: 'Türkçe',
};

export const directionOfLanguage = (language: Language): Direction =>
  language === 'ar' ? 'rtl' : 'ltr';

const isLanguage = (code: string): code is Language =>
  LANGUAGES.some(language => language === code);

export const preferredLanguage = (languageCodes: string[]): Language =>
  languageCodes.find(isLanguage) ?? 'en';
