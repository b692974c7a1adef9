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
  extension: 'التحويلة {{extension}}',
  elsewhere:
    'إن راودتك أفكار بإيذاء نفسك، فيُرجى الاتصال برقم الطوارئ المحلي الآن.',
  dialFailed: 'لا يمكن إجراء مكالمات من هذا الجهاز. يُرجى طلب الرقم من هاتف.',
};
