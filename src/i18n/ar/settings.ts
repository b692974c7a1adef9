import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english, 'ar'> = {
  general: 'عام',
  reflection: 'المحاسبة',
  observance: 'الصلاة والصيام',
  privacy: 'الخصوصية والبيانات',
  quiet: 'الوضع الهادئ',
  quietText: 'يخفي النقاط ودائرة التقدّم وعدد الليالي المتتالية',
  address: 'صيغة المخاطبة',
  addressForms: {
    none: 'غير محددة',
    masculine: 'المذكر',
    feminine: 'المؤنث',
  },
};
