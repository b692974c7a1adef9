import * as v from 'valibot';
import {
  correctionDaysSchema,
  hijriCorrectionsSchema,
} from './calendar/correction';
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
  /** For those who follow a local sighting. Each names its own country, so it is independent of `countryCode`. */
  hijriCorrections: v.optional(hijriCorrectionsSchema, []),
  dailyGoal: v.pipe(v.number(), v.integer(), v.minValue(1)),
  quietMode: v.boolean(),
});
export type Preferences = v.InferOutput<typeof preferencesSchema>;
export const getPreferences = createFieldPicker(preferencesSchema);

const profileFieldsSchema = v.object({
  id: idSchema,
  ...preferencesSchema.entries,
  language: languageSchema,
  theme: v.picklist(THEMES),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  reminderEnabled: v.boolean(),
  showsAllSacredDates: v.optional(v.boolean(), false),
  hasSeenChatNotice: v.optional(v.boolean(), false),
  hasDismissedReminderNotice: v.optional(v.boolean(), false),
  // No default: a damaged key must fail validation instead of turning the lock off.
  appLock: v.boolean(),
  profileComplete: v.boolean(),
  createdAt: instantSchema,
  /** Only format 1 wrote this. `profileSchema` moves it into `hijriCorrections`. */
  hijriCorrection: v.exactOptional(correctionDaysSchema),
});
export type Profile = v.InferOutput<typeof profileFieldsSchema>;

// Format 1 applied its correction to every date.
const migrateHijriCorrection = (profile: Profile): Profile => {
  const { hijriCorrection: days, countryCode } = profile;
  if (!days) {
    return profile;
  }
  const firstMonth = { year: 1, month: 1 };
  return {
    ...profile,
    hijriCorrection: 0,
    hijriCorrections: [
      { countryCode, chosenOn: '1970-01-01', firstMonth, days },
    ],
  };
};

/** The preferences, and the settings that stay on one phone. */
export const profileSchema = v.pipe(
  profileFieldsSchema,
  v.transform(migrateHijriCorrection),
);
