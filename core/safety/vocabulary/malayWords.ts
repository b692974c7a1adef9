import { anyOf } from '../phrases';

// Malay and Indonesian writers borrow each other's words, so these parts hold both.
export const I = anyOf(
  'aku, aq, ak, ku, saya, sy, sya, i, gue, gw, gua, hamba, ana, kite',
);
export const MYSELF = anyOf(`diri( ?(sendiri|sndiri|sndri|sndr|${I}|ni|ini))?`);
export const GOD = anyOf('allah, alloh, tuhan, rabbi?');
export const SOMEONE =
  anyOf(`dia, beliau, orang, org, artis, remaja, pelajar, mahasiswa, siswa, murid, pesakit, pasien, budak, lelaki, warga
  (kawan|kwn|member|teman|temen|tmn|sahabat|jiran|tetangga|sepupu|adik|adek|kakak|kakek|nenek|atuk|anak)(ku|nya)?`);

export const NOT = anyOf(
  'tak, x, tidak, tdk, tk, bukan, bkn, ga, gak, gk, g, nggak, ngga, enggak, engga, kagak, ndak',
);
export const NONE = anyOf(
  `takde, xde, tiada, xda, takda, tade, gada, ${NOT} ?(ada|punya)`,
);
export const LONG_TO = anyOf(
  'ingin, inginnya, pengen, pengennya, pingin, pengin, pgn, pngn, pngen, pen, kepengen, kepingin, teringin, (ber)?niat(an)?',
);
export const WANT = anyOf(
  `nak, nk, hendak, mahu, mau, maunya, mo, mok, nok, mw, ${LONG_TO}`,
);
export const WONT = anyOf(
  `${NOT}( dah | lagi | )?(${WANT}|sanggup|larat|kuat|tahan|mampu|berdaya|minat|selera), ta(nak|mau|mo|moh)`,
);
export const THINK =
  anyOf(`(ter|ber|ke|me)?(f|p|m)iki?r(an|in|kan)?, (ter)?fkr, terlintas, terdetik, terbesit, kebayang
  (be)?rencana, (me)?rancang, dorongan, keinginan, bisikan`);
export const TRY = anyOf(
  'cuba, (men)?coba, nyoba, hampir, nyaris, akan, bakal, memutuskan, mutusin, keputusan, nekad, nekat',
);
export const INTEND = anyOf(`${WANT}, ${THINK}, ${TRY}`);
export const JUST = anyOf(
  'je, jer, ja, jak, aje, saja, sahaja, aja, aj, ajalah, jela, jelah, ajah',
);
export const ANY_MORE = anyOf('lagi, lg, lgi, dah, dh');

export const LIFE = anyOf('(hidup|kehidupan|idup|hdp|nyawa)(ku)?');
export const DIE = anyOf('mati, mti, meninggal');
export const SUICIDE = anyOf(
  '(mem|nge)?bu?n(u|o)?h? ?di?ri?(ku)?, bundir, suicide, bunuh (je|aja|saja) diri(ku)?',
);
export const BODY = anyOf(
  `${MYSELF}, (tangan|tgn|lengan|pergelangan|paha|peha|kulit|badan|perut|leher|kepala|kaki)(ku)?`,
);
export const ON_PURPOSE =
  anyOf(`{${NOT}} (sengaja|sngaja|sgaja|sengaje), (biar|supaya|bagi|baru) [rasa] (lega|tenang|puas), pelampiasan
  (sampai|sampe) (lebam|memar)
  (sebab|sbb|karena|krn|bila|kalo|kalau|tiap) (stress|sedih|marah|benci|depres*)`);
export const PILLS = anyOf('ubat*, obat*, pil(nya)?, panadol, para(c|s)etamol');

/** After these, a "not" or a "none" explains the despair rather than denying it. */
export const LACKING = anyOf(
  `duit, uang, kerja*, harapan, semangat, ${SOMEONE}, (alasan|alesan|sebab|kenapa|knp)( ${I})?`,
);
