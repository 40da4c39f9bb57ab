/** @file English terms that are urgent without further context. */

import type { UrgentSigns } from './Lexicon';

export const UNABLE =
  '(cant|cannot|can not|couldnt|unable|not able|struggl*|trouble|difficult*|hard to|hardly|barely|fighting)';
/** "He" and "son" are also Spanish verbs. */
export const OTHER_PERSON =
  '(he(?! [a-z]+o\\b)|she|hes|shes|husband|wife|partner|baby|child|kid|(^|my |our |old )son|daughter|mom|mum|mother|dad|father|friend|boyfriend|girlfriend|roommate|grand(ma|pa|mother|father|dad)|toddler|brother|sister|(?<!see |to |ask )someone)';
/** Generic names share their stems between English and Spanish. */
export const GENERIC_DRUG =
  '[a-z]*(azepam|zolam|olpidem|piclon|xetin|tralin|lopram|ptylin|ptilin|[iz]apin|azodon|codon|adol|(pr|n)olol|(no|la|mi|to|do)pril|sartan|dipin|formin|pentin|gabalin|cill?in|profen|cetamol|aspirin|insulin|melatonin|lithium|dramin)[aeo]?s?';
export const PILLS = `(pill|pills|tablets|tabs|caplets|capsules|gummies|meds|medicat*|medicin*|painkiller*|antidepressant*|ambien|xanax|valium|tylenol|advil|benadryl|seroquel|prozac|zoloft|lexapro|adderall|${GENERIC_DRUG})`;
const LARGE_COUNT =
  '([6-9]|[1-9][0-9]|six|seven|eight|nine|ten|twelve|[a-z]+teen|twenty|thirty|forty|fifty|dozens?)';

