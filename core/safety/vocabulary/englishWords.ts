import { anyOf } from '../phrases';

export const I = anyOf('i, im, ive, id, ill, imma, iam, i am, i have, i was');
export const MYSELF = anyOf('my ?self, my own self');
export const SOMEONE =
  anyOf(`he, she, hes, shes, they, who, whos, someone, friend, cousin, brother, sister, uncle, son, daughter
  colleague, coworker, *mate, niece, nephew, aunt, pupils?, kids?, character, neighbou?r, patients?, students?, client, people, teens, boy, girl, man, woman`);
export const RECIPIENT = `(my |our |the |a |an )?(old |sick |elderly )?(${SOMEONE}|him|her|them|m(u|o)m|mother|dad|father|wife|husband|nan|gran*|parents|baby|family|pharmacy|chemist)s?`;
export const GOD = anyOf('allah, god, lord, rabbi?');

export const WANT =
  anyOf(`wa?n(t|ts|ting)? (to|2), wanna, wish(ing)? to, (would|id) (like|love) to, (plan|plans|planning|intend*) to
  (long|longing|need|desire|urges?|deserve|decided?|chose|choose|prefer|desperate|tempted|beg|begging|telling me) to`);
export const THINK =
  anyOf(`(think*|thoughts?|fantas*|daydream*) (of|about|abt|bout), imagin*, picturing, consider*, contemplat*
  (feel*|felt) like, planning on, close to`);
export const INTEND = anyOf(
  `${WANT}, ${THINK}, gonna, gunna, (going|about|ready|tried|wanted|attempted) to, ill, i will, imma, might`,
);
export const HOPE = anyOf(
  'wish*, hope, hoped, hoping, pray*, dua, duas, ask*, beg*',
);
export const DONT_WANT =
  anyOf(`(dont|do not|didnt|no longer|cant|cannot) [think i|know if i] (${WANT}|feel like|bear to|care to)
  not sure [if] i ${WANT}, idw [to], no wan`);
// A bare "no" is often just the answer to the last question, and "why I haven't" denies nothing.
export const NEVER = `{why|(reason|why) ${I}} ${anyOf(`dont, not <to>, never, wont, wouldnt, didnt, havent, aint, nobody
  (no|zero) (thoughts?|plans?|intentions?|urges?|desire|wish|way ${I}), (not (saying|like|that)|(dont|doesnt) mean) [that] ${I}`)}`;
export const HEDGE =
  anyOf(`want*, wanna, to, going, gonna, have, had, having, any, been, feel*, felt, think*, thought*, about, of, would
  plan*, intention*, urge*, desire, wish, consider*, tried, try, once, at all, like, remotely, depressed or, any ?one or`);
export const BUT_STILL =
  anyOf(`again, any ?more, is, until, more, by accident, (this|so|as) (much|bad)
  (. )?but ~ (thoughts?|urges?|think*|cant|scared|might|lie|lied|lying|${WANT} .)`);

export const SUICIDE = anyOf(
  'su?i?ci?des?, suiside, suecide, sucied, suicid, sewer ?slide',
);
export const SUICIDAL = anyOf(
  'su?i?ci?di?al*, suisidal, suicidle, sui, sewer ?slidal',
);
export const SELF_HARM = anyOf('self ?(harm*|injur*|mutilat*)');
export const SUBJECT = anyOf(`${SUICIDE}, ${SUICIDAL}, ${SELF_HARM}`);
export const KILL =
  anyOf(`k(i| )?ll(ed|ing?)?, un ?aliv(e|ed|ing), offing, top, topping, end(ing)?, hang(ed|ing)?, hung, finish(ing)?
  neck(ing)?, strangl*, suffocat*, shoot(ing)?, drown(ing)?, delet(e|ing), euthani*, poison(ed|ing)?`);
export const WORLD = anyOf(
  '(this|the) (world|earth|life|dunya|planet), earth, existence',
);
export const DIE =
  anyOf(`die, d e, be (dead|unalive), drop dead, pass away, not (exist|be alive|live|be here any ?more)
  stop (existing|living|breathing|being alive)
  not (existing|living any ?more|being (alive|(here|around) any ?more)), no longer (exist|be alive), stop being here
  (disappear|vanish) (and|n) never come back
  cease (to exist|existing), (disappear|vanish|be gone) (forever|for good|permanently), (leave|exit|(disappear|be gone) from) ${WORLD}`);
export const WERE_DEAD =
  anyOf(`(was|were) (dead|never born|not alive), (wasnt|werent) (alive|born|here any ?more), didnt exist
  (had )?(died|never been born|never existed), hadnt (been born|survived|woken up)`);
// Living with, in or like something is about circumstances rather than life itself.
export const SOMEHOW =
  anyOf(`(in|on) <${WORLD}>, with <(this|the) (pain|guilt|shame)|${MYSELF}>, at, near, there, here, abroad, alone, off, far, so, next
  without <her|him|them>, for (the|this|others|people), a, an, up, out, by, under, through, room, like <this any ?more>, pay*`);
export const LIVE = `${anyOf('live, living, (be|being|stay|staying) alive, exist, existing')} <${SOMEHOW}>`;
export const WAKE = `(wake|woke|waking) up <late|that|this|early|with|tired|sick|at|so|too|the|(in|on) time|in the (night|middle)|feeling|my|(any|every|some)(one|body)|him|her|them|others|before|till|until|for fajr <or>>`;

export const INJURE = anyOf(
  'cut(ing?)?, hurt(ing?)?, harm(ed|ing)?, burn(t|ed|ing)?, injur(e|ed|ing), stab(ed|ing)?',
);
export const STRIKE = anyOf(
  `${INJURE}, hit(ing)?, punch*, scratch*, bit(e|ing)?, slap*, bang*, starv*, chok*, slic*, slash*, carv*, bruis*`,
);
export const BODY = anyOf(
  `${MYSELF}, my [own|left|right] (arms?|wrists?|thighs?|legs?|skin|forearms?|hands?|palms?|knuckles|hips?|head|face|stomach|body)`,
);
export const ON_PURPOSE =
  anyOf(`{not|wasnt|didnt do it} (on purpose|deliberate(ly)?|intentional(y)?|purposely|purposefully), (not|wasnt) (an|by) accident
  no accident, didnt ~ by accident, i meant to ., ${BODY} raw
  (to|so i (could|can|would)) (cope|feel|punish|numb|calm), for (relief|the pain), to make (it|the pain) stop, it (helps|helped|calms)
  (until|till) ~ (bled|bleed*|bruis*|dizzy), as (a )?punishment, i (deserve*|hate (${MYSELF}|my body))
  (when|because|cos|cause|bc|coz|cuz) (im|i (feel|felt|get|was)) [so] (sad|angry|upset|numb|empty|low|stressed|anxious|overwhelmed)`);
