import type { diary as english } from '../en/diary';
import type { Translation } from '../translation';

export const diary: Translation<typeof english, 'tr'> = {
  empty: 'Henüz kayıt yok — bu gecenin muhasebesine başla.',
  goHome: 'Bu gecenin muhasebesine git',
  deviceCopy: '{{date}} (cihaz)',
  unreadable_one: '{{count, number}} kayıt okunamadı, ama hâlâ bu telefonda.',
  unreadable_other: '{{count, number}} kayıt okunamadı, ama hâlâ bu telefonda.',
  search: 'Ara',
  searchHint: 'Günlüğünde ara',
  filter: 'Türe göre süz',
  noMatch: 'Sonuç yok. Başka bir kelime ya da tür dene.',
};
