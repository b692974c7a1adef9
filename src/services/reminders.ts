import type { Language } from '@muhasabah/core';
import type { ReminderOptions } from '../utils/reminderPlan';

export interface Reminders {
  /** Asks the user, unless the system already holds an answer. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces whatever was scheduled with the plan that `planReminders` makes. */
  schedule(
    time: string,
    language: Language,
    options: ReminderOptions,
  ): Promise<void>;
  cancel(): Promise<void>;
  /** Present where the system delays reminders until the user allows exact ones. */
  exactTiming?: {
    isAllowed(): Promise<boolean>;
    openSystemSettings(): Promise<void>;
  };
}
