import {
  BASE_POINTS,
  type Chat,
  type DeedCategory,
  DEFAULT_VERSE,
  foldText,
  type Language,
  repliesOf,
} from '@muhasabah/core';
import type { Companion } from '../../server/reflect/companion';

const KEYWORDS: [DeedCategory, RegExp][] = [
  [
    'salah',
    /pray|fajr|dhuhr|magh?rib|isha|s[oh]+a?lat|salat|subuh|namaz|صليت|صلاه/,
  ],
  ['quran', /qur'?an|surah|ngaji|kur'?an|قران|سوره/],
  ['dhikr', /dhikr|zikir|tasbih|tesbih|اذكار|استغف|سبحت/],
  ['sadaqah', /gave|donat|charity|sada[qk]a|sedekah|derma|bagis|تصدقت|صدقه/],
  ['kindness', /help|visit|tolong|bantu|yardim|ziyaret|ساعدت|زرت/],
  ['other', /fasted|puasa|oruc|صمت/],
];

const QUESTIONS: Record<Language, string[]> = {
  en: [
    'How were your prayers today?',
    'Did you spend any time with the Quran?',
    'Was there a quiet moment for dhikr?',
    'Did you get to give anything today, even a little?',
    'Did you help anyone today?',
  ],
  ms: [
    'Bagaimana solat anda hari ini?',
    'Sempatkah anda membaca al-Quran?',
    'Ada waktu tenang untuk berzikir?',
    'Sempatkah anda bersedekah, walaupun sedikit?',
    'Ada sesiapa yang anda bantu hari ini?',
  ],
  id: [
    'Bagaimana salatmu hari ini?',
    "Sempat membaca Al-Qur'an?",
    'Ada waktu tenang untuk berzikir?',
    'Sempat bersedekah, walau sedikit?',
    'Ada yang kamu bantu hari ini?',
  ],
  ar: [
    'كيف كانت صلاتك اليوم؟',
    'هل كان لك وقت مع القرآن؟',
    'هل كانت هناك لحظة هادئة للذكر؟',
    'هل تيسّرت لك صدقة اليوم ولو قليلة؟',
    'هل ساعدت أحدًا اليوم؟',
  ],
  tr: [
    'Bugün namazların nasıldı?',
    "Kur'an'a vakit ayırabildin mi?",
    'Zikir için sakin bir anın oldu mu?',
    'Az da olsa sadaka verebildin mi?',
    'Bugün birine yardım ettin mi?',
  ],
};

const FAREWELLS: Record<Language, string> = {
  en: 'Thank you for telling me about your day.',
  ms: 'Terima kasih kerana berkongsi tentang hari anda.',
  id: 'Terima kasih sudah bercerita tentang harimu.',
  ar: 'شكرًا لك على حديثك عن يومك.',
  tr: 'Gününü anlattığın için teşekkür ederim.',
};

const deedsIn = ({ messages }: Chat) =>
  repliesOf(messages)
    .flatMap(reply => reply.split(/[.!?,،\n]+/))
    .flatMap(clause =>
      KEYWORDS.filter(([, words]) => words.test(foldText(clause))).map(
        ([category]) => ({
          category,
          description: clause,
          points: BASE_POINTS[category],
        }),
      ),
    );

/** Stands in for a language model: fixed questions, and deeds found by keyword. */
export const scriptedCompanion: Companion = {
  turn: async chat => {
    const told = deedsIn(chat).map(deed => deed.category);
    const question = QUESTIONS[chat.language].find(
      (text, index) =>
        !told.includes(KEYWORDS[index]![0]) &&
        !chat.messages.some(message => message.text === text),
    );
    return JSON.stringify({
      message: question ?? FAREWELLS[chat.language],
      done: !question,
    });
  },
  close: async chat =>
    JSON.stringify({
      deeds: deedsIn(chat),
      diary: repliesOf(chat.messages).join(' '),
      verse: DEFAULT_VERSE,
    }),
};
