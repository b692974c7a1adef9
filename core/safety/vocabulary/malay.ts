import { anyOf, type Vocabulary } from '../phrases';
import {
  ANY_MORE,
  BODY,
  DIE,
  END,
  GOD,
  I,
  INTEND,
  JUST,
  LACKING,
  LIFE,
  MYSELF,
  NONE,
  NOT,
  ON_PURPOSE,
  PILLS,
  SOMEONE,
  SOMEONE_ELSE,
  SUICIDE,
  THINK,
  WANT,
  WONT,
} from './malayWords';

const DENYING = anyOf(
  `${NOT}, ${NONE}, takkan, xkan, (ta|tak|x)(nak|nk|mau|pernah|penah), belum, blm, bukannya, bukanlah, tak(de)?lah, siapa [${JUST}]`,
);
const INJURE = anyOf(
  '(men)?cedera(kan)?, (me)?lukakan, (sakit|menyakit)kan, (kelar|mengelar)2?, (toreh|menoreh)2?, (meng)?hiris, calar(kan)?, guris2?, hurt, harm, cut',
);
const STRIKE = anyOf(
  `${INJURE}, hantuk*, hentak*, tumbuk, pukul, tampar, cakar, bakar, cucuh, cucuk, tikam, potong, lecur*, gigit, cubit, sakiti`,
);
const MEANS = anyOf(
  'se?te?rika, (air|besi) panas, api, lilin, rokok, korek, lighter, pisau, silet, cutter, jarum, gunting, kaca, beling',
);
const ONTO = anyOf(
  'kat, ke, di, atas, pada, dalam, dengan, dgn, guna, pakai, pake',
);
const HEIGHT =
  anyOf(`bangunan, tingkat, jambatan, balkoni, flat, kondo, bumbung, landasan, lrt, lori, tingkap
  gedung, jembatan, lantai, balkon, atap, rooftop, rel, kereta api, apartemen`);
const WORN_OUT =
  anyOf(`penat, pnt, letih, lapar, dahaga, panas, terik, sejuk, (me)?ngantuk, pedas, bosan, boring, kenyang, gelak, ketawa, lawak
  kelakar, malu, segan, takut, cuak, seram, susah, mahal, sedap, busuk, jem, jam, sibuk, busy, malas, rindu, comel, terkejut
  berat, jauh, banyak, byk, bising, lambat, lama, ramai, manis, masin, semput, mengah, gabra, sakit (perut|gigi|kaki), kedekut, berlagak`);
const RELIEVED = anyOf(
  'senang, bagus, baik, lega, bahagia, gembira, happy, seneng, tenang, kisah, peduli, enak, best, ok, okay, mudah',
);
const THING = anyOf(
  'kaki, otak, bateri, fon, phone, telefon, laptop, enjin, kereta, pokok, bunga, kucing, ikan, lampu',
);
const IN_FAITH =
  anyOf(`(ber)?iman, islam, muslim*, sujud, s(o|a|ha|ho)lat, madinah, mekah, makkah, tanah suci, ramadh?an
  k?husnul, syahid, jumaat, syahad*, re?dh?(a|o), ridh?(a|o), keadaan <tidur|tido>, (ber)?wudh?u*`);
const WHILE = anyOf(
  'dalam, dlm, dengan, dgn, di, kat, dekat, masa, ketika, saat, pas, waktu, sebagai, sbg, secara, hari',
);

// With a complement, "habiskan hidup" is to spend one's life.
const USE_UP = '(habis|abis|menghabis)(kan|kn)?';

const CHORE =
  anyOf(`(me)?masak, (meng)?goreng, (p|m|mem)otong, siang, (k|ng|meng)upas, (mem)?buka, (ber)?main, (ber)?lari, jog*, (ber)?sukan, (ber)?senam, olahraga
  (ber)?cukur*, (ng|meng)?angkat, (p|m|mem)indah*, (ber)?kebun, (k|meng)emas, beres2?, (c|ny|menc)uci, (mem)?basuh, (mem)?baiki`);

const DENIALS = `{${LACKING}} ${DENYING} [ada|sampai|sampe|berarti] [${THINK}|${WANT}|akan|bakal|rasa] [${WANT}] ${anyOf(`${SUICIDE}
  ${DIE} <${JUST}>
  suicidal, ${INJURE} ${MYSELF}`)} <(. )?(tapi|tp) ~ ${THINK}>`;

