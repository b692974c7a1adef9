import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english, 'tr'> = {
  tagline: 'Günündeki iyiliği görmek için her gece beş sakin dakika.',
  begin: 'Başla',
  name: 'Adın',
  nameMissing: 'Sana nasıl hitap edelim? Adını yaz.',
  language: 'Dil',
  country: 'Ülke',
  countrySearch: 'Ülke ara',
  countryNone: 'Eşleşen ülke yok. Başka bir yazım dene.',
  reminderTime: 'Hatırlatma saati',
  theme: 'Tema',
  themes: {
    system: 'Sistem',
    light: 'Açık',
    dark: 'Koyu',
  },
  dailyGoal: 'Günlük hedef',
};
