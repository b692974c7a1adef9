import {
  addDays,
  type CalendarSettings,
  EVENING_STARTS_AT_HOUR,
  findAnnouncedDay,
  getNight,
  getNightInfo,
  type Language,
  type LocalDate,
  NIGHT_ENDS_AT_HOUR,
} from '@muhasabah/core';
import type { TFunction } from 'i18next';
import { translatorFor } from '../i18n';
import { translateNightKey } from '../i18n/nightNames';

export interface Reminder {
  night: LocalDate;
  at: Date;
  title: string;
  body: string;
}

export interface ReminderOptions {
  savedNights: LocalDate[];
  calendar: CalendarSettings;
}

// iOS keeps at most 64 pending notifications for an app.
const REMINDER_COUNT = 60;

/** The sacred night that has begun by `hour` of `night`, and the sacred night or day that comes next. */
const describeSacredDates = (
  t: TFunction,
  calendar: CalendarSettings,
  night: LocalDate,
  hour: number,
): { current?: string; next?: string } => {
  const isAfterMidnight = hour < NIGHT_ENDS_AT_HOUR;
  const { key } = getNightInfo(calendar, night);
  if (key) {
    const name = translateNightKey(t, key);
    return isAfterMidnight || hour >= EVENING_STARTS_AT_HOUR
      ? { current: name }
      : { next: `${t('calendar.afterSunset')}: ${name}` };
  }

  const nextDate = addDays(night, 1);
  const nextKey = getNightInfo(calendar, nextDate).key;
  const dayKey = findAnnouncedDay(calendar, nextDate);
  const dayLabel = isAfterMidnight ? 'calendar.today' : 'calendar.tomorrow';
  const nightLabel = isAfterMidnight
    ? 'calendar.afterSunset'
    : 'reminder.tomorrowNight';
  const lines = [
    dayKey && `${t(dayLabel)}: ${t(`calendar.names.${dayKey}`)}`,
    nextKey && `${t(nightLabel)}: ${translateNightKey(t, nextKey)}`,
  ];
  return { next: lines.filter(Boolean).join('. ') };
};

/** Dated reminders, because a repeating alarm cannot skip a night that is already saved. */
export const planReminders = (
  time: string,
  language: Language,
  { savedNights, calendar }: ReminderOptions,
  now: Date,
): Reminder[] => {
  const { t } = translatorFor(language);
  const title = t('reminder.title');
  const body = t('reminder.body');
  const hour = Number(time.slice(0, 2));

  const plan: Reminder[] = [];
  for (
    let night = getNight(now);
    plan.length < REMINDER_COUNT;
    night = addDays(night, 1)
  ) {
    const date = hour < NIGHT_ENDS_AT_HOUR ? addDays(night, 1) : night;
    const at = new Date(`${date}T${time}:00`);
    if (at > now && !savedNights.includes(night)) {
      const { current, next } = describeSacredDates(t, calendar, night, hour);
      plan.push({
        night,
        at,
        title: current ?? title,
        // Android shows one line of the body, so the announcement comes first.
        body: next ? `${next}. ${body}` : body,
      });
    }
  }
  return plan;
};
