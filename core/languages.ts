import * as v from 'valibot';

export const LANGUAGES = ['en', 'ms', 'id', 'ar', 'tr'] as const;
export const languageSchema = v.picklist(LANGUAGES);
export type Language = (typeof LANGUAGES)[number];
