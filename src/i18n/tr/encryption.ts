import type { encryption as english } from '../en/encryption';
import type { Translation } from '../translation';

export const encryption: Translation<typeof english, 'tr'> = {
  title: 'Şifreleme',
  setting: 'Uçtan uca şifreleme',
  states: {
    off: 'Kapalı',
    on: 'Açık',
    locked: 'Kurtarma kodun gerekiyor',
  },
  heading: 'Yalnızca sen okuyabilirsin',
  explanation:
    'Kayıtların, hesabına gönderilmeden önce bu telefonda kilitlenir.',
  offerTitle: 'Yalnızca sana özel olsun',
  offerText: 'Uçtan uca şifrelemeyle günlüğünü biz bile okuyamayız.',
  setUp: 'Ayarla',
  code: 'Kurtarma kodun',
  codeUse: 'Günlüğünü yeni bir telefonda bu kod açar.',
  copy: 'Kopyala',
  copied: 'Kod kopyalandı',
  saveFile: 'Dosyaya kaydet',
  warning:
    'Hem bu telefonu hem bu kodu kaybedersen günlüğünü kimse geri getiremez; biz bile.',
  notCovered:
    'Kapsam dışı: tarihler, boyutlar, yıldızlar ve yapay zekânın okuması gereken, sunucumuzun hiç saklamadığı sohbet.',
  turnOn: 'Şifrelemeyi aç',
  confirmTitle: 'Kodu kaydettin mi?',
  confirmLabel: 'Kaydettiğin kodun son dört karakteri',
  confirmWrong: 'Bu kod böyle bitmiyor. Burayı kapatıp kodu yeniden kaydet.',
  confirm: 'Kaydettim',
  encrypting:
    'Hesabındaki günlük şifreleniyor. Uygulamayı kullanmaya devam edebilirsin.',
  paused: 'Şifreleme bitmedi. Telefon eşitlenebildiğinde devam edecek.',
  done: 'Şifreleme açık.',
  showCode: 'Kurtarma kodumu göster',
  lockedTitle: 'Günlüğün kilitli',
  lockedText:
    'Uçtan uca şifreli. Bu telefonda açmak için kurtarma kodunu bir kez gir.',
  enterCode: 'Kodu gir',
  otherPhone:
    "Günlüğünü açabilen bir telefon, kodu Ayarlar'daki Uçtan uca şifreleme bölümünde gösterir.",
  unlock: 'Günlüğümü aç',
  problems: {
    length:
      'Kod {{length, number}} harf ve rakamdan oluşur. Eksik ya da fazla karakter var.',
    typo: 'Kodda bir yazım hatası var. Her karakteri kontrol et.',
    otherKey: 'Kod doğru yazılmış, ama bu günlüğün kodu değil.',
  },
  lost: 'Ne kod ne de öyle bir telefon var',
  resetTitle: 'Baştan başlansın mı?',
  resetText:
    'Kilitli günlük, kodu sonradan bulsan bile hesabından kalıcı olarak silinir. Diğer telefonlarındaki oturumlar ve şifreleme kapatılır. Bu telefonda okuyabildiğin kayıtlar kalır ve hesabına gönderilir.',
  reset: 'Sil ve baştan başla',
};
