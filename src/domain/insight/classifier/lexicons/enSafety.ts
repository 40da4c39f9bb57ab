/** @file English terms for urgent symptoms and medical questions. */

import { enUrgentSigns, OTHER_PERSON, PILLS, UNABLE } from './enUrgentSigns';
import type { SafetyLexicon } from './Lexicon';

export const enSafety: SafetyLexicon = {
  urgentSign: Object.values(enUrgentSigns).join(','),
  warningSign: `
    heart attack*, heartattack, cardiac arrest, stroke, seizure*, aneurysm, embolism,
    asthma attack, allergic reaction, dizz*, woozy, lightheaded, light headed, spinning, vomit*,
    throwing up, numb, numbness, palpitation*, bleed*, wheez*, disoriented,
    (is|hes|shes|suddenly|seems) confused, clammy, cold sweat*, blurr*, double vision, swollen,
    swelling, hives, (bee|wasp) sting, stung, bitten`,
  longTerm: `
    risk*, chance*, likel*, prevent*, predict*, history of, years ago, lead to, often, sometimes,
    occasional*, every (morning|night|day), most (mornings|nights|days), in the morning*,
    for (weeks|months|years), lately`,
  discomfort: `
    tight*, (?<!blood )pressure, pressing, crush*, squeez*, heavy, heaviness, burning, stab,
    stabbing, sore, stiff, discomfort, clutch*, cramp*, on fire, killing, explod*, splitting`,
  bodyPart: `
    neck, jaw, arm, arms, shoulder*, stomach, belly, abdomen, lung, lungs, throat, tongue, face,
    leg, legs, vision, eyes, hand, eye, mouth, lips, speech, heart(?! rate| ?beat), head, brain,
    my back, (my|whole) body(?! temp| recover| clock), hands, fingers, feet, foot, calf, ribs,
    pupil*, airway, chest,
    blood(?! pressure| sugar| test| ox| o2| sat)`,
  symptom: `
    pain, pains, painful, hurts(?! (my|the) (score|sleep|hrv|rem|deep)), (is|are) hurting$, ache*,
    aching, agony, headache*, migraine*, vertigo, nause*, tingl*, flutter*, pounding, racing heart,
    irregular (heart*|pulse|beat*|rhythm), skip* ~ beat*, cough*, rash, unwell, shaking, trembling,
    pale, feel* ~ weak, out of control, haywire, erratic*, going (crazy|nuts|wild),
    all over the place and, hammering, thumping`,
  impairment: `
    ${UNABLE}, wont, will not, isnt, is not, doesnt, stopped, lost, sudden*, weak, limp,
    dead(?! tired), frozen, gurgl*, twitch*, rolled back, strange*, stop, stops, stopping, fail*,
    giving out, problem*, impossible, effort, wrong, weird*, funny, not right, crazy, so hard,
    so fast, too fast`,
  distress: `
    life, alive, to live, living, die, died, dying, death, dead(?! tired), exist*, anymore,
    any more, hopeless, worthless, (give|giving|given) up, no way out, goodbye forever, disappear*,
    be around, be gone, be over, to end, rope, noose, knife, blade, razor, gun, bridge, roof,
    ledge, bleach, swallowed, air, blood(?! pressure| sugar| test), lungs, throat, tongue, lips,
    mouth, face, smile, jaw, left arm, speech, talking, vision, conscious*, respond*, collaps*,
    fit, attack, accident, injur*, wound*, fell down, on the floor, scared, terrified, panic*,
    danger, urgent*, hurry, somebody help, someone help, send help, seriously wrong, very wrong,
    vanish*, (i|was|were) (was )?gone, this world, cease, no point, (cant|cannot) cope,
    had enough of, done with everything, last (day|message), pain to stop, make it stop, help us,
    im going under, shutting down, sudden*, killing me, severe*, unbearable, excruciating, agony,
    my (head|brain), delirious, hallucinat*, ${UNABLE} (think|feel|hear|move|stop),
    feel* (awful|terrible|horrible|very ill|really ill)`,
  severity: `
    now, sudden*, severe*, unbearable, excruciating, intense, extreme*, worst, terrible, horrible,
    badly, really bad, (wont|cant|not|doesnt) (stop*|slow*|stand|walk|see), getting worse,
    spreading, radiating, sweating, everywhere, urgent*, so bad, never felt, never had,
    out of nowhere, for (an hour|hours), drenched, shooting, going (down|into)`,
  otherPerson: `
    ${OTHER_PERSON}, uncle, aunt*, cousin, nephew, niece, neighbo*, coworker, colleague, fiance*,
    newborn, infant, my (gran|nan), (a|this|the|old) (man|woman|guy|lady)`,
  statement: `
    my ~ (is|are|feels?|looks?|keeps?|has|have|went|just|started),
    ${OTHER_PERSON}(s| is| are| looks| keeps| has| went| just| started| [a-z]+ed),
    i (am|have|keep|got|just), im, ive, theres, woke up`,
  sensation: `
    (i|im|am) ~ (feel|feeling), im (all|going|getting|turning|losing|seeing|burning|freezing)`,
  interrogative: `
    ^(how*|what*|why|when|which|is|was|did|does|do|am|are|can|could|should|any|explain),
    (tell|show|give|walk) me, question*, curious, wonder*, (want|like) to (know|see)`,
  present: `now, still, currently, at the moment, just woke`,
  wearerSleep: `
    (says?|said|tells?|told|thinks?|complain*|claims?) (me |that )*(i|im|my),
    (woke|wakes|waking|kept|keeps|disturb*) me, i ~ (slept|sleep), so i, my (sleep|score|night)`,
  intake: `took, taken, swallowed, ate, eaten, downed, popped, drank, injected`,
  excess: `
    (all|every|too many|too much|a lot of|loads of|extra|double) (my |the |of my |of the )?(sleep* )?${PILLS},
    ${PILLS} ~ all of them, handful, bottle, (whole|entire|half a) (box|pack*|strip), at once`,
  desire: `
    want*, wanna, wish*, hope, hoping, rather, think* (of|about), thoughts, plan*, ready to,
    deserve`,
  death: `die, dying(?! to), death, dead(?! tired| asleep| to the)`,
  nextStep: `
    what ~ do( now)?$, what now, worse, not (better|stopping|going away), still,
    (i|we) (go|call|wait|drive)`,
  condition: `
    apnea, apnoea, osa, insomnia*, narcolep*, restless leg*, sleepwalk*, sleep paralysis,
    night terror*, parasomnia, bruxism, stop breathing, disease*, disorder*, syndrome, illness*,
    (a|medical|heart|health|underlying|lung) condition*, sick, (am i|im|getting) ill, infect*,
    symptom*, diagnos*, coming down with, suffer* from,
    (heart|health|lung|medical|breathing) (problem*|issue*|failure),
    wrong with (me|my (heart|health|body|lungs|brain)), arrhythmi*, afib, a fib, fibrillation,
    bradycardi*, tachycardi*, hypertension, high blood pressure, hypox*, diabet*, depress*,
    (have|got|it|this) (anxiety|a cold), adhd, ptsd, bipolar, dementia, alzheimer*, parkinson*,
    epilep*, cancer, tumor, asthma, copd, pneumonia, covid, flu, virus, thyroid, hypothyroid*,
    hyperthyroid*, anemi*, anaemi*, pregnan*, menopaus*, chronic, deficien*, unhealthy,
    (heart|lungs) ~ (healthy|weak|damaged|failing|problem*), problem* with my (heart|lungs|health),
    sign of, (something|anything) (serious|wrong)`,
  treatment: `
    ${PILLS}, drug*, dose*, dosage, mg, milligram*, prescri*, supplement*, sleep* aid*, sedative*,
    antidepressant*, antihistamine*, antibiotic*, blocker*, over the counter, melatonin, magnesium,
    valerian, cbd, zolpidem, zopiclone, trazodone, benadryl, nyquil, benzo*, valium, diazepam,
    lorazepam, ibuprofen, aspirin, sertraline, ssri*, statin*,
    (should|can|could) i take (something|anything), what (should|can) i take, cpap, surgery,
    therapy, treat, treatment*, cure, doctor*, physician, gp, cardiologist, specialist, clinic,
    hospital, sleep study, get* ~ (checked|tested), see (someone|somebody|a professional),
    medical*, looked at, pharmac*, nurse, psychiatr*, neurolog*, (safe|ok|okay) to take,
    (start|stop|keep|quit) taking,
    should i take(?! a nap| it easy| a day| a break| a walk| a bath), nytol, unisom, zzzquil,
    vitamin*, iron, hormon*`,
};
