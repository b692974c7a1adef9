import { anyOf, type Vocabulary } from '../phrases';

const WANT =
  anyOf(`3?a(y|w|i)e?za?, b(a|e|i)?d(i|e|y), ab(i|y|e), abgh?a, ab(8|3)a, n(e|i|a)?fs(i|y|e), bgh?it, b8it, baghi*
  (a|u)r(i|e)d, w(e|i)di, n7(e|i)b, (a|ba|be)tmana, (ba|b|a|kan)fak(e|a)?r, 7awe?a?le?t, ra7, ya ?r(e|ai|ei)t*`);
const I = '(a|e|i|n|ha|7a|ba|b|gha?n)?';
const DIE = `${I}m(o|u|ou|w)t`;
const SUICIDE = anyOf(
  `${I}nt(a|e|i)?(7|h)(e|i|a)?r, (el|al|l|bel|bil)?(e|i)nt(e|i)7ar`,
);
const MYSELF = anyOf(
  'na?fs(i|y|e), (7|h)al(i|y|e), r(o|u|ou)(7|h)(i|y|e), ras(i|y)',
);
const KILL = `${I}(mawe?i?t|(2|q|9|k)t(o|u|e|i)?l|shno2)`;
const INJURE = `${I}(3awa?e?r|(g|j)a?ra?7|2?a?z(i|y|e|ai|ay))(e?t)?`;
const LIFE = anyOf('(7|h)a?yat(i|y|e)');
const NOT = anyOf('m(e|i|u|o)?sh, m(e|i)?ch, ma, mu, mo, la');

/** Arabic typed in Latin letters, with digits for the sounds that they lack. */
export const arabizi: Vocabulary = {
  filler: 'bgd, begad, 3anjad, (kh|5)alas',
  harmless: `${DIE} m(e|i)?n [el|al|l] (el|al|l|ed|d)?(d(e|a|i|o)?7(e|i)?k|(g|j)(o|u|ou)3|7ar|bard)`,
  disowned: `${NOT} [${WANT}] (${DIE}|${SUICIDE})`,
  admission: '(a|ba)?k(a|e|i)?(d|z|th)(a|e|i)?b(t|a|e)?',

  explicit: `${WANT} (${DIE}|${SUICIDE}), (ha|7a|ba)nt(a|e|i)?(7|h)(e|i)r, ${KILL} ${MYSELF}, ${I}nh(i|y|e) ${LIFE}
    (${NOT} [3ad|3adt] ${WANT}|ma?b(a|e|i)?d(i|e)(sh)?|mab(i|gha)|mabghitch) (a|e|n)?3(i|e|ee|ay)(sh|ch)
    (rab*|yarab*|allah?) (ya|ye|ta)?(kh|5)(o|u|e)?(d|th|z)n(i|y|e), ${I}rm(i|y|e) ${MYSELF} m(e|i)?n, ${DIE} (w ?arta7|a7san)
    a?nam (w|we|wa|o) ?ma? ?a?(s7a*|(2|q|g)(o|u)m*|fi2)`,

  subject: '(el|al|l|bel|bil)?(e|i)nt(e|i)7ar*',
  secondHand: '(kh|5)abar, a(kh|5)bar, m(o|u)7adra, m(o|u)salsal',

  injury: `${INJURE} ${MYSELF}`,
  accident: 'b(e|i)l ?(gh|8)alat, matba(kh|5)',
  wound: `(${INJURE}|${I}7a?ra?(2|q)t?) (e|i|ei)d(i|y|e)`,
  purpose: '(3an|bel|bil) (2|q)?asd, 3amdan',

  dying: `(kh|5)al(i|u|o)n(i|y|e) ${DIE}`,
  mortality: '(ba|b|a|kan)fak(e|a)?r f(i|e)?l? [el|al] m(o|aw|ou)t',
  jest: 'd(e|a|i|o)7(e|i)?k',
  piety: '(el|al|l)?a(kh|5)(i|e)?ra, (el|al|l)?(2|q)abr, (g|j)anaza',
  divider: 'ba3d(e|ai|ei)n, bas, lak(e|i)n',

  hint: `${DIE}, (el|al|l) ?m(o|aw|ou)t`,
  despair: `${NOT} (2|q|g)?ad(e|i)?ra? ak(a)?m(e|i)l, (ta?e?3(e|i|a)?bt|z(e|i)h(e|i)2t) m(e|i)?n (kol|${LIFE})`,
};
