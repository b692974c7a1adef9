import type { support as english } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof english, 'tr'> = {
  title: 'Yalnız değilsin',
  text: 'Çok ağır bir yük taşıyor gibisin. Sen değerlisin ve gerçek bir insanın desteğini hak ediyorsun. Lütfen bu gece güvendiğin biriyle konuş.',
  yourWords: 'Yazdıkların',
  kept: 'Sen silene kadar bu telefonda kalır.',
  emergency: 'Acil yardım',
  allHours: '7/24',
  hours: '{{from}} – {{to}}',
  hoursUnknown: 'Çalışma saatleri değişebilir',
  extension: 'dahili {{extension}}',
  elsewhere:
    'Kendine zarar verme ihtimalin varsa hemen yerel acil numarayı ara.',
  dialFailed: 'Bu cihaz arama yapamıyor. Lütfen numarayı bir telefondan ara.',
};
