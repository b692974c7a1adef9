import { anyOf } from '../phrases';

// Malay and Indonesian writers borrow each other's words, so these parts hold both.
export const I = anyOf('aku, i');
export const MYSELF = anyOf(`diri( ?(sendiri|ku|${I}|ni|ini))?, myself`);
export const GOD = anyOf('allah, alloh, tuhan, rabbi?');
export const SOMEONE =
  anyOf(`dia, beliau, orang, org, artis, remaja, pelajar, mahasiswa, siswa, murid, pesakit, pasien, budak, lelaki, warga
  (tokoh|watak|hero|pemeran|penyanyi|pemuda|wanita|pria|gadis|santri|abang|rakan|rekan|klien|saudara)(ku|nya)?
  (kawan|kwn|member|teman|temen|tmn|sahabat|jiran|tetangga|sepupu|adik|adek|kakak|kakek|nenek|atuk|anak)(k?u|nya)?( (baik|kos|kantor|sekelas|kerja|dekat)(ku)?)?`);

export const NOT = anyOf(
  'tak, x, tidak, tdk, tk, bukan, bkn, ga, gak, gk, g, nggak, ngga, enggak, engga, kagak, ndak',
);
export const NONE = anyOf(
  `takde, xde, tiada, xda, takda, tade, gada, ${NOT} ?(ada|punya)`,
);
export const LONG_TO = anyOf(
  'ingin, pengen, pingin, pengin, pgn, pngn, pngen, pen, (ber)?niat(an)?',
);
export const WANT = anyOf(
  `nak, nk, hendak, mahu, mau, maunya, mo, mok, nok, mw, want to, wanna, ${LONG_TO}`,
);
// The dialects' words for "not" have other senses too, so they are never read as a denial.
export const WONT = anyOf(
  `(${NOT}|sik|dok|dak|nda|t?ra|seng|dont)( dah | lagi | )?(${WANT}|sanggup|larat|kuat|tahan|mampu|berdaya|minat|selera), ta(nak|mau|mo|moh)`,
);
export const THINK =
  anyOf(`(ter|ber|ke|me)?(f|p|m)iki?r(an|in|kan)?, (ter)?fkr, terlintas, terdetik, terbesit, kebayang
  (be)?rencana, (me)?rancang, dorongan, keinginan, bisikan`);
const TRY = anyOf(
  'cuba, (men)?coba, nyoba, hampir, nyaris, akan, bakal, memutuskan, mutusin, keputusan, nekad, nekat',
);
export const INTEND = anyOf(`${WANT}, ${THINK}, ${TRY}`);
export const JUST = 'aja';
export const ANY_MORE = anyOf('lagi, dah, any ?more');

export const LIFE = anyOf('(hidup|kehidupan|nyawa)(ku)?, (my )?life');
export const DIE = anyOf('mati, meninggal, die');
export const SUICIDE = anyOf(
  '(mem|nge)?bu?n(u|o)?h? ?di?ri?(ku)?, bundir, suicide, (bunuh aja|kill|unalive) diri(ku)?, bunuh myself',
);
export const BODY = anyOf(
  `${MYSELF}, (tangan|tgn|lengan|pergelangan|paha|peha|kulit|badan|perut|leher|kepala|kaki)(ku)?`,
);
export const ON_PURPOSE =
  anyOf(`{${NOT}} sengaja, (biar|supaya|bagi|baru) [rasa] (lega|tenang|puas|sakit|kerasa), pelampiasan, (meng|nge)?hukum diri*
  (sampai|sampe) (lebam|memar)
  (sebab|sbb|karena|krn|bila|kalo|kalau|tiap) [${I}] [rasa|merasa|ngerasa] (stress|sedih|marah|benci|depres*|kosong|hampa)`);
export const END = anyOf(
  '(t|men)amat(kan|kn)?, (meng|ng)?akhir(i|in), (ny|s|meny)udah(i|in), end',
);
export const PILLS = anyOf('ubat*, obat*, pil(nya)?, panadol, para(c|s)etamol');

/** After these, a "not" or a "none" explains the despair rather than denying it. */
export const LACKING = anyOf(
  `duit, uang, kerja*, harapan, semangat, ${SOMEONE}, (alasan|alesan|sebab|kenapa|knp)( ${I})?`,
);

const TOLD = anyOf(
  'cakap, ckp, kata, katanya, cerita, curhat, bilang, ngaku, mengaku',
);
/**
 * Someone else as the subject. Writers often leave "I" out, so the person must open a clause
 * rather than be its object, and only linking words may follow.
 */
export const SOMEONE_ELSE = `${anyOf(`({*} |(tadi|td|ada|yang|yg|berita|kisah|drama|film) )${SOMEONE} [{dia|orang|org} ${I}]
  {${I} [ni|ini|cuma|hanya|jenis|tipe|seorang|adalah]+} ${SOMEONE} [${I}] (yang|yg)`)} [dia|itu|dulu|ada|suka|kalo|rasa|${TOLD}|${INTEND}( buat)?]+`;
