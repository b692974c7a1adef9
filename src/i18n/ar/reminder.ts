import type { reminder as english } from '../en/reminder';
import type { Translation } from '../translation';

export const reminder: Translation<typeof english, 'ar'> = {
  name: 'التذكير الليلي',
  title: 'حان وقت محاسبة النفس',
  body: 'خمس دقائق للتأمل في يومك.',
  tomorrowNight: 'مساء الغد',
  blocked: 'الإشعارات متوقفة',
  blockedText: 'يلزم السماح بها ليصلك التذكير الليلي.',
  denied: 'يلزم التفعيل من إعدادات النظام.',
  exact: 'التذكير في موعده تمامًا',
  exactText:
    'يلزم السماح بـ«المنبّهات والتذكيرات»، وإلا فقد يتأخر التذكير حتى ساعة.',
};
