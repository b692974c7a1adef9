import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english, 'tr'> = {
  title: 'Yedekleme ve aktarma',
  text: {
    title: 'Okumak için metin',
    detail:
      'Tarihleri, iyilikleri ve ayetleriyle tüm kayıtlar. Geri yüklenemez.',
  },
  backup: {
    title: 'Geri yüklemek için yedek',
    detail:
      'Günlüğünü, ayarlarını ve oruç kayıtlarını her telefona geri getirir.',
  },
  plain: 'Dosyaya erişen herkes içeriğini okuyabilir. Güvenli bir yerde sakla.',
  export: 'Dışa aktar',
  empty: 'Henüz dışa aktarılacak kayıt yok.',
  tooLargeToExport:
    'Günlüğün, 100 MB sınırı olan yedeğe sığmıyor. Metin olarak dışa aktarabilirsin.',
  restore: 'Geri yükle veya içe aktar',
  restoreDetail: 'Bir yedek ya da Day\u00A0One, Journey veya Daylio dosyası',
  reading: {
    busy: 'Dosya okunuyor…',
    failed:
      'Dosya açılamadı. İndirmenin bittiğinden ve telefonunda bir kopyası için yer olduğundan emin ol. Hiçbir şey değişmedi.',
  },
  writing: {
    busy: 'Günlüğüne ekleniyor…',
    failed:
      'Hepsi kaydedilemedi. Telefonunun hafızası dolmuş olabilir. Kalanları eklemek için dosyayı yeniden seç.',
  },
  entries_one: '{{count, number}} kayıt',
  entries_other: '{{count, number}} kayıt',
  dates: '{{from}} – {{to}}',
  previewTitle: 'Bu yedek geri yüklensin mi?',
  outcomes: {
    added: 'Eklenecek',
    updated: 'Sendekiyle birleştirilecek',
    unchanged: 'Günlüğünde zaten var',
  },
  choices: {
    deleted: 'Silinen kayıtları geri getir',
    damaged: 'Bozuk kayıtları onar',
    preferences: 'Yedekteki ayarları kullan',
  },
  preferences: 'Ad, ülke ve günlük hedef gibi',
  observance: 'Yedekteki mazeretli günler ve kaza oruçları da eklenir.',
  confirm: 'Geri yükle',
  restored: 'Yedek geri yüklendi',
  nothingNew: 'Bu yedekte günlüğünden daha yeni bir şey yok.',
  import: {
    titles: {
      dayOne: "Day One'dan içe aktar",
      journey: "Journey'den içe aktar",
      daylio: "Daylio'dan içe aktar",
    },
    split: 'Bölümlere ayrılan uzun kayıtlar',
    leftBehind: 'Aktarılmayanlar',
    omissions: {
      present: 'Daha önce aktarılanlar',
      media: 'Fotoğraflar ve diğer ekler',
      textless: 'Metni olmayan kayıtlar',
      unreadable: 'Tarihi ya da metni bozuk kayıtlar',
      future: 'Bir yıldan daha ileri tarihli kayıtlar',
      dayFull: 'Günde {{limit, number}} sınırını aşan kayıtlar',
    },
    textOnly:
      'Metinler, tarihler ve yıldızlar aktarılır. Etiketler, konumlar ve hava durumu aktarılmaz.',
    notesOnly:
      'Notlar ve tarihleri aktarılır. Ruh hâlleri ve aktiviteler aktarılmaz.',
    confirm: 'İçe aktar',
    done: 'Kayıtlar içe aktarıldı',
    nothingNew: 'Bu dosyada günlüğüne eklenecek bir şey yok.',
  },
  problems: {
    empty: 'Bu dosya boş. Yeniden dışa aktar ya da indir.',
    foreign:
      'Bu bir Muhasabah Diary yedeği, Day One JSON, Journey zip ya da Daylio CSV dosyası değil.',
    damaged: 'Bu dosya eksik ya da bozuk. Başka bir kopya dene.',
    encoding:
      'Bu dosya UTF-8 olarak kaydedilmemiş. Orijinalini seç ya da UTF-8 olarak yeniden kaydet.',
    encrypted:
      'Bu zip parolalı ya da desteklenmeyen bir yöntemle sıkıştırılmış. Zipi açıp içindeki dosyayı seç.',
    mixed: 'Bu zipte birkaç farklı günlük var. Zipi açıp tek tek seç.',
    newer: 'Bu yedek daha yeni bir sürümden. Önce uygulamayı güncelle.',
    oldDaylio:
      "Bu dosya eski bir Daylio sürümünden ve tam tarih içermiyor. Daylio'yu güncelleyip yeniden dışa aktar.",
    missingColumn:
      "Bu dosyada “full_date” ya da “note” sütunu eksik. Daylio'dan yeniden dışa aktar.",
    badRow:
      "{{row, number}}. satır eksik ya da fazladan bir tırnak veya hücre içeriyor. Düzelt ya da Daylio'dan yeniden dışa aktar.",
    badDate:
      "{{row, number}}. satırda 2024-12-31 gibi bir tarih yerine “{{value}}” yazıyor. Bir tablo programı değiştirmiş olabilir. Daylio'dan yeniden dışa aktar.",
    tooLarge:
      'Bu dosyadaki metin 100 MB sınırını aşıyor. Yıllara bölerek dışa aktar.',
    archiveTooLarge:
      "Bu zip 2 GB'ı aşıyor. Fotoğrafsız ya da yıllara bölerek dışa aktar.",
    entryTooLarge: 'Bu dosyadaki bir kayıt 4 MB sınırını aşıyor.',
    tooManyEntries:
      'Bu dosyayla günlüğün {{limit, number}} kayıt sınırını aşar.',
  },
  unchanged: 'Hiçbir şey değişmedi.',
};
