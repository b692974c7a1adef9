import type { book as english } from '../en/book';
import type { Translation } from '../translation';

export const book: Translation<typeof english, 'ar'> = {
  title: 'إنشاء كتاب',
  detail: 'سنة كاملة أو أي فترة، في ملف PDF للطباعة والذكرى.',
  period: 'الفترة',
  gregorianYear: 'سنة ميلادية',
  hijriYear: 'سنة هجرية',
  dates: 'فترة محددة',
  from: 'من',
  to: 'إلى',
  starredOnly: 'المفضلة فقط',
  includeDeeds: 'تضمين الأعمال الصالحة',
  note: 'يُعدّ الكتاب على هذا الهاتف، ويستطيع قراءته كل من يصله الملف.',
  volumes: 'يُقسم كتاب بهذا الطول إلى أجزاء، كل جزء في ملف.',
  volume: 'الجزء {{volume, number}}',
  empty: 'لا يوميات للطباعة. يمكنك اختيار فترة أخرى أو تضمين كل اليوميات.',
  make: 'إنشاء ملف PDF',
  making: 'جارٍ إعداد الصفحات…',
  failed:
    'تعذّر إنشاء الكتاب. يمكنك توفير مساحة أو اختيار فترة أقصر، ثم إعادة المحاولة.',
  entries_zero: 'لا يوميات',
  entries_one: 'يومية واحدة',
  entries_two: 'يوميتان',
  entries_few: '{{count, number}} يوميات',
  entries_many: '{{count, number}} يومية',
  entries_other: '{{count, number}} يومية',
  quranCredit: 'نص القرآن الكريم: مشروع تنزيل، tanzil.net',
};
