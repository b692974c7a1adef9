import { about } from './about';
import { account } from './account';
import { backup } from './backup';
import { book } from './book';
import { calendar } from './calendar';
import { chat } from './chat';
import { common } from './common';
import { diary } from './diary';
import { encryption } from './encryption';
import { entry } from './entry';
import { home } from './home';
import { lock } from './lock';
import { lookBack } from './lookBack';
import { plans } from './plans';
import { profile } from './profile';
import { ramadan } from './ramadan';
import { reminder } from './reminder';
import { settings } from './settings';
import { support } from './support';
import { trash } from './trash';

export const en = {
  about,
  account,
  backup,
  book,
  calendar,
  chat,
  common,
  diary,
  encryption,
  entry,
  home,
  lock,
  lookBack,
  plans,
  profile,
  ramadan,
  reminder,
  settings,
  support,
  trash,
};
