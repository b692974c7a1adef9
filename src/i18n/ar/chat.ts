import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english, 'ar'> = {
  title: 'محاسبة الليلة',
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
  starter: 'اليوم',
  gratefulStarter: 'الحمد لله على',
  noticeTitle: 'قبل أن نبدأ',
  notice:
    'سيكون حديثك مع ذكاء اصطناعي. تُرسل كلماتك إلى خادمنا للرد عليها، ولا تُحفظ هناك.',
  reportMessage: 'الإبلاغ عن هذه الرسالة',
  reportEntry: 'الإبلاغ عما كتبه الذكاء الاصطناعي',
  reportTitle: 'إرسال هذا النص وحده إلى فريقنا؟',
  report: 'إبلاغ',
  reported: 'تم الإبلاغ. شكرًا لك.',
};
