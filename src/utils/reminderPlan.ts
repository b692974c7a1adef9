import {
  addDays,
  getNight,
  type Language,
  type LocalDate,
  NIGHT_ENDS_AT_HOUR,
} from '@muhasabah/core';
import { translatorFor } from '../i18n';

export interface Reminder {
  night: LocalDate;
  at: Date;
  title: string;
  body: string;
}

// iOS keeps at most 64 pending notifications for an app.
const PLANNED = 60;

/** Dated reminders, because a repeating alarm cannot skip a night that is already saved. */
export const planReminders = (
  time: string,
  language: Language,
  savedNights: LocalDate[],
  now: Date,
): Reminder[] => {
  const { t } = translatorFor(language);
  const words = { title: t('reminder.title'), body: t('reminder.body') };
  const isAfterMidnight = Number(time.slice(0, 2)) < NIGHT_ENDS_AT_HOUR;

  const plan: Reminder[] = [];
  for (
    let night = getNight(now);
    plan.length < PLANNED;
    night = addDays(night, 1)
  ) {
    const at = new Date(
      `${isAfterMidnight ? addDays(night, 1) : night}T${time}:00`,
    );
    if (at > now && !savedNights.includes(night)) {
      plan.push({ night, at, ...words });
    }
  }
  return plan;
};
