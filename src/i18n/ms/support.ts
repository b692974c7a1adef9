import type { support as english } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof english, 'ms'> = {
  title: 'Anda tidak keseorangan',
  text: 'Nampaknya anda sedang memikul sesuatu yang sangat berat. Anda berharga, dan anda layak didengari oleh seseorang yang prihatin. Luahkanlah kepada orang yang anda percayai malam ini.',
  yourWords: 'Tulisan anda',
  kept: 'Disimpan dalam telefon ini sehingga anda membuangnya.',
  emergency: 'Kecemasan',
  allHours: '24 jam',
  hours: '{{from}} hingga {{to}}',
  hoursUnknown: 'Waktu operasi mungkin berbeza',
  extension: 'Kemudian tekan {{extension}}',
  elsewhere:
    'Jika anda terfikir untuk mencederakan diri, hubungi nombor kecemasan tempatan sekarang.',
  dialFailed:
    'Peranti ini tidak boleh membuat panggilan. Sila dail nombor itu dengan telefon.',
  dismiss: 'Bukan itu maksud saya',
  lines: {
    befriendersKl: 'Befrienders KL',
    egyptMentalHealth: 'Sekretariat Am Kesihatan Mental',
    heal: 'Talian HEAL',
    healthMinistry: 'Kementerian Kesihatan',
    lifeline: 'Talian Lifeline',
    mindline: 'Talian kesihatan mental kebangsaan',
    muslimSeelsorge: 'Talian kaunseling Muslim (MuTeS)',
    qatarMentalHealth: 'Talian bantuan kesihatan mental',
    sadag: 'Talian kesihatan mental SADAG',
    sakina: 'Talian Sakina',
    samaritans: 'Talian Samaritans',
    suicidePrevention: 'Talian pencegahan bunuh diri',
    talianHarapan: 'Talian Harapan',
    telefonSeelsorge: 'Talian kaunseling TelefonSeelsorge',
    teleManas: 'Talian Tele-MANAS',
    umang: 'Talian Umang',
  },
  notes: {
    abuDhabi: 'Abu Dhabi',
    exceptEid: 'Tutup pada hari raya',
    exceptFriday: 'Sabtu hingga Khamis',
    languageFirst: 'Pilih bahasa',
  },
};
