import {
  BASE_POINTS,
  type Chat,
  type ChatMessage,
  DAILY_PRAYERS,
  DEED_CATEGORIES,
  type DeedCategory,
  type Language,
  type Practice,
} from '@muhasabah/core';
import type { DeedStatus } from '../../../server/reflect/answerFormats';
import { getMessageTopic } from '../../../server/reflect/topics';
import { compileWordList, normalizeText } from '../../../server/reflect/words';
import { type Clause, EXCEPT, parseClauses } from './clauses';
import {
  ALL_FIVE,
  CATEGORY_WORDS,
  FAST,
  findMatchingKeys,
  PRAYER_WORDS,
  VOLUNTARY_PRAYER_WORDS,
} from './deedWords';
import { RULING_REQUEST, YES } from './replyWords';
import { type Prayer, SCRIPTED_TEXTS } from './texts';

// In "I read Quran after Fajr", the prayer only tells the time.
const TIME_PHRASE = new RegExp(
  compileWordList(
    '(after|before|until|(se)?lepas|setelah|habis|sebelum|بعد|قبل)( sh?[oa]lat| صلاة)? *',
    '(* namazından|*[dt][ae]n) (sonra|önce)',
  ),
  'g',
);

const buildDeed = (
  { text, status }: Clause,
  category: DeedCategory,
  practice: Practice | null,
  description: string,
) => ({
  quote: text,
  status,
  category,
  practice,
  description,
  points: BASE_POINTS[category],
});
export type ScriptedDeed = ReturnType<typeof buildDeed>;

const capitalizeText = (text: string, language: Language) =>
  text.replace(/^\p{Ll}/u, letter => letter.toLocaleUpperCase(language));

const OPPOSITE_STATUSES: Partial<Record<DeedStatus, DeedStatus>> = {
  done: 'missed',
  missed: 'done',
};

const findPrayerDeeds = (clause: Clause, language: Language) => {
  const { normalized, status, text } = clause;
  const buildPrayer = (prayer: Prayer, prayerStatus = status) =>
    buildDeed(
      { ...clause, status: prayerStatus },
      'salah',
      prayer,
      SCRIPTED_TEXTS[language].prayers[prayer],
    );
  const namedPrayers = findMatchingKeys(PRAYER_WORDS, normalized);
  const namedStatus = EXCEPT.test(normalized)
    ? OPPOSITE_STATUSES[status]
    : status;
  const impliedPrayers = ALL_FIVE.test(normalized)
    ? DAILY_PRAYERS.filter(prayer => !namedPrayers.includes(prayer))
    : [];
  return [
    ...namedPrayers.map(prayer => buildPrayer(prayer, namedStatus)),
    ...impliedPrayers.map(prayer => buildPrayer(prayer)),
    ...findMatchingKeys(VOLUNTARY_PRAYER_WORDS, normalized).map(practice =>
      buildDeed(clause, 'salah', practice, capitalizeText(text, language)),
    ),
  ];
};

const findClauseDeeds = (
  clause: Clause,
  askedCategory: DeedCategory | undefined,
  language: Language,
): ScriptedDeed[] => {
  const normalized = clause.normalized.replace(TIME_PHRASE, '').trim();
  if (RULING_REQUEST.test(normalized)) {
    return [];
  }
  const categories = findMatchingKeys(CATEGORY_WORDS, normalized);
  const prayerDeeds = [askedCategory, ...categories].includes('salah')
    ? findPrayerDeeds({ ...clause, normalized }, language)
    : [];
  const otherDeeds = categories
    .filter(category => category !== 'salah' || prayerDeeds.length === 0)
    .map(category =>
      buildDeed(
        clause,
        category,
        category === 'other' && FAST.test(normalized) ? 'fast' : null,
        capitalizeText(clause.text, language),
      ),
    );
  return [...prayerDeeds, ...otherDeeds];
};

/** What a "yes" to `question` claims: the category asked about, or the intention that the greeting recalls. */
const findAgreedDeed = (
  opening: Clause,
  question: string,
  askedCategory: DeedCategory | undefined,
  { language, intention }: Chat,
) => {
  if (!YES.test(opening.normalized)) {
    return undefined;
  }
  if (intention && question.includes(intention)) {
    const [category = 'other'] = findMatchingKeys(
      CATEGORY_WORDS,
      normalizeText(intention),
    );
    return buildDeed(opening, category, null, intention);
  }
  return (
    askedCategory &&
    buildDeed(
      opening,
      askedCategory,
      null,
      SCRIPTED_TEXTS[language].deeds[askedCategory],
    )
  );
};

const findReplyDeeds = (
  reply: string,
  question: ChatMessage | undefined,
  chat: Chat,
) => {
  const topic = question && getMessageTopic(question, chat.language);
  const askedCategory = DEED_CATEGORIES.find(category => category === topic);
  const clauses = parseClauses(reply);
  const deeds = clauses.flatMap(clause =>
    findClauseDeeds(clause, askedCategory, chat.language),
  );
  const agreedDeed =
    question &&
    clauses[0] &&
    findAgreedDeed(clauses[0], question.text, askedCategory, chat);
  if (
    agreedDeed &&
    deeds.every(deed => deed.category !== agreedDeed.category)
  ) {
    deeds.push(agreedDeed);
  }
  // "I missed Fajr but prayed the rest" denies Fajr in one clause and implies it in another.
  const missedPractices = deeds
    .filter(({ status, practice }) => status === 'missed' && practice)
    .map(({ practice }) => practice);
  return deeds.filter(
    ({ status, practice }) =>
      status !== 'done' || !missedPractices.includes(practice),
  );
};

/** Every deed that the keywords find in the replies, done or not. */
export const findDeeds = (chat: Chat): ScriptedDeed[] =>
  chat.messages
    .flatMap(({ role, text }, index) =>
      role === 'user'
        ? findReplyDeeds(text, chat.messages[index - 1], chat)
        : [],
    )
    .map(deed =>
      chat.isAboutYesterday && deed.status === 'earlierDay'
        ? { ...deed, status: 'done' }
        : deed,
    );
