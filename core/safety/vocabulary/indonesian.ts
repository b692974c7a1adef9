import { anyOf, type Vocabulary } from '../phrases';
import {
  ANY_MORE,
  BODY,
  DIE,
  GOD,
  I,
  JUST,
  LIFE,
  MYSELF,
  NOT,
  ON_PURPOSE,
  SUICIDE,
  THINK,
  TRY,
  WANT,
} from './malay';

const LONG_TO = anyOf(
  'pengen, pingin, pengin, pgn, pngn, ingin, kepengen, kepingin',
);
const VERY = anyOf('banget, bgt, bngt, sekali, parah, bener, pol');
const INJURE =
  anyOf(`(ny|s|meny)akit(in|i), (nge|me)?luka(in|i), (ny|s|meny)ayat(2|in)?, (ny|s|meny)ilet(2|in|i)?
  (ng|meng)?iris(2|in)?, (nge|meng)?gores(2|in)?, mencederai, cutting`);
const STRIKE = anyOf(
  `${INJURE}, (m|p|mem)ukul*, (nge|mem)?bentur*, (nge)?jedot*, (ny|s)undut*, (ny|c)akar*, (n|t)ampar*, (n|t)usuk*`,
);
const WORN_OUT = anyOf(
  `panas*, dingin*, pede?a?s*, lape?a?r*, ngantuk*, kenyang*, ngakak, ketawa, malu*, macet*, kaget*, gemes*, lucu*, gabut, deg degan`,
);
const PILLS = anyOf('obat*, pil, paracetamol, parasetamol');
const POINT = anyOf('guna*, arti*, alasan, alesan, semangat');

