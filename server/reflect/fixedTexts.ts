import type { DeedCategory, Language } from '@muhasabah/core';

interface FixedTexts {
  questions: Record<DeedCategory, string>;
  farewell: string;
  /** Used in turn, so that no two in a row are equal. */
  listening: [string, string];
  referral: string;
}

/** The referral, and the fallbacks for a message that fails its checks. The Arabic suits either gender. */
export const FIXED_TEXTS: Record<Language, FixedTexts> = {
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
    listening: [
      "I'm listening. Tell me more, if you'd like.",
      "Take your time. I'm here.",
    ],
    referral:
      "That question deserves a proper answer, and I'm not qualified to give one. An imam or a scholar you trust can hear your circumstances and answer it. I'm here to listen to the rest of your day.",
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
    listening: [
      'Saya sedia mendengar. Ceritalah lagi jika anda mahu.',
      'Tak perlu tergesa-gesa. Saya ada di sini.',
    ],
    referral:
      'Soalan itu perlu dijawab dengan teliti, dan saya tidak layak menjawabnya. Rujuklah ustaz atau ustazah yang anda percayai, kerana mereka boleh memahami keadaan anda. Saya masih di sini untuk mendengar cerita hari anda.',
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
    listening: [
      'Aku mendengarkan. Ceritakan lagi kalau kamu mau.',
      'Pelan-pelan saja. Aku di sini.',
    ],
    referral:
      'Pertanyaan itu perlu dijawab dengan tepat, dan aku bukan ahlinya. Tanyakanlah kepada ustaz atau ustazah yang kamu percaya, karena mereka bisa memahami keadaanmu. Aku tetap di sini untuk mendengar cerita harimu.',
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
    listening: ['أسمعك، وللحديث بقية إن أحببت.', 'على مهلك، أنا هنا.'],
    referral:
      'هذا سؤال يستحق جوابًا دقيقًا، ولست أهلًا للإفتاء. الأولى عرضه على من يحظى بثقتك من أهل العلم، ليسمع ظروفك ويجيبك. وأنا هنا لأسمع بقية يومك.',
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
    listening: [
      'Seni dinliyorum. İstersen biraz daha anlat.',
      'Hiç acelesi yok, buradayım.',
    ],
    referral:
      'Bu soru doğru bir cevabı hak ediyor, ama ben bunun ehli değilim. Güvendiğin bir hocaya danışırsan durumunu dinleyip cevap verebilir. Ben de gününün geri kalanını dinlemek için buradayım.',
  },
};
