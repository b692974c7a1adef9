import type { en } from '../en';
import type { Translation } from '../translation';
import { calendar } from './calendar';
import { chat } from './chat';
import { common } from './common';
import { diary } from './diary';
import { entry } from './entry';
import { home } from './home';
import { profile } from './profile';
import { reminder } from './reminder';
import { settings } from './settings';
import { support } from './support';

export const ar: Translation<typeof en, 'ar'> = {
  calendar,
  chat,
  common,
  diary,
  entry,
  home,
  profile,
  reminder,
  settings,
  support,
};
