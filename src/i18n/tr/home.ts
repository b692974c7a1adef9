import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english, 'tr'> = {
  greeting: 'Selamünaleyküm',
  ofGoal_one: '/ {{count, number}} puan',
  ofGoal_other: '/ {{count, number}} puan',
  start: 'Muhasebeye başla',
  resume: 'Muhasebeye devam et',
  view: 'Bu gecenin kaydını gör',
  completed: 'Bu gecenin muhasebesi tamam. Yarın görüşürüz.',
  offline: 'Muhasebe için internet bağlantısı gerekir.',
  sessionsLeft_one: 'Bu ay {{count, number}} sohbet hakkın kaldı',
  sessionsLeft_other: 'Bu ay {{count, number}} sohbet hakkın kaldı',
  streak_one: '{{count, number}} gecelik seri',
  streak_other: '{{count, number}} gecelik seri',
  longest_one: 'En uzun: {{count, number}} gece',
  longest_other: 'En uzun: {{count, number}} gece',
  firstNight: 'İlki bu gece olabilir.',
  nightKept: '{{date}}: muhasebe yapıldı',
  nightEmpty: '{{date}}: kayıt yok',
  aboutPoints: 'Puanlar hakkında',
  pointsMeaning:
    'Puanlar yalnızca kişisel bir gayret ölçüsüdür. Karşılığını ancak Allah bilir.',
  unfinished: 'Yarım kalan muhasebe',
  writeTonight: 'Kendin yaz',
  writeTonightText: 'Ücretsiz, internetsiz de olur',
  writeYesterday: 'Dünü tamamla',
  intention: 'Bugünkü niyetin',
};
