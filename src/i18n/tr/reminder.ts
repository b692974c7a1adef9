import type { reminder as english } from '../en/reminder';
import type { Translation } from '../translation';

export const reminder: Translation<typeof english, 'tr'> = {
  name: 'Gece hatırlatması',
  title: 'Nefis muhasebesi vakti',
  body: 'Gününe dönüp bakmak için beş dakika ayır.',
  tomorrowNight: 'Yarın gece',
  blocked: 'Bildirimler kapalı',
  blockedText: 'Gece hatırlatması için izin ver.',
  denied: 'Sistem ayarlarından etkinleştir.',
  exact: 'Tam saatinde hatırlat',
  exactText:
    '“Alarmlar ve hatırlatıcılar” iznini ver; yoksa bir saate kadar gecikebilir.',
};
