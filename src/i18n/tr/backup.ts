import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english, 'tr'> = {
  title: 'Dışa aktarma ve yedek',
  text: {
    title: 'Okumak için metin',
    detail:
      'Tarihleri, iyilikleri ve ayetleriyle tüm kayıtlar. Geri yüklenemez.',
  },
  backup: {
    title: 'Geri yüklemek için yedek',
    detail: 'Günlüğünü her telefona geri getiren bir dosya.',
  },
  plain: 'Dosyaya erişen herkes içeriğini okuyabilir. Güvenli bir yerde sakla.',
  export: 'Dışa aktar',
  empty: 'Henüz dışa aktarılacak kayıt yok.',
  restore: 'Yedeği geri yükle',
  restoreDetail: 'Eksikleri ekler, daha yeni düzenlemeleri korur.',
  previewTitle: 'Bu yedek geri yüklensin mi?',
  preview:
    'Eklenecek kayıt: {{added, number}}\nDaha yeni hâliyle değişecek: {{updated, number}}\nOlduğu gibi kalacak: {{kept, number}}',
  confirm: 'Geri yükle',
  restored: 'Yedek geri yüklendi',
  nothingNew: 'Bu yedekte günlüğünden daha yeni bir şey yok.',
  problems: {
    tooLarge:
      "Bu dosya 100 MB'ı aşıyor; yedek olamayacak kadar büyük. Hiçbir şey değişmedi.",
    foreign:
      'Bu bir Muhasabah Diary yedeği değil; yedek, .json ile biten bir UTF-8 dosyasıdır. Hiçbir şey değişmedi.',
    damaged:
      'Bu yedek eksik ya da bozuk. Başka bir kopya dene. Hiçbir şey değişmedi.',
    newer:
      'Bu yedek daha yeni bir sürümden. Önce uygulamayı güncelle. Hiçbir şey değişmedi.',
  },
  unreadable: 'Dosya okunamadı. Yedek, UTF-8 metnidir. Hiçbir şey değişmedi.',
};
