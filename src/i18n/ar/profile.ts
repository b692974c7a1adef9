import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english, 'ar'> = {
  tagline: 'خمس دقائق هادئة كل ليلة، لرؤية الخير في يومك.',
  begin: 'لنبدأ',
  name: 'اسمك',
  nameMissing: 'يُرجى إدخال الاسم الذي نناديك به.',
  language: 'اللغة',
  country: 'البلد',
  countrySearch: 'البحث عن بلد',
  countryNone: 'لا يوجد بلد بهذا الاسم. يمكنك تجربة كتابة أخرى.',
  reminderTime: 'وقت التذكير',
  theme: 'المظهر',
  themes: {
    system: 'تلقائي',
    light: 'فاتح',
    dark: 'داكن',
  },
  dailyGoal: 'الهدف اليومي',
};
