import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english, 'id'> = {
  general: 'Umum',
  reflection: 'Muhasabah',
  observance: 'Salat dan puasa',
  privacy: 'Privasi dan data',
  quiet: 'Mode tenang',
  quietText: 'Sembunyikan poin, lingkaran progres, dan jumlah malam beruntun',
  address: 'Bentuk sapaan dalam bahasa Arab',
  addressForms: {
    none: 'Belum diatur',
    masculine: 'Laki-laki',
    feminine: 'Perempuan',
  },
};
