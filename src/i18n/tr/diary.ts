import type { diary as english } from '../en/diary';
import type { Translation } from '../translation';

export const diary: Translation<typeof english, 'tr'> = {
  empty: 'Henüz kayıt yok — bu gecenin muhasebesine başla.',
  goHome: 'Bu gecenin muhasebesine git',
  deviceCopy: '{{date}} (cihaz)',
  unreadable_one: '{{count, number}} kayıt okunamadı, ama hâlâ bu telefonda.',
  unreadable_other: '{{count, number}} kayıt okunamadı, ama hâlâ bu telefonda.',
  searchHint: 'Günlüğünde ara',
  filter: 'Türe göre süz',
  clearSearch: 'Aramayı temizle',
  filters: 'Filtreler',
  starred: 'Yıldızlı',
  more: 'Diğer',
  anyCategory: 'Tüm türler',
  noMatch: 'Sonuç yok. Başka bir kelime, sure, ay ya da yıl dene.',
  noStars:
    'Henüz yıldızlı kayıt yok. Bir kaydı açıp yıldızına dokunursan burada görünür.',
  showAll: 'Tüm kayıtları göster',
  found_one: '{{count, number}} kayıt bulundu',
  found_other: '{{count, number}} kayıt bulundu',
  goToMonth: 'Bir aya git',
  year: 'Yıl',
  latest: 'En yeniye dön',
  hasOtherVersion: 'Başka bir sürümü var',
  star: 'Bu kaydı yıldızla',
  previousEntry: 'Önceki kayıt',
  nextEntry: 'Sonraki kayıt',
  shareVerse: 'Ayeti paylaş',
};
