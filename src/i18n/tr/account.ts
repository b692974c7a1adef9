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
    idle: 'Güncel',
    syncing: 'Eşitleniyor…',
    failed: 'Eşitlenemedi. Denemeye devam edeceğiz.',
    offline: 'Bağlantı bekleniyor',
  },
  unsent_one: '{{count, number}} kayıt henüz eşitlenmedi',
  unsent_other: '{{count, number}} kayıt henüz eşitlenmedi',
  pending: 'Henüz eşitlenmedi',
  signOut: 'Çıkış yap',
  signOutTitle: 'Çıkış yapılsın mı?',
  signOutText:
    'Günlüğün bu telefondan kaldırılır, hesabında kalır. Yarım kalan muhasebe ve kaydedilmemiş yazılar silinir.',
  signOutUnsent:
    '{{unsent}}. Gönderilmeyen değişiklikler, burada yeniden giriş yapana kadar bu telefonda gizli kalır.',
  delete: 'Hesabı sil',
  deleteTitle: 'Hesabın silinsin mi?',
  deleteText:
    'Tüm kayıtlar sunucumuzdan ve bu telefondan kalıcı olarak silinir. Saklamak istiyorsan önce günlüğünü dışa aktar.',
  deleteFailed:
    'Sunucu onay vermedi; bu telefondan hiçbir şey silinmedi. Tekrar dene.',
};
