import type { reminder as english } from '../en/reminder';
import type { Translation } from '../translation';

export const reminder: Translation<typeof english, 'id'> = {
  name: 'Pengingat malam',
  title: 'Waktunya muhasabah',
  body: 'Luangkan lima menit untuk merenungkan harimu.',
  tomorrowNight: 'Besok malam',
  blocked: 'Notifikasi nonaktif',
  blockedText: 'Izinkan agar pengingat malam bisa muncul.',
  denied: 'Aktifkan di pengaturan sistem.',
  exact: 'Ingatkan tepat waktu',
  exactText:
    'Izinkan “Alarm & pengingat”, atau pengingat bisa terlambat hingga satu jam.',
};
