import type { support as english } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof english, 'id'> = {
  title: 'Kamu tidak sendirian',
  text: 'Sepertinya kamu sedang memikul sesuatu yang sangat berat. Kamu berharga, dan kamu layak didengar langsung oleh seseorang. Bicaralah dengan orang yang kamu percaya malam ini.',
  yourWords: 'Tulisanmu',
  kept: 'Tersimpan di ponsel ini sampai kamu membuangnya.',
};
