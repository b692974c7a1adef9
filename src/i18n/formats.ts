import type { Language, LocalDate } from '@muhasabah/core';
import { formatClockTime } from './clockTime';

const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  ms: 'ms-MY',
  id: 'id-ID',
  // Egypt's locale is Gregorian on every system; Saudi Arabia's is not.
  ar: 'ar-EG',
  tr: 'tr-TR',
};

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const createFormats = (language: Language, uses24HourClock: boolean) => {
  const locale = LOCALES[language];
  const isArabic = language === 'ar';

  // Systems disagree on which digits Arabic uses.
  const digits = (value: string | number): string =>
    isArabic
      ? String(value).replace(/\d/g, digit =>
          ARABIC_DIGITS.charAt(Number(digit)),
        )
      : String(value);

  const dateFormat = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (date: LocalDate): string => {
      format ??= new Intl.DateTimeFormat(locale, {
        ...options,
        timeZone: 'UTC',
      });
      return digits(format.format(new Date(date)));
    };
  };

  const numbers = new Intl.NumberFormat(locale);

  return {
    /** With no grouping: years, days, verse numbers. */
    digits,
    number: (value: number) => digits(numbers.format(value)),
    /** Joins the non-empty parts of a line. In Arabic a middle dot would read as a zero. */
    joinParts: (parts: (string | false | null | undefined)[]) =>
      parts.filter(Boolean).join(isArabic ? '، ' : ' · '),
    /** Keeps an email address, phone number or code in order inside Arabic text. */
    isolateLtr: (text: string) =>
      isArabic ? LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text,
    /** `time` is `HH:mm`. */
    time: (time: string) =>
      digits(formatClockTime(time, language, uses24HourClock)),
    fullDate: dateFormat({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    date: dateFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    shortDate: dateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    weekdayAndDate: dateFormat({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    }),
    dayAndMonth: dateFormat({ day: 'numeric', month: 'short' }),
    monthAndYear: dateFormat({ month: 'long', year: 'numeric' }),
    day: (date: LocalDate) => digits(Number(date.slice(8))),
    shortMonth: dateFormat({ month: 'short' }),
    longWeekday: dateFormat({ weekday: 'long' }),
    weekday: dateFormat({ weekday: 'short' }),
    weekdayLetter: dateFormat({ weekday: 'narrow' }),
  };
};

export type Formats = ReturnType<typeof createFormats>;

const formats: Record<string, Formats> = {};

/** Components use `useAppearance().format`, which follows the phone's clock setting. */
export const getFormats = (
  language: Language,
  uses24HourClock = true,
): Formats =>
  (formats[`${language}:${uses24HourClock}`] ??= createFormats(
    language,
    uses24HourClock,
  ));
