import {
  type Chat,
  type ChatMessage,
  type Language,
  listVerses,
  type Occasion,
  VERSE_THEMES,
} from '@muhasabah/core';
import { buildClosingFormat, buildTurnFormat } from './answerFormats';
import type { Prompt } from './model';
import { RULES } from './rules';
import { getOpenCategories } from './topics';

const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ms: 'Malaysian Malay ("anda", "solat", "kerana"), never Indonesian',
  id: 'Indonesian ("kamu", "salat", "karena"), never Malay',
  ar: 'Arabic',
  tr: 'Turkish ("sen")',
};

const OCCASION_NAMES: Record<Occasion, string> = {
  friday: 'Friday',
  ramadan: 'Ramadan',
  lastTenNights: 'one of the last ten nights of Ramadan',
  eidAlFitr: 'Eid al-Fitr',
  eidAlAdha: 'Eid al-Adha',
  firstNightOfRamadan: 'the first night of Ramadan, before its first fast',
  mawlid: 'the night of Mawlid',
  regaib: 'the Night of Raghaib',
  israMiraj: "the night of Isra Mi'raj",
  midShaban: "the night of Mid-Sha'ban",
  nuzulAlQuran: 'the night of Nuzul al-Quran',
  laylatulQadr: 'the 27th night, when many seek Laylatul Qadr',
  eveOfEidAlFitr: 'the eve of Eid: today was the last day of Ramadan',
  eveOfEidAlAdha: 'the eve of Eid: today was the Day of Arafah',
};

const RETRY_NOTE =
  'Your last answer could not be shown. Keep to the language, an offered topic and two short sentences, with no ruling, verdict, promise of reward or quotation.';

// Without it, "yesterday I fasted" at sahur would get the status `earlierDay`.
const YESTERDAY_NOTE =
  'The user writes after midnight about the day that has just ended. Treat that day as today, also where they call it yesterday or last night.';

// A model server reads markers such as <|im_start|> even inside a message.
const toJsonLine = (value: object) =>
  JSON.stringify(value).replaceAll('<', '\\u003c');

const formatMessage = ({ role, text, supportDismissed }: ChatMessage) =>
  toJsonLine(
    role === 'ai'
      ? { you: text }
      : { user: text, notSelfHarm: supportDismissed || undefined },
  );

const formatVerses = ({ recentVerses }: Chat) =>
  VERSE_THEMES.flatMap(theme => {
    const references = listVerses(recentVerses, [theme]).map(
      ({ surah, ayah }) => `${surah}:${ayah}`,
    );
    return references.length > 0 ? `- ${theme}: ${references.join(' ')}` : [];
  });

const formatAddressForm = ({ addressForm }: Chat) =>
  addressForm
    ? `Use ${addressForm} forms for the user.`
    : "Follow the gender that the user's own words show. Until they do, use wording that suits both.";

/** Only `taskLines` differ between a night's calls, so each one extends the prefix that the last one cached. */
const buildMessages = (chat: Chat, taskLines: string[]): Prompt['messages'] => {
  const { language, name, occasions = [], skippedTopics = [] } = chat;
  const lines = [
    'Verses, as surah:ayah:',
    ...formatVerses(chat),
    `Write in ${LANGUAGE_NAMES[language]}.`,
    language === 'ar' && formatAddressForm(chat),
    ...occasions.map(occasion => `It is ${OCCASION_NAMES[occasion]}.`),
    chat.isAboutYesterday && YESTERDAY_NOTE,
    skippedTopics.includes('salah') && 'Bring up neither prayer nor fasting.',
    name && toJsonLine({ userName: name }),
    ...chat.messages.map(formatMessage),
    ...taskLines,
  ];
  return [
    { role: 'system', content: RULES },
    { role: 'user', content: lines.filter(Boolean).join('\n') },
  ];
};

export const buildTurnPrompt = (chat: Chat, isRetry: boolean): Prompt => ({
  messages: buildMessages(chat, [
    `Task: TURN. Open categories: ${getOpenCategories(chat).join(', ') || 'none'}.`,
    ...(isRetry ? [RETRY_NOTE] : []),
  ]),
  ...buildTurnFormat(chat),
});

export const buildClosingPrompt = (chat: Chat): Prompt => ({
  messages: buildMessages(chat, ['Task: CLOSE.']),
  ...buildClosingFormat(chat),
});
