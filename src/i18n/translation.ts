import type { Language } from '@muhasabah/core';

interface PluralForms {
  en: 'one' | 'other';
  ms: 'other';
  id: 'other';
  ar: 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
  tr: 'one' | 'other';
}

type KeysIn<
  Target extends Language,
  Key,
> = Key extends `${infer Stem}_${PluralForms['en']}`
  ? `${Stem}_${PluralForms[Target]}`
  : Key;

/** The English texts' shape, with every plural form that the target language needs. */
export type Translation<English, Target extends Language> = {
  [Key in keyof English as KeysIn<Target, Key>]: English[Key] extends string
    ? string
    : Translation<English[Key], Target>;
};
