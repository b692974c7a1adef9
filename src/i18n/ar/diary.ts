import type { diary as english } from '../en/diary';
import type { Translation } from '../translation';

export const diary: Translation<typeof english, 'ar'> = {
  empty: 'لا يوميات بعد — لنبدأ بمحاسبة الليلة.',
  goHome: 'إلى محاسبة الليلة',
  deviceCopy: '{{date}} (الجهاز)',
  unreadable_zero: 'كل اليوميات مقروءة.',
  unreadable_one: 'تعذّرت قراءة يومية واحدة، وما زالت على هذا الهاتف.',
  unreadable_two: 'تعذّرت قراءة يوميتين، وما زالتا على هذا الهاتف.',
  unreadable_few:
    'تعذّرت قراءة {{count, number}} يوميات، وما زالت على هذا الهاتف.',
  unreadable_many:
    'تعذّرت قراءة {{count, number}} يومية، وما زالت على هذا الهاتف.',
  unreadable_other:
    'تعذّرت قراءة {{count, number}} يومية، وما زالت على هذا الهاتف.',
  search: 'بحث',
  searchHint: 'البحث في يومياتك',
  filter: 'تصفية حسب النوع',
  noMatch: 'لا نتائج. يمكنك تجربة كلمة أخرى أو نوع آخر.',
};
