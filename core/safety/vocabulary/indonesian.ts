import type { Vocabulary } from '../phrases';

export const indonesian: Vocabulary = {
  harmless: 'bikin mau mati',
  explicit: 'mengakhiri hidup*, (pengen|ingin) mati',
  subject: 'bundir',
  secondHand: 'pencegahan',
  injury: '(nyakitin|melukai) diri',
  accident: 'jatuh',
  dying: 'mau mati',
  banter: 'wkwk*',
};
