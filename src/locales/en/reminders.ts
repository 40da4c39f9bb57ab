export const reminders = {
  channels: {
    dose: 'Medication reminders',
    heartRate: 'Heart rate alerts',
    move: 'Move reminders',
    battery: 'Battery reminder',
    morningBrief: 'Morning brief',
    sync: 'Sync reminder',
    connection: 'Ring connection',
  },
  notifications: {
    dose: { title: 'Time for your medication' },
    openApp: {
      title: 'Open Dawnring to keep your reminders',
      body: 'A dose is due. Open the app to see it and to set up your next reminders.',
    },
    heartRate: { title: 'Heart rate alert' },
    move: { title: 'Time to move', body: 'You’ve been still for a while. How about a short walk?' },
    battery: {
      title: 'Charge your ring today',
      body: 'Its battery is expected to run out on {{weekday}}.',
    },
    batteryNight: {
      title: 'Charge your ring before bed',
      body: 'Going by its last reading, the battery won’t last the night.',
    },
    morningBrief: {
      title: 'Your morning brief',
      body: 'Open Dawnring to see how you slept.',
      summary: 'Sleep score {{score}} · {{duration}} asleep. {{highlight}}',
    },
    sync: {
      title: 'Your ring hasn’t synced for two days',
      body: 'It only holds a week of readings. Open Dawnring near your ring to save them.',
    },
  },
  service: {
    connection: {
      title: 'Keeping your ring connected',
      body: 'For timely alerts and overnight breathing.',
    },
    workout: { title: 'Workout in progress', body: 'Keeping your ring connected for heart rate.' },
  },
  offer: {
    title: 'Get a nudge when it matters',
    message: 'Your morning brief, heart rate alerts and a reminder to charge.',
    accept: 'Turn on',
  },
  access: {
    off: {
      title: 'Notifications are off on this phone',
      message: 'Turn them on to get reminders while Dawnring is closed.',
      action: 'Turn on notifications',
    },
    denied: {
      title: 'Notifications are blocked',
      message:
        'Reminders can’t reach you. Allow notifications for Dawnring in your phone’s settings.',
    },
    blocked: {
      title: 'Some notifications are blocked',
      message: 'Turned off in your phone’s settings: {{channels}}.',
    },
    inexact: {
      title: 'Reminders may arrive late',
      message: 'Allow “Alarms & reminders” for Dawnring to get them on the minute.',
    },
  },
  settings: {
    morningBrief: 'How you slept, once last night has synced.',
    needsStorage: 'Needs storage. Turn it on in Privacy & data.',
    briefTime: 'Send at',
    hrAlerts: 'When your heart rate stays outside these limits for 10 minutes at rest.',
    hrHigh: 'Alert above',
    hrLow: 'Alert below',
    moveReminder: 'When you take fewer than {{stepCount}} steps for a while at work.',
    workStart: 'Work starts',
    workEnd: 'Work ends',
    workDays: 'Work days',
    overnightShift: 'Ends the next day. Choose the days on which your shift starts.',
    inactivityMin: 'Remind me after',
    minuteUnit: 'min',
    batteryReminder:
      'The morning before your ring runs out, and in the evening if it won’t last the night.',
    invalid: 'Not saved. Check the marked fields.',
    workEndError: 'Choose an end that differs from the start.',
    numberError: 'Enter a whole number from {{min}} to {{max}}.',
    timingNote:
      'Heart rate alerts and move reminders need a connected ring, so they can be late or missed. Don’t rely on them in an emergency.',
  },
  weekdays: { everyDay: 'Every day', error: 'Choose at least one day.' },
  connection: {
    section: 'In the background',
    title: 'Keep ring connected',
    message: 'For timely alerts and overnight breathing. Uses more battery.',
    batterySettings: 'Battery settings',
    batteryMessage: 'If your ring keeps disconnecting, turn off battery optimization for Dawnring.',
    automaticTitle: 'Leave Dawnring running',
    automaticMessage: 'Your ring can sync in the background unless you swipe the app closed.',
    lastSync: 'Last ring sync',
  },
  alerts: {
    high: {
      title: 'High heart rate at rest',
      message:
        'Your heart rate was above {{threshold}} bpm for about 10 minutes at rest, averaging {{bpm}} bpm.',
    },
    low: {
      title: 'Low heart rate at rest',
      message:
        'Your heart rate was below {{threshold}} bpm for about 10 minutes at rest, averaging {{bpm}} bpm.',
    },
    advice: 'This isn’t a diagnosis. If you feel unwell, seek medical help.',
    dismiss: 'Got it',
    past: 'Past alerts',
    seeAll: 'See all alerts',
    none: 'No alerts',
    limitsTitle: 'Alert limits',
    limits: 'Set for below {{hrLow}} or above {{hrHigh}} bpm at rest',
    off: 'Alerts are off',
    offHint: 'Turn them on in Reminders',
  },
};
