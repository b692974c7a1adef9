import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english, 'ar'> = {
  appName: 'محاسبة النفس',
  tabs: {
    home: 'الرئيسية',
    diary: 'اليوميات',
    calendar: 'التقويم',
    settings: 'الإعدادات',
  },
  back: 'رجوع',
  menu: 'خيارات',
  undo: 'تراجع',
  close: 'إغلاق',
  cancel: 'إلغاء',
  done: 'تم',
  save: 'حفظ',
  edit: 'تعديل',
  delete: 'حذف',
  discard: 'حذف',
  tryAgain: 'إعادة المحاولة',
  loading: 'جارٍ التحميل',
  failed: 'لم تنجح العملية. يُرجى إعادة المحاولة.',
  length: 'عدد الأحرف: {{length, number}} من {{limit, number}}',
  tooLong: 'النص طويل: عدد أحرفه {{length, number}} والحد {{limit, number}}',
  numberRange: 'يُرجى إدخال عدد صحيح من {{min, number}} إلى {{max, number}}',
  points_zero: '{{count, number}} نقطة',
  points_one: 'نقطة واحدة',
  points_two: 'نقطتان',
  points_few: '{{count, number}} نقاط',
  points_many: '{{count, number}} نقطة',
  points_other: '{{count, number}} نقطة',
  storageFailing:
    'لم تُحفظ آخر التغييرات على هذا الهاتف بعد. يُرجى إخلاء بعض المساحة قبل إغلاق التطبيق.',
  crash: {
    title: 'حدث خطأ ما',
    text: 'يومياتك محفوظة على هذا الهاتف.',
  },
  unreadable: {
    title: 'تعذّر فتح يومياتك',
    text: 'لم يتغير شيء ولم يُحذف شيء. يمكنك إعادة المحاولة أو إعادة تشغيل الهاتف أو تحديث التطبيق.',
  },
};
