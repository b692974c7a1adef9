import type { lookBack as english } from '../en/lookBack';
import type { Translation } from '../translation';

export const lookBack: Translation<typeof english, 'ar'> = {
  title: 'نظرة إلى ما مضى',
  lastYear: 'في مثل هذه الليلة قبل عام هجري',
  period: 'المدة',
  periods: {
    week: 'أسبوع',
    month: 'شهر',
    hijriMonth: 'شهر هجري',
    year: 'سنة',
  },
  nights: 'الليالي',
  deeds: 'الأعمال',
  byCategory: 'الأعمال حسب النوع',
  empty: 'لا يوميات في هذه المدة.',
  earlier: 'السابق',
  later: 'التالي',
};
