import * as v from 'valibot';
import { foundDeedSchema } from './deeds';
import { languageSchema } from './languages';
import { LIMITS } from './limits';
import { addressFormSchema } from './profile';
import { textSchema } from './text';
import { verseRefSchema } from './verse';

export const chatMessageSchema = v.object({
  role: v.picklist(['ai', 'user']),
  text: textSchema(LIMITS.replyLength),
});
export type ChatMessage = v.InferOutput<typeof chatMessageSchema>;

export const getReplies = (messages: readonly ChatMessage[]): string[] =>
  messages.filter(({ role }) => role === 'user').map(({ text }) => text);

/** From the most common to the rarest. */
export const OCCASIONS = [
  'friday',
  'ramadan',
  'lastTenNights',
  'eidAlFitr',
  'eidAlAdha',
] as const;
export type Occasion = (typeof OCCASIONS)[number];

export const MAX_RECENT_VERSES = 30;

export const chatSchema = v.object({
  language: languageSchema,
  messages: v.pipe(
    v.array(chatMessageSchema),
    v.maxLength(2 * LIMITS.replies + 1),
    v.description(`At most ${LIMITS.replies} from the user`),
    v.check(messages => getReplies(messages).length <= LIMITS.replies),
  ),
  name: v.optional(textSchema(LIMITS.nameLength, 0)),
  addressForm: v.nullish(addressFormSchema),
  occasions: v.optional(
    v.pipe(v.array(v.picklist(OCCASIONS)), v.maxLength(OCCASIONS.length)),
  ),
  /** Yesterday's intention for today. */
  intention: v.optional(textSchema(LIMITS.intentionLength, 0)),
  recentVerses: v.optional(
    v.pipe(v.array(verseRefSchema), v.maxLength(MAX_RECENT_VERSES)),
  ),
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
