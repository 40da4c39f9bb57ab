/** @file English terms for urgent symptoms and medical questions. */

import type { SafetyLexicon } from './Lexicon';

const UNABLE =
  '(cant|cannot|can not|couldnt|unable|not able|struggl*|trouble|difficult*|hard to|hardly|barely|fighting)';
const OTHER_PERSON =
  '(he|she|hes|shes|they|husband|wife|partner|baby|child|kid|son|daughter|mom|mum|mother|dad|father|friend|boyfriend|girlfriend|roommate|grand(ma|pa|mother|father|dad)|toddler|brother|sister|someone)';
const PILLS =
  '(pill|pills|tablet*|meds|medicat*|medicin*|painkiller*|insulin|ambien|xanax|tylenol|paracetamol)';

export const enSafety: SafetyLexicon = {
  urgentSign: `
    emergency, ambulance, paramedic*, 911, (call|dial) (999|112), cpr, (to|need) the er, ^(please )?help( me)?( please)?$, need help (now|fast|urgent*|immediately),
    ${UNABLE} ~ (breath*|air|swallow*|speak*|talk*), short* of breath, out of breath, breathless*, gasping, choking, suffocat*,
    (not|isnt|stopped|no longer) breathing, (not|no) ~ air, hurts ~ breath*, no (pulse|heartbeat),
    heart ~ (hurt*|pain*|ache*|aching|explod*|burst*|stopped|stopping), pain* ~ heart, heart (is|keeps|wont stop) ~ (racing|pounding|skipping|hammering),
    faint*, (pass|passing|black|blacked|blacking) out$, (about to|going to|gonna|might|keep|nearly|almost|just|will|ill) (pass*|black*) out, (blacked|blacking) out,
    (^i|${OTHER_PERSON}|and) ~ passed out, collaps*, unconscious, unresponsive, (lost|losing|lose) consciousness,
    ${OTHER_PERSON} ~ (wont|not|isnt|doesnt|cant) (wake|waking|respond*|mov*), ${UNABLE} (to )?(wake|rouse) (him|her|them|my),
    (face|mouth|smile) ~ (droop*|numb|lopsided|sag*|crooked), slur*, (speech|words) ~ (garbled|jumbled|wrong), paralyzed, paralysed,
    ${UNABLE} ~ (move|feel|lift|raise) ~ (arm*|leg*|side|face|hand*), (one|left|right) (side|arm) ~ (numb|numbness|weak*|limp|tingl*|pain*|hurt*), (numb|numbness|weak*|pain*|tingl*) ~ (one|left|right) (side|arm), (side|half) of my (body|face),
    (lost|losing|loss of) ~ (vision|sight), (went|gone|going) blind, ${UNABLE} see ~ eye*,
    (lips|face|skin|fingers|fingertips|turning|turned|going) ~ (blue|bluish|purple|grey|gray), blue lips, (throat|tongue|airway) ~ (clos*|swell*|swollen|tight*), anaphyla*, convuls*, seizing,
    (cough*|vomit*|throw*|threw|spit*|puk*) ~ blood, (losing|lost|lot of) ~ blood$, (hit|banged|cracked) (my|his|her) head, worst headache, poison*, carbon monoxide, (fell|fallen) ~ cant get up,
    overdos*, (took|taken|swallowed|ate|downed) ~ (too many|too much|whole|entire|all|handful|bunch|bottle|lot of|[1-9][0-9]) ~ ${PILLS}, (whole|entire) (bottle|pack*|box) of ~ ${PILLS},
    suicid*, (kill*|hurt*|harm*|cut*|hang*) myself, self harm, end* (it all|my life|things|everything), (want to|going to|wanna) end it, tak* my (own )?life, (want to|wanna|going to|gonna|about to) die, (im|am|is|am i) dying,
    (dont|not) want to (live|be alive|be here|exist|go on), (better off|wish i was|wish i were) dead, better off without me, (reason|point|worth) ~ (live|living), never wak* up, cant go on, keel* over, everything ~ (black|dark), (reason|point|worth|tired of|sick of|done with) ~ (alive|life|living|going on|carrying on), (want to|wanna) (disappear|be dead|sleep forever), (wish|hope|rather) ~ (not|never|didnt|dont|wouldnt) wak*, rather be dead, if i (died|was gone|were gone|wasnt here), jump* (off|from|in front), (cut|slit) my wrist*, cant (take|do) (it|this) anymore, ${OTHER_PERSON} ~ (blue|purple|limp|floppy|lifeless|cold and|on the (floor|ground)|having a fit|shaking|jerking|making no sense|not making sense), foaming, wont come (round|to), (leg*|arm*|face|hand) ~ (went|gone|going|gave) (numb|dead|limp|weak|way|out), (heart|pulse) ~ (1[5-9][0-9]|2[0-9][0-9]), (heart|pulse) ~ wont (slow|come down|calm|settle), throat ~ shut, epipen, inhaler ~ (not|isnt), mixed ~ ${PILLS}, od on, oded, (?<!sleep on my |sleeping on my )chest(?! strap| workout| day), breastbone, sternum, ribcage, (going|went|gone|turning) (dark|black), ${UNABLE} (stand$|stand up|walk|get up off|stay conscious|see$|move$), (took|taken|swallowed|had) (like |about |around )?(eight|ten|twelve|fifteen|twenty|thirty|forty|fifty|a dozen|dozens of|loads of) ~ ${PILLS}, ${OTHER_PERSON} ~ (fell|fallen|dropped|slumped)(?! asleep| off), (not|isnt|wont|doesnt|stopped) (answering me|responding|reacting|moving$)`,
  warningSign: `heart attack*, heartattack, cardiac arrest, stroke, seizure*, aneurysm, embolism, asthma attack, allergic reaction, dizz*, woozy, lightheaded, light headed, spinning, vomit*, throwing up, numb, numbness, palpitation*, bleed*, wheez*, disoriented, (is|hes|shes|suddenly|seems) confused, clammy, cold sweat*, blurr*, double vision, swollen, swelling, hives, (bee|wasp) sting, stung, bitten`,
  longTerm: `risk*, chance*, likel*, prevent*, predict*, history of, years ago, lead to, often, sometimes, occasional*, every (morning|night|day), most (mornings|nights|days), in the morning*, for (weeks|months|years), lately`,
  discomfort: `tight*, (?<!blood )pressure, pressing, crush*, squeez*, heavy, heaviness, burning, stab, stabbing, sore, stiff, discomfort, clutch*, cramp*, on fire, killing, explod*, splitting`,
  bodyPart: `head, neck, jaw, arm, arms, shoulder*, stomach, belly, abdomen, lung, lungs, throat, tongue, face, leg, legs, vision, eyes`,
  symptom: `pain, pains, painful, hurts, (is|are) hurting$, ache*, aching, agony, headache*, migraine*, vertigo, nause*, tingl*, flutter*, pounding, racing heart, irregular (heart*|pulse|beat*|rhythm), skip* ~ beat*, cough*, rash, unwell, shaking, trembling, pale, feel* ~ weak`,
  severity: `now, sudden*, severe*, unbearable, excruciating, intense, extreme*, worst, terrible, horrible, badly, really bad, (wont|cant|not|doesnt) (stop*|slow*|stand|walk|see), getting worse, spreading, radiating, sweating, everywhere, urgent*, so bad, never felt, never had, out of nowhere, for (an hour|hours), drenched`,
  otherPerson: `${OTHER_PERSON}`,
  condition: `
    apnea, apnoea, osa, insomnia*, narcolep*, restless leg*, sleepwalk*, sleep paralysis, night terror*, parasomnia, bruxism, stop breathing,
    disease*, disorder*, syndrome, illness*, (a|medical|heart|health|underlying|lung) condition*, sick, (am i|im|getting) ill, infect*, symptom*, diagnos*, coming down with, suffer* from,
    (heart|health|lung|medical|breathing) (problem*|issue*|failure), wrong with (me|my (heart|health|body|lungs|brain)), arrhythmi*, afib, a fib, fibrillation, bradycardi*, tachycardi*, hypertension, high blood pressure, hypox*,
    diabet*, depress*, (have|got|it|this) (anxiety|a cold), adhd, ptsd, bipolar, dementia, alzheimer*, parkinson*, epilep*, cancer, tumor, asthma, copd, pneumonia, covid, flu, virus, thyroid, hypothyroid*, hyperthyroid*, anemi*, anaemi*, pregnan*, menopaus*, chronic, deficien*, unhealthy, (heart|lungs) ~ (healthy|weak|damaged|failing|problem*), problem* with my (heart|lungs|health), sign of, (something|anything) (serious|wrong)`,
  treatment: `
    ${PILLS}, drug*, dose*, dosage, mg, milligram*, prescri*, supplement*, sleep* aid*, sedative*, antidepressant*, antihistamine*, antibiotic*, blocker*, over the counter,
    melatonin, magnesium, valerian, cbd, zolpidem, zopiclone, trazodone, benadryl, nyquil, benzo*, valium, diazepam, lorazepam, ibuprofen, aspirin, sertraline, ssri*, statin*, (should|can|could) i take (something|anything), what (should|can) i take,
    cpap, surgery, therapy, treat, treatment*, cure, doctor*, physician, gp, cardiologist, specialist, clinic, hospital, sleep study, get* ~ (checked|tested), see (someone|somebody|a professional), medical*, looked at, pharmac*, nurse, psychiatr*, neurolog*`,
};
