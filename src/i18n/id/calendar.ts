import type { calendar as english } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof english, 'id'> = {
  title: 'Kalender',
};
