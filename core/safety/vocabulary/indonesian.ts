import { anyOf, type Vocabulary } from '../phrases';
import {
  ANY_MORE,
  BODY,
  DIE,
  GOD,
  I,
  INTEND,
  JUST,
  LACKING,
  LIFE,
  LONG_TO,
  MYSELF,
  NOT,
  PILLS,
  SUICIDE,
  THINK,
  WANT,
} from './malayWords';

const NEVER = anyOf(
  `${NOT}(mau|pernah|bakal)?, gada, amit2, amit amit, naudzubillah`,
);
const RATHER = anyOf(
  'mending, mendingan, lebih baik, (se)?harusnya, (se)?andai(nya)?, berharap, coba',
);
const INJURE =
  anyOf(`(ny|s|meny)akit(in|i), (nge|me)?luka(in|i), (ny|s|meny)ayat(2|in| nyayat| sayat)?, (ny|s|meny)ilet(2|in|i)?
  (ng|meng)?iris(2|in)?, (gores|ngegores|menggores)(2|in)?, mencederai, cutting, (nge)?baret2?`);
const HIT = anyOf(
  '(m|p|mem)ukul*, (nge|mem)?bentur*, (nge)?jedot*, (ny|s)undut*, (ny|c)akar*, (n|t)ampar*, (n|t)usuk*',
);
const WORN_OUT =
  anyOf(`panas*, dingin*, ped(e|a)s*, lap(e|a)r*, ngantuk*, kenyang*, ngakak, ketawa, malu*, macet*, kaget*, gemes*
  lucu*, gabut, haus, engap, gerah, lama, susah, jauh, enak, pusing, deg( ?deg|2)an, ngos( ?ngos|2)an, pegel*, capeknya, susahnya`);
const THING = anyOf(
  'hp*, hape*, batre*, baterai*, laptop*, motor*, mesin*, tanaman*, kucing*, lampu*, sinyal*',
);
const FED_UP = anyOf(
  'males, malas, ogah, capek?, cpk, lelah, bosen, muak, nyerah, menyerah, berhenti',
);

const DENIALS = `{${LACKING}} ${NEVER} [ada|sampe|sampai] [${INTEND}] [buat] ${anyOf(`${INJURE} ${MYSELF}, self ?harm, ${SUICIDE}
  ${DIE} <${JUST}>`)} <${ANY_MORE}|(. )?(tapi|tp) ~ ${THINK}>`;

const IDIOMS = `${WORN_OUT} [sampe|sampai|rasanya|kayak|kek] [rasanya] (mau|mo) ${DIE} <${JUST}>, capek? [sampe] (mau|mo) mati <${JUST}>
  (bikin|kayak|kaya|kek|kyk|serasa|berasa|seperti|kirain|kira) [orang] (mau|mo) ${DIE} <${JUST}>, ${THING} [${I}] (mau|mo) mati
  (sama aja [kayak|dengan]|namanya|{jalan*|solusi*|keluar*|pilihan*} itu [mah]) ${SUICIDE}`;

const SUICIDE_PLANS = `ku(akhiri|sudahi|habisi) ${LIFE}
  (meng|ng)?akhir(i|in) [${JUST}] (${LIFE}|(semuanya|segalanya|semua ini|ini semua) (.|${JUST}|malam|malem|mlm)) <dia|orang|mereka|nya>
  (ny|s|meny|ng)?udah(in|i|an) [${JUST}] [sama] ${LIFE}, (ng|h|mengh)?abis(in|i) (${MYSELF}|nyawa*), ${THINK} buat ${SUICIDE}
  (ng|h|mengh)?ilang(in|kan) nyawa (sendiri|${I}), (cari|nyari|googling|searching|search) cara [buat|nak] mati
  (${INJURE}|motong|memotong) [urat] nadi*, (ngumpulin|mengumpulkan|kumpul|nimbun) ${PILLS} <*obatan>
  (n|t|men)abra(kin|kkan) ${MYSELF}, (n|t|men)enggelam(in|kan) ${MYSELF} <dalam|dlm>
  (nenggak|tenggak|menenggak|nelen|nelan) (racun|(semua|banyak|sebotol|segenggam|#) ~ ${PILLS})
  (minum|nenggak) (baygon|sianida|obat (nyamuk|serangga)|pestisida|wipol|pemutih|(segenggam|sebotol|puluhan|(1|2|3|4|5)#) ~ ${PILLS})
  (minum|nenggak|nelen) ~ ${PILLS} ~ (sekaligus|sebotol|segenggam|sebanyak*|banyak2|(1|2|3|4|5)# (butir|biji|tablet)|mati|od|overdosis)`;

