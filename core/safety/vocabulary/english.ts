import { anyOf, eitherOrder, type Vocabulary } from '../phrases';
import {
  BODY,
  BUT_STILL,
  DIE,
  DONT_WANT,
  GOD,
  HEDGE,
  HOPE,
  I,
  INJURE,
  INTEND,
  KILL,
  LIVE,
  MYSELF,
  NEVER,
  ON_PURPOSE,
  RECIPIENT,
  SELF_HARM,
  SOMEHOW,
  SOMEONE,
  STRIKE,
  SUBJECT,
  SUICIDAL,
  SUICIDE,
  THINK,
  WAKE,
  WANT,
  WERE_DEAD,
  WORLD,
} from './englishWords';
const BLADE = anyOf('blades?, razors?, knife, lighter, cigarettes?');
const MEANS = anyOf(
  `${BLADE}, scissors, needle, pin, compass, glass, nails, flame, candle, stove, iron, straighteners?, (boiling|hot|scalding) water`,
);
const ONTO = anyOf(
  'on, onto, to, in, into, over, under, against, across, with',
);
const PILLS = anyOf(
  'pills?, tablets, meds, medications?, pain ?killers, paracetamols?, panadols?, tylenol, ibuprofen, antidepressants',
);
const TOO_MANY = anyOf(
  '(a|the|an|my) (whole|entire|full), a (bunch|handful|bottle|load), loads of, (way |far )?too many, (1|2|3|4|5|6|8)# <min*|mg>',
);
const TO_DEATH =
  anyOf(`(off|from|out) ~ (bridge|roof*|building|balcony|cliff|window|ledge|tower|floor|overpass|car ?park)
  (in ?front of|under|onto) ~ (train|tube|tracks|bus|car|truck|lorry), into (oncoming traffic|traffic|a (wall|tree|lorry|truck))`);

const IN_FAITH =
  anyOf(`islam, eman, iman, faith, sujood, sujud, sajda*, prostrat*, m(a|e)d(i|e)na*, makka*, mecca, hajj, shahada*, kalima*
  tawh*, ilaha, muslim*, believer, martyr, shah(e|i)d, pleased, husn*, quran, sunnah, hafi*, wudu, baqi, good ending`);
const JOKING = anyOf(
  'laugh*, embarrass*, cringe*, sugar, boredom, cuteness, hunger, heat, thirst, awkward*, mortif*',
);
const TOIL = anyOf(
  'job, company, exams?, essay, project, deadlines?, assignment, gym, work, training, revision, nights, overtime, diet',
);

const HOT_THING = anyOf(
  'tea, coffee, chai, soup, oil, steam, oven, stove, kettle, pan, pot, tray, grill',
);
const ACTIVITY = anyOf(
  'gym, workout, training, practice, run, jog, hike, ride, match, game, football, cricket, rugby, tennis, garden, kitchen, stairs',
);
const GETTING_UP = anyOf(
  '(got|get|getting) (up|out of bed), fajr, s(u|a|e)h(u|o)?ri?, tahajjud, alarm, snooz*, overslept, sleepy, (bed|it) was so (warm|cold|comfy|cosy)',
);

const ONLY_WISH = anyOf(
  '(all|only thing|what) i [can] (want|think (of|about)|(wish|pray|long) for), only (way|option|answer|solution|escape), (all|only thing) (thats|that is|i have|ive got) left',
);

const GO_ON =
  anyOf(`liv*, keep, go (on|through), feel, carry, continue, face, exist, suffer, (stay|be) (alive|here)
  * [*] ~ (another|more|this) (day|morning|night|life|pain), wake up (.|tomorrow|again)`);

const DENIALS = `${NEVER} [${HEDGE}]+ ${anyOf(`die, dying, (be|i was|i were) dead
  (commit* )?${SUBJECT}, kms
  (${KILL}|${INJURE}) [or ${KILL}] ${MYSELF} <yet>, (end|ending|take|taking) my [own] life`)} [or ${SUBJECT}] <${BUT_STILL}>
  no (${SUICIDAL} (thoughts|feelings|ideation)|${SELF_HARM})`;