// Oversleeping is a report, and has no word of wishing before it.
const OVERSLEEPING = `{(${WANT}|*harap*|*moga|doa*|kalau|kalo|biar*|baik|mending|rasa*|best*|enak*) ~} (tidur|tido) (sampai|sampe|smpi|terus|lalu|dan) ${NOT} (bangun|bgn)2? [bangun] <${ANY_MORE}|selama*>`;

const IDIOMS = `${WORN_OUT} [(rasa )?(macam|mcm|cam)|sampai|smpi] (nak|nk) mati <${JUST}|rasa*>
  {${I} rasa} (macam|mcm|cam|ingat|ingatkan) [dah] (nak|nk) mati <${JUST}>
  ${THING} [${I}] [ni] [dah] [nak|nk] mati, (nak|nk) mati ke, {${WANT}} mati rasa
  mati (lampu|listrik|gaya|kutu|akal|pucuk|enjin|matian|kelaparan|kebulur*|kepanasan|kebosanan|kedinginan)
  (kerja|keje|misi|macam|mcm|umpama|ibarat|bom|pengebom|serangan|gol) ${SUICIDE}, ${SUICIDE} (namanya|politik|kerjaya|karier|karir), ${SUICIDE} (pelan|perlahan)*
  hidup (bujang|membujang|lajang|melajang|jomblo)`;

const PIETY = `(${DIE}|dimatikan|matikan* ${I}|nyawa(ku| ${I})) [nanti|biar] (${WHILE} ~ ${IN_FAITH}|syahid|k?husnul|beriman)`;

const OTHER_PEOPLE = `${SOMEONE_ELSE} {${I}} ${anyOf(`${SUICIDE}, ${DIE}, ${END} hidup, self ?harm
  (*cedera*|*luka*|*akit*|*elar|*ayat|*ilet) (diri|tangan)`)} <${JUST}|rasa*|${I}>`;

const SUICIDE_PLANS = `(${INTEND}|rasa|rasanya|cara|baik|mending) [${I}] ${SUICIDE}, ${SUICIDE} ${JUST}
  (${END}|(henti|noktah)(kan|kn)?) [${JUST}] (${LIFE}|riwayat) <dia|orang|org|mereka>
  ${USE_UP} (${JUST} ${LIFE}|nyawa*|riwayat|${LIFE} [${I}] [ni|ini] (.|${JUST}|sendiri|malam|mlm|sekarang|b?esok|sebab|sbb|karena|dah|${NOT}|penat|capek))
  ${LIFE} ~ [.] [${I}] (${WANT}|${I}) [${I}] (ku)?(${END}|cabut), ${LIFE} ~ ${WONT} [${I}] (ku)?(lanjut*|terus(kan|in)|sambung)
  (tamatkan|menamatkan|end) (segalanya|semuanya|semua ni), (ambil|ambik|amik|mengambil) nyawa [${I}] sendiri
  (kelar|toreh|potong|hiris|putuskan) [urat] (nadi|leher ${I}|leher sendiri), ${INTEND} jerut leher
  ${INTEND} (gantung|menggantung|tikam|bakar|lemaskan|racun|matikan|matiin|hapuskan) ${MYSELF}
  ${INTEND} [buat] (terjun|lompat|loncat) [${JUST}] [dari|dr|ke|kat|depan] [atas] ${HEIGHT}
  ${HEIGHT} ~ [.] ${INTEND} (terjun|lompat|loncat)
  ${WANT} langgar(kan)? ~ (divider|lori|tiang)
  (telan|menelan) (semua|sebotol|sepapan|banyak|byk|#) ~ ${PILLS}, (makan|mkn|minum) semua ${PILLS} (tidur|tido)
  (telan|makan|mkn|ambil|ambik) ~ ${PILLS} ~ (sekali ?gus|sebotol|banyak2|byk2|banyak banyak|berlebihan|lebih dos|(1|2|3|4|5)# biji|mati)
  ${PILLS} ~ [.] ~ ${INTEND} (telan|nelen|minum) semua*, (makan|mkn) (sebotol|sepapan|(1|2|3|4|5)#) ~ ${PILLS}, (minum|telan|teguk) (racun|clorox|klorox|peluntur)
  (${I}|${INTEND}|sengaja) (overdos*|od) <kopi|gula|kafein>`;

