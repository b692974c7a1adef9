// Hermes has no Intl.PluralRules, and without it Arabic plurals are silently wrong.
import 'intl-pluralrules';
import type { Language } from '@muhasabah/core';
import { createInstance, type i18n } from 'i18next';
import { ar } from './ar';
import { en } from './en';
import { getFormats } from './formats';
import { id } from './id';
import { ms } from './ms';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const CATALOGUES = { en, ms, id, ar, tr };

const createTranslator = (language: Language): i18n => {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { [language]: { translation: CATALOGUES[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  translator.services.formatter?.add('number', getFormats(language).number);
  return translator;
};

const translators: Partial<Record<Language, i18n>> = {};

export const translatorFor = (language: Language): i18n =>
  (translators[language] ??= createTranslator(language));
