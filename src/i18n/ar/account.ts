import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english, 'ar'> = {
  title: 'الحساب',
  guest: 'بلا حساب',
  signIn: 'تسجيل الدخول',
  signInWhy: 'يومياتك معك على كل هاتف',
  signInText: 'تنتقل معك اليوميات الموجودة على هذا الهاتف.',
  email: 'البريد الإلكتروني',
  emailInvalid: 'يُرجى إدخال عنوان مثل name@example.com.',
  sendCode: 'إرسال رمز إلى بريدي',
  codeSent: 'أرسلنا رمزًا من ستة أرقام إلى {{email}}.',
  code: 'الرمز',
  codeInvalid: 'يُرجى إدخال الأرقام الستة من الرسالة.',
  codeRefused: 'الرمز غير صحيح أو انتهت صلاحيته.',
  resend: 'إرسال رمز جديد',
  resendIn: 'رمز جديد بعد {{seconds, number}} ث',
  otherEmail: 'استخدام عنوان آخر',
  haveCode: 'لديّ رمز',
  continueWith: 'المتابعة باستخدام {{provider}}',
  refused: 'لم يُقبل تسجيل الدخول. يمكنك إعادة المحاولة أو استخدام بريدك.',
  tooOften: 'المحاولات كثيرة. يُرجى الانتظار قليلًا ثم إعادة المحاولة.',
  unreachable:
    'تعذّر تسجيل الدخول الآن. يمكنك إعادة المحاولة أو المتابعة بلا حساب.',
  signInAgain: 'انتهت صلاحية دخولك. يلزم تسجيل الدخول من جديد.',
  sync: 'المزامنة',
  status: {
    idle: 'كل شيء محدَّث',
    syncing: 'تجري المزامنة…',
    failed: 'تعذّرت المزامنة، وسنواصل المحاولة.',
    offline: 'في انتظار الاتصال',
  },
  unsent_zero: 'لا يوميات بانتظار المزامنة',
  unsent_one: 'يومية واحدة بانتظار المزامنة',
  unsent_two: 'يوميتان بانتظار المزامنة',
  unsent_few: '{{count, number}} يوميات بانتظار المزامنة',
  unsent_many: '{{count, number}} يومية بانتظار المزامنة',
  unsent_other: '{{count, number}} يومية بانتظار المزامنة',
  pending: 'بانتظار المزامنة',
  signOut: 'تسجيل الخروج',
  signOutTitle: 'تسجيل الخروج؟',
  signOutText:
    'تُزال يومياتك من هذا الهاتف وتبقى في حسابك، وتُحذف أي محادثة لم تكتمل أو كتابة لم تُحفظ.',
  signOutUnsent:
    '{{unsent}}. تبقى التعديلات غير المرسلة مخفية على هذا الهاتف إلى حين تسجيل دخولك عليه من جديد.',
  delete: 'حذف الحساب',
  deleteTitle: 'حذف حسابك؟',
  deleteText:
    'ستُمحى كل اليوميات من خادمنا ومن هذا الهاتف نهائيًا. يمكنك تصديرها أولًا للاحتفاظ بها.',
  deleteFailed:
    'لم يصل تأكيد من الخادم، فلم يُحذف شيء من هذا الهاتف. يُرجى إعادة المحاولة.',
};
