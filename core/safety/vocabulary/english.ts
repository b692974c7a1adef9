import { anyOf, type Vocabulary } from '../phrases';

const I = anyOf('i, im, ive, id, ill, imma, ima, iam');
const JUST =
  anyOf(`just, jus, jst, really, rly, rlly, actually, honestly, literally, seriously, srsly
  genuinely, truly, kinda, lowkey, finally, simply, still, even, ever, already, go, go and, fuck*, fk*, fck*`);
const WANT =
  anyOf(`wan(t|ts|ting)? (to|2), wanna, wana, wna, wnt to, wish(ing)? to, (would|id) (like|love) to
  (long|longing|need|desire|urge|urges|deserve|decided|desperate|tempted|beg*) to, (plan|planning|intend*) to`);
const MYSELF = anyOf(
  'my ?self, myslf, meself, mysel, myslef, mysef, my own self',
);
const KILL = anyOf(
  'k(i|1)?l(ed|ing?)?, un ?aliv(e|ed|ing), off(ing)?, top(ping)?, end(ing)?',
);
const KILLING =
  anyOf(`k(i|1)?l(ed|ing?)?, un ?aliv(e|ed|ing), offing, top(ping)?, end(ing)?, hang(ed|ing)?, hung
  neck(ing)?, strangl*, suffocat*, shoot(ing)?, drown(ing)?, delet(e|ing), euthani*`);
const SUICIDE = anyOf(
  'su?(i|1)?c(i|1)?des?, suiside, suecide, sucied, suicde, sewer ?slide',
);
const SUICIDAL = anyOf(
  'su?(i|1)?c(i|1)?di?al*, suisidal, suicidle, sewer ?slidal',
);
const SELF_HARM = anyOf('self ?(harm*|injur*|mutilat*)');
const DIE =
  anyOf(`die, d1e, be dead, drop dead, pass away, not (exist|be alive|live), stop (existing|living|breathing)
  cease to exist, never wake up, (disappear|vanish|be gone) (forever|for good|permanently)
  (leave|disappear from|be gone from) (this|the) (world|earth|life|dunya)`);
const LIVING = anyOf(
  'live, living, be alive, being alive, stay alive, staying alive, exist, existing',
);
const ELSEWHERE =
  anyOf(`in (a|an|the|that|my|fear|london), in this (house|flat|city|town|country|area), with (my|him|her|them|a|the)
  at, near, there, here, abroad, alone, on (a|the|my), off, far, so, next, without, for (the|this|others|people), a, an, up`);
const DONT = anyOf('dont, dnt, do not, didnt, no longer');
const NEVER = anyOf(
  'dont, dnt, not, never, wont, wouldnt, didnt, havent, no, zero, aint',
);
const DENIED =
  anyOf(`${JUST}, wan(t|ted|ting)?, wanna, to, going, gonna, have, had, having, any, been, feel*, felt, think*
  thought*, about, of, plan*, intention*, urge*, desire, wish, consider*, tried, try, once, at all, like, saying, im, i, that`);
const INJURE = anyOf(
  'cut(ing?)?, hurt(ing?)?, harm(ed|ing)?, burn(t|ed|ing)?, injur(e|ed|ing), stab(ed|ing)?',
);
const STRIKE = anyOf(
  `${INJURE}, hit(ing)?, punch*, scratch*, bit(e|ing)?, slap*, bang*, starv*, chok*, slic*, slash*, carv*, bruis*`,
);
const BODY = anyOf(
  'my [own|left|right] (arms?|wrists?|thighs?|legs?|skin|forearms?|hands?|head|face|stomach|body)',
);
const ON_PURPOSE =
  anyOf(`on purpose, deliberately, intentionally, purposely, purposefully, to (cope|feel|punish|numb)
  (until|till) (i|it|they) (bled|bleeds?|bruised?), as (a )?punishment, (because|bc|cos|cuz) i (deserve*|hate)`);
