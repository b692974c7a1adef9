import type { lock as english } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof english, 'ms'> = {
  name: 'Kunci aplikasi',
  text: 'Buka dengan cap jari, wajah atau kod laluan',
  unavailable:
    'Tetapkan kunci skrin pada telefon anda dahulu. Pada Android, kunci aplikasi memerlukan versi 11 ke atas.',
  locked: 'Diari anda dikunci',
  unlock: 'Buka kunci',
};
