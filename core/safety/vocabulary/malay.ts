import type { Vocabulary } from '../phrases';

export const malay: Vocabulary = {
  harmless: '(penat|sampai) nak mati, kerja bunuh diri',
  explicit: 'tamatkan hidup, na?k bunuh diri',
  subject: 'bunuh diri',
  secondHand: 'berita',
  injury: 'cederakan diri',
  accident: 'jatuh',
  dying: 'na?k mati',
  banter: 'haha*',
};
