import type { lock as english } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof english, 'ar'> = {
  name: 'قفل التطبيق',
  text: 'يُفتح بالبصمة أو الوجه أو رمز الهاتف',
  unavailable:
    'يلزم أولًا تعيين قفل لشاشة الهاتف. وعلى أندرويد يحتاج قفل التطبيق إلى الإصدار ١١ أو أحدث.',
  locked: 'يومياتك مقفلة',
  unlock: 'فتح القفل',
};