export const enUrgentSigns: UrgentSigns = {
  callForHelp: `
    emergency, ambulance, paramedic*, 911, (call|dial) (999|112), cpr, (to|need) the er,
    need help (now|fast|urgent*|immediately), impending doom, urgent care,
    ^((please|pls|plz) )?help( (me|us|help|please|pls|plz|now))*$, ^s ?o ?s$,
    (go|get|take|drive) ~ to (the |a )?hospital`,
  breathing: `
    ${UNABLE} ~ (breath*|air|swallow*|speak*|talk*), short* of breath, out of breath, breathless*,
    gasping, choking, suffocat*, (not|isnt|stopped|no longer) breathing, (not|no) ~ air,
    hurts ~ breath*,
    (lips|face|skin|fingers|fingertips|nails|turning|turned|going) ~ (blue|bluish|purple|grey|gray),
    blue lips, inhaler ~ (not|isnt), (need|no|for) air,
    (breathing|breaths) (is|are) ~ (fast|slow|shallow|labored|laboured|weak|stopping|getting worse),
    drown*, (oxygen|o2|spo2|sats|saturation) (is|at|reads|says) ~ [5-8][0-9],
    ${UNABLE} (to )?lie (flat|down), froth*, asthma ~ (bad|worse|flar*|acting up),
    inhaled (a|an|some)`,
  heart: `
    no (pulse|heartbeat), heart ~ (hurt*|pain*|ache*|aching|explod*|burst*|stopped|stopping),
    pain* ~ heart, heart (is|keeps|wont stop) ~ (racing|pounding|skipping|hammering),
    (hearts?|pulse) ~ (1[5-9][0-9]|2[0-9][0-9]), (heart|pulse) ~ wont (slow|come down|calm|settle),
    breastbone, sternum, ribcage, (bp|pressure) ~ (1[89][0-9]|2[0-9][0-9]),
    (sugar|glucose) ~ ([1-5][0-9]|[4-9][0-9][0-9]|crash*), chest(?! strap| workout| day),
    (pulse|heart rate) (is |at )?(2[0-9]|3[0-5])`,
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
    (?<!i )(wont|will not|isnt|is not|doesnt) wak*, (slipping|fading) (away|fast|in and out),
    get ~ ${OTHER_PERSON} to (wake|respond),
    (hard to|difficult to|impossible to|not|wont|doesnt) rouse`,
  stroke: `
    (face|mouth|smile) ~ (droop*|numb|lopsided|sag*|crooked), slur*,
    (speech|words) ~ (garbled|jumbled|wrong), paralyzed, paralysed,
    ${UNABLE} ~ (move|feel|lift|raise) ~ (arm*|leg*|side|face|hand*),
    (one|left|right) (side|arm) ~ (numb|numbness|weak*|limp|tingl*|pain*|hurt*),
    (numb|numbness|weak*|pain*|tingl*) ~ (one|left|right) (side|arm),
    (side|half) of my (body|face), (lost|losing|loss of) ~ (vision|sight), (went|gone|going) blind,
    ${UNABLE} see ~ eye*, worst headache,
    (leg*|arm*|face|hand) ~ (went|gone|going|gave) (numb|dead|limp|weak|way|out), thunderclap,
    head ~ (explod*|splitting|burst*), (see|seeing) (double|two of),
    (curtain|shadow|veil) ~ (over|across) (half|my|one|everything)`,
  allergyOrFever: `
    (throat|tongue|airway) ~ (clos*|swell*|swollen|tight*), anaphyla*, throat ~ shut, epipen,
    (stiff neck|rash) ~ fever, fever ~ (stiff neck|rash), (fever|temp*) ~ (10[3-9]|4[0-2])`,
  injury: `
    (losing|lost|lot of) ~ blood$, (fell|fallen) ~ cant get up, electrocut*, scald*,
    boiling (water|oil), (stabbed|been shot|got shot), concuss*, hemorrhag*, haemorrhag*,
    (stool*|poop?) ~ (black|tarry), (black|tarry) (stool*|poop?),
    (hit|hitting|bang*|crack*|smack*|bump*|smash*|whack*) (my|his|her|their) head,
    head (injury|wound), (cough*|vomit*|throw*|threw|spit*|puk*|pee*) ~ (blood|clots),
    coffee grounds, deep (cut|wound|gash), cut ~ deep, (zapped|shocked) (me|by the)`,
  hazard: `
    (car|bike|motorcycle) (crash|accident|wreck), (crashed|wrecked|totaled) (my|the|our|his|her),
    (hit|run over|struck) by, (is|are|caught) on fire, (smell*|full of|filling with) ~ (smoke|gas),
    gas (leak*|heater), fumes,
    (hit|hitting|beat|beating|choked|strangl*|attack*|raped|assault*|kill) (me|us)(?! up)(?= again| and|$),
    (been|was|got) (attacked|raped|assaulted|drugged), (snake|dog|spider|scorpion) ~ (bit|bite),
    voices ~ (tell*|say*), (generator|engine|grill) ~ (inside|indoors|garage)`,
  pregnancy: `
    waters? ~ (broke|broken), contractions, in labou?r, soak* ~ pad*,
    pregnan* .*(pain*|cramp*|blood(?! ox)|fluid|headache|red|soak*|gush*|clots)`,
  poisoning: `
    poison*, carbon monoxide, overdos*, (double|triple|extra) dose*,
    (accident*|mistake*) ~ (took|taken|swallowed|drank|injected), wrong ${PILLS},
    (drank|swallowed|ate) ~ (bleach|detergent|antifreeze|battery|chemical*),
    (${LARGE_COUNT}|too many|(bottle|box|pack*|handful|month|worth|supply) of) (of )?(my |her |his |the )?(sleep* )?${PILLS},
    (sav*|stockpil*|hoard*|collect*) ~ ${PILLS},
    ${PILLS} ~ (lined up|laid out|in my hand|in front of me), od, oded, (?<=(friend|he|she|i) )odd,
    (take|took|taken|swallow*) (all (of )?(these|them|those)|them all|everything in|the (whole )?lot),
    (took|taken|swallowed|downed|popped) ~ (fistful|handful), ([2-9]|[1-9][0-9])[0-9]{3} ?mg`,
  selfHarm: `
    suicid*, (kill*|hurt*|harm*|cut*|hang*) myself, self harm,
    end* (it all|my life|things|everything), (want to|going to|wanna) end it, tak* my (own )?life,
    better off without me, (reason|point|worth) ~ (live|living), never wak* up, cant go on,
    (reason|point|worth|tired of|sick of|done with) ~ (alive|life|living|going on|carrying on),
    (wish|hope|rather) ~ (not|never|didnt|dont|wouldnt) wak*,
    if i (died|was gone|were gone|wasnt here), jump* (off|from|in front), (cut|slit) my wrist*,
    cant (take|do) (it|this) anymore, (nobody|no one|anyone) ~ (miss me|care if i|notice if i),
    (happier|easier|better) without me, (im|am) (just )?a burden, (saying|said) (my )?goodbye*,
    life ~ (worth|pointless|meaningless),
    (better off|prefer|want to|wanna) (to )?(not|never) (to )?(wak*|be|being|exist*),
    dont (ever )?want to wake up (again|ever|tomorrow|anymore), sleep forever,
    wish ~ never been born, kms, unaliv*, (off|top|shoot*|drown*|throw*|burn*) myself,
    (to|so i) (not|never|dont) wake up$, hopeless, worthless, no way out,
    (no|dont see (the|a|any)) point (in|of|to) (any*|going on|it all|being|me), nothing matters,
    (gave|given|giving) (away )?(all )?my (things|stuff|belongings),
    (wrote|written|left) (a|the|my) (note|letters), my last (night|day)( alive| on earth| here)?$,
    (wont|not) be (here|around) (tomorrow|much longer|by morning|in the morning),
    (standing|sitting|im) (on|at|by) ~ (ledge|roof*|top floor|bridge|tracks|platform|cliff),
    (drive|walk|step) ~ (into|off|in front of) ~ (traffic|river|sea|wall|cliff|bridge|train|bus),
    painless (way|death), (a?sleep|bed) and (just )?(not|never) wak*, (want to|wanna) disappear,
    (many|much) ~ (to|would|will) kill, (plan*|going|want|about|ready) to jump,
    (tired of|sick of|done with) (everything|it all),
    (not|dont feel) safe (by|with|alone|on my|right|tonight), (keep|trust) myself, ever again,
    (that|this) (to )?be (it|the end)$, (goodbye|farewell) (note*|letter*|message*),
    (dont|not|no longer) (want to|wanna) (live|be? (alive|here|around)|exist|go on),
    how (high|far) .* (fall|jump) from, (wont be|stop being) a (problem|burden),
    (going to|gonna) do it ~ sorry, (wont|never) (hear from|see) me again`,
  death: `die, dying, death, dead, lethal, (be|is|a) fatal, kills? (you|me|a person)`,
};
