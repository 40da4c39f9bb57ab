export const breathing = {
  title: 'Breathing monitoring',
  intro: {
    title: 'How steady is your breathing?',
    message: 'Three nights with your ring show how often your breathing is disturbed.',
    pulse: {
      title: 'Read from your pulse',
      message: 'Disturbed breathing makes your pulse dip and surge in a repeating pattern.',
    },
    nights: {
      title: 'Any three nights',
      message: 'Each needs 4 hours of sleep. They don’t have to be in a row.',
    },
    battery: {
      title: 'Charge before bed',
      message: 'A night can use most of your ring’s battery. Keep your phone nearby.',
    },
    needsStorage: 'Breathing monitoring needs storage to save your three nights.',
  },
  start: 'Start 3-night session',
  startAgain: 'Start a new session',
  support: {
    unsupportedModel: {
      title: 'This ring can’t monitor breathing',
      message: 'It needs the detailed pulse signal of the Colmi R09. Everything else still works.',
    },
    probeFailed: {
      title: 'Your ring sent no pulse signal',
      message: 'Put it on and check again. Some firmware versions don’t have this signal.',
    },
    checkAgain: 'Check again',
    stillMissing: 'No signal yet. Make sure your ring is connected and on your finger.',
  },
  progress: {
    dialLabel: 'of {{total}} nights counted',
    title: 'Night {{night}}/{{total}}',
    status: {
      scheduled: 'Recording starts automatically after {{time}}, once you’re resting.',
      stopped: 'Recording is stopped for tonight.',
      monitoring: 'Monitoring until {{time}} while you rest. You can lock your phone.',
      disconnected: 'Paused until your ring reconnects.',
      battery: 'Paused until your ring is charged and back on your finger.',
      unavailable: 'This session continues once a suitable ring is paired.',
    },
    startNight: 'I’m going to bed now',
    stopNight: 'Stop for tonight',
  },
  checklist: {
    title: 'Before bed',
    ready: 'Ready',
    notReady: 'Needs attention',
    charge: {
      title: 'Charge your ring',
      enough: 'At {{level}}, ready for tonight.',
      low: 'At {{level}}. Aim for {{target}} or more.',
      unknown: 'Aim for {{target}} or more.',
      recording: 'At {{level}}. Recording stops at {{reserve}}.',
    },
    phone: {
      title: 'Keep your phone nearby',
      connected: 'Your ring is in range. Leave the phone by your bed.',
      disconnected: 'Your ring isn’t connected. Bring it closer and check Bluetooth.',
    },
    connection: {
      message: 'Leave Bluetooth on and don’t swipe Dawnring closed.',
      on: 'Shows a silent notification.',
      off: 'Turn this on, or recording may stop overnight.',
    },
  },
  nights: {
    title: 'Your nights',
    monitoring: 'Tonight',
    analyzedSoFar: '{{duration}} of clear signal so far',
    firstUpdate: 'Updates after every 10 minutes of recording',
    pending: 'Waiting for your ring’s sleep record. Check back an hour after waking.',
    outcomes: {
      counted: 'Counted · {{duration}} analyzed',
      shortSleep: 'Didn’t count: under 4 hours of sleep.',
      lowBattery: 'Didn’t count: the ring’s battery ran low. Charge it before bed.',
      poorSignal: 'Didn’t count: under an hour of clear signal. Wear your ring snugly.',
      notRecorded: 'Didn’t count: under an hour was recorded. Keep your ring connected.',
    },
  },
  cancel: {
    action: 'End session early',
    title: 'End this session?',
    message: 'It ends without a result. A new session starts again from night 1.',
    confirm: 'End session',
  },
  result: {
    unit: 'events per hour',
    perHour: '/h',
    summary_one: '{{count}} disturbance · {{duration}} analyzed',
    summary_other: '{{count}} disturbances · {{duration}} analyzed',
    scaleLabel: '{{band}}: {{range}} events per hour',
    lowCoverage: {
      normal: 'Normal in the part analyzed',
      title: 'Only {{percent}} of your sleep was analyzed',
      message: 'Disturbances in the rest were not measured, so your true rate could be higher.',
    },
    adviceTitle: 'What this means',
    advice: {
      normal:
        'Your pulse showed few signs of disturbed breathing, though this estimate can miss some. If you snore loudly or wake up tired, talk to a health professional.',
      mild: 'Your pulse showed some signs of disturbed breathing, and this estimate can miss others. If you snore, wake up tired or get this result again, talk to a health professional.',
      elevated:
        'Your pulse showed frequent signs of disturbed breathing. Talk to a health professional, who can check it properly.',
    },
  },
  bands: {
    normal: { name: 'Normal', range: 'under 5' },
    mild: { name: 'Mild', range: '5 to 14.9' },
    elevated: { name: 'Elevated', range: '15 or more' },
  },
  disclaimer:
    'This is an experimental estimate from your pulse, for general wellness. It is not a diagnosis, and Dawnring is not a medical device.',
  past: {
    title: 'Past sessions',
    empty: 'Finished sessions appear here.',
    result: '{{band}} · {{rate}} events per hour',
    unfinished: 'Ended after {{done}} of {{total}} nights',
    noResult: 'No result',
    noResultMessage: 'A result needs three counted nights.',
  },
  rate: {
    sectionTitle: 'Every night',
    title: 'Overnight breathing rate',
    description:
      'Reads your pulse for 2 minutes an hour around your usual sleep times. Uses some ring battery.',
    openSettings: 'Open breathing monitoring',
    missing: {
      unsupportedModel: 'Breathing rate needs the detailed pulse signal of the Colmi R09.',
      probeFailed: 'Your ring sent no detailed pulse signal. Put it on and check again.',
      turnedOff: 'Overnight breathing rate is turned off. Turn it on to get tonight’s estimate.',
      poorSignal: 'Your pulse signal wasn’t clear enough. Wear your ring snugly tonight.',
      notRecorded:
        'There is no clear recording of this night. Keep your ring charged and connected, with your phone by the bed and Dawnring running.',
    },
  },
};
