import type { Vocabulary } from '../phrases';

export const turkish: Vocabulary = {
  harmless: 'intihar etti',
  explicit: 'ölmek istiyorum, kendimi öldür*, canıma kıy*, hayatıma son ver*',
  subject: 'intihar*',
  secondHand: 'haber*',
  injury: 'kendime zarar verdim',
  accident: 'yanlışlıkla',
  dying: 'ölmek istedim',
  banter: 'utanc*',
};
