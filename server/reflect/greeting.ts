import type { Chat, Language } from '@muhasabah/core';

const GREETINGS: Record<Language, (name?: string) => string> = {
  en: name =>
    `Assalamu alaikum${name ? `, ${name}` : ''}. Take a breath. How was your day?`,
  ms: name =>
    `Assalamualaikum${name ? `, ${name}` : ''}. Tarik nafas seketika. Bagaimana hari anda tadi?`,
  id: name =>
    `Assalamualaikum${name ? `, ${name}` : ''}. Tarik napas sejenak. Bagaimana harimu?`,
  ar: name =>
    `السلام عليكم${name ? ` يا ${name}` : ''}. هذه لحظة للهدوء. كيف كان يومك؟`,
  tr: name =>
    `Selamünaleyküm${name ? ` ${name}` : ''}. Derin bir nefes al. Günün nasıl geçti?`,
};

export const greetingFor = ({ language, name }: Chat): string =>
  GREETINGS[language](name);
