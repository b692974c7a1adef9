import * as v from 'valibot';
import { foundDeedSchema } from './deeds';
import { languageSchema } from './languages';
import { LIMITS } from './limits';
import { textSchema } from './text';
import { verseRefSchema } from './verse';

export const chatMessageSchema = v.object({
  role: v.picklist(['ai', 'user']),
  text: textSchema(LIMITS.replyLength),
});
export type ChatMessage = v.InferOutput<typeof chatMessageSchema>;

export const repliesOf = (messages: readonly ChatMessage[]): string[] =>
  messages.filter(({ role }) => role === 'user').map(({ text }) => text);

export const chatSchema = v.object({
  language: languageSchema,
  messages: v.pipe(
    v.array(chatMessageSchema),
    v.maxLength(2 * LIMITS.replies + 1),
    v.description(`At most ${LIMITS.replies} from the user`),
    v.check(messages => repliesOf(messages).length <= LIMITS.replies),
  ),
  name: v.optional(textSchema(LIMITS.nameLength, 0)),
});
export type Chat = v.InferOutput<typeof chatSchema>;

export const turnSchema = v.variant('end', [
  v.object({
    end: v.literal(false),
    message: textSchema(LIMITS.aiMessageLength),
  }),
  v.object({
    end: v.literal(true),
    reason: v.picklist(['done', 'support']),
    message: v.optional(textSchema(LIMITS.aiMessageLength)),
  }),
]);
export type Turn = v.InferOutput<typeof turnSchema>;

export const closingSchema = v.object({
  deeds: v.pipe(v.array(foundDeedSchema), v.maxLength(LIMITS.deeds)),
  diary: textSchema(LIMITS.bodyLength),
  verse: verseRefSchema,
});
export type Closing = v.InferOutput<typeof closingSchema>;
