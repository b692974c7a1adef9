import type { Language } from '@muhasabah/core';
import { ar } from './ar';
import { en, type PageTexts } from './en';
import { id } from './id';
import { ms } from './ms';
import { tr } from './tr';

export const TEXTS: Record<Language, PageTexts> = { en, ms, id, ar, tr };