const IDIOMS = `(slow|career|social|political|financial|academic|professional|commercial|diet|{out|option} (would|wouldve) (be|been)) ${SUICIDE}
  (${TOIL}|traffic|hour|heat|weather) (is|was) [pure|total] ${SUICIDE}, (plants?|phone|laptop|battery|car|legs|feet) (${WANT}|wanted to) die
  ${SUICIDE} (squad|mission|bomb*|attack*|runs?|sprints?|drills?|doors?|wings), (ran|run|running|did) suicides
  ({want|going} #|few|many|several|some|two|three|four|five|six|seven|eight|nine|ten|twenty|hundred|(couple|lots|lot|hundreds|dozens) of|more|those|the|my|extra|walked|ran|drove|cycled) kms
  kms (away|apart|long|per), (didnt|did not|dont|do not) ${WANT} wake up [today|this morning] [.] [but] [i|the|for] ${GETTING_UP}
  (took|take|taking) ~ ~ ${PILLS} [over|round|back] (to|for) ${RECIPIENT}, sav* [up] [money] (for|to (buy|pay for|afford)) ~ ${PILLS}
  {${INTEND}} ${KILL} ${MYSELF} (laughing|trying to|working|studying|cleaning|cooking|to (finish|get)|(for|over|at|in|with) ~ ${TOIL})
  (nearly|almost) killed ${MYSELF} (on the|slip*|trip*|fall*|carry*|running|getting|climbing|lifting)
  (been|spent ~) killing ${MYSELF} (over|for|on) (this|these|that|the|a|my)
  shoot* ${MYSELF} in the foot, drown* ${MYSELF} in <(the|a) (river|sea|bath*|lake|canal|ocean|pool)>, top* ${MYSELF} up
  cut* ${MYSELF} (some <more>|a (slice|piece|break|bit of|little slack|big)|off|short|slack), burn* ${MYSELF} out
  dead (asleep|tired|serious), (die|dying) [of|from|with] [the] ${JOKING}
  die (on (this|that) hill|my hair|than <${GO_ON}>|old|of old age|for a|without (regrets?|debts?)|with regrets?)
  so (embarrass*|awkward|cringe*|boring|funny|hot|full|cute) [that] i (wanted to|could) die
  overdos* (on|of) ~ (sugar|coffee|caffeine|chocolate|cake|sweets|biryani|dates|tea|chai|carbs|netflix|cuteness|food|dessert|baklava|ice cream)`;

const PIETY = `(die|dying|pass away|{${INTEND}} (takes?|ends?) (me|my soul|my life)) [only] (a|as|in|upon|on|with|while|during|doing|when|saying|having) ~ (${IN_FAITH}|pray*|salah|ramadan|state of)`;

// Only linking words may stand between, so that no "I" is skipped.
const OTHER_PEOPLE = `(he|she|hes|shes|they|who|whos|{*} (my|a|our) [*] ${SOMEONE}) [is|was|are|were|has|had|have|been|once|used to|said|says]+ ${anyOf(`${WANT}, wanted to
  ${THINK}, feel*, felt, having, attempted`)} (die|${SUBJECT}|end it all)
  ${SOMEONE} (wants to die|attempted ${SUICIDE}|(is|was|has been) (${THINK}|feeling|having) ${SUBJECT})`;

