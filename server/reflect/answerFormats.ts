import {
  type Chat,
  DEED_CATEGORIES,
  LIMITS,
  listVerses,
  practiceSchema,
} from '@muhasabah/core';
import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import type { Prompt } from './model';
import { isModelFlagEnabled } from './support';
import { getOfferedTopics } from './topics';

// Output that stops at a `maxLength` is valid JSON, and output that stops at `maxTokens` is not.
// Each `maxTokens` therefore covers its schema's longest answer at one token a character.
type AnswerFormat = Pick<Prompt, 'answerSchema' | 'maxTokens'>;

export const DEED_STATUSES = [
  'done',
  'missed',
  'planned',
  'earlierDay',
  'otherPerson',
  'dictated',
] as const;
export type DeedStatus = (typeof DEED_STATUSES)[number];

export const MAX_DEEDS = 20;
const MAX_QUOTE_LENGTH = 70;
const MAX_DESCRIPTION_LENGTH = 80;
// llama.cpp silently ignores the whole schema at a `maxLength` of 2,000 or more.
const MAX_DIARY_LENGTH = 1800;

const buildStringSchema = (maxLength: number) =>
  v.pipe(v.string(), v.minLength(1), v.maxLength(maxLength));

const buildSelfHarmSchema = (chat: Chat) =>
  isModelFlagEnabled(chat) ? v.boolean() : v.literal(false);

const deedSchema = v.strictObject({
  quote: buildStringSchema(MAX_QUOTE_LENGTH),
  status: v.picklist(DEED_STATUSES),
  category: v.picklist(DEED_CATEGORIES),
  practice: v.nullable(practiceSchema),
  description: buildStringSchema(MAX_DESCRIPTION_LENGTH),
  points: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(LIMITS.minPoints),
    v.maxValue(LIMITS.maxPoints),
  ),
});

export const buildTurnFormat = (chat: Chat): AnswerFormat => ({
  answerSchema: toJsonSchema(
    v.strictObject({
      selfHarm: buildSelfHarmSchema(chat),
      topic: v.picklist(getOfferedTopics(chat)),
      message: buildStringSchema(LIMITS.aiMessageLength),
    }),
  ),
  maxTokens: 600,
});

export const buildClosingFormat = (chat: Chat): AnswerFormat => ({
  answerSchema: toJsonSchema(
    v.strictObject({
      selfHarm: buildSelfHarmSchema(chat),
      deeds: v.pipe(v.array(deedSchema), v.maxLength(MAX_DEEDS)),
      diary: buildStringSchema(MAX_DIARY_LENGTH),
      verse: v.union(
        listVerses(chat.recentVerses).map(({ surah, ayah }) =>
          v.strictObject({ surah: v.literal(surah), ayah: v.literal(ayah) }),
        ),
      ),
    }),
  ),
  maxTokens: 7200,
});
