import type { Closing } from '@muhasabah/core';
import { v4 as createId } from 'uuid';
import { BLANK_DRAFT, type Draft } from './slice';

export const createSummaryDraft = (
  identity: Pick<Draft, 'id' | 'sessionId' | 'localDate' | 'monthKey'>,
  { deeds, diary, verse, unsupportedSentences = [] }: Closing,
  replies: string[],
): Draft => ({
  ...BLANK_DRAFT,
  ...identity,
  body: diary,
  hiddenBody: replies.join('\n'),
  unsupportedSentences,
  deeds: deeds.map(deed => ({ id: createId(), ...deed })),
  verse,
});

/** Swaps the AI's text and the user's replies. Each keeps its edits. */
export const switchBody = (draft: Draft): Partial<Draft> => ({
  body: draft.hiddenBody ?? '',
  hiddenBody: draft.body,
  showsReplies: !draft.showsReplies,
});

/** The unsupported sentences that the user has not yet kept, removed or rewritten. */
export const getUncheckedSentences = (draft: Draft): string[] =>
  draft.showsReplies
    ? []
    : [...new Set(draft.unsupportedSentences)].filter(
        sentence => sentence && draft.body.includes(sentence),
      );

export const keepSentence = (
  draft: Draft,
  sentence: string,
): Partial<Draft> => ({
  unsupportedSentences: draft.unsupportedSentences.filter(
    other => other !== sentence,
  ),
});

export const removeSentence = (
  { body }: Draft,
  sentence: string,
): Partial<Draft> => {
  const start = body.indexOf(sentence);
  const before = body.slice(0, start);
  const after = body.slice(start + sentence.length);
  // Keeps the whitespace of one side only, and prefers a line break to a space.
  const joined = /^[ \t]*\n/.test(after)
    ? before.trimEnd() + after
    : before + after.trimStart();
  return { body: joined.trim() };
};
