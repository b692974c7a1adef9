import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english, 'tr'> = {
  title: 'Hakkında',
  version: 'Sürüm {{version}}',
  leaves: 'Telefonundan hangi veriler gönderilir',
  chat: {
    title: 'Muhasebe yaparken',
    text: 'Mesajların, adın, hitap biçimin, dünkü niyetin ve son ayetlerin numaraları yanıtlanmak üzere sunucumuza gider. Orada saklanmaz.',
  },
  sync: {
    title: 'Giriş yaptığında',
    text: 'E-posta adresin ve kayıtların sen silene kadar sunucumuzda saklanır. Aktarımda şifrelenir, ama uçtan uca değil.',
  },
  report: {
    title: 'Bir metni bildirdiğinde',
    text: 'Yalnızca o metin e-postayla ekibimize gönderilir.',
  },
  never: {
    title: 'Başka hiçbir şey',
    text: 'Reklam, analiz ya da takip aracı yok. Uygulama yalnızca sunucumuza ulaşılabildiğini denetler.',
  },
  credits: 'Kaynaklar',
  quranText: "Kur'an metni",
  translations: 'Mealler',
  fonts: 'Yazı tipleri ve simgeler',
  notScholar:
    'Sohbet arkadaşın bir yapay zekâdır ve yanılabilir. Âlim değildir, fetva vermez.',
};
