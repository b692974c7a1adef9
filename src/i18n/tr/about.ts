import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english, 'tr'> = {
  title: 'Hakkında',
  version: 'Sürüm {{version}}',
  leaves: 'Telefonundan hangi veriler gönderilir',
  chat: {
    title: 'Muhasebe yaparken',
    text: 'Mesajların, adın, hitap biçimin, dilin, dünkü niyetin, o geceye denk gelen özel günler, sohbetin dün geceye ait olup olmadığı, atlanacak konular ve son ayetlerin numaraları yanıtlanmak üzere sunucumuza gider. Orada saklanmaz.',
  },
  sync: {
    title: 'Giriş yaptığında',
    text: 'E-posta adresin, kayıtların ve tercihlerin sen silene kadar sunucumuzda saklanır. Uçtan uca şifreleme açıkken kayıtlarını ve tercihlerini yalnızca sen okuyabilirsin.',
  },
  report: {
    title: 'Bir metni bildirdiğinde',
    text: 'Yalnızca o metin e-postayla ekibimize gönderilir.',
  },
  never: {
    title: 'Takip yok',
    text: 'Reklam, analiz ya da takip aracı yok. Uygulama sunucumuza ulaşılabildiğini denetler; bu sırada sunucu ağ adresini görür.',
  },
  credits: 'Kaynaklar',
  quranText: "Kur'an metni",
  translations: 'Mealler',
  fonts: 'Yazı tipleri ve simgeler',
  notScholar:
    'Sohbet arkadaşın bir yapay zekâdır ve yanılabilir. Âlim değildir, fetva vermez.',
  privacyPolicy: 'Gizlilik politikası',
  contact: 'Bize ulaş',
};
