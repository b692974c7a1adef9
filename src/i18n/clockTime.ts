import type { Language } from '@muhasabah/core';

// Hermes's Intl offers only AM and PM, and Malay's PM ("PTG") means the afternoon.
/** Each period of the day, with the hour at which it ends. */
const DAY_PERIODS: Record<Language, Record<string, number>> = {
  en: { am: 12, pm: 24 },
  ms: { 'tengah malam': 1, pagi: 12, 'tengah hari': 14, petang: 19, malam: 24 },
  id: { 'dini hari': 4, pagi: 11, siang: 15, sore: 18, malam: 24 },
  ar: { ص: 12, م: 24 },
  tr: { ÖÖ: 12, ÖS: 24 },
};

/** Formats `time`, given as `HH:mm`, with ASCII digits. */
export const formatClockTime = (
  time: string,
  language: Language,
  uses24HourClock: boolean,
): string => {
  const separator = language === 'id' ? '.' : ':';
  if (uses24HourClock) {
    return time.replace(':', separator);
  }
  const hour = Number(time.slice(0, 2)) % 24;
  const [period] = Object.entries(DAY_PERIODS[language]).find(
    ([, endHour]) => hour < endHour,
  )!;
  const clock = `${hour % 12 || 12}${separator}${time.slice(3)}`;
  return language === 'tr' ? `${period} ${clock}` : `${clock} ${period}`;
};
