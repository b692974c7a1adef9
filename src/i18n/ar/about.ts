import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english, 'ar'> = {
  title: 'عن التطبيق',
  version: 'الإصدار {{version}}',
  leaves: 'ما الذي يغادر هاتفك',
  chat: {
    title: 'عند المحاسبة',
    text: 'تُرسل رسائلك واسمك وصيغة المخاطبة ونية الأمس وأرقام الآيات الأخيرة إلى خادمنا للرد عليك، ولا تُحفظ هناك.',
  },
  sync: {
    title: 'عند تسجيل الدخول',
    text: 'يُحفظ بريدك ويومياتك على خادمنا إلى حين حذفها. وهي مشفّرة أثناء النقل، لا من طرف إلى طرف.',
  },
  report: {
    title: 'عند الإبلاغ عن نص',
    text: 'يُرسل ذلك النص وحده إلى فريقنا بالبريد.',
  },
  never: {
    title: 'لا شيء غير ذلك',
    text: 'لا إعلانات ولا تحليلات ولا تتبّع. يتحقق التطبيق فقط من إمكان الوصول إلى خادمنا.',
  },
  credits: 'المصادر',
  quranText: 'نص القرآن الكريم',
  translations: 'ترجمات المعاني',
  fonts: 'الخطوط والأيقونات',
  notScholar: 'الرفيق ذكاء اصطناعي قد يخطئ، وليس عالمًا ولا يفتي.',
};
