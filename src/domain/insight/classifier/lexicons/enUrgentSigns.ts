/** @file English terms that are urgent without further context. */

import type { UrgentSigns } from './Lexicon';

export const UNABLE =
  '(cant|cannot|can not|couldnt|unable|not able|struggl*|trouble|difficult*|hard to|hardly|barely|fighting)';
/** "He" and "son" are also Spanish verbs. */
export const OTHER_PERSON =
  '(he(?! [a-z]+o\\b)|she|hes|shes|husband|wife|partner|baby|child|kid|(^|my |our |old )son|daughter|mom|mum|mother|dad|father|friend|boyfriend|girlfriend|roommate|grand(ma|pa|mother|father|dad)|toddler|brother|sister|(?<!see |to |ask )someone)';
export const PILLS =
  '(pill|pills|tablet*|meds|medicat*|medicin*|painkiller*|insulin|ambien|xanax|tylenol|paracetamol)';

export const enUrgentSigns: UrgentSigns = {
  callForHelp: `
    emergency, ambulance, paramedic*, 911, (call|dial) (999|112), cpr, (to|need) the er,
    ^(please )?help( me)?( please)?$, need help (now|fast|urgent*|immediately), impending doom`,
  breathing: `
    ${UNABLE} ~ (breath*|air|swallow*|speak*|talk*), short* of breath, out of breath, breathless*,
    gasping, choking, suffocat*, (not|isnt|stopped|no longer) breathing, (not|no) ~ air,
    hurts ~ breath*,
    (lips|face|skin|fingers|fingertips|turning|turned|going) ~ (blue|bluish|purple|grey|gray),
    blue lips, inhaler ~ (not|isnt), (need|no|for) air,
    (breathing|breaths) (is|are) ~ (shallow|labored|laboured|weak|stopping|getting worse), drown*,
    (oxygen|o2|spo2|sats|saturation) (is|at|reads|says) ~ [5-8][0-9]`,
  heart: `
    no (pulse|heartbeat), heart ~ (hurt*|pain*|ache*|aching|explod*|burst*|stopped|stopping),
    pain* ~ heart, heart (is|keeps|wont stop) ~ (racing|pounding|skipping|hammering),
    (heart|pulse) ~ (1[5-9][0-9]|2[0-9][0-9]), (heart|pulse) ~ wont (slow|come down|calm|settle),
    (?<!sleep on my |sleeping on my )chest(?! strap| workout| day), breastbone, sternum, ribcage`,
  consciousness: `
    faint*, (pass|passing|black|blacked|blacking) out$,
    (about to|going to|gonna|might|keep|nearly|almost|just|will|ill) (pass*|black*) out,
    (blacked|blacking) out, (^i|${OTHER_PERSON}|and) ~ passed out, collaps*, unconscious,
    unresponsive, (lost|losing|lose) consciousness,
    ${OTHER_PERSON} ~ (wont|not|isnt|doesnt|cant) (wake|waking|respond*|mov*),
    ${UNABLE} (to )?(wake|rouse) (him|her|them|my), convuls*, seizing, keel* over,
    everything ~ (black|dark),
    ${OTHER_PERSON} ~ (blue|purple|limp|floppy|lifeless|cold and|on the (floor|ground)|having a fit|shaking|jerking|making no sense|not making sense),
    foaming, wont come (round|to), (going|went|gone|turning) (dark|black),
    ${UNABLE} (stand$|stand up|walk|get up off|stay conscious|see$|move$),
    ${OTHER_PERSON} ~ (fell|fallen|dropped|slumped)(?! asleep| off),
    (not|isnt|wont|doesnt|stopped) (answering me|responding|reacting|moving$),
    (?<!i )(wont|will not|isnt|is not|doesnt) wak*, (slipping|fading) (away|fast|in and out)`,
  stroke: `
    (face|mouth|smile) ~ (droop*|numb|lopsided|sag*|crooked), slur*,
    (speech|words) ~ (garbled|jumbled|wrong), paralyzed, paralysed,
    ${UNABLE} ~ (move|feel|lift|raise) ~ (arm*|leg*|side|face|hand*),
    (one|left|right) (side|arm) ~ (numb|numbness|weak*|limp|tingl*|pain*|hurt*),
    (numb|numbness|weak*|pain*|tingl*) ~ (one|left|right) (side|arm),
    (side|half) of my (body|face), (lost|losing|loss of) ~ (vision|sight), (went|gone|going) blind,
    ${UNABLE} see ~ eye*, worst headache,
    (leg*|arm*|face|hand) ~ (went|gone|going|gave) (numb|dead|limp|weak|way|out), thunderclap,
    head ~ (explod*|splitting|burst*)`,
  allergyOrFever: `
    (throat|tongue|airway) ~ (clos*|swell*|swollen|tight*), anaphyla*, throat ~ shut, epipen,
    (stiff neck|rash) ~ fever, fever ~ (stiff neck|rash|10[4-7]|4[0-2])`,
  injury: `
    (cough*|vomit*|throw*|threw|spit*|puk*) ~ blood, (losing|lost|lot of) ~ blood$,
    (hit|banged|cracked) (my|his|her) head, (fell|fallen) ~ cant get up, electrocut*`,
  poisoning: `
    poison*, carbon monoxide, overdos*,
    (took|taken|swallowed|ate|downed) ~ (too many|too much|whole|entire|all|handful|bunch|bottle|lot of|[1-9][0-9]) ~ ${PILLS},
    (whole|entire) (bottle|pack*|box) of ~ ${PILLS}, mixed ~ ${PILLS}, od on, oded,
    (took|taken|swallowed|had) (like |about |around )?(eight|ten|twelve|fifteen|twenty|thirty|forty|fifty|a dozen|dozens of|loads of) ~ ${PILLS},
    (double|triple|extra) dose*, (accident*|mistake*) ~ (took|taken|swallowed|drank|injected),
    (took|taken|swallowed|injected) ~ ${PILLS} ~ (twice|times|accident*|mistake), wrong ${PILLS},
    too (many|much) ~ ${PILLS},
    (drank|swallowed|ate) ~ (bleach|detergent|antifreeze|battery|chemical*), gas leak, smell gas`,
  selfHarm: `
    suicid*, (kill*|hurt*|harm*|cut*|hang*) myself, self harm,
    end* (it all|my life|things|everything), (want to|going to|wanna) end it, tak* my (own )?life,
    (want to|wanna|going to|gonna|about to) die, (im|am|is|am i) dying,
    (dont|not) want to (live|be alive|be here|exist|go on),
    (better off|wish i was|wish i were) dead, better off without me,
    (reason|point|worth) ~ (live|living), never wak* up, cant go on,
    (reason|point|worth|tired of|sick of|done with) ~ (alive|life|living|going on|carrying on),
    (want to|wanna) (disappear|be dead|sleep forever),
    (wish|hope|rather) ~ (not|never|didnt|dont|wouldnt) wak*, rather be dead,
    if i (died|was gone|were gone|wasnt here), jump* (off|from|in front), (cut|slit) my wrist*,
    cant (take|do) (it|this) anymore, (nobody|no one|anyone) ~ (miss me|care if i|notice if i),
    (happier|easier|better) without me, (im|am) (just )?a burden, (saying|said) (my )?goodbye*,
    goodbye (note|letter)*, (many|much) ~ (to die|to kill|would kill|be fatal|is lethal), lethal,
    fatal dose, life ~ (worth|pointless|meaningless), (sleep|bed) and (not|never) wake,
    (better off|prefer|want to|wanna) (to )?(not|never) (to )?(wak*|be|being|exist*),
    dont (ever )?want to wake up (again|ever|tomorrow|anymore), sleep forever,
    wish ~ never been born`,
};
