import type { DeedCategory, Practice } from '@muhasabah/core';
import { compileWordList } from '../../../server/reflect/words';
import type { Prayer } from './texts';

// People mix languages, so every list applies in every language.

const FASTING =
  'fasted, fasting, (to|my|the|a|didnt|not|will) fast, (ber)?puasa*, صمت, صوم*, صيام*, صائم*, صايم*, س?أصوم, oruç*';

export const CATEGORY_WORDS: Record<DeedCategory, RegExp> = {
  salah: compileWordList(
    'pray*, (my|the|for|did|made|offered|performed) salah, salaah, fajr, dh?uhr, zuhr, asr, magh?rib, ishaa?, jumm?u?ah, tahajj?ud, witi?r, dh?uha, taraweeh, rakaa?[th]*',
    '(ber)?sh?[oa]lat(mu|ku|nya)?, se?mb?ah?yang*, sh?ubuh, d?z[ou]h[oua]r, ash?ar, isyak?, t[ae]rawih, jumatan',
    'صلا[ةت]*, صلوات*, م?صلي?ت*, صلينا, س?[أتن]صل(ي|ين)?, ركع*, فجر, تهجد*, تراويح, وتر, (قيام|قمت) الليل',
    'namaz*, kıl(dı|ıp|ama|ma|abil|aca)*, yatsı*, teravih*, teheccüd*, rekat*',
  ),
  quran: compileWordList(
    'quran*, koran, surah?, juz, ayahs?, verses?, mushaf, recit*, khata?m*, tilawa*, hifz, ya ?s(i|ee)n*, kahfi?, mulk, waqiah?, baqarah?',
    'alquran*, (me)?ngaji, tadarus*, juzuk, ayat, murott?al, murojaah',
    'قرآن*, سور[ةت]*, مصحف, ورد[يك], تلاو*, تلوت, آي(ة|ات), ختم[ةت], كهف, البقرة, الواقعة, يس, (قرأت|قريت|حفظت) (جزء|حزب)*',
    'kuran*, sure(si*|yi|sini), ayet*, hatim*, hatmi*, cüz, mukabele*',
  ),
  dhikr: compileWordList(
    'dhikr, zikr, a(dh|z|th)kaa?r, remembrance, remember* (allah|god), duaa?s?, supplicat*, t[ae]sb(i|ee)h*, istigh?far*, [ae]stagh?firullah, subhanallah, sh?[aeo]la[wv]at*',
    '(ber)?d?zikir*, (ber|men)?doa*, wirid*, ber(tasbih|istigh?far|sh?[aeo]lawat), tahlil*, ma(th|ts)urat',
    'ذكر, ذكرت الله, أذكار*, استغف*, تسبيح*, سبحت, سبحان الله, دعاء, دع[وي]ت, على (النبي|الرسول)',
    'zikr*, dua(m|n|y|lar)*, tövbe*',
  ),
  sadaqah: compileWordList(
    'g[ai]ve(?! up), giving(?! up), donat*, charit*, sada[qk]a*, zakah, z[ae]kat*, alms',
    '(ber|meny)?s?edekah*, (men)?derma*, (ber)?infa[kq]*, (me)?nyumbang*, sumbang*, donasi*, berbagi, memberi, (kotak|tabung) (amal|masjid|surau)',
    'صدق(ة|ات)*, س?[أت]?تصدق*, س?[أا]?تبرع*, زكاة, أعطيت*',
    'bağış*, infak*',
  ),
  kindness: compileWordList(
    'help*, kindness*, kind (to|words?|things?|acts?), visit*, forg[ai]ve, comforted, volunteer*',
    '(men|t|n)olong*, (mem)?bantu*, kebaikan, berbuat baik, (men)?ziarah*, (men)?jenguk*, (me)?maaf(kan|in)',
    '[أتم]?ساعد*, زرت*, زيارة, س?أزور, سامحت*, لطف*, معروف*, إحسان',
    'yardım*, iyili[kğ]*, ziyaret*, affet*',
  ),
  other: compileWordList(
    FASTING,
    'learn*, (mem)?[bp]elajar*, [أت]?تعلمت?, öğrendi*',
  ),
};

/** Some of these are also times of day, so they name a prayer only in a clause about prayer. */
export const PRAYER_WORDS: Record<Prayer, RegExp> = {
  fajr: compileWordList('faja?r, morning prayer, sh?ubuh*, فجر, صبح, sabah*'),
  dhuhr: compileWordList(
    '(dh?|d?z|th|l)[ou]h[oua]?r*, [ظض]هر, öğle*',
    'jumm?u?ah, friday prayer, jumatan, (?<=lat )jumaa?t, (?<=(صليت|صلاة) )الجمعة, cuma(?= namaz)',
  ),
  asr: compileWordList('asr, ash?ar(nya)?, afternoon prayer, عصر, ikindi*'),
  maghrib: compileWordList('magh?rib*, مغرب, akşam*'),
  isha: compileWordList('[ie]shaa?, isyak?(nya)?, عشاء?, yatsı*'),
};

export const VOLUNTARY_PRAYER_WORDS = {
  tarawih: compileWordList('t[ae]ra[wv](i|ee)h*, تراويح'),
  witr: compileWordList('[wv]iti?r*, وتر'),
  tahajjud: compileWordList('tahajj?ud, teheccüd*, تهجد*, (قيام|قمت) الليل'),
  duha: compileWordList('dh?uha, kuşluk*, ضحى'),
} satisfies Partial<Record<Practice, RegExp>>;

export const FAST = compileWordList(FASTING);

export const ALL_FIVE = compileWordList(
  'all (five|5|of them|except|but), all (of )?(my |the )?(prayers|salah|salat), (five|5) (daily )?(prayers|times), every prayer, everything, the (rest|others), them all, ^all$',
  '(lima|5) (waktu|wkt), semua*, cukup, lengkap, penuh, full, sisanya',
  'صلوات* الخمس*, خمس* (صلوات|فروض), (كل|جميع) (الصلوات|صلواتي|الفروض|فروضي), كلها, كلهم, ^الخمس*',
  '(beş|5) vak*, beşi*, (tüm|bütün) namaz*, hepsi*',
);

/** The keys of `wordLists` whose pattern matches the normalized `text`. */
export const findMatchingKeys = <Key extends string>(
  wordLists: Record<Key, RegExp>,
  text: string,
): Key[] =>
  (Object.keys(wordLists) as Key[]).filter(key => wordLists[key].test(text));
