import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english, 'ms'> = {
  tagline:
    'Lima minit yang tenang setiap malam, untuk melihat kebaikan dalam hari anda.',
  begin: 'Mula',
  name: 'Nama anda',
  nameMissing: 'Masukkan nama panggilan anda.',
  language: 'Bahasa',
  country: 'Negara',
  countrySearch: 'Cari negara',
  countryNone: 'Tiada negara yang sepadan. Cuba ejaan lain.',
  reminderTime: 'Waktu peringatan',
  theme: 'Tema',
  themes: {
    system: 'Sistem',
    light: 'Cerah',
    dark: 'Gelap',
  },
  dailyGoal: 'Sasaran harian',
};