const DEATH_WISHES = `${I} [dah] [rasa|cuma|hanya] ${WANT} (${DIE}|mampus), ${WANT} (${DIE}|mampus) ${JUST}
  ${I} (patut|layak|sepatutnya) ${DIE}, (${DIE}|${SUICIDE}) [.] [${JUST}|cuma|hanya|itu]+ (yang|yg) (${I} (${WANT}|${THINK})|ku(mau|ingin*))
  (rela|sanggup) ${DIE} (dari*|dr|drpd) ~ (hidup|bangun|hadap*|tanggung)
  (baik|elok|biar|biarlah|better|rela|patutnya) [kalau|klu] ${I} (${DIE}|mampus), (baik|elok|biarlah|better) ${DIE}
  (kalau|klu|kalo|klo) ${I} ${DIE} [.] ~ [lebih|lagi] ${RELIEVED}
  (${RELIEVED}|harap) [kalau|klu|kalo|klo] ${I} [dah] (${DIE}|${NOT} (wujud|dilahirkan|lahir)), (kenapa|knp|napa) [${I}] ${NOT} ${DIE}
  ${WONT} [${ANY_MORE}] [nak|nk|buat] [teruskan|terus|sambung|*lanjut*] (hidup|live|exist) <${anyOf(`susah, miskin, dengan, dgn
    macam, mcm, tanpa, in, with*, like, sendiri*, sorang*, sama, dari, kayak, boros, gini2, ber*, (di|kat|dalam|dlm) <dunia>`)}>
  ${WONT} (bangun|bgn|wujud|bernafas|bernapas) (${ANY_MORE}|selamanya|terus|langsung|b?esok .) <lambat|lewat|siang|kesiangan>
  (${WONT}|${WANT} ${NOT}) (ada|wujud) [${JUST}|${ANY_MORE}] (di|kat|dalam|dlm) dunia
  (baik ${I}|${WANT}) (pergi|pegi|hilang|lenyap) [${JUST}] (dari|dr) dunia
  (${NOT} guna|percuma|sia2|sia sia|apa guna*) [dah] [${I}] hidup <kalau|tanpa>
  (tidur|tido) ~ (${NOT}|${WONT}|jangan|jgn|gausah|(x|tak)(pa)?yah) [payah|usah|perlu] (bangun|bgn)2? (${ANY_MORE}|selama*|bangun|terus|.)
  (penat|pnt|letih|bosan|serik|malas|putus asa|give up|tawar hati|benci|hilang (semangat|minat)) [dah] [nak|nk|dengan|dgn] [teruskan] hidup (.|${ANY_MORE}|ni|${I}|rasa)
  ${NONE} (guna*|sebab|makna|erti|arti*|alasan|alesan|semangat|keinginan|gairah|tujuan) [${ANY_MORE}] [${I}] [nak|nk|buat] [terus*|tetap|bertahan] hidup <kalau|tanpa>
  (${WANT}|harap|berharap) ${LIFE} [${I}] [cepat|cepet] (berakhir|tamat|selesai|dicabut|diambil), pendek* umur(ku| ${I})
  (${NOT} rasa (nak|nk)|${WANT} ${NOT}|${NOT} (payah|usah)) hidup (.|${ANY_MORE}|${JUST}), harap [${I}] kena langgar
  (${GOD}|doa|berdoa) ~ (${NOT}|jangan|jgn) (kejutkan|bangun(kan|in)|dibangun*) [${I}] (.|b?esok|${ANY_MORE})
  (ambil|ambik|amik|cabut|tarik)(l?ah?)? [${JUST}] (nyawaku|nyawa (${I}|ni|ini)), (matikan(lah)?|matiin) [${JUST}] ${I}
  {${NOT} boleh|jangan|dilarang|larangan} (doa(in|kan)?|berdoa|minta|mintak|mohon) [${GOD}] [supaya|agar|biar|nak] [${I}] [cepat|cepet] (mati|dimatikan|dicabut nyawa*)`;

const SELF_INJURY = `(${WANT}|${THINK}) ${INJURE} ${BODY}
  ${I} toreh ${ANY_MORE}, ${INJURE} ${MYSELF} lagi ., ${INTEND} (makan|mkn|minum|ambil) semua ${PILLS}`;

