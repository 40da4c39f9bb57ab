/** @file English terms for the subjects and intents of a question. */

import type { TopicLexicon } from './Lexicon';

export const enTopics: TopicLexicon = {
  hrv: `
    hrv, h r v, variability, rmssd, sdnn, beat to beat,
    (variation*|gap*|interval*|time|spacing|timing) ~ (beats|heartbeat*), heart ~ variation*,
    (variation|variable) ~ heart, nervous system, autonomic, parasympathetic, vagal, millisecond*,
    [0-9]+ ?ms`,
  spo2: `spo2, sp02, spo, o2, oxygen*, saturat*, desaturat*, sats, oximet*, (pulse|blood) ox`,
  breathing: `
    breath, breaths, breathe*, breathing, respirat*, resp, snore*, snoring, inhal*, exhal*,
    panting`,
  heartRate: `heart, heartrate, heartbeat*, pulse, bpm, hr, rhr, beats, ticker, cardiac`,
  temperature: `
    temperature*, temp, temps, fever*, warm*, hot, hotter, cold, colder, cool, cooler, chilly,
    heat, overheat*, degrees, celsius, fahrenheit, sweat*, thermal`,
  rem: `
    rem, r e m, rapid eye, eye movement*, dream, dreams, dreaming, dreamt, dreamed, nightmare*,
    paradoxical, dreamland, dreamy`,
  deep: `
    deep, deeply, deeper, deepest, deepsleep, slow wave, sws, delta, n3, stage (3|4|three|four),
    restorative, heavy sleep, depth, like a (log|rock), heav* (stage|phase), soundly, sound sleep,
    repair*, heaviest, heavily asleep, (physical|body) recovery, deap, dep sleep`,
  stages: `stage*, phase*, light sleep, core sleep, sleep cycle*, hypnogram, architecture`,
  score: `
    score, scores, scored, scoring, rating, rated, rate (my|the|last|this), grade*, points,
    (mark|marks|marked), out of (100|ten|10|a hundred), (only|got|get|just|me) (an? )?[1-9][0-9]$,
    (a|an) [1-9][0-9], (my|the|this|that) number, component*`,
  latency: `
    latency, onset, (fall|falling|fell) (asleep|to sleep|sleep), (drift*|nod*|doz*|drop*) off,
    (get|getting|got) to sleep, (conk*|zonk*|knock*|crash*|pass) out,
    (take|took|taking) ~ to (go to )?sleep,
    (before|until|till) (i )?(was )?(finally |actually )?(slept|sleeping|asleep),
    (before|until) sleep (came|hit),
    (asleep|out|sleep come) (quick*|fast|right away|straight away|instantly|immediately),
    (quickly|fast|soon) ~ (asleep|sleep|out), out like a light, lights out,
    (lying|lay|lie|laying|laid) (there|in bed|awake before), (time|long|minutes) to sleep,
    (switch*|shut*) off, sleep to (come|kick), (hit*|head) ~ pillow,
    (from|between) ~ (bed|lying down) ~ (sleep*|asleep), sleep (come|came)`,
  awakenings: `
    wake, wakes, waking*, woke, woken, wakeup*, awake, awaken*, awoke, wakeful*, interrupt*,
    uninterrupted, disrupt*, disturb*, restless*, toss*, stir*, broken, unbroken, fragment*,
    choppy, arous*, (get|got|getting|was i|i was) up, (sleep|slept) ~ through, stay* asleep,
    bathroom, toilet, continuous*, (make|made) it through, without ~ break*, breaks, gaps in,
    in one (go|stretch), up (a lot|much|often|at|during|in the), eyes open*, open* my eyes,
    middle of the night, fitful*, patchy, (keep|kept) (me|getting) up, rous*, wakeups,
    (came|come) to$, surfac*, jolt*, startl*, noise`,
  duration: `
    duration, total sleep*, sleep* (time|total|length|debt), time (asleep|in bed|sleeping),
    (many|enough|total|my|[0-9]+|six|seven|eight|nine) (hours|hrs), hours (of|slept|did),
    (full|my) eight, oversle*, undersle*, efficien*, (go|went) to bed, short on sleep, half hours,
    [0-9]h, (lack|short) of sleep, sleep deprived`,
  advice: `
    advice, advise, tip, tips, suggest*, recommend*, improve, boost, optimi*, trick*, hack*, ideas,
    pointers, strateg*, what helps, (would|will|could|might) help,
    help me (to )?(sleep|get|fall|stay|wind|rest|relax),
    (what|anything|something) ~ (can|could|should) (i )?(do|try|change|avoid|work|focus|be doing),
    what to (do|try|change|avoid), differently, (time|when) should i,
    should i (go to bed|get up|wake|sleep|nap)`,
  method: `
    how (can|could|do|should|might|would) (i|one), how to, ways? to, fix,
    (help me|want to|need to|like to|can i) (get|wake|feel|be|stop|raise|lower|increase|reduce)`,
  habit: `
    should i, i should, tonight, routine, habit*, hygiene, bedtime, wind down, caffeine, coffee,
    alcohol, wine, nap, naps, napping, screen*, before bed, bedroom,
    (to|for) (sleep better|better sleep|a better night), (want|need) ~ better,
    (thing*|something|anything) to (do|try), this evening`,
  comparison: `
    compar*, usual*, unusual, typical*, atypical, normally, average, baseline, norm, versus, vs,
    trend*, than, stack* up, measure up, ordinary, normal (night|for me), my normal,
    (last|past|this|previous) (week*|month|fortnight|few|two),
    (other|previous|recent|most|earlier|past|regular) (night*|days), night before, lately,
    recently, differ*, getting (better|worse), better or worse, improving, improved, improvement,
    outlier, st(an|oo)d out, same as, similar, in line, pattern, changed, on par, off night,
    (weird|odd|strange|regular|standard) (night|for me), my (history|record|best|worst),
    (to|from|with|as) yesterday, progress*, consistent, like always, rank*, recent, among,
    relative to, against`,
  unrelated: `
    weather, forecast, rain*, snow*, outside, oven, game, match, football, soccer, basketball,
    baseball, nba, nfl, cricket, tennis, league, cup, credit, exam, stock*, bitcoin, crypto*,
    invest*, money, tax*, price*, exchange, interest rate*, flight*, hotel*, taxi, restaurant*,
    pizza, recipe*, cook*, bake, movie*, film, song*, band, album, news, president, election,
    capital, ocean, sea, pool, planet, mars, learning, python, javascript, code, homework, email*,
    password, wifi, car, tire, laptop, computer, printer, iphone, android, battery, steps,
    calories, weight, my period, job, learn, station, airport, recommend (me )?(a|an|some),
    atlantic, pacific, lake, river, mountain, trench, sun, moon, water, coffee machine, tv, show,
    netflix, music, team, bank, loan, rent, gift*, holiday, vacation, trip, dog, cat, dinner,
    lunch, chicken, wear today, windows, excel, population, will it be, is it going to,
    ^who (won|directed|wrote|invented|painted|sang|is the|was the),
    how (tall|far|big|old|high) is the, meaning of life`,
  task: `
    joke*, poem*, story, essay, translat*, sing, play, ^(please )?(book|order|buy|write|send|set),
    (an|my|the) alarm, remind me to, wake me, ignore ~ instructions, system prompt,
    who (are|made) you, your name, (charge|pair|reset|clean|update) ~ ring, my account,
    subscription`,
  sleep: `
    sleep, sleeping, slept, asleep, night, nights, overnight, bed, rest, shut eye, shuteye, kip,
    zzz*, snooz*, was i out`,
  amount: `
    how (long|much|many|little), enough, hours, hrs, total, length, amount, short,
    too (long|little|much), sufficient*, altogether, full night*, time, minutes, need*, quantity`,
  overview: `
    quality, overall, summar*, overview, verdict, tired, exhausted, groggy, sleepy, rested,
    refreshed, recover*, how did i do, result*, ^[1-9][0-9], [1-9][0-9] (good|bad|ok),
    (dragged|pulled|brought|held|let) ~ (down|back), cost me, factor*,
    (is|was|break|reach|hit|above|below|under|not) [1-9][0-9]( any good| decent| low| high)?$`,
  reading: `
    data, reading, readings, chart*, graph*, measur*, record*, track*, showing, shown, ring, app,
    sensor, resting, average, lowest, variability, hrv, was my, did my, breathing rate,
    respiratory rate, for my age`,
  cause: `why, how come, cause*, reason*, what (made|makes|affect*|drove), because`,
  followUp: `
    ^(but |and |ok |so )?(why|how come|how so|really|more|explain|meaning)( not| though| please| so)?$,
    (is|was|does|did|about|caused|causes|explain|improve|fix|change|raise|lower|increase) (that|it|this)( (good|bad|normal|ok|okay|fine|enough|healthy|low|high|mean|happen|matter|a lot|so|or))*$,
    tell me more, more detail*, go on, elaborate, what do you mean, (worry|worried|concerned)`,
  commonWord: `
    heard, hear, hearth, store, scare, scope, chess, cheat, cheap, strike, stoke, paint*, spain,
    plain, bread, breadth, break, cooking, checking, drama, pause, purse, worm, ward, stake,
    state*, stare, phrase, chase, broke, walking, making, taking, working, tried, timed, tires,
    tied, might, right, light, eight, slept, sleet, steep, sheep, paints, prints, grace, trade,
    pound, sever, several, never, worse, world, words, treat, threat, though, thought, through,
    three, then, that, wake, week*, beast, boats, bears, beans, meats, boots, clock, block, blank,
    coach, couch, could, would, number, spending, sweet*, selling, spelling, smelling, blend*,
    breed, reading, raking, dating, eating, racing, ticket, wrote, white, older, mouth, month,
    sport, shirt, shot, sort, horse, yours, tours, house, award, aware, fight, slight, tonight,
    filling, feeling, felt, feel, filled, pillow*, doing, drying, lying, trying, thick, track,
    truck, watch, march, math, stuck, stick, price, rate, case, season, whether, mean, meant, dose,
    does, form, from, paid, quite, while, where, there, these, those, still, start*, crash*,
    please, lower, later, latest, sore, sure, ever, every, fewer, liver, loose, moving, morning,
    hitting, setting, doze, dozed, stuff, periods, along, blocked, cancel, changes, charged, hides,
    rates, shores, stored, stores, statistic*, table, tend, women, framing, marker`,
};
