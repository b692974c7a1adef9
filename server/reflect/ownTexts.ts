import type { DeedCategory, Language } from '@muhasabah/core';
import type { Prayer } from './words/prayers';

interface OwnTexts {
  questions: Record<DeedCategory, string>;
  farewell: string;
  /** For a deed of which the user said no more than "yes". */
  deeds: Record<DeedCategory, string>;
  prayers: Record<Prayer, string>;
  emptyEntry: string;
}

/** What the server says in place of a model's text that fails its checks. The Arabic suits either gender. */
export const OWN_TEXTS: Record<Language, OwnTexts> = {
  en: {
    questions: {
      salah: 'Which prayers did you get to today?',
      quran: 'Did you spend any time with the Quran?',
      dhikr: 'Was there a quiet moment for dhikr or dua?',
      sadaqah: 'Did you get to give anything today, even a little?',
      kindness: 'Did you help anyone today, even in a small way?',
      other: 'Did you learn something useful, or do any other good?',
    },
    farewell: 'Thank you for telling me about your day. Rest well.',
    deeds: {
      salah: 'Prayed',
      quran: 'Spent time with the Quran',
      dhikr: 'Remembered Allah',
      sadaqah: 'Gave in charity',
      kindness: 'Helped someone',
      other: 'Did some other good',
    },
    prayers: {
      fajr: 'Prayed Fajr',
      dhuhr: 'Prayed Dhuhr',
      asr: 'Prayed Asr',
      maghrib: 'Prayed Maghrib',
      isha: 'Prayed Isha',
    },
    emptyEntry: 'Tonight I took a moment to look back on my day.',
  },
  ms: {
    questions: {
      salah: 'Solat apa yang sempat anda tunaikan hari ini?',
      quran: 'Sempatkah anda membaca al-Quran?',
      dhikr: 'Ada waktu tenang untuk berzikir atau berdoa?',
      sadaqah: 'Sempatkah anda bersedekah, walaupun sedikit?',
      kindness: 'Ada sesiapa yang anda bantu hari ini?',
      other: 'Sempatkah anda belajar sesuatu yang bermanfaat?',
    },
    farewell:
      'Terima kasih kerana berkongsi tentang hari anda. Selamat berehat.',
    deeds: {
      salah: 'Menunaikan solat',
      quran: 'Membaca al-Quran',
      dhikr: 'Berzikir atau berdoa',
      sadaqah: 'Bersedekah',
      kindness: 'Membantu seseorang',
      other: 'Melakukan amal baik yang lain',
    },
    prayers: {
      fajr: 'Solat Subuh',
      dhuhr: 'Solat Zohor',
      asr: 'Solat Asar',
      maghrib: 'Solat Maghrib',
      isha: 'Solat Isyak',
    },
    emptyEntry: 'Malam ini saya meluangkan masa untuk merenung hari saya.',
  },
  id: {
    questions: {
      salah: 'Salat apa saja yang sempat kamu kerjakan hari ini?',
      quran: "Sempat membaca Al-Qur'an?",
      dhikr: 'Ada waktu tenang untuk berzikir atau berdoa?',
      sadaqah: 'Sempat bersedekah, walau sedikit?',
      kindness: 'Ada yang kamu bantu hari ini?',
      other: 'Sempat belajar sesuatu yang bermanfaat?',
    },
    farewell:
      'Terima kasih sudah bercerita tentang harimu. Selamat beristirahat.',
    deeds: {
      salah: 'Mengerjakan salat',
      quran: "Membaca Al-Qur'an",
      dhikr: 'Berzikir atau berdoa',
      sadaqah: 'Bersedekah',
      kindness: 'Membantu seseorang',
      other: 'Melakukan amal baik lainnya',
    },
    prayers: {
      fajr: 'Salat Subuh',
      dhuhr: 'Salat Zuhur',
      asr: 'Salat Asar',
      maghrib: 'Salat Magrib',
      isha: 'Salat Isya',
    },
    emptyEntry: 'Malam ini aku meluangkan waktu untuk merenungkan hariku.',
  },
  ar: {
    questions: {
      salah: 'أي الصلوات تيسّرت لك اليوم؟',
      quran: 'هل كان لك وقت مع القرآن؟',
      dhikr: 'هل كانت هناك لحظة هادئة للذكر أو الدعاء؟',
      sadaqah: 'هل تيسّرت لك صدقة اليوم ولو قليلة؟',
      kindness: 'هل ساعدت أحدًا اليوم ولو بشيء بسيط؟',
      other: 'هل تعلّمت اليوم شيئًا نافعًا؟',
    },
    farewell: 'شكرًا لك على حديثك عن يومك. ليلة هانئة.',
    deeds: {
      salah: 'أداء الصلاة',
      quran: 'وقت مع القرآن',
      dhikr: 'ذكر أو دعاء',
      sadaqah: 'صدقة',
      kindness: 'مساعدة شخص',
      other: 'عمل طيب آخر',
    },
    prayers: {
      fajr: 'صلاة الفجر',
      dhuhr: 'صلاة الظهر',
      asr: 'صلاة العصر',
      maghrib: 'صلاة المغرب',
      isha: 'صلاة العشاء',
    },
    emptyEntry: 'توقفت الليلة قليلًا لأتأمل يومي.',
  },
  tr: {
    questions: {
      salah: 'Bugün hangi namazları kılabildin?',
      quran: "Kur'an'a vakit ayırabildin mi?",
      dhikr: 'Zikir ya da dua için sakin bir vakit bulabildin mi?',
      sadaqah: 'Az da olsa sadaka verebildin mi?',
      kindness: 'Bugün birine yardım ettin mi?',
      other: 'Bugün faydalı bir şey öğrendin mi?',
    },
    farewell: 'Gününü anlattığın için teşekkür ederim. Hayırlı geceler.',
    deeds: {
      salah: 'Namaz kıldım',
      quran: "Kur'an'a vakit ayırdım",
      dhikr: 'Zikir çektim ya da dua ettim',
      sadaqah: 'Sadaka verdim',
      kindness: 'Birine yardım ettim',
      other: 'Başka bir hayır işledim',
    },
    prayers: {
      fajr: 'Sabah namazı',
      dhuhr: 'Öğle namazı',
      asr: 'İkindi namazı',
      maghrib: 'Akşam namazı',
      isha: 'Yatsı namazı',
    },
    emptyEntry: 'Bu gece durup günümü düşündüm.',
  },
};
