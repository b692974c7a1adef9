import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english, 'tr'> = {
  appName: 'Muhasabah Diary',
  tabs: {
    home: 'Ana sayfa',
    diary: 'Günlük',
    calendar: 'Takvim',
    settings: 'Ayarlar',
  },
  back: 'Geri',
  menu: 'Seçenekler',
  undo: 'Geri al',
  close: 'Kapat',
  cancel: 'Vazgeç',
  done: 'Tamam',
  save: 'Kaydet',
  edit: 'Düzenle',
  delete: 'Sil',
  discard: 'Sil',
  tryAgain: 'Tekrar dene',
  loading: 'Yükleniyor',
  failed: 'İşlem tamamlanamadı. Lütfen tekrar dene.',
  length: '{{length, number}} / {{limit, number}} karakter',
  tooLong: 'Çok uzun: {{length, number}} / {{limit, number}} karakter.',
  numberRange: '{{min, number}} ile {{max, number}} arasında bir tam sayı gir.',
  points_one: '{{count, number}} puan',
  points_other: '{{count, number}} puan',
  storageFailing:
    'Son değişiklikler henüz bu telefona kaydedilmedi. Uygulamayı kapatmadan önce biraz yer aç.',
  crash: {
    title: 'Bir şeyler ters gitti',
    text: 'Günlüğün bu telefonda güvende.',
  },
  unreadable: {
    title: 'Günlüğün açılamadı',
    text: 'Hiçbir şey değişmedi ya da silinmedi. Tekrar dene, telefonu yeniden başlat ya da uygulamayı güncelle.',
  },
};
