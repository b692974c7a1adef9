import * as v from 'valibot';
import { DEED_CATEGORIES, type DeedCategory, foundDeedSchema } from './deeds';
import { languageSchema } from './languages';
import { LIMITS } from './limits';
import { addressFormSchema } from './profile';
import { textSchema } from './text';
import { verseRefSchema } from './verse';

/** What a message of the companion is about. */
export const TOPICS = [
  ...DEED_CATEGORIES,
  'listen',
  'referral',
  'end',
] as const;
export type Topic = (typeof TOPICS)[number];
const topicSchema = v.picklist(TOPICS);

/** The companion asks about these so that "yes" is an answer. Its question on `salah` is open. */
export const YES_OR_NO_TOPICS: readonly Topic[] = DEED_CATEGORIES.filter(
  category => category !== 'salah',
);

/** The `skippedTopics` of a user who is excused. Fasting belongs to `other`. */
export const EXCUSED_TOPICS: DeedCategory[] = ['salah', 'other'];

export const chatMessageSchema = v.object({
  role: v.picklist(['ai', 'user']),
  text: textSchema(LIMITS.replyLength),
  /** On an `ai` message: the topic that came with it. */
  topic: v.optional(topicSchema),
  /** On a `user` message: the user saw the support card for it and chose to continue. */
  supportDismissed: v.optional(v.boolean()),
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
  'firstNightOfRamadan',
  'mawlid',
  'regaib',
  'israMiraj',
  'midShaban',
  'nuzulAlQuran',
  'laylatulQadr',
  'eveOfEidAlFitr',
  'eveOfEidAlAdha',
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
  skippedTopics: v.optional(
    v.pipe(
      v.array(v.picklist(DEED_CATEGORIES)),
      v.maxLength(DEED_CATEGORIES.length),
    ),
  ),
  /** The chat began after the midnight that ended its day. */
  isAboutYesterday: v.optional(v.boolean()),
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
    topic: v.optional(topicSchema),
    message: textSchema(LIMITS.aiMessageLength),
  }),
  v.object({
    end: v.literal(true),
    topic: v.optional(topicSchema),
    reason: v.picklist(['done', 'support']),
    message: v.optional(textSchema(LIMITS.aiMessageLength)),
  }),
]);
export type Turn = v.InferOutput<typeof turnSchema>;

const closingDeedSchema = v.object({
  ...foundDeedSchema.entries,
  /** The user's words that the deed rests on. */
  quote: v.optional(v.string()),
});

export const closingSchema = v.object({
  deeds: v.pipe(v.array(closingDeedSchema), v.maxLength(LIMITS.deeds)),
  /** May exceed `LIMITS.bodyLength`: the user then shortens it before saving. */
  diary: v.string(),
  verse: verseRefSchema,
  /** The sentences of `diary` that share little with the replies. */
  unsupportedSentences: v.array(v.string()),
});
export type Closing = v.InferOutput<typeof closingSchema>;
