import type { plans as english } from '../en/plans';
import type { Translation } from '../translation';

export const plans: Translation<typeof english, 'ar'> = {
  title: 'جلسات غير محدودة',
  screen: 'الخطط',
  text: 'حديث عن يومك في كل ليلة. يومياتك والكتابة بنفسك والتصدير مجانية دائمًا.',
  names: {
    none: 'مجانية',
    monthly: 'شهرية',
    annual: 'سنوية',
    lifetime: 'مدى الحياة',
  },
  prices: {
    monthly: '{{price}} شهريًا',
    annual: '{{price}} سنويًا',
    lifetime: '{{price}} مرة واحدة',
  },
  buy: 'متابعة',
  restore: 'استعادة المشتريات',
  active: 'خطتك مفعّلة',
  failed: 'لم تكتمل العملية ولم يتغير شيء. يُرجى إعادة المحاولة.',
  nothingToRestore: 'لم نجد مشتريات سارية.',
  loadFailed: 'تعذّر تحميل الأسعار.',
  freeReturns: 'تتجدد جلساتك المجانية في {{date}}',
  subscription: 'الاشتراك',
  until: '{{plan}}، حتى {{date}}',
  freeTitle: 'الجلسات المجانية',
  byHand: 'الكتابة بنفسك بلا حدود',
  byHandText: 'أعمالك وكلماتك مع آية، في أي ليلة، ولو دون اتصال.',
};
