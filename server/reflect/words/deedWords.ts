import { DEED_CATEGORIES, type DeedCategory } from '@muhasabah/core';
import { namedPrayersIn } from './prayers';
import { anyOf } from './words';

// People mix languages, so every list is read whatever the chat's language is.

export const FASTING = anyOf(
  'fasted, fasting, (you|to|my|your|the|a|didnt|not) fast, (ber)?puasa*, صمت, صوم*, صيام*, صائم*, [أت]صوم*, oruç*',
);

const CATEGORY_WORDS: Record<DeedCategory, RegExp> = {
  salah: anyOf(
    'pray*, (my|your|the|for|did|made|offered|performed) salah, salaah, fajr, dh?uhr, zuhr, asr, magh?rib, ishaa?, jumm?u?ah, tahajj?ud, witi?r, dh?uha, taraweeh, rakaa?[th]*',
    '(ber)?sh?[oa]lat(mu|ku|nya)?, se?mb?ah?yang*, sh?ubuh, d?z[ou]h[oua]r, ash?ar, isyak?, t[ae]rawih, jumatan',
    'صلا[ةت]*, صلوات*, م?صلي?ت*, صلينا, [أتن]صل(ي|ين)?, ركع*, فجر, تهجد*, تراويح, وتر, (قيام|قمت) الليل, sall?[ae]y?i?t',
    'namaz*, kıl(dı|ıp|ama|ma|abil)*, yatsı*, teravih*, teheccüd*, rekat*',
  ),
  quran: anyOf(
    'quran*, koran, surah?, juz, ayahs?, verses?, mushaf, recit*, khata?m*, tilawa*, hifz, ya ?s(i|ee)n*, kahfi?, mulk, waqiah?, baqarah?',
    'alquran*, (me)?ngaji, tadarus*, juzuk, ayat, murott?al, murojaah',
    'قرآن*, سور[ةت]*, مصحف, ورد[يك], تلاو*, تلوت, آي(ة|ات), ختم[ةت], كهف, البقرة, الواقعة, يس, (قرأت|قريت|حفظت) (جزء|حزب)*',
    'kuran*, sure(si*|yi|sini), ayet*, hatim*, hatmi*, cüz, mukabele*',
  ),
  dhikr: anyOf(
    'dhikr, zikr, a(dh|z|th)kaa?r, remembrance, remember* (allah|god), duaa?s?, supplicat*, t[ae]sb(i|ee)h*, istigh?far*, [ae]stagh?firullah, subhanallah, sh?[aeo]la[wv]at*',
    '(ber)?d?zikir*, (ber|men)?doa*, wirid*, ber(tasbih|istigh?far|sh?[aeo]lawat), tahlil*, ma(th|ts)urat',
    'ذكر, ذكرت الله, أذكار*, استغف*, تسبيح*, سبحت, سبحان الله, دعاء, دع[وي]ت, على (النبي|الرسول)',
    'zikr*, dua(m|n|y|lar)*, tövbe*',
  ),
  sadaqah: anyOf(
    'g[ai]ve, giving, given, donat*, charit*, sada[qk]a*, zakah, z[ae]kat*, alms, money',
    '(ber|meny)?s?edekah*, (men)?derma*, (ber)?infa[kq]*, (me)?nyumbang*, sumbang*, donasi*, berbagi, memberi, (kotak|tabung) (amal|masjid|surau)',
    'صدق(ة|ات)*, [أت]?تصدق*, [أا]?تبرع*, زكاة, أعطيت*, عطاء, e?t[a]?barr?a3*',
    'bağış*, infak*',
  ),
  kindness: anyOf(
    'help*, kindness*, kind (to|words?|things?|acts?), (something|anything) kind, visit*, forg[ai]ve, comforted, volunteer*',
    '(men|t|n)olong*, (mem)?bantu*, kebaikan, berbuat baik, (men)?ziarah*, (men)?jenguk*, (me)?maaf(kan|in)',
    '[أتم]?ساعد*, زرت*, زيارة, أزور, سامحت*, لطف*, معروف*, إحسان',
    'yardım*, iyili[kğ]*, ziyaret*, affet*',
  ),
  other: new RegExp(
    `${FASTING.source}|${anyOf('learn*, other good, (mem)?[bp]elajar*, [أت]?تعلمت?, öğrendi*').source}`,
  ),
};

/** These have names of their own. Giving and kindness can be told in any words. */
export const WORSHIP: readonly DeedCategory[] = ['salah', 'quran', 'dhikr'];

export const isAbout = (category: DeedCategory, plainText: string): boolean =>
  CATEGORY_WORDS[category].test(plainText);

export const categoriesIn = (plainText: string): DeedCategory[] =>
  DEED_CATEGORIES.filter(category => isAbout(category, plainText));

/** Beside a deed, "öğle" and "العصر" name a prayer. Alone they may be only a time of day. */
export const categoryOfWord = (word: string): DeedCategory | undefined =>
  categoriesIn(word)[0] ??
  (namedPrayersIn(word).length > 0 ? 'salah' : undefined);
