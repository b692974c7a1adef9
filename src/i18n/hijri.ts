import {
  type CalendarSettings,
  getHijriDate,
  type Language,
  type LocalDate,
} from '@muhasabah/core';
import { getFormats } from './formats';
import { translatorFor } from './index';

const MONTHS = [
  'muharram',
  'safar',
  'rabiAlAwwal',
  'rabiAlThani',
  'jumadaAlUla',
  'jumadaAlAkhirah',
  'rajab',
  'shaban',
  'ramadan',
  'shawwal',
  'dhulQadah',
  'dhulHijjah',
] as const;

export const getHijriFormats = (
  settings: CalendarSettings & { language: Language },
) => {
  const { language } = settings;
  const { t } = translatorFor(language);
  const { digits } = getFormats(language);

  const dateFormat =
    (...shown: ('day' | 'month' | 'year')[]) =>
    (date: LocalDate): string => {
      const { year, month, day } = getHijriDate(settings, date);
      const parts = {
        day: digits(day),
        month: t(`calendar.months.${MONTHS[month - 1]!}`),
        year: digits(year),
      };
      return shown.map(part => parts[part]).join(' ');
    };

  return {
    full: dateFormat('day', 'month', 'year'),
    dayAndMonth: dateFormat('day', 'month'),
    monthAndYear: dateFormat('month', 'year'),
    day: dateFormat('day'),
    year: dateFormat('year'),
  };
};
