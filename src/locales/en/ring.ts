export const ring = {
  title: 'Your ring',
  connection: {
    unpaired: 'Not paired',
    connecting: 'Connecting…',
    connected: 'Connected',
    disconnected: 'Not connected',
  },
  statusLabel: 'Ring: {{status}}',
  batteryLevel: '{{percent}} battery',
  battery: 'Battery',
  lastBattery: 'Last reading',
  charging: 'Charging',
  firmware: 'Firmware',
  outOfRange: {
    title: 'Can’t reach your ring',
    message: 'It reconnects by itself when it’s charged and close. It keeps 7 days of readings.',
  },
  pair: {
    title: 'Pair your ring',
    message: 'Connect your Colmi R09 to see your sleep, recovery and activity.',
    pairedElsewhere: 'Your ring syncs with another phone. Pair it here to use this phone instead.',
    action: 'Pair ring',
    scanning: {
      title: 'Looking for rings…',
      message: 'Keep your ring charged and close to your phone.',
    },
    choose: { title: 'Choose your ring', message: 'The nearest ring has the strongest signal.' },
    notFound: {
      title: 'No ring found',
      message: 'Put your ring on its charger for a moment to wake it, then search again.',
    },
    connecting: { title: 'Pairing with {{name}}…', message: 'This takes a few seconds.' },
    success: {
      title: 'Your ring is ready',
      message: 'Wear it day and night. It syncs whenever you open the app.',
    },
    failed: { title: 'Couldn’t connect', message: 'Move the ring closer and choose it again.' },
    searchAgain: 'Search again',
    signal: {
      strong: 'Strong signal',
      fair: 'Fair signal',
      weak: 'Weak signal',
      unknown: 'Nearby',
    },
  },
  help: {
    title: 'Can’t find your ring?',
    charger: { title: 'Wake it up', message: 'A resting ring goes quiet. Put it on its charger.' },
    otherApps: {
      title: 'Close other ring apps',
      message: 'The ring talks to one app at a time, so QRing or another phone can hide it.',
    },
    model: {
      title: 'Check the model',
      message:
        'Dawnring works with the Colmi R09, also sold as COLMI Ring 2, and other QRing rings.',
    },
  },
  problems: {
    'permission-denied': {
      title: 'Allow Bluetooth access',
      message:
        'Dawnring needs Bluetooth (nearby devices) access to find your ring and read its data.',
    },
    'powered-off': {
      title: 'Turn on Bluetooth',
      message: 'Dawnring looks for your ring as soon as Bluetooth is on.',
    },
    'location-off': {
      title: 'Turn on location',
      message:
        'This Android version needs location switched on to find Bluetooth devices. Pairing doesn’t use your position.',
    },
    unsupported: {
      title: 'Bluetooth isn’t available',
      message: 'The ring needs a phone with Bluetooth Low Energy.',
    },
    'bond-lost': {
      title: 'Your ring needs a fresh start',
      message: 'Forget the ring in your phone’s Bluetooth settings, then try again.',
    },
    'unsupported-ring': {
      title: 'This ring is not supported',
      message: 'Dawnring works with rings whose manual names the QRing app, such as the Colmi R09.',
    },
    'scan-failed': {
      title: 'The search didn’t start',
      message: 'Wait half a minute, then try again.',
    },
  },
  import: {
    title: 'Import the days on your ring?',
    message:
      'It holds up to 7 days. Start fresh if someone else wore it, or if you deleted those days.',
    accept: 'Import my days',
    decline: 'Start fresh',
  },
  storageOff: {
    title: 'Turn on storage to keep history',
    message: 'You see live readings only. They’re gone when you close the app.',
  },
  sync: {
    now: 'Sync now',
    running: 'Syncing…',
    progress: 'Syncing {{day}} of {{total}} days',
    shortProgress: 'Day {{day}}/{{total}}',
    syncedAgo: 'synced {{time}}',
    unreachable: 'Couldn’t reach your ring. Keep it close and try again.',
    interrupted: 'The sync didn’t finish. The next one continues where it stopped.',
    failedTitle: 'Some data didn’t sync',
    failedMessage: 'Not synced: {{logs}}. Your ring keeps it for 7 days.',
  },
  measurementsOff: {
    title: 'Some measurements are off',
    message: 'Your ring didn’t switch on: {{logs}}. Put it on its charger for a moment, then sync.',
  },
  logs: {
    steps: 'activity',
    sleep: 'sleep',
    hr: 'heart rate',
    hrv: 'HRV',
    spo2: 'blood oxygen',
    temp: 'skin temperature',
    stress: 'stress',
  },
  find: {
    title: 'Find ring',
    message: 'Flashes its green light',
    started: 'Look for the green light',
  },
  unpair: {
    action: 'Unpair ring',
    title: 'Unpair this ring?',
    message:
      'It stops syncing with this phone. Your saved history stays. If the ring is listed in your phone’s Bluetooth settings, forget it there too.',
    confirm: 'Unpair',
  },
};
