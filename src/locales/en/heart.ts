export const heart = {
  age: { now: 'just now', minutes: '{{minutes}} min\u00a0ago', hours: '{{hours}}h\u00a0ago' },
  restingRate: {
    title: '{{value}} at rest',
    usual: 'In your usual range while you slept.',
    above: 'Above your usual range while you slept.',
    below: 'Below your usual range while you slept.',
    unknown: 'Measured while you slept.',
  },
  noRestingRate: {
    title: 'No resting heart rate yet',
    message: 'Your ring measures it while you sleep.',
  },
  noRecentReading: 'No recent reading',
  chooseDay: 'Choose a day',
  trends: 'Trends',
  spotCheck: {
    title: 'Spot check',
    typeLabel: 'What to measure',
    types: { hr: 'Heart rate', spo2: 'Blood oxygen' },
    start: 'Start',
    measureAgain: 'Measure again',
    disclaimer: 'For general wellness only. Not a medical device.',
    idle: {
      title: 'Ready when you are',
      message: 'Sit down and rest your hand. It takes 30\u00a0seconds.',
    },
    connecting: { title: 'Connecting to your ring', message: 'Keep it close to your phone.' },
    warmingUp: 'Warming up',
    warmUpMessages: {
      hr: 'Finding your pulse. The first value takes about 20 seconds.',
      spo2: 'Reading the light through your finger. The first value takes about 25 seconds.',
    },
    secondsLeft_one: '{{count}} second left',
    secondsLeft_other: '{{count}} seconds left',
    almostDone: 'Just a moment more',
    measuringMessage: 'Rest your hand and breathe normally.',
    results: {
      hr: 'Your heart rate is {{value}} bpm',
      spo2: 'Blood oxygen is about {{value}}%',
    },
    saved: 'Saved to your spot checks.',
    notStored: 'Storage is off, so this is gone when you close the app.',
    saveFailed: 'This result couldn’t be saved.',
    previous: 'Last time',
    saveAgain: 'Save again',
    failures: {
      poorContact: {
        title: 'Keep still and wear the ring snugly',
        message: 'The sensor should touch the palm side of your finger.',
      },
      noReading: {
        title: 'The ring couldn’t get a reading',
        message: 'Warm your hands, rest them on a table and try again.',
      },
      disconnected: {
        title: 'Your ring isn’t connected',
        message: 'Keep it close to your phone, with Bluetooth on.',
      },
      sensorBusy: {
        title: 'Your ring is already measuring',
        message: 'Try again when your workout or breathing recording has finished.',
      },
      interrupted: {
        title: 'The spot check was interrupted',
        message: 'Keep Dawnring open for the whole 30 seconds.',
      },
    },
  },
  history: {
    title: 'Spot checks',
    seeAll: 'See all spot checks',
    emptyTitle: 'No spot checks yet',
    emptyMessage: 'Measure your heart rate or blood oxygen in 30 seconds.',
  },
};
