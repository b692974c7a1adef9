import type { PageTexts } from './en';

export const tr: PageTexts = {
  appName: 'Muhasabah Diary',
  languageName: 'Türkçe',
  languageLabel: 'Dil',
  direction: 'ltr',
  deletion: {
    title: 'Hesabını sil',
    introduction:
      'Hesabın, kayıtların ve tercihlerin sunucumuzdan silinir. Önce, sen olduğunu doğrulamak için e-postana bir kod göndereceğiz.',
    emailLabel: 'E-posta adresi',
    sendCode: 'Kodu e-postayla gönder',
    codeSent: 'Şu adrese gönderdiğimiz altı haneli kodu gir:',
    codeLabel: 'Kod',
    warning:
      'Tüm kayıtlar sunucumuzdan kalıcı olarak silinir. Saklamak istiyorsan önce günlüğünü uygulamadan dışa aktar.',
    confirm: 'Hesabımı sil',
    resend: 'Yeni kod iste',
    useOtherEmail: 'Başka adres kullan',
    deletedHeading: 'Hesabın silindi',
    deletedText:
      'Kayıtların artık sunucumuzda değil. Bu sayfa telefonundaki kopyayı silemez; onu saklamak ya da silmek için uygulamayı aç.',
    notFoundHeading: 'Bu adrese bağlı bir hesap yok',
    notFoundText:
      'Hesabını daha önce silmiş ya da başka bir yolla giriş yapmış olabilirsin.',
    helpHeading: 'Apple ya da Google ile mi giriş yaptın?',
    helpText:
      "O hesabın adresini kullan. Apple e-postanı gizliyorsa bu uygulama için oluşturduğu adresi gir. Hesabını uygulamadaki Ayarlar'dan da silebilir ya da bize yazabilirsin.",
    errors: {
      emailInvalid: 'ad@example.com gibi bir adres gir.',
      codeInvalid: 'E-postadaki altı haneyi gir.',
      codeRefused:
        'Kod yanlış ya da süresi dolmuş. Beş yanlış denemeden sonra yeni kod iste.',
      rateLimited:
        'Çok fazla deneme yapıldı. Son gönderdiğimiz kodu kullan ya da biraz bekleyip tekrar dene.',
      mailUnavailable: 'E-posta gönderilemedi. Birazdan tekrar dene.',
      failed: 'İşlem tamamlanamadı. Tekrar dene.',
    },
  },
  privacy: {
    title: 'Gizlilik politikası',
    sections: [
      {
        heading: 'Telefonunda',
        paragraphs: [
          'Hesabın yoksa günlüğün yalnızca telefonunda saklanır. Taslaklar, aramalar ve Son silinenler, hesabın olsa da telefonunda kalır.',
          'Yedekler ve dışa aktarılan dosyalar yalnızca senin gönderdiğin yere gider. Bu dosyalar şifrelenmez.',
        ],
      },
      {
        heading: 'Muhasebe yaparken',
        paragraphs: [
          'Uygulama sunucumuza sohbeti, adını, hitap biçimini, dilini, dünkü niyetini, son ayetlerin numaralarını, sohbetin dün geceye ait olup olmadığını ve cuma ya da Ramazan gibi özel zamanları gönderir.',
          'Atlanacak konular ve bir destek mesajından sonra devam etmeyi seçip seçmediğin de gönderilir. Atlanan konulardan, o günü mazeretli olarak işaretlediğin anlaşılabilir.',
          'Bir yapay zekâ modeli, sana yanıt vermek ve kaydını yazmak için bunları okur. Sunucumuz bunları saklamaz.',
        ],
      },
      {
        heading: 'Giriş yaptığında',
        paragraphs: [
          'E-posta adresini ve her oturumun en son ne zaman kullanıldığını saklarız. Apple ya da Google ile girişte verdikleri kimliği, Apple için ayrıca ileride hesap bağlantısını kaldırmaya yarayan bir belirteci de saklarız. Kodlar sana e-posta hizmetimiz üzerinden ulaşır.',
          'Telefonlarını eşitlemek için kayıtlarını, bunların diğer sürümlerini ve tercihlerini saklarız: ad, hitap biçimi, ülke, Hicri tarih düzeltmesi, günlük hedef ve sade mod.',
          'Kayıtlar ve tercihler aktarımda ve veritabanımızda şifrelenir. Anahtar bizde olduğundan, uçtan uca şifrelemeyi açmadığın sürece bunları okumamız mümkündür.',
        ],
      },
      {
        heading: 'Uçtan uca şifreleme açıkken',
        paragraphs: [
          'Telefonun kayıtları, diğer sürümlerini ve tercihleri göndermeden önce şifreler. Kurtarma kodun bize hiç ulaşmaz; bu yüzden onları ne okuyabilir ne de senin için kurtarabiliriz.',
          'Giriş bilgilerini; kayıtların tarihini, saatini ve boyutunu; hangilerinin yıldızlandığını, silindiğini, içe aktarıldığını ya da bir muhasebe sohbetiyle yazıldığını yine de görürüz.',
          'Muhasebe yaparken gönderilenler kapsam dışıdır, çünkü yapay zekânın bunları okuması gerekir.',
        ],
      },
      {
        heading: 'Bir metni bildirdiğinde',
        paragraphs: ['Yalnızca o metin e-postayla ekibimize gönderilir.'],
      },
      {
        heading: 'Takip yok',
        paragraphs: [
          'Reklam, analiz, takip aracı ya da çerez yok.',
          'Sunucumuz, uygulamanın bağlantı denetimi dahil her istekte ağ adresini görür. Kötüye kullanımı sınırlamak için istek sayısını bu adresin, e-postanın ya da hesabının okunamaz hâle getirilmiş biçimiyle yaklaşık bir gün tutar.',
          'Sunucu her isteğin türünü, zamanını ve sonucunu not eder; yazdıkların bu notlara asla girmez.',
        ],
      },
      {
        heading: 'Verilerini silme',
        paragraphs: [
          'Kayıtların sen silene kadar saklanır. Sildiğin kaydın metni sunucumuzdan kaldırılır. Diğer telefonların da silebilsin diye geriye tarihini içeren bir işaret kalır.',
          "Hesabını uygulamadaki Ayarlar'dan ya da aşağıdaki bağlantıdan sildiğinde hesabın sunucumuzdan hemen kaldırılır. Veritabanı yedeklerimizdeki eski kopyalar, o yedekler silinene kadar durur.",
        ],
      },
    ],
    contactHeading: 'Bize ulaş',
    contactText:
      'Verilerinle ilgili her soru ve talep için bu hizmetin işletmecisine yazabilirsin:',
  },
};
