import type { DAILY_PRAYERS, DeedCategory, Language } from '@muhasabah/core';

export type Prayer = (typeof DAILY_PRAYERS)[number];

interface ScriptedTexts {
  sympathy: string;
  /** Asks whether there is something to put right. */
  amends: string;
  /** For a deed of which the user said no more than "yes". */
  deeds: Record<DeedCategory, string>;
  prayers: Record<Prayer, string>;
  emptyEntry: string;
}

export const SCRIPTED_TEXTS: Record<Language, ScriptedTexts> = {
  en: {
    sympathy: "I'm so sorry. Do you want to tell me about it?",
    amends:
      "That sounds like it's weighing on you. Is there something you'd like to put right?",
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
    sympathy: 'Berat sungguh perkara itu. Mahu ceritakan kepada saya?',
    amends:
      'Nampaknya perkara itu masih bermain di fikiran anda. Ada sesuatu yang ingin anda perbetulkan?',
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
    sympathy: 'Aku ikut sedih mendengarnya. Mau cerita?',
    amends:
      'Sepertinya itu masih mengganjal di hatimu. Ada yang ingin kamu perbaiki?',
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
    sympathy: 'يؤسفني سماع ذلك. هل يريحك الحديث عنه؟',
    amends: 'يبدو أن الأمر يثقل عليك. هل في نفسك شيء يحتاج إلى إصلاح؟',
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
    sympathy: 'Çok üzüldüm. Anlatmak ister misin?',
    amends: 'Bu içine dert olmuş gibi. Telafi etmek istediğin bir şey var mı?',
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
