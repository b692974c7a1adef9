import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english, 'id'> = {
  tagline:
    'Lima menit yang tenang setiap malam, untuk melihat kebaikan dalam harimu.',
  begin: 'Mulai',
  name: 'Namamu',
  nameMissing: 'Masukkan nama panggilanmu.',
  language: 'Bahasa',
  country: 'Negara',
  countrySearch: 'Cari negara',
  countryNone: 'Tidak ada negara yang cocok. Coba ejaan lain.',
  reminderTime: 'Waktu pengingat',
  theme: 'Tema',
  themes: {
    system: 'Sistem',
    light: 'Terang',
    dark: 'Gelap',
  },
  dailyGoal: 'Target harian',
};