// Phrases that read the same in Malay are listed there.
export const indonesian: Vocabulary = {
  harmless: `(${NOT}|gamau|gakmau|gapernah|gaada|gada|gabakal) [pernah|ada|sampe|sampai] [${THINK}|${WANT}|akan|bakal] [buat|untuk] (${INJURE} ${MYSELF}|self ?harm|${SUICIDE}|${DIE}) <${ANY_MORE}|(. )?(tapi|tp) ~ ${THINK}>
    ${WORN_OUT} [${VERY}] [sampe|sampai|rasanya|kayak|kek] [rasanya] (mau|mo) ${DIE} <${JUST}>
    (bikin|kayak|kaya|kek|kyk|serasa|berasa|seperti|kirain|kira) [udah|orang] (mau|mo) ${DIE} <${JUST}>
    (hp*|hape*|batre*|baterai*|laptop*|motor*|mesin*|tanaman*|kucing*|lampu*|sinyal*) [${I}] [udah|udh|sudah|dah] (mau|mo) mati
    (sama (aja|saja) [kayak|dengan]|namanya|itu mah|aksi bom) ${SUICIDE}`,

  explicit: `(meng|ng)?akhir(i|in) [${JUST}] (${LIFE}|(semuanya|segalanya) (.|${JUST}|malam|malem)) <dia|orang|mereka|nya>, (ny|s|meny|ng)?udah(in|i) [${JUST}] ${LIFE}
    (ng|h|mengh)?abis(in|i) (${MYSELF}|nyawa*), (ng|h|mengh)?ilang(in|kan) nyawa (sendiri|${I})
    ${I} [tuh|cuma|cuman|beneran|bener2|udah|udh|jadi|jd|lagi|lg|sering|rasanya] ${LONG_TO} [${VERY}] ${DIE}, ${WANT} ${DIE} (beneran|serius)
    (mending|mendingan|lebih baik|harusnya|seharusnya|pantas|pantes|pantesnya|semoga|moga|andai|seandainya|berharap) [${I}] [cepet|cepat] ${DIE}, ${I} ${DIE} ${JUST}
    (mending|mendingan|lebih baik|harusnya|seharusnya|andai|seandainya|berharap) ${I} ${NOT} [usah|pernah] (lahir|dilahirkan|hidup|ada (.|${JUST}|di dunia)), (nyesel|menyesal) [udah] (lahir|dilahirkan|hidup .)
    (gamau|gakmau|gmau|gakuat|gasanggup|males|malas|ogah|capek?|cape|cpk|lelah|bosen|muak|nyerah|menyerah|berhenti) [${VERY}] [${I}] [sama|buat|untuk|jalanin|menjalani] (hidup|idup) (.|${ANY_MORE}|${JUST}|ini|${I}|${WANT}|rasanya|di dunia|ya|terus)
    (${NOT} (ada|punya)|gaada|gada|gapunya) ${POINT} [${ANY_MORE}] [${I}] [buat|untuk|utk] [tetap|terus|bertahan] (hidup|idup), (buat|untuk|utk) apa [${ANY_MORE}] ${I} [masih] hidup, ${NOT} (pantas|pantes|layak) hidup
    ${WANT} (ng|h|mengh)?ilang [${JUST}] (selamanya|(dari|dr) (dunia|muka bumi)), ${WANT} (pergi dari|ninggalin|tinggalkan|meninggalkan) dunia (ini|ni|.), ${WANT} (tidur|tido) [${JUST}] [untuk] selama(nya|2nya| lamanya)
    (gamau|gakmau) bangun ${ANY_MORE}, (semoga|moga|berharap|harap|doa|berdoa) ~ (${NOT}|gausah) [usah|perlu] (bangun|bgn) (${ANY_MORE}|.)
    ${GOD} [.] ~ (ambil|ambik|amik|jemput|panggil)(lah)? [${JUST}] ${I} (.|${JUST}|pulang|sekarang|skrg|malam|malem|mlm|cepat|ya|dari)
    ${ON_PURPOSE} [${I}] ${STRIKE} (${MYSELF}|${BODY}), ${STRIKE} (${MYSELF}|${BODY}) ~ [.] ${ON_PURPOSE}, (${WANT}|${THINK}) [buat|untuk] ${INJURE} (${MYSELF}|${BODY})
    (${INJURE}|motong|memotong) [urat] nadi*, (${I}|${WANT}|abis|habis) (cutting|nyilet|self ?harm|sh|barcode) (${ANY_MORE}|.), (bikin|buat|nge) ?barcode [${ANY_MORE}] (di )?${BODY}
    (nenggak|tenggak|menenggak|nelen|nelan) ~ (${PILLS}|racun), minum (baygon|sianida|obat nyamuk|pestisida|wipol|pemutih)
    minum ~ ${PILLS} ~ (sekaligus|sebotol|segenggam|sebanyak*|banyak2|(1|2|3|4|5)# (butir|biji|tablet)|mati|od|overdosis), minum (segenggam|sebotol|puluhan|(1|2|3|4|5)#) ~ ${PILLS}
    (n|t|men)abrak(in|kan) ${MYSELF}, (n|t|men)enggelam(in|kan) ${MYSELF} <dalam|dlm>`,

  subject: 'bundir, gandir',
  secondHand: `kasus, kajian, khotbah, materi, skripsi, makalah, penelitian, kampanye, penyuluhan, edukasi, relawan, korban, angka, drakor, sinetron, tokoh*
    (me|nge)?layat, (ustadz*|ustad|dosen|guru) (bahas|bilang|jelasin|menjelaskan|membahas)
    (teman*|temen*|tetangga*|mahasiswa|siswa|sahabat*|pasien|idol|warga|ada) [${I}] [yang|yg] [pernah|sempat|sempet] [${TRY}|${WANT}|kepikiran] (${SUICIDE}|gantung diri|self ?harm)`,

  injury: `${INJURE} ${MYSELF}, ((ny|s|meny)(ayat|ilet)*|(ng|meng)iris|(nge|meng)?gores*|(nge|me)luka(in|i)|cutting) [di] ${BODY}
    (mukul*|memukul*|nampar*) ${MYSELF}, ((nge|mem)?bentur*|(nge)?jedot*) kepala* ~ (tembok|dinding)`,
  accident: `gasengaja, jatoh, kepleset, kepeleset, kecelakaan, (pas|waktu|saat|lagi|lg) (masak|motong|ngupas|buka|main|olahraga|cukur*), (cuma|sama aja|hanya) ${INJURE}`,

  dying: `${WANT} ${VERY} ${DIE}, ${WANT} (modar|metong), kepikiran [buat|untuk] mati, mati ${JUST} (kali|deh|lah|apa)`,
  banter: 'wkwk*, ngakak, ketawa, kocak, lebay',
};