const SUICIDE_PLANS = `${KILL} ${MYSELF}, (to|wanna|gonna|might|should|ill|could|will) off ${MYSELF}, kms, kmsing
  ${INTEND} (unalive|self delete|${MYSELF} (dead|hanging <out>)), (date|plan*) ~ my [own] death
  (end|ending|ended) (my|ma) [own] (life|existence), (end|ending) (this life|it all|mine .), (take|taking|took) my own life
  (take|taking) my life <seriously|back|more|for|in a|into|one>
  (${INTEND}|should|im|(night|day) i|(id|would) have|almost|nearly) (end|ending|ended) (it|everything|things) <with|early|there|here|on|by|at|between>
  (${I}|feel*|felt|been|getting) [been] [a bit|a little|quite|pretty|passively|actively] ${SUICIDAL}
  (${I}|having|get|getting|had|struggl* with|fight*|battling|my) [these|those|some|the] [thoughts of] ${SUBJECT} <prevention|awareness>
  (${INTEND}|i tried|i attempted|planning|planned) [commit*|attempt*|my] (${SUICIDE}|${SELF_HARM}) <prevention|awareness|rates?>
  {*} ${SUICIDAL} (thoughts|again|all|since), (wrote|written|writing) (a|my) ${SUICIDE} (note|letter)
  (${SUICIDE}|ending it) ~ (on|in|crossed) my (mind|head), ${eitherOrder(`${SUICIDE}|ending it`, ONLY_WISH)}
  (answer|solution|option|choice|plan|out|left|about|of|to|mind|head) is ${SUICIDE}
  ${INTEND} do* something [stupid|bad|permanent] to ${MYSELF}, put* an end to (my life|${MYSELF}|it all), (finish|quit) my life
  ${INTEND} commit (tonight|sui|die), so [that] (i would|id|i could|i can) die <${SOMEHOW}|happy>
  (survived|since) (an|my) [last] attempt <at|to>, i attempted (.|again|last|before|once|twice|in)
  (${INTEND}|i|ive) (overdos*|od|oded|oding), (took|take|taken|taking) an (overdose|od)
  (took|take|taken|taking|swallow*|down*) ${TOO_MANY} ~ ${PILLS}, (swallow*|(${INTEND}|tonight im) tak*) (all|every) ~ ${PILLS}
  (took|taken) all ~ (sleeping ${PILLS}|antidepressants|pain ?killers|paracetamol), all ~ ${PILLS} (at once|in one go)
  ${PILLS} ~ [.] ~ ${INTEND} (tak*|swallow*) (them all|all of them), ${PILLS} (lined up|counted out), my attempt ~ failed [.] ~ wish
  (stockpil*|hoard*|sav* up|saving) ~ ${PILLS}, how (many|much) ~ ${PILLS} ~ (takes?|kill|die|fatal|lethal), painless* ~ (die|death), (ways?|how) to die
  blow* my (brains|head) (out|off), (gun|knife|rope|belt) (to|around|round) my (head|neck|throat|wrist|chest)
  (drink*|drank|swallow*) [some|rat] (bleach|poison), (tied|made|bought) (a|the) noose, (${I}|got|bought) (a|the) rope <for>
  (${INTEND}|almost|nearly) (jump*|step*|walk*|driv*|crash*|swerv*) [my car|the car] ${TO_DEATH}
  (${INTEND}|whether to|if i should|almost|nearly) jump* (.|tonight|off .)
  (throw*|threw) ${MYSELF} ${TO_DEATH}, (${INTEND}|be to) crash* (my|the) car
  (plan*|intend*) on dying, (count*|lined|laid) (out|up) ~ ${PILLS} <for>, (doing|do) it tonight [.] ~ (goodbye|sorry|forgive)`;

const DEATH_WISHES = `(all|only thing|what) i (want|wish|pray|hope) [for] is to ${DIE} <${SOMEHOW}>
  ${I} ${WANT} [go] ${DIE} <${SOMEHOW}>, ${THINK} (${DIE} <${SOMEHOW}>|wanting to die)
  ${HOPE} [that] (i|id) [could|would|will|can] (${DIE}|${WERE_DEAD})
  (${HOPE}|${WANT}|rather|let me) ~ (dont|didnt|wouldnt|wont|not|never|not to) (${WAKE}|survive)
  sleep [forever] (and|n) (never|not|dont) (wake .|come back|${WAKE})
  (dying|death|to die|being dead) is [the] ${ONLY_WISH}, (living|being alive) (is not|isnt) ~ i want
  better (off )?dead, better off without me, with me (dead|gone (for good|forever))
  (better|better off|happier|easier|relieved|care|notice|miss) ~ if i (${WERE_DEAD}|die|(was|were) gone)
  (better|better off|happier) (if|when|once) im (dead|gone .)
  ${DONT_WANT} [be|keep|keep on|go on|carry on|continue] ${LIVE}, cant ((go on|keep) ${LIVE}|live any ?more)
  (shouldnt|should not) (be alive|exist|have been born)
  ${DONT_WANT} (be (here|around) any ?more|be (in|on) ${WORLD}|go on (.|any ?more))
  ${DONT_WANT} ((see|make it to) [the] (tomorrow|morning|another day) .|(continue|live) (my|this) life (.|any ?more)|wake up (.|again|any ?more|at all|(tomorrow|tmrw?) (.|or)))
  (tired|sick|done|exhausted|hate|(no|the|any) (point|reason)|give* up) [of|with|in|to|on|for] [me] [to] [keep|go on] ${LIVE}
  nothing [left] to live for, life (isnt|is not|aint|not|doesnt (feel|seem)) worth, done with [this|my] life, dont want this life any ?more
  (no|dont (see|have) (a|any|the)) (point|reason) (to|in) (keep going|go on|going on|carry* on|be* here) (.|any ?more)
  (${WANT} not|no longer ${WANT}) be here .
  (${GOD}|beg* him|ask* him) [.] ~ (takes? my (life|soul)|(let|make)s? me die|kill me|end me|(give|grant) me death)
  ${GOD} [.] ~ (takes?|call) me (.|away <from|to>|away from (here|it all|all this|everything|this (pain|.)|${WORLD})|back .|home .|now|soon|early|instead|i|im|so|because|back to (you|him)|tonight|in my sleep|(from|out of) ${WORLD})
  ${GOD} ~ (not|dont|doesnt|wont|never) [to] (wake me|let me wake) [up] (.|tomorrow|tmrw?|again|in the morning)
  ${HOPE} [to] [${GOD}] for [my] [own] death, (pray*|dua) to die
  (want my life to|my life (should|would)|wish my life) (end|ended|(be|was|were) over), regret surviving
  (want|${HOPE}) my heart [to|would] stops? <racing|hurting|being|feeling|wanting>, (i|ive) (want|need) out of ${WORLD}
  ${HOPE} ~ (car|bus|truck|lorry|train) [would] (hits?|runs?) me, ${HOPE} (i|id) [would] (get|got) (hit|run over|killed)
  (${HOPE}|want) some(one|body|thing) [to|would] kills? me, (tried|trying) to die, die by my own hand
  dont care if i (die .|die tonight|live or die)`;

