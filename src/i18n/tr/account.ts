import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english, 'tr'> = {
  title: 'Hesap',
  guest: 'Misafir',
  signIn: 'Giriş yap',
  signInWhy: 'Günlüğün her telefonda seninle',
  signInText: 'Bu telefondaki kayıtlar da seninle gelir.',
  email: 'E-posta adresi',
  emailInvalid: 'ad@example.com gibi bir adres gir.',
  sendCode: 'Kodu e-postayla gönder',
  codeSent: '{{email}} adresine altı haneli bir kod gönderdik.',
  code: 'Kod',
  codeInvalid: 'E-postadaki altı haneyi gir.',
  codeRefused: 'Kod yanlış ya da süresi dolmuş.',
  resend: 'Yeni kod gönder',
  resendIn: 'Yeni kod: {{seconds, number}} sn',
  otherEmail: 'Başka adres kullan',
  haveCode: 'Kodum var',
  continueWith: '{{provider}} ile devam et',
  refused: 'Giriş kabul edilmedi. Tekrar dene ya da e-postanı kullan.',
  tooOften: 'Çok fazla deneme yapıldı. Biraz bekleyip tekrar dene.',
  unreachable:
    'Şu an giriş yapılamadı. Tekrar dene ya da misafir olarak devam et.',
  signInAgain: 'Oturumun sona erdi. Yeniden giriş yap.',
  sync: 'Eşitleme',
  status: {
    syncing: 'Eşitleniyor…',
    offline: 'Bağlantı bekleniyor',
    upToDate: 'Güncel',
    locked: 'Kilitli. Kurtarma kodunu gir.',
    undecryptable:
      'Hesabındaki bazı kayıtlar açılamadı. Bu telefondaki kopyalar değişmedi.',
  },
  unsent_one: '{{count, number}} kayıt henüz eşitlenmedi',
  unsent_other: '{{count, number}} kayıt henüz eşitlenmedi',
  pending: 'Henüz eşitlenmedi',
  signOut: 'Çıkış yap',
  signOutTitle: 'Çıkış yapılsın mı?',
  signOutText:
    'Günlüğün bu telefondan kaldırılır, hesabında kalır. Hesabına henüz ulaşmayanlar, yeniden giriş yapana kadar burada gizli tutulur.',
  delete: 'Hesabı sil',
  deleteTitle: 'Hesabın silinsin mi?',
  deleteText:
    'Tüm kayıtlar sunucumuzdan ve bu telefondan kalıcı olarak silinir. Saklamak istiyorsan önce günlüğünü dışa aktar.',
  deleteFailed:
    'Sunucu onay vermedi; bu telefondan hiçbir şey silinmedi. Tekrar dene.',
  whoCanRead:
    'Sunucumuz günlüğünü şifreli saklar; ancak uçtan uca şifrelemeyi açmadıkça anahtar sunucudadır ve günlüğün orada okunabilir.',
  codeExhausted: 'Çok fazla yanlış deneme yapıldı. Yeni bir kod iste.',
  addName: 'Adını ekle',
  problems: {
    unknown: 'Eşitlenemedi. Denemeye devam edeceğiz.',
    futureDate:
      'Bir kaydın tarihi bir yıldan fazla ileride. Telefonun tarihini düzeltince kayıt bu geceye taşınır.',
    nightFull:
      'Bir günde, hesabın alabileceğinden fazla kayıt var. Kalanlar bu telefonda duruyor.',
    accountFull:
      'Hesabın doldu. Yeni kayıtlar bu telefonda kalıyor; bir yedek al.',
    tooManyVersions:
      'Bir kaydın eşitlenemeyecek kadar çok sürümü var. Kaydı açıp birkaçını kaldır.',
  },
  signOutEncrypted: 'Günlüğünü yeniden okumak için kurtarma kodun gerekecek.',
  ended: {
    title: 'Oturumun sona erdi',
    text: 'Hesap silinmiş olabilir. Kayıtların bu telefonda güvende, ama eşitlenmiyor.',
    signIn: 'Kayıtlarımla yeniden giriş yap',
    keep: 'Misafir olarak sakla',
    keepText:
      'Kayıtların yalnızca bu telefonda kalır ve burada giriş yapılan bir sonraki hesaba eklenir.',
    erase: 'Bu telefondan sil',
    eraseText:
      'Tüm kayıtlar bu telefondan kalıcı olarak silinir. Hesap artık yoksa tek kopya bu olabilir.',
  },
  transfer: {
    title: 'Bu farklı bir hesap',
    text: 'Bu telefondaki kayıtlar başka bir hesapla yazıldı. Yalnızca sana aitse bu hesaba ekle. Aksi hâlde sahibi burada giriş yapana kadar gizli kalırlar.',
    add: 'Bana ait: ekle',
    hide: 'Gizli kalsınlar',
  },
  guestDiary: {
    title: 'Günlüğün yalnızca bu telefonda',
    text: 'Telefonla birlikte kaybolmaması için giriş yap ya da yedek al.',
  },
  damagedState: {
    title: 'Ayarlarını kontrol et',
    text: 'Bazıları bu telefonda bozulmuştu; kurtarabildiklerimizi kurtardık. Kayıtların etkilenmedi.',
  },
  load: {
    loading: 'Günlüğün yükleniyor…',
    failed:
      'Günlüğün hesabından yüklenemedi. Bağlantını kontrol edip tekrar dene.',
  },
  existing: {
    title: 'Zaten bir günlüğüm var',
    signIn: 'Hesabından getir',
    ready: 'Tekrar hoş geldin. Aşağıdaki bilgileri kontrol edip başla.',
  },
};
