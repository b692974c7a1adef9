import type { support as english } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof english, 'id'> = {
  title: 'Kamu tidak sendirian',
  text: 'Sepertinya kamu sedang memikul sesuatu yang sangat berat. Kamu berharga, dan kamu layak didengar langsung oleh seseorang. Bicaralah dengan orang yang kamu percaya malam ini.',
  yourWords: 'Tulisanmu',
  kept: 'Tersimpan di ponsel ini sampai kamu membuangnya.',
  emergency: 'Darurat',
  allHours: '24 jam',
  hours: '{{from}} sampai {{to}}',
  hoursUnknown: 'Jam layanan dapat berbeda',
  extension: 'ekstensi {{extension}}',
  elsewhere:
    'Jika ada dorongan untuk menyakiti diri sendiri, segera hubungi nomor darurat setempat.',
  dialFailed:
    'Perangkat ini tidak bisa menelepon. Silakan hubungi nomor itu lewat telepon.',
};
