import type { lock as english } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof english, 'id'> = {
  name: 'Kunci aplikasi',
  text: 'Buka dengan sidik jari, wajah, atau kode sandi',
  unavailable:
    'Atur kunci layar di ponselmu dulu. Di Android, kunci aplikasi butuh versi 11 ke atas.',
  locked: 'Jurnalmu terkunci',
  unlock: 'Buka kunci',
};
