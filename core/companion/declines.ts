import type { Language } from '../languages';

/** What the two decline chips send. The server closes the topic and finds no deed in them. */
export const DECLINES: Record<
  Language,
  { notToday: string; ratherNotSay: string }
> = {
  en: { notToday: 'Not today', ratherNotSay: "I'd rather not say" },
  ms: {
    notToday: 'Tidak hari ini',
    ratherNotSay: 'Biarlah saya simpan sendiri',
  },
  id: {
    notToday: 'Hari ini belum',
    ratherNotSay: 'Aku tidak ingin membahasnya',
  },
  ar: { notToday: 'ليس اليوم', ratherNotSay: 'أفضّل عدم الإجابة' },
  tr: { notToday: 'Bugün olmadı', ratherNotSay: 'Söylemesem daha iyi' },
};
