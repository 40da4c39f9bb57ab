export const today = {
  recovery: {
    bands: { high: 'Ready for a full day', moderate: 'Keep a steady pace', low: 'Go easy today' },
    positiveReasons: {
      sleepScore: 'you slept well',
      restingHr: 'your resting heart rate is low',
      hrv: 'your HRV is above your usual',
    },
    negativeReasons: {
      sleepScore: 'your sleep fell short',
      restingHr: 'your resting heart rate is up',
      hrv: 'your HRV is below your usual',
      temperatureDeviation: 'your skin temperature has shifted',
    },
    sleepOnly:
      'Based on your sleep alone. There weren’t enough readings to compare your overnight vitals.',
    noReason: 'Your sleep was fine and nothing unusual stood out overnight.',
    oneReason: {
      positive: '{{first}}, and nothing unusual stood out overnight.',
      negative: '{{first}}. Nothing else stood out overnight.',
    },
    similarReasons: '{{first}} and {{second}}.',
    opposingReasons: '{{positive}}, but {{negative}}.',
    contributionsTitle: 'What made your score',
    valueOutOfMax: '{{value}} out of 100',
    maxPoints: 'of {{maxPoints}}',
    valueAndUsual: '{{value}} · usually {{usual}}',
    valueFromUsual: '{{value}} from your usual',
    leftOut: 'Not enough readings, so it is left out',
    total: 'Total',
  },
  learning: {
    title: 'Getting to know you',
    message_one: '{{count}} more night and your recovery score appears.',
    message_other: '{{count}} more nights and your recovery score appears.',
    dialLabel: 'Nights',
  },
  noSleep: {
    title: 'Waiting for a night’s sleep',
    message:
      'Wear your ring to bed. Your recovery score and overnight vitals come from your sleep.',
  },
  syncing: { title: 'Reading your ring…', message: 'Last night and today come first.' },
  vitals: {
    names: {
      restingHr: 'Resting HR',
      hrv: 'HRV',
      temperatureDeviation: 'Skin temp',
      stress: 'Stress',
    },
    aboveUsual: '{{difference}} above your usual',
    belowUsual: '{{difference}} below your usual',
    sameAsUsual: 'Same as your usual',
    versusBaseline: '{{percent}}% vs 14-day baseline',
    usualRange: 'Range {{low}} to {{high}}',
    noReading: 'No reading yet',
    stressLevels: { relaxed: 'Relaxed', moderate: 'Medium', high: 'High' },
  },
  liveReadings: {
    title: 'Live readings',
    waiting: 'Waiting for the ring’s next reading',
  },
  activity: {
    title: 'Activity',
    stepGoal: 'of {{goal}} steps',
    goal: 'of {{goal}}',
  },
  bufferExpiry: {
    expiringTitle: 'Sync soon to keep your data',
    expiringMessage_one:
      'Your ring only holds a week. In {{count}} day it starts erasing readings that haven’t synced.',
    expiringMessage_other:
      'Your ring only holds a week. In {{count}} days it starts erasing readings that haven’t synced.',
    expiredTitle: 'Your ring is erasing unsynced days',
    expiredMessage: 'It only holds a week. Bring it near your phone and sync to keep the rest.',
    action: 'Sync now',
  },
};
