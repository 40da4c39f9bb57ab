export const storage = {
  offline: { title: 'You’re offline', message: 'Saved here. It uploads when you’re back.' },
  unreachable: {
    title: 'Can’t reach your account',
    message: 'Saved here. Dawnring keeps trying to upload.',
  },
  download: {
    title: 'Restoring your history',
    starting: 'Newest days first',
    paused: 'The rest of your history loads when the connection is back.',
    progress: '{{downloadedCount}} of {{totalCount}} records',
  },
  refused: {
    title_one: '{{count}} change wasn’t uploaded',
    title_other: '{{count}} changes weren’t uploaded',
    message: 'Your account refused the upload. Everything else is unaffected.',
    dismiss: 'Got it',
  },
  full: {
    title: 'This phone is out of space',
    message: 'New data can’t be saved. Free up some space; what is already saved is safe.',
  },
  withdrawalPending: {
    title: 'Deletion pending',
    message:
      'Storage is off on this phone. The data in your account is deleted as soon as Dawnring reaches it.',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your ring disconnects and reminders stop. What is saved on this phone stays here.',
    pendingUpload_one:
      '{{count}} change isn’t in your account yet. It uploads when you next sign in on this phone.',
    pendingUpload_other:
      '{{count}} changes aren’t in your account yet. They upload when you next sign in on this phone.',
    pendingDeletion:
      'The data in your account hasn’t been deleted yet. Deletion resumes when you next sign in on this phone.',
    confirmAnyway: 'Sign out anyway',
  },
  uploadKinds: {
    account: 'Language setting',
    consent: 'Consent choices',
    withdrawal: 'Request to delete health data',
    aiSummary: 'Request for an AI summary',
    insightReports: 'Report of an AI answer',
    aiQuestion: 'AI question',
    profile: 'Profile and goals',
    ring: 'Ring details',
    samples: 'Ring readings, by day',
    spotChecks: 'Spot checks',
    sleepSessions: 'Sleep',
    sleepCorrections: 'Sleep corrections',
    dailySummaries: 'Daily summaries',
    breathingStudies: 'Breathing monitoring',
    workouts: 'Workouts',
    workoutTracks: 'Workout routes and heart rate',
    medications: 'Medications',
    doseLogs: 'Dose log',
    reminderSettings: 'Reminder settings',
    customTags: 'Your own tags',
    nightTags: 'Tagged evenings',
    heartRateAlerts: 'Heart rate alerts',
    syncSettings: 'Health store settings',
    other: 'Other records',
  },
};
