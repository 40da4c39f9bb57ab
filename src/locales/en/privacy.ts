import { privacyPolicy } from './privacyPolicy';

export const privacy = {
  policy: privacyPolicy,
  sections: { data: 'Your data', ring: 'Your ring', account: 'Your account' },
  withdrawal: {
    title: 'Turn off storage?',
    message:
      'This deletes your readings, sleep, workouts and insights from your account and your phones. It can’t be undone. Medications, settings and cycle entries stay on this phone.',
    confirm: 'Turn off and delete',
  },
  ringLink: {
    title: 'The ring’s link is not encrypted',
    message:
      'A device within Bluetooth range could read data from the ring. Between this phone and your account, everything is encrypted.',
  },
  export: {
    title: 'Export my data',
    exportFirst: 'Export my data first',
    headline: 'Take your history with you',
    message: 'One ZIP file with everything in your account. You choose where it goes.',
    csv: { title: 'CSV for spreadsheets', subtitle: 'Readings, sleep, workouts and more' },
    json: { title: 'JSON for other apps', subtitle: 'Your records, with every field' },
    cycle: { title: 'No cycle data', subtitle: 'It never leaves this phone' },
    storageOff: {
      title: 'Storage is off',
      message: 'The export holds your profile, medications, settings and current readings.',
    },
    partial: {
      title: 'This phone’s data only',
      message:
        'Your account can’t be reached, so the export lacks detailed readings older than 90 days and anything not yet downloaded to this phone.',
    },
    complete: {
      title: 'Export created',
      message: 'The file isn’t encrypted, so keep it somewhere private.',
    },
    failed: {
      title: 'The export didn’t finish',
      message: 'Your data is unchanged. Check that this phone has free space and try again.',
    },
    start: 'Create export',
    running: 'Preparing your export',
    keepOpen: 'Keep Dawnring open. Years of history can take a few minutes.',
    readme: {
      title: 'Dawnring data export, {{time}}',
      paragraphs: [
        'csv/ opens in a spreadsheet, and json/ holds the records for other apps. Times are in UTC (ISO 8601) and units are metric. An empty cell was not measured. Text that a spreadsheet could run as a formula starts with an apostrophe.',
        'In samples/, steps, distance and calories are totals for the hour that starts at the given time. In its JSON files, each key is the second of the UTC day.',
        'sleeps.csv and sleeps.json have your sleep as the app shows it. sleepSessions.json has what the ring reported, before your corrections. Each workout’s route and heart rate are in csv/workoutTracks/.',
        'doses.csv lists every scheduled dose, at its local date and time; autoSkipped means that it wasn’t marked within 12 hours, and superseded that a time change moved it too close to the next one. nightTags.csv lists each tag under the date you woke up. insights.messages.csv has your AI conversations.',
        'Cycle data is not included: it never leaves your phone.',
      ],
    },
  },
  uploadLog: {
    title: 'What left this phone',
    description:
      'The latest uploads to your account. Sign-in requests and downloads aren’t listed.',
    empty: {
      title: 'No uploads yet',
      message: 'When this phone sends something to your account, it appears here.',
    },
    itemCount_one: '{{count}} item',
    itemCount_other: '{{count}} items',
  },
  deletion: {
    title: 'Delete account',
    row: 'Delete account and all data',
    headline: 'This can’t be undone',
    account: { title: 'Your account', subtitle: 'Your sign-in and every record are deleted' },
    phone: {
      title: 'This phone',
      subtitle: 'History, medications, reminders and cycle data are erased',
    },
    otherPhones: {
      title: 'Other phones',
      subtitle: 'They may keep a copy until you uninstall Dawnring there',
    },
    ring: { title: 'Your ring', subtitle: 'It is unpaired and can be paired again' },
    word: 'DELETE',
    field: 'Type {{word}} to confirm',
    mismatch: 'Type the word {{word}} to continue.',
    confirm: 'Delete everything',
    offline:
      'If you continue, your data is erased from this phone now, and your account when you’re back online.',
    done: 'Your account and data were deleted',
    running: { title: 'Deleting your account', message: 'This can take a minute.' },
    pending: {
      title: 'Deletion isn’t finished',
      message:
        'Your data is erased from this phone. Your account is deleted as soon as Dawnring reaches it.',
    },
  },
};
