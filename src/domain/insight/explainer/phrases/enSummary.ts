/** @file The English sentences of a summary. */

import type { SummaryPhrases } from './Phrases';

export const enSummary: SummaryPhrases = {
  sentenceSeparator: ' ',
  units: {
    oneMinute: '1 minute',
    minutes: '{minutes} minutes',
    hours: '{hours}h',
    hoursMinutes: '{hours}h\u00a0{minutes}m',
    points: '{value}',
    percent: '{value}%',
    bpm: '{value}\u00a0bpm',
    ms: '{value}\u00a0ms',
    breathsPerMin: '{value}\u00a0br/min',
  },
  verdicts: {
    excellent: [
      'An excellent night.',
      'You slept very well.',
      'A night to be pleased with.',
      'That was quality rest.',
      'A great night’s sleep.',
    ],
    good: ['A solid night.', 'You slept well.', 'A good night overall.', 'A decent night’s rest.'],
    fair: ['A mixed night.', 'Not bad, with room to improve.', 'A so-so night.'],
    low: ['A tough night.', 'This one fell short.', 'Not your best sleep.'],
  },
  totals: [
    'You were asleep for **{asleep}** and scored **{score}**.',
    'Your score came to **{score}**, with **{asleep}** asleep.',
    'The ring counted **{asleep}** of sleep, for a score of **{score}**.',
    'With **{asleep}** of sleep, you scored **{score}**.',
  ],
  findings: {
    asleep: {
      above: [
        'That’s **{difference} more sleep** than usual.',
        'You normally get {usual}, so this night was on the long side.',
      ],
      below: [
        'That’s **{difference} less sleep** than usual.',
        'You normally get {usual}, so you came up **{difference} short**.',
      ],
    },
    onset: {
      above: [
        'You fell asleep at {value}, **{difference} later** than you tend to.',
        'Sleep started late, at **{value}** instead of around {usual}.',
      ],
      below: [
        'You fell asleep at {value}, **{difference} earlier** than you tend to.',
        'Sleep started early, at **{value}** instead of around {usual}.',
      ],
    },
    deep: {
      above: [
        'You got **{difference} more deep sleep** than on a typical night.',
        'Deep sleep stood out at **{value}**, up from your usual {usual}.',
      ],
      below: [
        'You got **{difference} less deep sleep** than on a typical night.',
        'Deep sleep dipped to **{value}** from your usual {usual}.',
      ],
    },
    rem: {
      above: [
        'REM, the dreaming stage, ran **{difference} longer** than it normally does.',
        'REM sleep rose to **{value}** from a typical {usual}.',
      ],
      below: [
        'REM, the dreaming stage, was **{difference} shorter** than it normally is.',
        'REM sleep slipped to **{value}** from a typical {usual}.',
      ],
    },
    awake: {
      above: [
        'You spent **{value} awake**, {difference} more than on most nights.',
        'Your sleep was more broken than normal, with **{value}** awake.',
      ],
      below: [
        'You spent **{difference} less** time awake than on most nights.',
        'Your sleep was less broken than normal, with **{difference} less** time awake.',
      ],
    },
    restingHr: {
      above: [
        'Your resting heart rate stayed up at **{value}**; {usual} is typical for you.',
        'Your heart didn’t slow down as much as usual, resting at **{value}** instead of {usual}.',
      ],
      below: [
        'Your resting heart rate dropped to **{value}**; {usual} is typical for you.',
        'Your heart slowed down more than usual, resting at **{value}** instead of {usual}.',
      ],
    },
    hrv: {
      above: [
        'HRV climbed to **{value}** from a baseline of {usual}, which often goes with good recovery.',
        'At **{value}**, your HRV was above its baseline of {usual}.',
      ],
      below: [
        'HRV fell to **{value}** from a baseline of {usual}, so your body may still be recovering.',
        'At **{value}**, your HRV was below its baseline of {usual}.',
      ],
    },
    spo2: {
      above: ['Blood oxygen averaged **{value}**, up from {usual} on recent nights.'],
      below: ['Blood oxygen averaged **{value}**, down from {usual} on recent nights.'],
    },
    resp: {
      above: ['You breathed faster than usual, at an estimated **{value}** instead of {usual}.'],
      below: [
        'You breathed more slowly than usual, at an estimated **{value}** instead of {usual}.',
      ],
    },
    temp: {
      above: ['Your skin was **{difference} warmer** than on recent nights.'],
      below: ['Your skin was **{difference} cooler** than on recent nights.'],
    },
  },
  nothingUnusual: [
    'Nothing strayed far from your usual.',
    'It looked much like your recent nights.',
    'That’s right in line with your last two weeks.',
  ],
  noBaseline: 'After a few more nights I can compare it with your usual.',
  strengths: [
    'Along the way you got {deep} of deep sleep.',
    'You slept through {efficiency} of the night.',
    'Your time in REM came to {rem}.',
  ],
  weakestComponents: {
    duration: [
      'The length of your sleep cost you the most points.',
      'More time asleep would lift your score the most.',
    ],
    efficiency: ['You were asleep for {efficiency} of the night, which cost the most points.'],
    deep: [
      'Deep sleep, at {deep}, cost you the most points.',
      'Deep sleep, at {deep}, has the most room to improve.',
    ],
    rem: [
      'REM sleep, at {rem}, cost you the most points.',
      'REM sleep, at {rem}, has the most room to improve.',
    ],
    latency: ['Taking {latency} to fall asleep cost you the most points.'],
    restfulness: [
      'Longer wake-ups cost you the most points.',
      'Breaks in your sleep held the score back most.',
    ],
  },
  suggestions: {
    keepRoutine: [
      'Hold on to this wake time, even on days off.',
      'Some daylight and movement today will help you sleep well again.',
      'No change needed: aim for a similar evening tonight.',
      'Keep the same bedtime tonight; it’s working.',
      'Whatever you did before bed is worth repeating.',
    ],
    score: ['Go to bed and get up at about the same times, on days off too.'],
    stages: ['Leave room for a full night, so that every stage gets its turn.'],
    duration: [
      'Try heading to bed a little earlier tonight.',
      'Pick tonight’s bedtime now, and set a reminder to wind down.',
      'If you feel tired, a short nap beats a late coffee.',
    ],
    latency: [
      'Dim the lights and put screens away well before bed tonight.',
      'Daylight soon after waking makes it easier to drift off on time.',
    ],
    deep: [
      'Some exercise, finished well before bed, tends to deepen sleep.',
      'For deeper sleep, keep caffeine to the first half of your day.',
    ],
    rem: [
      'Most REM comes near the end of sleep, so don’t set your alarm earlier than you need to.',
      'A steady wake time and an alcohol-free evening both protect REM sleep.',
    ],
    awakenings: [
      'A cool, dark, quiet room makes it easier to sleep through.',
      'To wake less often, go easy on drinks close to bedtime.',
      'If noise or light wakes you, try earplugs or an eye mask.',
    ],
    heartRate: [
      'An earlier, lighter dinner gives your heart time to settle.',
      'Take it a little easier today, and leave time to unwind before bed.',
    ],
    hrv: [
      'Today is a better day for gentle movement than for a hard workout.',
      'A few minutes of slow breathing before bed can help you unwind.',
    ],
    spo2: ['Check that the ring fits snugly, since a loose fit can lower oxygen readings.'],
    breathing: ['Air the bedroom and give yourself a quiet evening.'],
    temperature: ['Adjust your room and bedding so that you feel comfortably cool.'],
  },
};
