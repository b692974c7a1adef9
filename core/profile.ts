import * as v from 'valibot';
import { instantSchema } from './dates';
import { idSchema } from './entry';
import { languageSchema } from './languages';
import { LIMITS } from './limits';
import { textSchema } from './text';

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

/** How the companion addresses the user in Arabic. */
export const addressFormSchema = v.picklist(['masculine', 'feminine']);

export const DEFAULT_REMINDER_TIME = '21:30';
export const DEFAULT_DAILY_GOAL = 100;

export const profileSchema = v.object({
  id: idSchema,
  displayName: textSchema(LIMITS.nameLength, 0),
  language: languageSchema,
  theme: v.picklist(THEMES),
  countryCode: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  reminderEnabled: v.boolean(),
  dailyGoal: v.pipe(v.number(), v.integer(), v.minValue(1)),
  /** Days added to the Hijri date, for those who follow a local sighting. */
  hijriCorrection: v.optional(v.picklist([-2, -1, 0, 1, 2]), 0),
  showsAllSacredDates: v.optional(v.boolean(), false),
  addressForm: v.optional(v.nullable(addressFormSchema), null),
  hasSeenChatNotice: v.optional(v.boolean(), false),
  quietMode: v.optional(v.boolean(), false),
  appLock: v.optional(v.boolean(), false),
  profileComplete: v.boolean(),
  createdAt: instantSchema,
});
export type Profile = v.InferOutput<typeof profileSchema>;
