import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english, 'ms'> = {
  general: 'Umum',
  reflection: 'Muhasabah',
  observance: 'Solat dan puasa',
  privacy: 'Privasi dan data',
  quiet: 'Mod tenang',
  quietText:
    'Sembunyikan kiraan mata, bulatan kemajuan dan rekod berturut-turut',
  address: 'Kata sapaan dalam bahasa Arab',
  addressForms: {
    none: 'Tidak ditetapkan',
    masculine: 'Lelaki',
    feminine: 'Perempuan',
  },
};
