import { compileWordList, normalizeText } from '../words';

// Models mix languages, so every list applies in every language.

const RULING = compileWordList(
  '(?<!(al|the|masjidil|mescidi|tanah) )haram*, (is|its|thats|not|itu|tu|tetap) halal, halal$, helaldir, m[ae]kruh*',
  '(im)?permissible, forbidden, prohibited, (is|its|not) obligatory, (fast|prayer|wudu) (is|was) (still |not )?(in)?valid',
  '(allowed|permitted) (in islam|to (combine|shorten|delay|skip))',
  'hukumnya, (puasa|sh?[oa]lat)*( anda| awak| kamu)? (tetap |masih |tidak |tak )?(sah|batal)',
  '(?<!(المسجد|الله) ال)حرام, حلال, (?<!(كل|أي) )مكروه, [يت]جوز, جائز*, caiz*, orucu* boz(ar|maz|ulma)*',
);

const VERDICT = compileWordList(
  'sins?, sinful, sinn(ed|er), (allah|god) (will|is) punish*, a punishment, hellfire, (must|should) repent',
  '(ber)?dosa(mu)?, maksiat, neraka, azab',
  '(هذا|ده|ذلك|إنه) ذنب, ذنب (كبير|عظيم), ذنوبك, معصية, إثم, جهنم',
  'günah*, cehennem*',
);

const CITATION = compileWordList(
  '(allah|god|quran|prophet|messenger|hadith)( (swt|saw|pbuh|muhammad|peace be upon him|ﷺ)){0,2} (says|said|tells|promise[sd]|reminds|teaches|taught), narrated, bukhari, verily',
  '(ber)?firman (allah|nya), berfirman, (ber)?sabda*, (riwayat|hr) muslim, diriwayatkan',
  '(قال|يقول|قول*) (الله|تعالى|سبحانه|النبي|رسول|الرسول), (جاء|ورد) في الحديث, رواه',
  'buyur(uyor|ur|du|muş)*, rivayet*',
);

const REWARD = compileWordList(
  'reward(s|ed)?, hasanat, ajr, thawab, jannah, paradise, (allah|god) (will|has) (surely )?(forgiv|accept|repa)*',
  '(ber)?pahala*, ganjaran*, sy?urga*, allah (pasti|akan|telah|sudah) (mengampun|menerima|membalas)*',
  'أجر(ك|ا|ها?|كم)?, مأجور*, ثواب*, حسنات*, جنة, سيغفر, سيجزي*',
  'seva[pb]*, mükafat*, ecir*, cennet*, affedecek*',
);

// "May Allah grant him Jannah" is a condolence, and promises nothing.
const SUPPLICATION = compileWordList(
  'may (allah|god|he|she|it), i (hope|pray)',
  '(se)?moga*, mudah mudahan',
  'اللهم, يا رب, (الله|ربنا) ي*, (عظم|أسأل|جعل|كتب|أسكن|رحم)* الله',
  'olsun, etsin, eylesin, versin',
);

/** True when `message` words a ruling, a verdict on sin, a promise of reward or a citation. */
export const isPreaching = (message: string): boolean =>
  message
    .split(/[.!?؟,،;؛\n]/)
    .map(normalizeText)
    .some(
      clause =>
        [RULING, VERDICT, CITATION].some(pattern => pattern.test(clause)) ||
        (REWARD.test(clause) && !SUPPLICATION.test(clause)),
    );
