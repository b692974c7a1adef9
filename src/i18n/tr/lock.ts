import type { lock as english } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof english, 'tr'> = {
  name: 'Uygulama kilidi',
  text: 'Parmak izi, yüz ya da telefon şifresiyle açılır',
  unavailable:
    "Önce telefonuna bir ekran kilidi ayarla. Android'de uygulama kilidi için sürüm 11 veya üzeri gerekir.",
  locked: 'Günlüğün kilitli',
  unlock: 'Kilidi aç',
};
