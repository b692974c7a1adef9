import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english, 'tr'> = {
  general: 'Genel',
  reflection: 'Nefis muhasebesi',
  observance: 'Namaz ve oruç',
  privacy: 'Gizlilik ve veriler',
  quiet: 'Sade mod',
  quietText: 'Puanları, halkayı ve seriyi gizler',
  address: 'Arapçada hitap biçimi',
  addressForms: {
    none: 'Belirtilmedi',
    masculine: 'Erkek',
    feminine: 'Kadın',
  },
};
