import { clausesOf } from './claims';
import { isAbout } from './deedWords';
import { contentWordsOf, shareOf } from './overlap';
import { EXCEPT } from './phrases';
import { getPrayersBeforeExcept, namedPrayersIn } from './prayers';
import { anyOf, plain } from './words';

const PRAYER_QUALIFIER = anyOf(
  'mosque, masjid, congregation, home, time',
  'مسجد, جامع, جماعة, بيت, وقت*',
  'cami*, mesci*, cemaat*, evde, vaktinde',
);

const hasPrayerName = (plainText: string) =>
  namedPrayersIn(plainText).length > 0;

const isTimeOfDayClause = (plainClause: string) => {
  if (
    !hasPrayerName(plainClause) ||
    isAbout('salah', plainClause) ||
    EXCEPT.test(plainClause) ||
    getPrayersBeforeExcept(plainClause).length > 0
  ) {
    return false;
  }
  const prayerWordRatio = shareOf(
    contentWordsOf(plainClause),
    word => hasPrayerName(word) || PRAYER_QUALIFIER.test(word),
  );
  return prayerWordRatio <= 0.5;
};

/**
 * Removes each clause of `reply` in which an ambiguous prayer name ("akşam", "العصر") is a time of day.
 * A `reply` with no explicit prayer word is returned unchanged, because its question supplies the topic.
 */
export const removeTimeOfDayClauses = (reply: string): string =>
  isAbout('salah', plain(reply))
    ? clausesOf(reply)
        .filter(clause => !isTimeOfDayClause(plain(clause)))
        .join('\n')
    : reply;