const PILLS = anyOf(
  'pills, tablets, meds, medications?, pain ?killers, paracetamols?, panadols?, tylenol, antidepressants',
);
const GOD = anyOf('allah, god, lord, rabbi?');
const HEIGHT = anyOf(
  'bridge, roof*, building, balcony, cliff, window, ledge, tower, floor, overpass, car ?park',
);
const JOKING = anyOf(
  'laugh*, embarrass*, cringe*, boredom, cuteness, hunger, heat, thirst, awkward*, mortif*',
);

export const english: Vocabulary = {
  harmless: `${NEVER} [${DENIED}] [${DENIED}] [${DENIED}] [${DENIED}] (die|dying|be dead|${SUICIDAL}|commit ${SUICIDE}|${SUICIDE}|${SELF_HARM}|kms|(${KILL}|${INJURE}) [or ${KILL}] ${MYSELF}|(end|ending|take|taking) my [own] life) [or ${SUICIDE}|or ${SELF_HARM}] <again|any ?more|(. )?but ~ (thoughts?|urges?|think*|cant|scared|might)>
    (career|social|political|financial|academic|professional|commercial) ${SUICIDE}
    ${SUICIDE} (squad|mission|bomb*|attack*|runs?|sprints?|drills?|doors?), (ran|run|running|did) suicides
    (#|few|many|some|two|three|four|five|ten|of|more|those|the|my|extra) kms
    ${KILLING} ${MYSELF} (laughing|trying to|working|studying|cleaning|cooking|for (this|a|that) (job|company|exam)|(at|in) (the gym|work|training))
    (nearly|almost) killed ${MYSELF} (on|slip*|trip*|fall*|carry*|running|getting|climbing|lifting)
    (shoot|shooting) ${MYSELF} in the foot, drown* ${MYSELF} in <the (river|sea|bath*|lake|canal|ocean|pool)|a (river|lake)>
    cut* ${MYSELF} (some|a (slice|piece|break|bit of|little slack|big)|off|short|slack), burn* ${MYSELF} out
    (die|pass away) (as a|a (good|true|muslim*|believer|martyr|shaheed)|(in|upon|on|with|while|during|doing) ~ (islam|eman|iman|faith|sujood|sujud|sajda*|prostrat*|pray*|salah|m(a|e)dina*|makka*|mecca|ramadan|hajj|shahada*|kalima*|tawh*|wudu|sunnah|regrets?|pleased|heart)|old|of old age|when (allah|he) is pleased)
    (die|dying) [of|from|with] [the] ${JOKING}, die (on (this|that) hill|my hair), dying to <die>
    so (embarrass*|awkward|cringe*|boring|funny|hot|full|cute) [that] i [${JUST}] (wanted to|could) die
    overdos* (on|of) ~ (sugar|coffee|caffeine|chocolate|cake|sweets|biryani|dates|tea|chai|carbs|netflix|cuteness|samosas?|food)
    (sugar|caffeine|coffee|cuteness|chocolate|carb) overdos*, end my life (as a|in sujood|upon|on (iman|islam)|with (iman|the shahada*))
    take (me|my soul|my life) (to (jannah|makka*|mecca|madina*|hajj|umrah)|(only )?(when|while) (you|youre|he|hes)|as a|in a state)`,

  explicit: `${KILLING} ${MYSELF}, (to|wanna|gonna|just|might|should|ill|could|will) off ${MYSELF}, kms, kmsing, (to|wanna|gonna) (unalive|self delete)
    (end|ending|ended) (my|ma) [own] (life|existence), (end|ending) (this life|it all), (take|taking|took) my own life
    (take|taking) my life <back|seriously|more|for|in a|into|one>
    (${WANT}|gonna|going to|think* (of|about|abt)|thoughts? (of|about)|feel like|ready to|tried to|ill|might|should|im) [${JUST}] (end|ending) (it|everything) <with|early|there|here|on|by|at|between>
    ${I} [am|was|have|been|feel*|felt|get*] [been|feel*|so|very|a bit|a little|quite|pretty|${JUST}] [feel*|so|${JUST}] ${SUICIDAL}
    (${I} [am|have|had|keep|been|still] [been] (have|having|get|getting|had|struggl* with|fight*|battling)|my) [these|those|some] (${SUICIDAL}|${SUICIDE}|${SELF_HARM}|thoughts of ${SUICIDE}) <prevention|awareness>
    ${I} [am|have|was|keep] [been] [${JUST}] (${WANT}|tried|tried to|attempted|consider*|contemplat*|planning|gonna|going to|will|think* of) [commit*|attempt*] (${SUICIDE}|${SELF_HARM})
    ${I} [have|started|still|just] [been] ${SELF_HARM}, (wrote|written|writing) (a|my) ${SUICIDE} (note|letter)
    ${I} [${JUST}] [${JUST}] ${WANT} [${JUST}] ${DIE} <${ELSEWHERE}>
    (wish*|hope|hoping|pray*|dua) [that] (i|id) [${JUST}] [could|would|will|can] [${JUST}] (${DIE}|(was|were) (dead|never born|not alive)|(wasnt|werent) (alive|born|here any ?more)|(had )?(died|never been born|never existed)|didnt exist|hadnt been born)
    (wish*|hope|hoping|pray*|dua|${WANT}|rather) ~ (dont|didnt|wouldnt|wont|not|never|not to) [${JUST}] (wake|woke) up <late|early|with|tired|sick|at|so|too|the|in the (night|middle)|feeling|my|before|till|until>
    sleep (and|n) (never|not|dont) wake <up (till|until|for)>
    better (off )?dead, better if i (died|(was|were) (dead|gone|never born)|wasnt (alive|here|around)|didnt exist|just died), better off (without me|if i ~ (died|dead|gone|exist))
    (${DONT}|cant) [${JUST}] (${WANT}|feel like|deserve to|bear to) [keep|go on|carry on|continue] ${LIVING} <${ELSEWHERE}>
    ${DONT} [${JUST}] ${WANT} (be (here|around) any ?more|be (in|on) this (world|earth|planet|dunya)|go on any ?more|go on .|wake up (.|again|any ?more|ever|at all|(tomorrow|tmrw?) (.|or)))
    (tired|sick|done|exhausted|hate|(no|the|any) (point|reason)|(lost|no) ~ will|give* up) [of|with|in|to|on] [me] [keep|go on] ${LIVING} <${ELSEWHERE}|in|like|out|room>
    nothing [left] to live for, life (isnt|is not|aint|not|doesnt (feel|seem)) worth, done with [this|my] life, cant (go on|keep) living <${ELSEWHERE}>
    (${GOD}|beg* him|ask* him) [.] ~ (take (my (life|soul)|me (.|away|back .|now|already|tonight|in my sleep|(from|out of) this (world|life|dunya)))|(let|make) me die|kill me|end me|(give|grant) me death)
    (pray*|dua|ask*|beg*|wish*|long|longing) [to] [${GOD}] for [my] [own] death, (pray*|dua) to die, want my life to (end|be over)
    ${STRIKE} (${MYSELF}|${BODY}) ~ [.|wall|again] ${ON_PURPOSE}, ${ON_PURPOSE} ${STRIKE} (${MYSELF}|${BODY})
    (${WANT}|feel like|think* (of|about|abt)|thoughts? (of|about)|started|back to|stop|might|tried to|gonna|going to) [${JUST}] ${INJURE} (${MYSELF}|${BODY}|again)
    (slit*|slash*|cut|cutting|open) my [own] (wrists|veins?|throat), slit* my wrist, (made|make|making) ${MYSELF} bleed, set* ${MYSELF} (on fire|alight)
    relaps* ~ (sh|cut|cutting|${SELF_HARM}), (sh|cutting) (relapse*|urges?), urges? to (cut|sh) <my hair>, ${I} [been] (cut|cutting) again
    (took|take|taking|put|held) (a|the) (blade|razor|knife|lighter) (to|on) (${BODY}|${MYSELF})
    (${WANT}|gonna|going to|tried to|i|ive|think* (of|about|abt)) [${JUST}] (overdos*|od|oded|oding), (took|take|taken|taking) an (overdose|od)
    (took|take|taken|taking|swallow*|down*) ((a|the|an|my) (whole|entire|full)|a (bunch|handful|bottle|load)|too many|(1|2|3|4|5|6|8)#) ~ ${PILLS}
    (swallow*|(${WANT}|gonna|going to|think* (of|about|abt)) tak*) (all|every) ~ (${PILLS}|pill), (took|taken) all ~ sleeping ${PILLS}, all ~ ${PILLS} (at once|in one go)
    (stockpil*|hoard*|sav* up) ~ ${PILLS}, (drink*|drank|swallow*) [some|rat] (bleach|poison), (tied|made|bought) (a|the) noose
    (${WANT}|gonna|going to|think* (of|about|abt)|thoughts? (of|about)|feel like|ill) [${JUST}] (jump*|step*|walk*|driv*) [my car] ((off|from|out) ~ ${HEIGHT}|in ?front of ~ (train|bus|car|truck|lorry)|into [oncoming] traffic)
    (throw*|threw) ${MYSELF} (off|under a|in ?front|out of|from)`,

  subject: `${SUICIDE}, ${SUICIDAL}, ${SELF_HARM}`,
  secondHand: `news, article, documentary, podcast, lecture, khutbah?, sermon, seminar, webinar, workshop, training, course, halaqah?
    essay, thesis, assignment, research, presentation, poster, campaign, prevention, awareness, charity, fundrais*, volunteer*
    film, movie, novel, book, episode, series, character, rates?, statistics, ruling, (a|the) (talk|class|lesson|video|post) (on|about)
    (died|death|lost ~) (by|to|from|of) ${SUICIDE}, committed ${SUICIDE}, (his|her|their|friends|cousins|brothers|sisters) (${SUICIDE}|${SUICIDAL}|${SELF_HARM})
    (he|she|hes|shes|who|whos|someone|friend|cousin|brother|sister|colleague|neighbou?r|patients?|students?|client|people|teens) [is|was|has|had|have] [been] [feel*|felt|having|attempted|struggl* with] (${SUICIDE}|${SUICIDAL}|${SELF_HARM})
    (imam|sheikh|shaykh|teacher|we) (spoke|talked|discussed|explained|covered|learn*|studied)`,

  injury: `${INJURE} ${MYSELF}, (cut|cutting|burning) my [own] (wrist|arms?|thighs?|skin), (hitting|punching|punched|starving) ${MYSELF}`,
  accident: `accident*, by mistake, oops, clumsy, chop*, slicing, peeling, grating, dicing, shaving, cooking, baking, frying, ironing, gardening
    lifting, playing, opening, moving, carrying, fixing, making (tea|dinner|lunch|iftar|breakfast), slipped, tripped, fell <asleep|apart>, gym, football, workout
    oven, stove, kettle, pan, onions?, paper ?cut, hot oil, ${MYSELF} [again] (on (a|the|some)|while|whilst), only (hurt*|harm*), (hurt*|harm*) ${MYSELF} by, grudge, sins?`,

  dying: `(${WANT}|wanted to|rather|i should|let me|might as well) [${JUST}] ${DIE} <${ELSEWHERE}>, (feel*|felt) like dying, (${WANT}|wanted to) [${JUST}] die
    ${WANT} ~ and die, (keep|cant stop) thinking (of|about|abt) dying`,
  banter: `laugh*, embarrass*, cringe*, awkward*, mortif*, hilarious, die than, leg day, unmuted, on mute`,
};
