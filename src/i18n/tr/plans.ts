import type { plans as english } from '../en/plans';
import type { Translation } from '../translation';

export const plans: Translation<typeof english, 'tr'> = {
  title: 'Sınırsız sohbet',
  screen: 'Planlar',
  text: 'Her gece gününü anlat. Günlüğün, elle yazma ve dışa aktarma her zaman ücretsiz.',
  names: {
    none: 'Ücretsiz',
    monthly: 'Aylık',
    annual: 'Yıllık',
    lifetime: 'Ömür boyu',
  },
  prices: {
    monthly: 'Ayda {{price}}',
    annual: 'Yılda {{price}}',
    lifetime: 'Tek seferde {{price}}',
  },
  buy: 'Devam et',
  restore: 'Satın alımları geri yükle',
  active: 'Planın etkin',
  failed: 'İşlem tamamlanmadı, hiçbir şey değişmedi. Tekrar dene.',
  nothingToRestore: 'Etkin bir satın alım bulunamadı.',
  loadFailed: 'Fiyatlar yüklenemedi.',
  freeReturns: 'Ücretsiz sohbet hakların {{date}} tarihinde yenilenir.',
  subscription: 'Abonelik',
  until: '{{plan}}, {{date}} tarihine kadar',
  freeTitle: 'Ücretsiz sohbetler',
  byHand: 'Kendin yazarsan sınır yok',
  byHandText:
    'İyiliklerin, bir ayet ve kendi sözlerin; dilediğin gece, internet olmasa da.',
};
