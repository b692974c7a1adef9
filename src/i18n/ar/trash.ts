import type { trash as english } from '../en/trash';
import type { Translation } from '../translation';

export const trash: Translation<typeof english, 'ar'> = {
  title: 'المحذوفة مؤخرًا',
  deleteText:
    'تُنقل إلى «المحذوفة مؤخرًا» على هذا الهاتف مدة {{days, number}} يومًا.',
  deleteSynced: 'وتُزال من هواتفك الأخرى الآن.',
  note: 'تبقى اليوميات المحذوفة هنا {{days, number}} يومًا، على هذا الهاتف وحده.',
  empty: 'لا شيء هنا',
  keptUntil: 'تبقى حتى {{date}}',
  restore: 'استعادة',
  restored: 'استُعيدت اليومية',
  erase: 'حذف نهائي',
  eraseTitle: 'حذفها نهائيًا؟',
  eraseText: 'سيُمحى نصها وأعمالها وآيتها، ولا يمكن التراجع عن ذلك.',
  noticeTitle: 'احتفظنا بتعديلاتك',
  noticeText:
    'حُذفت من هاتف آخر يومية سبق تعديلها هنا. نسختك موجودة في «المحذوفة مؤخرًا».',
};
