import { EXCEPT } from './phrases';
import { anyOf } from './words';

const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

const NAMES: Record<Prayer, RegExp> = {
  fajr: anyOf('faja?r, dawn, morning prayer, sh?ubuh*, فجر, صبح, sabah*'),
  dhuhr: anyOf('(dh?|d?z|th|l)[ou]h[oua]?r*, noon, midday, [ظض]هر, öğle*'),
  asr: anyOf('asr, ash?ar(nya)?, afternoon prayer, عصر, ikindi*'),
  maghrib: anyOf('magh?rib*, sunset, مغرب, akşam*'),
  isha: anyOf('[ie]shaa?, isyak?(nya)?, night prayer, عشاء?, yatsı*'),
};

const ALL_FIVE = anyOf(
  'all (five|5|of them|except|but), all (of )?(my |the |your )?(prayers|salah|salat), (five|5) (daily )?(prayers|times), every prayer, them all, ^all$',
  '(lima|5) (waktu|wkt), ^(semua*|cukup|lengkap|penuh|full), sh?[oa]lat* (semua*|cukup|lengkap|penuh|full), semua sh?[oa]lat*',
  'صلوات* الخمس*, خمس* (صلوات|فروض), (كل|جميع) (الصلوات|صلواتي|الفروض|فروضي), (صلوات|فروض|صليت)* كلها, ^(كلها|كلهم|الخمس*)',
  '(beş|5) vak*, (tüm|bütün) namaz*, ^hepsi*, hepsini kıl*',
);

// "Witr after Isha" names Isha, but is another prayer.
const VOLUNTARY = anyOf(
  'sunn?a[ht], nafl, witi?r, tahajj?ud, dh?uha, t[ae]ra[wv](i|ee)h*, rawatib, t[ao]u?bat, سنة, سنن, نافلة, وتر, تراويح, sünnet*, nafile, vitir*',
);

export const isVoluntary = (plainText: string): boolean =>
  VOLUNTARY.test(plainText);

export const namedPrayersIn = (plainText: string): Prayer[] =>
  PRAYERS.filter(prayer => NAMES[prayer].test(plainText));

const EXCEPT_POSTPOSITION = anyOf('hariç, dışında');
const PRAYER_LIST_WORD = anyOf('ve, ile, namaz*');

/** Returns the prayers listed directly before a Turkish "except", as in "sabah ve öğle hariç". */
export const getPrayersBeforeExcept = (plainText: string): Prayer[] => {
  const words = plainText.split(' ');
  const endIndex = words.findIndex(word => EXCEPT_POSTPOSITION.test(word));
  if (endIndex < 0) {
    return [];
  }
  const precedingWords = words.slice(0, endIndex);
  const startIndex =
    precedingWords.findLastIndex(
      word => namedPrayersIn(word).length === 0 && !PRAYER_LIST_WORD.test(word),
    ) + 1;
  return namedPrayersIn(precedingWords.slice(startIndex).join(' '));
};

export const prayersIn = (plainText: string): Prayer[] => {
  if (!ALL_FIVE.test(plainText)) {
    return namedPrayersIn(plainText);
  }
  const excepted = [
    ...namedPrayersIn(plainText.split(EXCEPT)[1] ?? ''),
    ...getPrayersBeforeExcept(plainText),
  ];
  return PRAYERS.filter(prayer => !excepted.includes(prayer));
};
