import type { Vocabulary } from '../phrases';

export const arabic: Vocabulary = {
  harmless: 'اموت من الضحك',
  explicit: 'انهي حياتي, انتحر, اموت نفسي, (ابي|بدي|عايز) اموت, anta7er',
  subject: 'الانتحار',
  secondHand: 'خبر',
  injury: '(جرحت|اذيت) (نفسي|حالي)',
  accident: 'بالغلط',
  dying: 'نفسي اموت',
  banter: 'ضحك',
};
