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
  extension: 'Lalu tekan {{extension}}',
  elsewhere:
    'Jika ada dorongan untuk menyakiti diri sendiri, segera hubungi nomor darurat setempat.',
  dialFailed:
    'Perangkat ini tidak bisa menelepon. Silakan hubungi nomor itu lewat telepon.',
  dismiss: 'Bukan itu maksudku',
  lines: {
    befriendersKl: 'Befrienders KL',
    egyptMentalHealth: 'Sekretariat Jenderal Kesehatan Jiwa',
    heal: 'Layanan HEAL',
    healthMinistry: 'Kementerian Kesehatan',
    lifeline: 'Layanan Lifeline',
    mindline: 'Layanan kesehatan jiwa nasional',
    muslimSeelsorge: 'Layanan konseling Muslim (MuTeS)',
    qatarMentalHealth: 'Layanan kesehatan jiwa',
    sadag: 'Layanan kesehatan jiwa SADAG',
    sakina: 'Layanan Sakina',
    samaritans: 'Layanan Samaritans',
    suicidePrevention: 'Layanan pencegahan bunuh diri',
    talianHarapan: 'Talian Harapan',
    telefonSeelsorge: 'Layanan konseling TelefonSeelsorge',
    teleManas: 'Layanan Tele-MANAS',
    umang: 'Layanan Umang',
  },
  notes: {
    abuDhabi: 'Abu Dhabi',
    exceptEid: 'Tutup saat hari raya',
    exceptFriday: 'Sabtu sampai Kamis',
    languageFirst: 'Pilih bahasa',
  },
};
