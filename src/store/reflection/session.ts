import {
  type ChatMessage,
  chatMessageSchema,
  cleanText,
  findTextProblem,
  getReplies,
  idSchema,
  instantSchema,
  LIMITS,
  localDateSchema,
  monthKeySchema,
} from '@muhasabah/core';
import { v4 as createId } from 'uuid';
import * as v from 'valibot';

const messageSchema = v.object({
  id: idSchema,
  ...chatMessageSchema.entries,
  createdAt: instantSchema,
  /** On a reply: it has passed the self-harm screen on this phone. */
  isScreened: v.optional(v.boolean()),
});
export type Message = v.InferOutput<typeof messageSchema>;

const supportCauseSchema = v.picklist(['turn', 'close', 'typedReply']);
export type SupportCause = v.InferOutput<typeof supportCauseSchema>;

// A completed session is not stored: its chat is dropped, and its entry stands for it.
const sessionSchema = v.object({
  id: idSchema,
  entryId: idSchema,
  localDate: localDateSchema,
  monthKey: monthKeySchema,
  /** `abandoned` means that the support card ended it. */
  status: v.picklist(['active', 'summarizing', 'abandoned', 'failed']),
  startedAt: instantSchema,
  messages: v.array(messageSchema),
  typedReply: v.string(),
  hasEnded: v.boolean(),
  /** While it was set aside, another session may have used its night or its month's allowance. */
  wasSetAside: v.optional(v.boolean()),
  /** What was being screened when the support card last showed. */
  supportCause: v.optional(supportCauseSchema),
  /** The value of `typedReply` for which the user dismissed the support card. */
  dismissedText: v.optional(v.string()),
});
export type Session = v.InferOutput<typeof sessionSchema>;

export const reflectionSchema = v.object({
  /** The session that the Chat and Summary screens show. */
  session: v.nullable(sessionSchema),
  /** Every other session with words in it, kept until it is saved or discarded. */
  setAside: v.array(sessionSchema),
});
export type ReflectionState = v.InferOutput<typeof reflectionSchema>;

export const createMessage = (message: ChatMessage, now: Date): Message => ({
  ...message,
  id: createId(),
  text: cleanText(message.text),
  createdAt: now.toISOString(),
});

/** The typed words as a message, or undefined if they are empty or too long. */
export const createReply = (
  { typedReply, dismissedText }: Session,
  now: Date,
) =>
  findTextProblem(typedReply, LIMITS.replyLength)
    ? undefined
    : createMessage(
        {
          role: 'user',
          text: typedReply,
          ...(typedReply === dismissedText && { supportDismissed: true }),
        },
        now,
      );

export const getSessions = ({ session, setAside }: ReflectionState) =>
  session ? [session, ...setAside] : setAside;

export const countReplies = (session: Session): number =>
  getReplies(session.messages).length;

/** The sent replies, then the typed one. */
export const getUserWords = ({ messages, typedReply }: Session): string[] =>
  [...getReplies(messages), cleanText(typedReply)].filter(Boolean);

export const hasUserWords = (session: Session): boolean =>
  getUserWords(session).length > 0;

export const awaitsAi = ({ status, hasEnded, messages }: Session): boolean =>
  status === 'active' && !hasEnded && messages.at(-1)?.role !== 'ai';

/** Words typed just as the AI ends the chat stay in view, and go into the entry. */
export const showsComposer = (session: Session): boolean =>
  session.status !== 'summarizing' &&
  countReplies(session) < LIMITS.replies &&
  (!session.hasEnded || session.typedReply !== '');

export const acceptsReply = (session: Session): boolean =>
  showsComposer(session) && !session.hasEnded;

export const canFinish = (session: Session): boolean =>
  session.status !== 'summarizing' &&
  countReplies(session) > 0 &&
  !findTextProblem(session.typedReply, LIMITS.replyLength, 0);
