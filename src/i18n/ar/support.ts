import type { support as english } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof english, 'ar'> = {
  title: 'لست وحدك',
  text: 'يبدو أن ما في قلبك ثقيل جدًا. حياتك غالية، ومن حقك أن يسمعك إنسان يهتم بك. نرجو منك التحدث الليلة مع شخص موثوق.',
  yourWords: 'كلماتك',
  kept: 'تبقى على هذا الهاتف إلى حين حذفها.',
  emergency: 'الطوارئ',
  allHours: 'على مدار الساعة',
  hours: 'من {{from}} إلى {{to}}',
  hoursUnknown: 'قد تختلف ساعات العمل',
  extension: 'التحويلة {{extension}}',
  elsewhere: 'عند الشعور بخطر على نفسك، يُرجى الاتصال برقم الطوارئ المحلي الآن.',
  dialFailed: 'لا يمكن إجراء مكالمات من هذا الجهاز. يُرجى طلب الرقم من هاتف.',
};