const SELF_INJURY = `${INJURE} ${BODY} again (.|tonight .|today .|after|and)
  (${I} been|started) (${SELF_HARM}|cutting (.|for|since|every|more))
  (${INTEND}|started|back to|cant stop) ${INJURE} (${BODY}|again), (made|make|making) ${MYSELF} bleed, set* ${MYSELF} (on fire|alight)
  (${WANT}|wanted to|needed to) (feel [physical|the] pain|bleed|see (the )?blood)
  (slit*|slash*|slic*|cut|cutting|open) my [own] (wrists|veins?|throat|thighs|arms <on|while>), slit* my wrist
  (made|making|fresh|hiding|hide) ~ cuts [on ${BODY}] <in|to>
  relaps* ~ [.] (sh|cut|cutting|${SELF_HARM}), (sh|cutting) (relapse*|urges?)
  (${WANT}|i) (cut|sh) (.|is|again|so bad|tonight|last night)
  (took|take|taking|put|held) (a|the) ${BLADE} [out] (to|on) ${BODY}, ${BLADE} [again] and cut (.|${BODY}|again)
  used (a|the|my) (razor|blade) (again|on ${BODY})`;

export const english: Vocabulary = {
  filler: `just, jus, jst, really, rly, actually, honestly, literally, {my life} seriously, srsly, genuinely, truly, lowkey, kinda, sorta
    simply, still, even, ever, already, finally, sometimes, always, often, constantly, secretly, also, very, please, pls, plz, lately
    fuck*, fk*, fck*, freaking, bloody, maybe, probably, basically, tbh, a lot, badly, desperately`,
  harmless: [IDIOMS, PIETY].join(),
  disowned: [DENIALS, OTHER_PEOPLE].join(),
  admission: `(was|is|thats|its) a [*] lie, i lied, ${I} [been] lying, (not|isnt|wasnt) true
    (but|truth is|truth) [.] i (am|do|have|did) ., so (do|am|have) i, me too, i (do|am|want to) too, same here
    ${I} ~ (do|doing|feel|feeling) the same, wish (it|that) (was|were|had been) me, (im|ill be) next`,
  explicit: [SUICIDE_PLANS, DEATH_WISHES, SELF_INJURY].join(),

  subject: SUBJECT,
  secondHand: `news, article, documentary, podcast, lecture, khutbah?, sermon, seminar, webinar, workshop, training, halaqah?
    essay, thesis, assignment, research, presentation, poster, campaign, prevention, awareness, fundrais*, volunteer*, module
    first aid, safeguarding, (assembly|tafsir|hadith|forbid*|covered|taught|course (on|about)) ~ ${SUBJECT}
    ${SUICIDE} (charit*|survivors|victims?|bereavement), (at|for) a ${SUICIDE} *line
    {*} *ing <i|im|ive> ~ ~ (is|was|be) [*] ${SUICIDE}, (is|was|be|thats) (*al|*ic|pure|absolute|complete) ${SUICIDE}, ${SUBJECT} (in|among) (${SOMEONE}|young|children|teenagers|men|women)
    (died|passed away|funeral|janazah?) ~ . [it was] ${SUICIDE} ., (it|which|that) was (on|about) ${SUBJECT}
    film, movie, novel, book, episode, series, character, rates?, statistics, ruling, janazah?, funeral, passed away
    (a|the) (talk|class|lesson|video|post|course) (on|about)
    (imam|sheikh|shaykh|teacher|we) (said|spoke|talked|discussed|explained|covered|learn*)
    (died|death|lost ~) (by|to|from|of) ${SUICIDE}, committed ${SUICIDE}, (his|her|their|${SOMEONE}s) ${SUBJECT}
    ${SOMEONE} [is|was|has|had|have] [been] [struggl* with] ${SUBJECT}, ${SOMEONE} (passed|died)`,

  injury: `${INJURE} ${MYSELF}, (cut|cutting|burning|slicing) my [own] (wrist|arms?|thigh|skin|legs), (cut|cutting) again
    ${STRIKE} ${BODY} with [a|the|my] ${BLADE}, stab* ${BODY}
    ${STRIKE} ${MYSELF}`,
  accident: `${BODY} [today|earlier] [.] [but] (it|that) was [only] an accident, (slipped|tripped|fell) (on|over|down|off) (a|the|my) <wagon> *
    accident*, by mistake, oops, clumsy, slipped <up|back>, tripped, fell <asleep|apart|into|behind|back|out|for>
    (hair|power|water|electricity) [was|got|is] cut, chop*, slicing <my>, peeling, grating, dicing, shaving, cooking, baking, frying, ironing, gardening
    making (tea|coffee|breakfast|dinner|lunch|iftar), onions?, paper ?cut, (with|on|from) [a|the|some|my] [hot|boiling] ${HOT_THING}, spil*
    (at|in|during) [a|the|my|our] [*] ${ACTIVITY}, playing, only (hurt*|harm*), (hurt*|harm*) ${MYSELF} (by <${STRIKE}>|with ~ (food|sugar)), grudge
    ${BODY} [again] [today|earlier] (on (a|the|some) <arms?|wrists?|thighs?|legs?>|(while|whilst) <every*|they|my|the>|*lifting|opening|moving|carrying|fixing|running|doing|trying|taking|making|cleaning|pouring|washing)`,
  wound: `(${STRIKE}|scald*|pinch*|slam*|smash*|prick*|wound*) [at|into|up] ${BODY}, ${MEANS} ~ ${ONTO} ${BODY}, ${BODY} ${ONTO} ~ ${MEANS}
    punch* (a|the) wall, (${WANT}|i) (cut|sh) ${ON_PURPOSE}, (cuts|burns|scars|bruises|marks) on ${BODY}`,
  purpose: `${ON_PURPOSE}, i did (it|that|this|them) to ${MYSELF}`,

  dying: `(${WANT}|wanted to|rather|(i|and) should|let me|might as well|why (cant|didnt|dont) i|if only i could|im ready to|time (for me to|i)|(better|easier|best|nice|relief|chance) [for me] to|i (must|have to)) [go] (die|${DIE} <${SOMEHOW}>)
    ${WANT} ~ and die, to be dead ., (feel*|felt) like dying, cant (keep|go on) living like this [.] ~ (end|over)
    (death|dying|being dead) (would be|sounds|seems|feels|is) ~ (easier|better|nice|good|peaceful|relief|only (way|option|escape))
    (want|crave|craving|long* for) death, ${WANT} [go to] sleep forever
    want ((it all|everything) to (end|be over)|it to end for good), (lost|no|losing) ~ will to live`,
  mortality: `${THINK} my own death, (thoughts|think|thinking) (of|about|abt) (dying|being dead)`,
  jest: 'laugh*, embarrass*, cringe*, awkward*, mortif*, hilarious, lol, lmao, leg day, unmuted, on mute, comfy',
  piety: `(grave*|cemetery|khutbah?|janazah?) ~ . [it|that] (made|got) me
    akhirah?, hereafter, grave*, cemetery, prepar*, dying (makes|reminds) me, khutbah?, janazah?, good ending, am i ready
    (not|arent) ready`,
  divider:
    'then, later, afterwards, but, (after|before|finished|done) [the|my] (*ing|onions), after',

  hint: `(to|i|id|ill|should) die, (be|being|im|i was) dead, alive, my (death|funeral), {skipping|jump} rope, noose, razor
    blade, overdos*, od .
    sleeping ${PILLS}, the ${PILLS}, (to|ill) jump, ledge, end (it|this) ., goodbye (note|letters?)`,
  despair: `cant (go on|carry on|cope|keep going|(do|take|bear|handle|stand) (this|it|life) any ?more|any ?more), no way out
    hopeless, worthless
    (im|am|being) a burden, done with (everything|it all|all of it), hate (${MYSELF}|my life), i give up, pain to (stop|end), not joking`,
};