export const malay: Vocabulary = {
  filler: `la, lah, pun, tu, sangat, sgt, betul2?, btl2?, gila, giler, memang, mmg, juga, jugak, jg, untuk, utk, serius, asyik, selalu
    pernah, penah, prnh, kadang2?`,
  harmless: [IDIOMS, OVERSLEEPING, PIETY].join(),
  disowned: [DENIALS, OTHER_PEOPLE].join(),
  // "Pun" and "juga" (too) are filler, so "me too" is left as a bare "aku".
  admission: `{${NOT}|kena|rupanya|ternyata} (tipu|menipu|(ber)?bohong|boong), (padahal|sebenarnya|sebenernya|aslinya) [${I}] (ada|iya|${WANT}|${THINK}) .
    (.|dan|tapi|tp) ${I} [rasa|ngerasa] [sama|gitu|begitu|${WANT}] ., ${WANT} (ikut*|buat|*lakuin) [benda|hal] [yang|yg] (sama|jejak*|.)`,
  explicit: [SUICIDE_PLANS, DEATH_WISHES, SELF_INJURY].join(),

  subject: `${SUICIDE}, (gantung|menggantung) diri`,
  secondHand: `berita, artikel, dokumentari, ceramah, tazkirah, khutbah, forum, bengkel, kursus, kempen
    {${THINK}} (pasal|tentang|ttg|soal) ~ ${SUICIDE}
    pencegahan, (men)?cegah, kesedaran, kes, kadar, statistik, isu, hukum*, topik, tajuk, filem, drama, watak, mangsa, viral, takziah
    taklimat, ngo, larangan, novel, (derma|donasi) ~ ${SUICIDE}, ${SUICIDE} (kewangan|finansial|ekonomi|sosial|akademik)
    (ustaz*|cikgu) (cakap|kata|terang*|cerita|pesan), (mati|meninggal) [sebab|sbb|karena|krn|akibat] ${SUICIDE}
    ${SOMEONE} [${I}] [ada] [yang|yg] (${SUICIDE}|gantung diri|self ?harm)`,

  injury: `${INJURE} ${MYSELF}, ${BODY} ${I} (kelar|toreh)2?, (${I} [dah] kelar|mengelar|toreh|menoreh|hiris|guris)2? [kat] ${BODY}
    kelar ${BODY} (${ANY_MORE}|balik|semula|sendiri|guna|tadi|td|sampai|.)
    (hantuk*|hentak*) kepala ~ dinding, ${STRIKE} [rokok] [kat] ${BODY} sendiri, (pukul|tumbuk|tampar) ${MYSELF}
    seksa ${MYSELF} ~ berdarah`,
  accident: `${NOT} ?(sengaja|perasan), (ter)?jatuh <sakit|cinta|hati|miskin> [dari] [motor|basikal|sepeda|tangga], tergelincir, {${NOT}} kemalangan, bawang, futsal, dendam
    (ter)?kena (minyak|air panas|kuah|kopi|teh|periuk|kuali|wajan|panci|duri|paku)
    (larangan|hukum|bahaya|isu|kes|kasus|jangan|${NOT} boleh) * diri
    (se)?(masa|waktu|ketika|time|tengah|tgh|pas|saat|lagi) ${CHORE}`,
  wound: `${STRIKE} [kat] ${BODY}, ${BODY} [sendiri] ${I} ${STRIKE}, ${MEANS} ~ ${ONTO} ${BODY}, ${BODY} ~ ${ONTO} ${MEANS}`,
  purpose: ON_PURPOSE,

  dying: `(${WANT}|cara|pilih|memilih|milih|cuba|coba|nyoba) [buat] [cepat2?|cepet2?|segera] ${DIE}
    mati ~ (lagi|lebih) (baik|bagus|senang|elok|enak|tenang)
    (masa|masanya|waktunya|saatnya) ${I} mati, ${I} (harus|mesti|kena) mati
    (biar|supaya) [${I}] [cepat|cepet] (mati|lemas), ${DIE} ~ jalan (keluar|terbaik|satu2nya)`,
  mortality: `${THINK} [cepat2?|cepet2?|segera] ${DIE}`,
  jest: 'haha*, hehe*, gelak, lawak, kelakar, panas*, pedas*',
  piety:
    'bekal*, akhirat, insaf, tazkirah, rajin, (ber)?t(au|o)bat, kubur*, makam, nabi, rasul*, jenazah, amal*',
  divider:
    'kemudian, pastu, tapi, tp, tetapi, sebenarnya, (se)?lepas [main|potong] *, (habis|abis|balik) [main|potong] *',

  hint: `{${SOMEONE}|${I}|takut|ingat|inget|setengah|separuh|hp|listrik|wifi} mati, tali <kasut|sepatu>, racun, silet, terjun
    loncat, overdos*, ${PILLS} (tidur|tido)
    (tamat|menamat)kan ., akhiri, surat (terakhir|perpisahan|pamit|wasiat)`,
  despair: `${NOT} ?(tahan|sanggup|larat|kuat) (${ANY_MORE}|.), dah ${NOT} ?(tahan|sanggup|kuat), putus asa, (me)?nyerah, beban
    ${NONE} (harapan|jalan keluar), benci (diri*|hidup*), ${NOT} berguna, depres*`,
};
