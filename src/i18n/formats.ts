import type { Language, LocalDate } from '@muhasabah/core';

const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  ms: 'ms-MY',
  id: 'id-ID',
  // Egypt's locale is Gregorian on every system; Saudi Arabia's is not.
  ar: 'ar-EG',
  tr: 'tr-TR',
};

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

const createFormats = (language: Language) => {
  const locale = LOCALES[language];

  // Systems disagree on which digits Arabic uses.
  const digits = (value: string | number): string =>
    language === 'ar'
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
  const clockTime = dateFormat({ hour: 'numeric', minute: '2-digit' });

  return {
    /** With no grouping: years, days, verse numbers. */
    digits,
    number: (value: number) => digits(numbers.format(value)),
    time: (time: string) => clockTime(`2000-01-01T${time}:00Z`),
    fullDate: dateFormat({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    date: dateFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    weekdayAndDate: dateFormat({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    }),
    dayAndMonth: dateFormat({ day: 'numeric', month: 'short' }),
    monthAndYear: dateFormat({ month: 'long', year: 'numeric' }),
    day: (date: LocalDate) => digits(Number(date.slice(8))),
    weekday: dateFormat({ weekday: 'short' }),
    weekdayLetter: dateFormat({ weekday: 'narrow' }),
  };
};

export type Formats = ReturnType<typeof createFormats>;

const formats: Partial<Record<Language, Formats>> = {};

export const formatsFor = (language: Language): Formats =>
  (formats[language] ??= createFormats(language));
