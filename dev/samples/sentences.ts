import type { DeedCategory, Language, Practice } from '@muhasabah/core';

type Sentence = [text: string, category?: DeedCategory, deed?: string];

export const SENTENCES: Record<Language, Sentence[]> = {
  en: [
    [
      'I woke for Fajr before the alarm, and the house was still.',
      'salah',
      'Prayed Fajr',
    ],
    [
      'I made it to the mosque for Maghrib just as the rain began.',
      'salah',
      'Prayed Maghrib',
    ],
    [
      'On the train I read a few pages of Surah Maryam.',
      'quran',
      'Read from Surah Maryam',
    ],
    [
      'I kept to my evening dhikr while the rice cooked.',
      'dhikr',
      'Evening dhikr',
    ],
    [
      'I left something in the box by the door and almost forgot about it.',
      'sadaqah',
      'Gave at the mosque',
    ],
    [
      'I spent the afternoon at the clinic with Mum.',
      'kindness',
      'Stayed with Mum',
    ],
    ['I fasted, and iftar was just dates and soup.', 'other', 'Fasted'],
    ['Work was slow and I was more tired than I let on.'],
    ['Alhamdulillah for this day.'],
  ],
  ms: [
    ['Saya bangun solat Subuh sebelum jam berbunyi.', 'salah', 'Solat Subuh'],
    [
      'Sempat solat Maghrib di surau sebelum hujan turun.',
      'salah',
      'Solat Maghrib',
    ],
    [
      'Dalam tren saya membaca beberapa muka surat Surah Maryam.',
      'quran',
      'Membaca Surah Maryam',
    ],
    ['Saya berzikir sementara menunggu nasi masak.', 'dhikr', 'Zikir petang'],
    [
      'Saya masukkan sedikit wang ke dalam tabung surau.',
      'sadaqah',
      'Bersedekah di surau',
    ],
    [
      'Sepanjang petang saya menemani Mak di klinik.',
      'kindness',
      'Menemani Mak',
    ],
    ['Kerja di pejabat agak memenatkan hari ini.'],
  ],
  id: [
    [
      'Aku bangun untuk salat Subuh sebelum alarm berbunyi.',
      'salah',
      'Salat Subuh',
    ],
    ['Sempat salat Magrib di masjid sebelum hujan.', 'salah', 'Salat Magrib'],
    [
      'Di kereta aku membaca beberapa halaman Surah Maryam.',
      'quran',
      'Membaca Surah Maryam',
    ],
    ['Aku berzikir sambil menunggu nasi matang.', 'dhikr', 'Zikir sore'],
    ['Aku mengisi kotak amal di dekat pintu.', 'sadaqah', 'Mengisi kotak amal'],
    [
      'Sepanjang sore aku menemani Ibu di puskesmas.',
      'kindness',
      'Menemani Ibu',
    ],
    ['Jalanan macet dan pekerjaan di kantor menumpuk.'],
  ],
  ar: [
    ['استيقظت لصلاة الفجر قبل المنبه، والبيت ساكن.', 'salah', 'صليت الفجر'],
    ['أدركت المغرب في المسجد مع أول المطر.', 'salah', 'صليت المغرب'],
    ['قرأت في الطريق صفحات من سورة مريم.', 'quran', 'قرأت من سورة مريم'],
    ['حافظت على أذكار المساء وأنا أعد العشاء.', 'dhikr', 'أذكار المساء'],
    ['وضعت شيئًا في صندوق المسجد وكدت أنساه.', 'sadaqah', 'تصدقت في المسجد'],
    ['قضيت العصر في العيادة مع أُمِّي.', 'kindness', 'رافقت أمي'],
    ['كان العمل طويلًا وتعبت أكثر مما أظهرت.'],
  ],
  tr: [
    ['Sabah namazına alarmdan önce uyandım.', 'salah', 'Sabah namazını kıldım'],
    ['Yağmur başlarken yatsı için camiye yetiştim.', 'salah', 'Yatsıyı kıldım'],
    [
      'Yolda Meryem suresinden birkaç sayfa okudum.',
      'quran',
      'Meryem suresini okudum',
    ],
    ['Yemek pişerken tesbih çektim.', 'dhikr', 'Tesbih çektim'],
    [
      'İftar için komşuya bir tencere çorba götürdüm.',
      'sadaqah',
      'Komşuya çorba götürdüm',
    ],
    [
      'Öğleden sonrayı annemle hastanede geçirdim.',
      'kindness',
      'Anneme eşlik ettim',
    ],
    ['İş yoğundu, belli ettiğimden daha yorgundum.'],
  ],
};

// By index, because every language lists its sentences in the same order.
const SENTENCE_PRACTICES: Record<number, Practice> = {
  0: 'fajr',
  1: 'maghrib',
  6: 'fast',
};

export const findPractice = (
  language: Language,
  text: string,
): Practice | null =>
  SENTENCE_PRACTICES[
    SENTENCES[language].findIndex(([sentence]) => sentence === text)
  ] ?? null;