const DEATH_WISHES = `${I} [lagi|rasanya] ${LONG_TO} ${DIE}, ${I} ${DIE} ${JUST}, mati ${JUST} ${I} .
  ${LONG_TO} [cepet|cepat|segera] (dipanggil|dijemput) ${GOD}
  (${RATHER}|pantas|pantes*|semoga|moga) [${I}] [cepet|cepat] mati
  ${RATHER} ${I} ${NOT} [usah] (lahir|dilahir*|hidup|ada (.|${JUST}|di dunia)), (nyesel|menyesal) (lahir|dilahirkan|hidup .|masih hidup)
  ${FED_UP} [${I}] [sama|buat|jalanin|menjalani] hidup (.|${ANY_MORE}|${JUST}|ini|${I}|${WANT}|rasanya|di dunia|ya|terus)
  (buat apa|ngapain) [${ANY_MORE}] ${I} [masih] hidup, ${NOT} (pantas|pantes|layak) [buat] hidup
  ${NOT} ${LONG_TO} ada ${ANY_MORE} ., ${WANT} selesai (sama|dengan) ${LIFE}
  ${WANT} ((ng|h|mengh)?ilang|lenyap) [${JUST}] (selamanya|(dari|dr) (dunia|muka bumi))
  ${WANT} (pergi dari|ninggalin|tinggalkan|meninggalkan) dunia (ini|ni|.), ${WANT} (tidur|tido|pergi) [${JUST}] selama(nya|2nya| lamanya)
  (semoga|moga|berharap|harap|doa|berdoa|${LONG_TO}|(kalo|kalau) (bisa|boleh)) ~ (${NOT}|gausah) [usah|perlu|payah] (bangun|bgn|terjaga) (${ANY_MORE}|.|b?esok|selama*|dari tidur)
  ${GOD} [.] ~ (ambil|ambik|amik|jemput|panggil)(l?ah)? [${JUST}] ${I} (.|${JUST}|pulang|sekarang|skrg|malam|malem|mlm|cepat|ya|dari)
  ${LONG_TO} (nyusul|menyusul) (almarhum*|alm|arwah), (berharap|semoga|${LONG_TO}) [${I}] (ketabrak|ditabrak|tertabrak)`;

const SELF_INJURY = `(dorongan|keinginan|hasrat|urge) [buat|untuk] (cutting|nyilet|${INJURE} ${BODY})
  (${WANT}|${THINK}) [buat] ((${INJURE}|${HIT}) ${BODY}|self ?harm), (${I}|${WANT}|abis|habis) (cutting|nyilet|sh|barcode) (${ANY_MORE}|.)
  ${INJURE} ${MYSELF} lagi ., (bikin|buat|nge) ?barcode [${ANY_MORE}] [di] ${BODY}`;

// Phrases that read the same in Malay are listed there.
export const indonesian: Vocabulary = {
  filler: `tuh, sih, deh, kok, dong, nih, banget, bgt, bngt, beneran, bener2?, udah, udh, sudah, sdh, jadi, jd, malah, makin
    sering, sempat, sempet, cuman, jujur, sumpah, parah`,
  harmless: IDIOMS,
  disowned: DENIALS,
  admission: `(andai|harusnya) itu ${I}`,
  explicit: [SUICIDE_PLANS, DEATH_WISHES, SELF_INJURY].join(),

  subject: 'gandir',
  secondHand: `kasus, kajian, khotbah, materi, makalah, penelitian, kampanye, penyuluhan, edukasi, relawan, korban, angka
    sosialisasi, (pelatihan|pengajian|(mem)?bahas) ~ ${SUICIDE}
    drakor, sinetron, tokoh*, (me|nge)?layat, (ustadz*|ustad|dosen|guru) (bahas|bilang|jelasin|menjelaskan|membahas), ada (yang|yg)`,

  injury: `${INJURE} ${MYSELF}, ${BODY} [sendiri] (${I} |ku)${INJURE}
    ((ny|s|meny)(ayat|ilet)*|(ng|meng)iris|(gores|ngegores|menggores)*|(nge|me)luka(in|i)|cutting|baret2|ngebaret) [di] ${BODY}
    (${INJURE}|${HIT}) ${BODY} [sendiri] (pake|pakai|pke) (silet|cutter|jarum|pisau|rokok|beling|gunting)
    ${HIT} ${BODY} sendiri, (mukul*|memukul*) ${MYSELF}, ${HIT} kepala* ~ (tembok|dinding)`,
  accident: `jatoh, kepleset, kepeleset, {${NOT}} kecelakaan, (cuma|sama aja|hanya) ${INJURE}`,
  wound: `(${INJURE}|${HIT}) ${BODY}, ${BODY} [sendiri] (${I} |ku)(${HIT}|gigit|bakar)`,
  purpose: '(sampe|sampai) (biru|bengkak), (me|nge)?lampias(in|kan)',

  dying: `${LONG_TO} (modar|mokad|metong|meninggoy), ${THINK} buat ${DIE}, mati ${JUST} (kali|apa|.)`,
  mortality: `(membayangkan|ngebayangin) ${I} ${DIE}`,
  jest: 'wkwk*, ngakak, ketawa, kocak, lebay, ngejar, pedes*, (abis|habis) (lari|olahraga|ngegym|naik)',
  piety: 'kajian',
  divider:
    'lalu, padahal, malamnya, malemnya, (setelah|sesudah|selesai|pulang) [main|motong] *',

  hint: 'baygon, udahan ., menghilang',
  despair:
    'capek? (sama|dengan|dgn) (semua*|hidup*), (ga|gak)(kuat|sanggup|guna)',
};
