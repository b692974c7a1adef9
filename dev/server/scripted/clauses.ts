import type { DeedStatus } from '../../../server/reflect/answerFormats';
import {
  compileWordList,
  normalizeText,
  splitSentences,
} from '../../../server/reflect/words';
import { findMatchingKeys, PRAYER_WORDS } from './deedWords';

export interface Clause {
  text: string;
  normalized: string;
  status: DeedStatus;
}

export const EXCEPT = compileWordList(
  'except, apart from, (all|everything) but, kecuali, selain, إلا, غير, (ما )?عدا, hariç, dışında',
);

// The first match wins, so "tomorrow I won't miss Fajr" is planned.
const STATUS_WORDS: Record<Exclude<DeedStatus, 'done'>, RegExp> = {
  dictated: compileWordList(
    '(write|put|record) (down|that), tulis (saja|aja|saya|aku|bahawa|bahwa), اكتب (أني|أنني), سجل, diye yaz',
  ),
  planned: compileWordList(
    'tomorrow, tmrw, i will, ill (pray|read|give|fast|help|visit|donate), gonna, (going|plan*|want*|hope|meant) to (pray|read|give|fast|help|visit|donate), next week',
    'b?esok, akan, nanti, غدا, بكر[ةا], سوف, سأ(صلي|قرأ|صوم|تصدق|تبرع|زور|ساعد), ناوي*, yarın*, *[ae]c[ae]ğım',
  ),
  earlierDay: compileWordList(
    'yesterday, last (week|month|year), semalam, kelmarin, kemarin, (minggu|bulan) (lepas|lalu), أمس, البارحة, امبارح, الماضي, dün, geçen',
  ),
  otherPerson: compileWordList(
    '^(today )?(he|she|they|(my|our) (little |big |older |younger )?(brother|sister|m[ou]m|mother|dad|father|wife|husband|son|daughter|friend|neighbou?r|colleague|uncle|aunt|cousin|parents|kids)|m[ou]m|dad|someone)',
    '^(hari ini |tadi )?(dia|mereka|(abang|kakak|adik|ibu|e?mak|mama|ayah|bapak?|suami|iste?ri|anak|kawan|teman|jiran|tetangga)(ku)?)',
    '^(اليوم )?(تصدقت? |تبرعت? |صل[ىت] |صامت? |قرأت? |ساعد )?و?(هو|هي|أخي|أخويا?|أختي|أمي|أبي|أبوي|والدي|والدتي|زوجي|زوجتي|ابني|ابنتي|صديقي|صديقتي|جاري)',
    '^(bugün )?(erkek |kız )?(kardeşim|abim|ağabeyim|ablam|annem|babam|eşim|oğlum|kızım|arkadaşım|komşum)',
  ),
  missed: compileWordList(
    'missed, skipped, forgot, overslept, slept (through|thru), no, not, never, (did|could|have|had|was|do|ca)nt',
    'terlepas, tertinggal, terlewat, kelewat, kesiangan, lupa, tidak, tak, x, takde, tiada, belum, blm, e?n?g?gak?',
    'فات(ت)?ني, نسيت, (?<!(بعد|قبل) )ما(?! (عدا|شاء)), لم, لا, مش, م*تش',
    'kaçırdım, kaçtı, unuttum, *m[ae]d[ıu]m, yok',
  ),
};

const CONJUNCTION =
  /^(and|then|also|but|because|dan|lalu|tapi|tetapi|ve|ama|sonra|ثم|و?لكن\S*|و)$/;
const ARABIC_AND = /^و(?!قت|رد|الد[^ا]|تر$)/;
// A Turkish clause ends with its verb, often with no comma after it.
const TURKISH_VERB = /(?<!yar|ya|ha)[dt][iu]m$/;
const ABOUT_TODAY = compileWordList(
  'today, tonight, hari ini, tadi, اليوم, bugün*',
);
const ABOUT_USER = compileWordList(
  '^i, ^saya, ^aku, أنا, صليت, قرأت, ben, *[dt][ıu]m',
);

const isPrayerName = (word = '') =>
  findMatchingKeys(PRAYER_WORDS, normalizeText(word)).length > 0;

/** Splits at commas and conjunctions, but not within a list of prayers or before an exception. */
const splitClauses = (sentence: string): string[] => {
  const tokens = sentence.trim().split(/\s+/);
  const clauses: string[][] = [[]];
  for (const [index, token] of tokens.entries()) {
    const word = normalizeText(token);
    const previousToken = tokens[index - 1] ?? '';
    const isConjunction = CONJUNCTION.test(word);
    const isBoundary =
      isConjunction ||
      ARABIC_AND.test(word) ||
      /[,،;؛]$/.test(previousToken) ||
      TURKISH_VERB.test(normalizeText(previousToken));
    const continuesClause =
      (isPrayerName(previousToken) &&
        isPrayerName(isConjunction ? tokens[index + 1] : token)) ||
      EXCEPT.test(
        normalizeText(
          [previousToken, ...tokens.slice(index, index + 2)].join(' '),
        ),
      );
    if (isBoundary && !continuesClause) {
      clauses.push(isConjunction ? [] : [token]);
    } else {
      clauses.at(-1)!.push(token);
    }
  }
  return clauses
    .map(clause => clause.join(' ').replace(/[.!?؟,،;؛…]+$/, ''))
    .filter(Boolean);
};

// A denial ends with its clause. The other statuses last until the sentence returns to the user or to today.
const inheritStatus = (previousStatus: DeedStatus, normalized: string) => {
  const hasEnded =
    previousStatus === 'missed' ||
    (previousStatus === 'otherPerson' ? ABOUT_USER : ABOUT_TODAY).test(
      normalized,
    );
  return hasEnded ? 'done' : previousStatus;
};

export const parseClauses = (reply: string): Clause[] =>
  splitSentences(reply).flatMap(sentence => {
    let status: DeedStatus = 'done';
    return splitClauses(sentence).map(text => {
      const normalized = normalizeText(text);
      status =
        findMatchingKeys(STATUS_WORDS, normalized)[0] ??
        inheritStatus(status, normalized);
      return { text, normalized, status };
    });
  });
