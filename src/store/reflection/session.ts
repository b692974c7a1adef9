import {
  chatMessageSchema,
  getReplies,
  idSchema,
  instantSchema,
  LIMITS,
  localDateSchema,
  monthKeySchema,
  textProblem,
} from '@muhasabah/core';
import * as v from 'valibot';

const messageSchema = v.object({
  id: idSchema,
  ...chatMessageSchema.entries,
  createdAt: instantSchema,
});
export type Message = v.InferOutput<typeof messageSchema>;

// A completed session is not stored: its chat is dropped, and its entry stands for it.
const sessionSchema = v.object({
  id: idSchema,
  entryId: idSchema,
  localDate: localDateSchema,
  monthKey: monthKeySchema,
  status: v.picklist(['active', 'summarizing', 'abandoned', 'failed']),
  startedAt: instantSchema,
  messages: v.array(messageSchema),
  typedReply: v.string(),
  hasEnded: v.boolean(),
});
export type Session = v.InferOutput<typeof sessionSchema>;

export const reflectionSchema = v.object({
  session: v.nullable(sessionSchema),
  /** Chats that ended with the support card, kept until the user discards them. */
  setAside: v.array(sessionSchema),
});
export type ReflectionState = v.InferOutput<typeof reflectionSchema>;

export const replyCount = (session: Session): number =>
  getReplies(session.messages).length;

export const hasUserWords = (session: Session): boolean =>
  replyCount(session) > 0 || session.typedReply.trim() !== '';

export const awaitsAi = ({ status, hasEnded, messages }: Session): boolean =>
  status === 'active' && !hasEnded && messages.at(-1)?.role !== 'ai';

/** Words typed just as the AI ends the chat stay in view, and go into the entry. */
export const showsComposer = (session: Session): boolean =>
  session.status !== 'summarizing' &&
  replyCount(session) < LIMITS.replies &&
  (!session.hasEnded || session.typedReply !== '');

export const takesReply = (session: Session): boolean =>
  showsComposer(session) && !session.hasEnded && !awaitsAi(session);

export const canFinish = (session: Session): boolean =>
  session.status !== 'summarizing' &&
  replyCount(session) > 0 &&
  !textProblem(session.typedReply, LIMITS.replyLength, 0);
