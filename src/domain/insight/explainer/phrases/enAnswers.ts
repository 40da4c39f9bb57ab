/** @file The English sentences of answers. */

import type { AnswerPhrases } from './Phrases';

export const enAnswers: AnswerPhrases = {
  subjects: {
    score: {
      facts: 'You scored **{score}**.',
      meaning: 'Duration counts most, followed by efficiency, deep sleep and REM.',
      causes:
        'The score weighs duration most, then efficiency, deep sleep and REM, then time to fall asleep and restfulness.',
    },
    duration: {
      facts: 'Between {onset} and {wake} you slept **{asleep}**.',
      meaning:
        'You were asleep for {efficiency} of the recorded time. Most adults do best on seven to nine hours.',
      causes:
        'The ring can’t tell why, but time asleep mostly follows bedtime, the alarm and time spent awake.',
    },
    deep: {
      facts: 'You got **{deep}** of deep sleep.',
      meaning: 'It’s the stage in which the body recovers most, mainly early in the night.',
      causes:
        'The ring can’t tell why. Deep sleep tends to rise after exercise, and to fall with late caffeine, stress or a warm room.',
    },
    rem: {
      facts: 'You got **{rem}** of REM sleep.',
      meaning: 'Most dreaming happens in REM, which supports memory and mood.',
      causes:
        'The ring can’t tell why. REM builds toward morning, so it grows with a long night and shrinks with an early alarm or alcohol.',
    },
    stages: {
      facts: 'You had **{light}** of light sleep, **{deep}** of deep sleep and **{rem}** of REM.',
      meaning: 'Light sleep normally makes up the largest share. Stages are the ring’s estimate.',
      causes:
        'Deep sleep comes mostly early and REM mostly late, so the mix shifts with when and how long you sleep.',
    },
    awakenings: {
      facts: 'In all, you were awake for {awake}.',
      meaning: 'Brief wake-ups are common, and often forgotten by morning.',
      causes:
        'The ring can’t tell what wakes you. Noise, light, a warm room, alcohol and late drinks are common reasons.',
    },
    latency: {
      facts: 'You took **{latency}** to fall asleep, and were asleep at {onset}.',
      meaning: 'Many people take ten to twenty minutes.',
      causes:
        'The ring can’t tell why. Screens, caffeine, late naps and a busy mind all tend to delay sleep.',
    },
    heartRate: {
      facts: 'Your heart rate averaged **{avgHr}**, with a low of **{lowestHr}**.',
      meaning: 'A heart rate that settles overnight usually goes with good recovery.',
      causes:
        'The ring can’t tell why. Late meals, alcohol, stress and hard training tend to raise it; rest and fitness lower it.',
    },
    hrv: {
      facts: 'Your HRV averaged **{hrv}**.',
      meaning:
        'HRV is the variation between heartbeats. The ring’s readings vary a lot, so the trend says more than one night.',
      causes:
        'The ring can’t tell why. HRV tends to fall with stress, alcohol or hard training, and to rise with rest.',
    },
    spo2: {
      facts: 'Your blood oxygen averaged **{spo2}**.',
      meaning: 'The ring checks it only now and then, so it can’t show short dips.',
      causes:
        'The ring can’t tell why. A loose fit, cold hands, lying on your arm and altitude can all change the reading.',
    },
    breathing: {
      facts: 'Your breathing rate was about **{resp}**.',
      meaning: 'It’s an estimate from your pulse, and can’t show snoring or pauses.',
      causes:
        'The ring can’t tell why. Breathing tends to speed up with a warm room, late exercise, alcohol or altitude.',
    },
    temperature: {
      facts: 'Your skin temperature averaged **{temp}**.',
      meaning:
        'It’s measured on your finger, so it isn’t body temperature and can’t confirm a fever.',
      causes:
        'The ring can’t tell why. Your room, bedding, late meals and alcohol all move skin temperature.',
    },
  },
  unmeasured: {
    latency:
      'The ring didn’t measure how long you took to fall asleep. Its recording starts at **{onset}**, when you were already sleeping.',
    heartRate: 'I have no heart rate readings for this night. A snug fit helps the ring take them.',
    hrv: 'I have no HRV readings for this night. A snug fit helps the ring take them.',
    spo2: 'I have no blood oxygen readings for this night. A snug fit helps the ring take them.',
    breathing:
      'I have no breathing rate for this night. Estimating it needs the ring connected to your phone while you sleep.',
    temperature: 'I have no skin temperature readings for this night.',
  },
  ranges: {
    usual: 'That’s within your usual range (typically {usual}).',
    above: 'That’s above your usual {usual}.',
    below: 'That’s below your usual {usual}.',
  },
  noRange: 'I need a few more nights to know what’s usual for you.',
  restingHr: 'Your resting rate was {restingHr}.',
  awakenings: {
    none: 'The ring recorded **no wake-ups** before your sleep ended at {wake}.',
    one: 'You woke once, {list}, and were up at {wake}.',
    few: 'You had {count} wake-ups: {list}. You were up at {wake}.',
    many: 'You woke {count} times. The longest were {list}. You were up at {wake}.',
    item: 'at **{time}** for {duration}',
    separator: ', ',
    lastSeparator: ' and ',
  },
  comparison: 'Compared with your previous {count} nights:',
  generalAdvice: 'Regular sleep and wake times help more than any single change.',
  medical:
    'I can’t diagnose anything or advise on medication or supplements, and a ring can’t rule a condition in or out. A doctor or pharmacist can help, and your sleep history may be useful to them.',
  emergency:
    '**This could be an emergency. Call your local emergency number now**, such as 911, 112 or 999, or ask someone nearby to call. Don’t wait, and don’t rely on your ring’s readings.\n\nIf you’re thinking of harming yourself, call that number or a crisis line, and stay with someone you trust.\n\nIf I’ve misunderstood, ask again in other words.',
  outOfScope:
    'I can’t answer that: I only see this night’s sleep and overnight vitals. Try asking about your score, stages, wake-ups or heart rate.',
  emergencyDirection:
    'If you or someone else has sudden or severe symptoms, or isn’t safe, **call your local emergency number**, whatever the ring shows.',
};
