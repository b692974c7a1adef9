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
  searchHint: 'البحث في يومياتك',
  filter: 'تصفية حسب النوع',
  clearSearch: 'مسح البحث',
  filters: 'التصفية',
  starred: 'المفضلة',
  more: 'المزيد',
  anyCategory: 'كل الأنواع',
  noMatch: 'لا نتائج. يمكنك البحث بكلمة أخرى، أو باسم سورة أو شهر، أو بسنة.',
  noStars: 'لا يوميات مفضلة بعد. تُضاف اليومية إلى هنا بلمس نجمتها.',
  showAll: 'عرض كل اليوميات',
  found_zero: 'لا نتائج',
  found_one: 'نتيجة واحدة',
  found_two: 'نتيجتان',
  found_few: '{{count, number}} نتائج',
  found_many: '{{count, number}} نتيجة',
  found_other: '{{count, number}} نتيجة',
  goToMonth: 'الانتقال إلى شهر',
  year: 'السنة',
  latest: 'العودة إلى الأحدث',
  hasOtherVersion: 'لها نسخة أخرى',
  star: 'إضافة إلى المفضلة',
  previousEntry: 'اليومية السابقة',
  nextEntry: 'اليومية التالية',
  shareVerse: 'مشاركة الآية',
};
