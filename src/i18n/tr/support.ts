import type { support as english } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof english, 'tr'> = {
  title: 'Yalnız değilsin',
  text: 'Çok ağır bir yük taşıyor gibisin. Sen değerlisin ve gerçek bir insanın desteğini hak ediyorsun. Lütfen bu gece güvendiğin biriyle konuş.',
  yourWords: 'Yazdıkların',
  kept: 'Sen silene kadar bu telefonda kalır.',
  emergency: 'Acil yardım',
  allHours: '7/24',
  hours: '{{from}} – {{to}}',
  hoursUnknown: 'Çalışma saatleri değişebilir',
  extension: 'Ardından {{extension}} tuşuna bas',
  elsewhere:
    'Kendine zarar verme ihtimalin varsa hemen yerel acil numarayı ara.',
  dialFailed: 'Bu cihaz arama yapamıyor. Lütfen numarayı bir telefondan ara.',
  dismiss: 'Bunu kastetmedim',
  lines: {
    befriendersKl: 'Befrienders KL destek hattı',
    egyptMentalHealth: 'Ruh Sağlığı Genel Sekreterliği',
    heal: 'HEAL ruh sağlığı hattı',
    healthMinistry: 'Sağlık Bakanlığı',
    lifeline: 'Lifeline destek hattı',
    mindline: 'Ulusal ruh sağlığı hattı',
    muslimSeelsorge: 'Müslüman Manevi Destek Hattı (MuTeS)',
    qatarMentalHealth: 'Ruh sağlığı yardım hattı',
    sadag: 'SADAG ruh sağlığı hattı',
    sakina: 'Sakina destek hattı',
    samaritans: 'Samaritans destek hattı',
    suicidePrevention: 'İntiharı önleme hattı',
    talianHarapan: 'Umut Hattı (Talian Harapan)',
    telefonSeelsorge: 'TelefonSeelsorge destek hattı',
    teleManas: 'Tele-MANAS ruh sağlığı hattı',
    umang: 'Umang destek hattı',
  },
  notes: {
    abuDhabi: 'Abu Dabi',
    exceptEid: 'Bayramlarda kapalı',
    exceptFriday: 'Cuma hariç her gün',
    languageFirst: 'Dil seç',
  },
};
