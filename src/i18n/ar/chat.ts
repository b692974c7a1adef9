import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english, 'ar'> = {
  title: 'المحاسبة',
  progress: 'الرد {{replies, number}} من {{limit, number}}',
  duration: 'نحو خمس دقائق',
  finish: 'إنهاء',
  reply: 'كتابة رد',
  send: 'إرسال',
  waiting: 'في انتظار الرد',
  writing: 'تجري كتابة يوميتك…',
  writeEntry: 'كتابة يوميتي',
  turnFailed: 'تعذّر الحصول على رد. كلماتك محفوظة.',
  closeFailed: 'تعذّرت كتابة يوميتك — يُرجى إعادة المحاولة.',
  busy: 'لا نستطيع الرد الآن. كلماتك محفوظة، ويمكنك المحاولة بعد قليل.',
  discard: 'حذف المحادثة',
  discardTitle: 'حذف هذه المحادثة؟',
  discardText: 'ستُمحى المحادثة من هذا الهاتف، ولن تُحسب من جلساتك.',
  noticeTitle: 'قبل أن نبدأ',
  notice:
    'سيكون حديثك مع ذكاء اصطناعي. تُرسل كلماتك إلى خادمنا للرد عليها، ولا تُحفظ هناك.',
  reportMessage: 'الإبلاغ عن رسالة',
  reportEntry: 'الإبلاغ عما كتبه الذكاء الاصطناعي',
  reportTitle: 'إرسال هذا النص وحده إلى فريقنا؟',
  report: 'إبلاغ',
  reported: 'تم الإبلاغ. شكرًا لك.',
  finishByHand: 'إكمال الكتابة بنفسي',
  nightCompleted:
    'اكتملت محاسبة هذه الليلة من قبل، ويمكنك إضافة هذه الكلمات بنفسك.',
  allowanceUsed:
    'نفدت الجلسات المجانية للشهر، مع احتساب أي يومية لم تُحفظ بعد. كلماتك باقية.',
  seePlans: 'عرض الخطط',
  chooseMessage: 'أي رسالة؟',
  starters: {
    today: 'اليوم',
    grateful: 'الحمد لله على',
    feeling: 'أشعر أن',
    wish: 'أتمنى لو',
  },
  answers: {
    yes: 'نعم',
    allFive: 'الصلوات الخمس',
    notToday: 'ليس اليوم',
    ratherNotSay: 'أفضّل عدم الإجابة',
  },
};
