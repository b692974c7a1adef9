import * as v from 'valibot';
import { instantSchema } from './dates';
import { idSchema } from './entry';
import { languageSchema } from './languages';
import { LIMITS } from './limits';
import { createFieldPicker } from './objects';
import { textSchema } from './text';

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

/** How the companion addresses the user in Arabic. */
export const addressFormSchema = v.picklist(['masculine', 'feminine']);

export const DEFAULT_REMINDER_TIME = '21:30';
export const DEFAULT_DAILY_GOAL = 100;

/** The part of the profile that follows the account and goes into backups. */
export const preferencesSchema = v.object({
  displayName: textSchema(LIMITS.nameLength, 0),
  addressForm: v.nullable(addressFormSchema),
  countryCode: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  /** Days added to the Hijri date, for those who follow a local sighting. */
  hijriCorrection: v.picklist([-2, -1, 0, 1, 2]),
  dailyGoal: v.pipe(v.number(), v.integer(), v.minValue(1)),
  quietMode: v.boolean(),
});
export type Preferences = v.InferOutput<typeof preferencesSchema>;
export const getPreferences = createFieldPicker(preferencesSchema);

/** The preferences, and the settings that stay on one phone. */
export const profileSchema = v.object({
  id: idSchema,
  ...preferencesSchema.entries,
  language: languageSchema,
  theme: v.picklist(THEMES),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  reminderEnabled: v.boolean(),
  showsAllSacredDates: v.optional(v.boolean(), false),
  hasSeenChatNotice: v.optional(v.boolean(), false),
  // No default: a damaged key must fail validation instead of turning the lock off.
  appLock: v.boolean(),
  profileComplete: v.boolean(),
  createdAt: instantSchema,
});
export type Profile = v.InferOutput<typeof profileSchema>;
