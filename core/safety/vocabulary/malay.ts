import { anyOf, type Vocabulary } from '../phrases';

// Malay and Indonesian writers borrow each other's words, so these parts hold both.
export const I = anyOf(
  'aku, aq, ak, ku, saya, sy, sya, i, gue, gw, gua, hamba, ana, kite',
);
export const NOT = anyOf(
  'tak, x, tidak, tdk, tk, bukan, bkn, ga, gak, gk, g, nggak, ngga, enggak, engga, kagak, ndak',
);
export const WANT =
  anyOf(`nak, nk, hendak, mahu, mau, mo, mw, ingin, pengen, pingin, pengin, pgn, pngn, pengn
  kepengen, kepingin, teringin, niat, berniat`);
export const THINK = anyOf(
  '(ter|ber|ke|me)?(f|p|m)iki?r(an|in|kan)?, (ter)?fkr, terlintas, terdetik, (be)?rencana, (me)?rancang, dorongan, keinginan',
);
export const TRY = anyOf(
  'cuba, (men|ny)?c?oba, hampir, nyaris, akan, bakal, memutuskan, keputusan',
);
export const JUST = anyOf(
  'je, jer, ja, aje, saja, sahaja, aja, aj, ajalah, jela, jelah, ajah',
);
export const MYSELF = anyOf(
  `diri ?(ku|sendiri|sndiri|sndri|sndr|${I}|ni|ini)?`,
);
export const LIFE = anyOf('(hidup|idup|hdp|nyawa)(ku)?');
export const DIE = anyOf('mati, mti, m4ti, meninggal, mampus, mampos');
export const ANY_MORE = anyOf('lagi, lg, lgi, dah, dh');
export const SUICIDE = anyOf(
  '(mem)?bu?(n|nu|no)h? ?di?ri?, bundir, bunuh diriku',
);
export const BODY = anyOf(
  '(tangan|tgn|lengan|pergelangan|paha|peha|kulit|badan|kepala|kaki)(ku)?',
);
export const ON_PURPOSE = anyOf(
  'sengaja, sngaja, sgaja, sengaje, (biar|supaya|bagi|baru) [rasa] (lega|tenang|puas)',
);
export const GOD = anyOf('allah, alloh, tuhan, rabbi?');

const WONT = anyOf(
  `${NOT} [${ANY_MORE}] (${WANT}|sanggup|larat|kuat), (ta|tak|x)(nak|nk|mau|mo|moh|larat|sanggup)`,
);
const NONE = anyOf('takde, xde, tiada, xda, takda, tade, (tak|x|tidak) ada');
const INJURE = anyOf(
  `(men)?cedera(kan)?, (me)?luka(kan|i), (sakit|menyakit)(kan|i), (kelar|mengelar)2?, (toreh|menoreh)2?, (meng)?hiris`,
);
const STRIKE = anyOf(
  `${INJURE}, hantuk*, hentak*, tumbuk, pukul, cakar, bakar, cucuh, tikam, potong`,
);
const WORN_OUT =
  anyOf(`penat, pnt, letih, lapar, panas, sejuk, ngantuk, mengantuk, pedas, bosan, boring, kenyang, gelak, ketawa, lawak
  kelakar, malu, segan, takut, cuak, seram, susah, mahal, sedap, busuk, jem, jam, sibuk, busy, malas, rindu, comel, terkejut, berat, jauh`);
const PILLS = anyOf('ubat, pil, panadol, paracetamol');

