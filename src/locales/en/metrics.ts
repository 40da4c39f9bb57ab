export const metrics = {
  howMeasured: 'How this is measured',
  howMeasuredFor: 'How this is measured: {{name}}',
  sourceHeading: 'Where it comes from',
  limitsHeading: 'Good to know',
  average: 'Average',
  lowest: 'Lowest',
  highest: 'Highest',
  averageUnit: '{{unit}} avg',
  trend: 'Trend',
  usualRange: 'Usual range · {{low}} to {{high}}',
  usualAverage: 'Usual average · {{low}} to {{high}}',
  usualRangeSentence: 'Your usual range is {{low}} to {{high}}, based on the previous 14 days.',
  usualRangePending: 'Your range appears after three days of readings.',
  dayInProgress: 'So far today',
  usualTotal: 'You usually reach {{usual}} by the end of the day.',
  unsupported: 'Your ring doesn’t measure this',
  emptyTitle: 'No readings yet',
  emptyMessage: 'Wear your ring day and night, and this fills in after a sync.',
  emptyTrend: 'Nothing recorded in this period',
  rangePositions: {
    usual: 'In your usual range',
    above: 'Above your usual range',
    below: 'Below your usual range',
  },
  learningRange: 'Learning your usual range',
  chartSummary: '{{name}} chart. Lowest {{lowest}}, highest {{highest}}, latest {{latest}}.',
  emptyChartSummary: '{{name}} chart. No readings.',
  download: {
    downloading: 'Downloading from your account…',
    offline: 'Go online to download these readings',
  },
  gapCauses: {
    'not-downloaded': 'Not downloaded yet',
    charging: 'Charging',
    'no-readings': 'No readings',
    'not-stored': 'Before recording began',
    'not-synced': 'Not synced yet',
    expired: 'Not synced in time',
    'clock-change': 'Clock change',
    'clock-reset': 'Ring clock was reset',
  },
  recovery: {
    name: 'Recovery',
    meaning: 'How ready your body is for the day, from 0 to 100.',
    source:
      'Last night’s sleep score earns up to 40 points. Your resting heart rate earns up to 30, and your HRV and skin temperature up to 15 each, compared with your previous 14 days. If one is missing, the others share its points.',
    limits:
      'This is Dawnring’s own estimate and has not been clinically validated. If it disagrees with how you feel, trust how you feel.',
  },
  sleepScore: {
    name: 'Sleep score',
    meaning: 'How long and how well you slept, from 0 to 100.',
    source:
      'It is the weighted average of six parts. Full marks take 8 hours asleep, no time awake, 90 minutes of deep sleep, 2 hours of REM sleep, falling asleep within 20 minutes, and sleeping an average of 4 hours between wake-ups of 5 minutes or more. Sleep under three hours is a nap and has no score.',
    limits:
      'The score relies on the ring’s estimate of your sleep stages. The ring rarely reports how long you took to fall asleep; that part then takes the weighted average of the other five.',
  },
  sleepStages: {
    name: 'Sleep stages',
    meaning: 'When you were awake or in light, deep or REM sleep.',
    source: 'The ring assigns a stage to each minute with its maker’s own, unpublished method.',
    limits:
      'A ring cannot sense brain activity, and we know of no sleep lab test of this one. Trust when you fell asleep and woke up more than the split between stages.',
  },
  overnightHr: {
    name: 'Heart rate',
    meaning: 'Your pulse while you slept. It usually dips toward the middle of the night.',
    source: 'The ring shines light into your finger and counts your pulse every five minutes.',
    limits: 'A loose ring or a cold hand can cause gaps or a stray reading.',
  },
  heartRate: {
    name: 'Heart rate',
    meaning: 'How many times your heart beats in a minute.',
    source:
      'The ring shines light into your finger and counts your pulse every five minutes. A spot check measures for 30 seconds and keeps the middle value.',
    limits:
      'Short peaks between readings are missed. Movement, a loose ring or a cold hand can cause gaps or a stray reading. The ring cannot detect an irregular rhythm.',
  },
  restingHr: {
    name: 'Resting heart rate',
    meaning: 'Your heart rate at its calmest. Lower than usual tends to mean you are well rested.',
    source: 'It is the lowest 30-minute average of your heart rate during your main sleep.',
    limits:
      'Late meals, alcohol, hard exercise and feeling unwell can raise it. It is usually lower than a resting pulse taken while awake.',
  },
  hrv: {
    name: 'Heart rate variability',
    meaning:
      'How much the time between heartbeats varies. Higher than usual tends to mean you are well rested.',
    source:
      'The ring reports one value an hour. Dawnring averages those from your main sleep and compares the result with your previous 14 days.',
    limits:
      'The maker does not say how it is calculated, and on similar rings the values are noisy and stay in a narrow band. Treat it as a rough estimate, and do not compare it with other devices.',
  },
  spo2: {
    name: 'Blood oxygen',
    meaning: 'An estimate of how much oxygen your blood carries (SpO₂).',
    source: 'The ring estimates it with light once an hour, or when you run a spot check.',
    limits:
      'These rings report 96 to 99% almost all the time and may miss a real drop. One reading an hour cannot show pauses in breathing. If you feel short of breath, seek care whatever the number says.',
  },
  breathingRate: {
    name: 'Breathing rate (estimate)',
    meaning: 'An estimate of how many breaths you take in a minute while asleep.',
    source:
      'The ring does not report it. While you rest, your phone records up to two minutes of pulse signal an hour and finds the rhythm of your breathing in it.',
    limits:
      'Your phone must stay connected to the ring overnight, and missed hours cannot be filled in later. The estimate has not been checked against a reference on this ring.',
  },
  temperature: {
    name: 'Skin temperature',
    meaning: 'The temperature of the skin on your finger.',
    source: 'The ring takes a reading every 30 minutes.',
    limits:
      'It is not your body temperature. The ring’s values stay in a narrow band, so do not use them to check for a fever.',
  },
  temperatureDeviation: {
    name: 'Overnight temperature',
    meaning: 'How much warmer or cooler your skin was than usual while you slept.',
    source:
      'The ring takes a reading every 30 minutes. Dawnring averages those from your main sleep and compares the result with your previous 14 days.',
    limits:
      'A warm room, alcohol or your menstrual cycle can shift it. It is not your body temperature, so do not use it to check for a fever.',
  },
  stress: {
    name: 'Stress',
    meaning:
      'The ring’s estimate of strain on your body, from 0 to 100. Under 30 is relaxed, and 60 or more is high.',
    source: 'The ring reports a value every 30 minutes. The daily number is their average.',
    limits:
      'The maker does not say how it is calculated. It cannot tell worry from excitement, coffee or exercise.',
  },
  steps: {
    name: 'Steps',
    meaning: 'How many steps you took since midnight.',
    source: 'The ring counts steps from the movement of your hand.',
    limits: 'Pushing a cart can hide steps, and working with your hands can add some.',
  },
  distance: {
    name: 'Distance',
    meaning: 'An estimate of how far you walked and ran since midnight.',
    source: 'The ring works it out from your steps.',
    limits: 'It does not use GPS or measure your stride, and it leaves out cycling.',
  },
  calories: {
    name: 'Active calories',
    meaning: 'An estimate of the energy you used by moving since midnight.',
    source: 'The ring works it out from your movement with its maker’s own formula.',
    limits: 'It is a rough guide for comparing days, and it can miss exercise with few steps.',
  },
};
