import type { Language, LocalDate } from '@muhasabah/core';

export interface Reminders {
  /** Asks the user, unless the system already holds an answer. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces whatever was scheduled with the plan that `planReminders` makes. */
  schedule(
    time: string,
    language: Language,
    savedNights: LocalDate[],
  ): Promise<void>;
  cancel(): Promise<void>;
  /** Present where the system delays reminders until the user allows exact ones. */
  exactTiming?: {
    isAllowed(): Promise<boolean>;
    openSystemSettings(): Promise<void>;
  };
}
