import type { book as english } from '../en/book';
import type { Translation } from '../translation';

export const book: Translation<typeof english, 'tr'> = {
  title: 'Kitap yap',
  detail:
    'Bir yılı ya da dilediğin tarihleri, bastırıp saklayabileceğin bir PDF yap.',
  period: 'Dönem',
  gregorianYear: 'Miladi yıl',
  hijriYear: 'Hicri yıl',
  dates: 'Tarih seç',
  from: 'Başlangıç',
  to: 'Bitiş',
  starredOnly: 'Yalnızca yıldızlı kayıtlar',
  includeDeeds: 'İyilikleri de ekle',
  note: "Kitap bu telefonda hazırlanır. PDF'yi alan herkes onu okuyabilir.",
  volumes:
    'Bu uzunlukta bir kitap ciltlere ayrılır; her cilt ayrı bir PDF olur.',
  volume: '{{volume, number}}. cilt',
  empty: 'Basılacak kayıt yok. Başka bir dönem seç ya da tüm kayıtları ekle.',
  make: 'PDF oluştur',
  making: 'Sayfalar hazırlanıyor…',
  failed:
    'Kitap hazırlanamadı. Biraz yer aç ya da daha kısa bir dönem seçip yeniden dene.',
  entries_one: '{{count, number}} kayıt',
  entries_other: '{{count, number}} kayıt',
  quranCredit: "Kur'an metni: Tanzil Project, tanzil.net",
};
