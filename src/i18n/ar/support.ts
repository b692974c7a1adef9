import type { support as english } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof english, 'ar'> = {
  title: 'لست وحدك',
  text: 'يبدو أن ما في قلبك ثقيل جدًا. حياتك غالية، ومن حقك أن يسمعك إنسان يهتم بك. نرجو منك التحدث الليلة مع شخص يحظى بثقتك.',
  yourWords: 'كلماتك',
  kept: 'تبقى على هذا الهاتف إلى حين حذفها.',
  emergency: 'الطوارئ',
  allHours: 'على مدار الساعة',
  hours: 'من {{from}} إلى {{to}}',
  hoursUnknown: 'قد تختلف ساعات العمل',
  extension: 'ثم الضغط على {{extension}}',
  elsewhere:
    'إن راودتك أفكار بإيذاء نفسك، فيُرجى الاتصال برقم الطوارئ المحلي الآن.',
  dialFailed: 'لا يمكن إجراء مكالمات من هذا الجهاز. يُرجى طلب الرقم من هاتف.',
  dismiss: 'ليس هذا ما قصدته',
  lines: {
    befriendersKl: 'خط «بيفرندرز» للدعم النفسي',
    egyptMentalHealth: 'الأمانة العامة للصحة النفسية',
    heal: 'خط «هيل» للصحة النفسية',
    healthMinistry: 'وزارة الصحة',
    lifeline: 'خط «لايف لاين» للدعم النفسي',
    mindline: 'الخط الوطني للصحة النفسية',
    muslimSeelsorge: 'هاتف الإرشاد النفسي للمسلمين',
    qatarMentalHealth: 'خط المساعدة للصحة النفسية',
    sadag: 'خط «ساداغ» للصحة النفسية',
    sakina: 'خط «سكينة» للدعم النفسي',
    samaritans: 'خط «ساماريتانز» للدعم النفسي',
    suicidePrevention: 'خط الوقاية من الانتحار',
    talianHarapan: 'خط الأمل',
    telefonSeelsorge: 'هاتف الإرشاد النفسي',
    teleManas: 'خط «تيلي ماناس» للصحة النفسية',
    umang: 'خط «أومانغ» للدعم النفسي',
  },
  notes: {
    abuDhabi: 'أبوظبي',
    exceptEid: 'ما عدا أيام العيد',
    exceptFriday: 'من السبت إلى الخميس',
    languageFirst: 'اختيار اللغة',
  },
};
