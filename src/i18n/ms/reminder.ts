import type { reminder as english } from '../en/reminder';
import type { Translation } from '../translation';

export const reminder: Translation<typeof english, 'ms'> = {
  name: 'Peringatan malam',
  title: 'Masa untuk muhasabah',
  body: 'Luangkan lima minit untuk merenung hari anda.',
  tomorrowNight: 'Malam esok',
  blocked: 'Pemberitahuan dimatikan',
  blockedText: 'Benarkan untuk menerima peringatan malam.',
  denied: 'Benarkan dalam tetapan sistem.',
  exact: 'Ingatkan tepat pada waktunya',
  exactText:
    'Benarkan “Penggera & peringatan”, jika tidak ia mungkin lewat sehingga sejam.',
};
