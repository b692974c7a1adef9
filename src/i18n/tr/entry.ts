import type { entry as english } from '../en/entry';
import type { Translation } from '../translation';

export const entry: Translation<typeof english, 'tr'> = {
  summaryTitle: 'Bu gecenin kaydı',
  body: 'Günlüğün',
  bodyHint: 'Gününe dair birkaç satır',
  intention: 'Yarın için bir niyet',
  intentionHint: 'İsteğe bağlı',
  deeds_one: '{{count, number}} iyilik',
  deeds_other: '{{count, number}} iyilik',
  noDeeds: 'Bazı günler sakin geçer. Dönüp bakmak da kıymetlidir.',
  categories: {
    salah: 'Namaz',
    quran: "Kur'an",
    dhikr: 'Zikir',
    sadaqah: 'Sadaka',
    kindness: 'İyilik',
    other: 'Diğer',
  },
  addDeed: 'İyilik ekle',
  editDeed: 'Bu iyiliği düzelt',
  removeDeed: 'Kaldır: {{deed}}',
  restoreDeed: 'Geri al: {{deed}}',
  deedCategory: 'Tür',
  deedText: 'Ne yaptın?',
  deedTextMissing: 'Birkaç kelimeyle anlat.',
  deedPoints: 'Puan',
  tooManyDeeds: 'Bir kayıtta en fazla {{limit, number}} iyilik olabilir.',
  translatedBy: 'Meal: {{translator}}',
  verseFailed: 'Ayet yüklenemedi. Kaydı yeniden aç.',
  anotherVerse: 'Başka bir ayet',
  blank: 'Kaydetmek için bir satır yaz ya da bir iyilik ekle.',
  saved: 'Kayıt saklandı',
  saveFailed:
    'Kaydedilemedi. Telefonun belleği dolu olabilir. Yazdıkların hâlâ burada.',
  discardChanges: 'Değişiklikleri sil',
  discardTitle: 'Değişiklikler silinsin mi?',
  discardText: 'Kaydetmediklerin kaybolur.',
  unsaved: 'Kaydedilmemiş yazı',
  deleteTitle: 'Bu kayıt silinsin mi?',
  deleteText:
    'Metni, iyilikleri ve ayeti kalıcı olarak silinir. Serin bozulmaz.',
  deleteTonight:
    'Bu gecenin muhasebesi tamamlanmış sayılır; yenisi yarın başlar.',
  deleted: 'Kayıt silindi',
};
