import type { Chat, DeedCategory } from '@muhasabah/core';
import { claimsIn, clausesOf, hasNegator } from './words/claims';
import { categoriesIn } from './words/deedWords';
import { wordTest } from './words/overlap';
import { DECLINE, NO, YES } from './words/phrases';
import { type Prayer, prayersIn } from './words/prayers';
import { removeTimeOfDayClauses } from './words/timeOfDay';
import { isQuestion, plain, sentencesOf } from './words/words';

/** What one reply tells, read together with the question before it. */
export interface Told {
  reply: string;
  /** The reply and its question as plain text, whether claimed or denied. */
  mentioned: string;
  mentions: (word: string) => boolean;
  /** The reply without what it denies. A "yes" adds the question's words. */
  claimed: string;
  claims: (word: string) => boolean;
  /** The categories that `claimed` names. */
  named: DeedCategory[];
  /** The categories asked about, unless the answer was no. */
  answered: DeedCategory[];
  prayers: readonly Prayer[];
}

/** What a message of the companion's asks, as plain text. The greeting asks about the intention. */
export const questionIn = (
  message: string,
  { intention, messages }: Chat,
): string =>
  plain(
    intention && message === messages[0]?.text && message.includes(intention)
      ? intention
      : sentencesOf(message).filter(isQuestion).join(' '),
  );

const readReply = (reply: string, question: string): Told => {
  const opening = plain(clausesOf(reply)[0] ?? '');
  const claims = claimsIn(reply);
  const denied = categoriesIn(plain(reply)).filter(
    category => !categoriesIn(claims).includes(category),
  );
  const asked = categoriesIn(question);
  const isNo =
    NO.test(opening) || asked.some(category => denied.includes(category));
  const agreed =
    !isNo && YES.test(opening) && !hasNegator(opening) ? question : '';
  const claimed = `${claims} ${agreed}`.trim();
  const mentioned = `${plain(reply)} ${question}`;
  const named = categoriesIn(claimed);
  const answered = isNo ? [] : asked;
  return {
    reply,
    mentioned,
    mentions: wordTest(mentioned),
    claimed,
    claims: wordTest(claimed),
    named,
    answered,
    prayers: [...named, ...answered].includes('salah')
      ? prayersIn(`${claimsIn(removeTimeOfDayClauses(reply))} ${agreed}`.trim())
      : [],
  };
};

/** The only evidence for deeds and for the entry. A decline tells nothing. */
export const toldIn = (chat: Chat): Told[] =>
  chat.messages.flatMap(({ role, text }, index) => {
    if (role === 'ai' || DECLINE.test(plain(text))) {
      return [];
    }
    const before = chat.messages[index - 1];
    return readReply(
      text,
      before?.role === 'ai' ? questionIn(before.text, chat) : '',
    );
  });