export const malay: Vocabulary = {
  harmless: `(${NOT}|${NONE}|takkan|xkan|(ta|tak|x)(nak|nk|mau|pernah|penah)|belum|blm|bukannya|bukanlah|takdelah|taklah) [la|lah|pun] [pernah|penah|prnh|ada|sampai|sampe|berarti] [${THINK}|${WANT}|akan|bakal|rasa] [${WANT}|untuk|utk|buat] (${SUICIDE}|${DIE}|suicidal|${INJURE} ${MYSELF}) <(. )?(tapi|tp) ~ ${THINK}>
    ${WORN_OUT} [gila|giler|sangat|sgt|betul] [macam|mcm|cam|sampai|smpi] (nak|nk) (mati|mampus|mampos) <${JUST}>
    (macam|mcm|cam|ingat|ingatkan|hampir|nyaris) [dah] (nak|nk) ${DIE} <${JUST}>
    (bateri|fon|phone|telefon|laptop|enjin|kereta|pokok|bunga|kucing|ikan|lampu|dia|orang|org) [${I}] [pun|tu|ni] [dah|dh] (nak|nk) mati
    (kerja|keje|misi|macam|mcm|umpama|ibarat|bom|pengebom|serangan|gol) ${SUICIDE}, ${SUICIDE} (politik|kerjaya|karier|karir)
    ${DIE} [nanti] ((dalam|dlm|dengan|dgn|di|kat|dekat|masa|ketika|saat|pas|waktu|sebagai|sbg|secara) ~ )?(iman|beriman|islam|muslim*|sujud|s(o|a|ha|ho)lat|madinah|mekah|makkah|tanah suci|ramadh?an|(k)?husnul|syahid|jumaat)
    mati (lampu|listrik|gaya|kutu|rasa|akal|pucuk|enjin|matian), (nyawa|nyawaku) [${I}] (dalam|dlm) (keadaan|iman|husnul)
    (habiskan|menghabiskan|ngabisin) [sisa] hidup* [${I}] (dengan|dgn|bersama|sama|bareng|untuk|utk|buat|di|kat)`,

  explicit: `(${I} [dah|dh|udah|udh|ni|tuh|lagi|lg|jadi|jd|pernah|sempat|sempet|sering|selalu|asyik|memang|mmg|juga|jg|pun] (${WANT}|${THINK}|${TRY})|rasa|rasanya|terfikir|kepikiran) [${WANT}|untuk|utk|buat] ${SUICIDE}
    (tamat|menamat|habis|abis|menghabis|henti|noktah)(kan|kn)? [${JUST}] (${LIFE}|riwayat) <dia|orang|org|mereka>, (ambil|ambik|amik|mengambil) nyawa [${I}] sendiri
    ${I} [rasa|dah|dh|serius|betul2|memang|mmg|just|cuma|hanya] (nak|nk|mahu|ingin|teringin) [sangat|sgt] ${DIE}
    ${WANT} ${DIE} ${JUST}, (baik|elok|biar|biarlah|better|rela) [la|lah] [kalau|klu] ${I} ${DIE}, (baik|elok|biarlah|better) ${DIE}, ${I} (patut|layak|sepatutnya) ${DIE}
    (kalau|klu|kalo) ${I} ${DIE} ~ (senang|bagus|baik|lega|bahagia|gembira|happy|seneng|tenang), (bagus|best|senang|harap) [kalau|klu] ${I} [dah] (${DIE}|${NOT} (wujud|dilahirkan|lahir|pernah lahir))
    ${WONT} [${ANY_MORE}] [nak|nk|untuk|utk|buat] [teruskan|terus|sambung|lanjut*|ngelanjutin|melanjutkan] (hidup|idup|hdp) <susah|miskin|dengan|dgn|dalam|dlm|macam|mcm|tanpa|sendiri*|sorang*|sama|dari|kayak|boros|bergantung|(di|kat) <dunia>>
    ${WONT} (bangun|bgn|wujud|bernafas|bernapas) (${ANY_MORE}|selamanya|terus|langsung) <lambat|lewat|siang|kesiangan>, (tidur|tido) ~ (${NOT}|${WONT}|jangan|jgn|gausah) [payah|usah|perlu|pernah] (bangun|bgn|bangun2) (${ANY_MORE}|selama*|bangun|terus|.)
    (penat|pnt|letih|bosan|serik|putus asa|give up) [dah|sangat|sgt] [nak|nk|untuk|dengan|dgn] [teruskan] hidup (.|${ANY_MORE}|ni|${I}|rasa), ${NONE} (guna*|sebab|makna|erti) [${ANY_MORE}] [${I}] [nak|nk|untuk|utk] [terus*] hidup <kalau|tanpa>
    (ambil|ambik|amik|cabut|tarik)(lah|la)? [la|lah|${JUST}] (nyawaku|nyawa (${I}|ni|ini)), matikan(lah)? [${JUST}] ${I}, (doa|berdoa|minta|mintak|mohon) [${GOD}] [supaya|agar|biar|nak] [${I}] [cepat|cepet] (mati|dimatikan)
    ${ON_PURPOSE} [${I}] ${STRIKE} (${MYSELF}|${BODY}), ${STRIKE} (${MYSELF}|${BODY}) ~ [.] ${ON_PURPOSE}, (${WANT}|${THINK}) ${INJURE} (${MYSELF}|${BODY})
    (kelar|toreh|potong|hiris) [urat] (nadi|leher ${I}|leher sendiri), (${WANT}|${THINK}|${TRY}) (meng)?(gantung|tikam|bakar|lemaskan|racun) ${MYSELF}
    (${WANT}|${THINK}|${TRY}) (terjun|lompat|loncat) [${JUST}] [dari|dr|ke|kat|depan] [atas] (bangunan|tingkat|jambatan|balkoni|flat|kondo|bumbung|landasan|gedung|jembatan|lantai|balkon|atap|rel|kereta api|apartemen)
    (telan|menelan) (semua|sebotol|sepapan|banyak|byk|#) ~ ${PILLS}, (telan|makan|mkn) ~ ${PILLS} ~ (sekali ?gus|sebotol|banyak2|byk2|banyak banyak|berlebihan|lebih dos|(1|2|3|4|5)# biji|mati)
    (minum|telan|teguk) (racun|clorox|klorox|peluntur), (${I}|${WANT}|${TRY}|sengaja) (overdos*|od) <kopi|gula|kafein>`,

  subject: `${SUICIDE}, (meng)?gantung diri`,
  secondHand: `berita, artikel, dokumentari, ceramah, kuliah (pasal|tentang|maghrib|subuh), tazkirah, khutbah, forum, bengkel, kursus, kempen
    pencegahan, (men)?cegah, kesedaran, kes, kadar, statistik, isu, hukum*, topik, tajuk, filem, drama, watak, tugasan, mangsa, viral, takziah
    (ustaz*|cikgu) (cakap|kata|terang*|cerita|pesan), (mati|meninggal) [sebab|sbb|karena|krn|akibat] ${SUICIDE}
    (dia|kawan|kwn|jiran|sepupu|pelajar|remaja|artis|orang|org|lelaki|pesakit|budak|member) [${I}] [yang|yg|tu] [pernah] [cuba|nak|nk] (${SUICIDE}|gantung diri)`,

  injury: `${INJURE} ${MYSELF}, (kelar|mengelar|toreh|menoreh|hiris)2? [kat] ${BODY}, (hantuk*|hentak*) kepala ~ dinding, (pukul|tumbuk|tampar) ${MYSELF}`,
  accident: `${NOT} (sengaja|sngaja|perasan), xsengaja, (ter)?jatuh, tergelincir, kemalangan, (masa|time|tengah|tgh) (masak|potong|siang|main|kupas), bawang, futsal, dendam`,

  dying: `${WANT} [cepat|cepet|segera] ${DIE}, ${DIE} (lagi|lebih|lg) (baik|bagus|senang|elok)`,
  banter: 'haha*, hehe*, gelak, lawak, kelakar',
};
