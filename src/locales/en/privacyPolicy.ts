export const privacyPolicy = {
  title: 'Privacy policy',
  summary:
    'Dawnring stores health data in your account only with your consent. It is never sold, used for advertising or shared with third parties.',
  sections: [
    {
      title: 'Your account',
      paragraphs: [
        'Signing in needs your email address and a password. Your account also holds its creation time, your language and your two consent choices.',
        'Accounts run on Firebase, a Google service that processes this data on our behalf and sees your IP address. The app contains no advertising, analytics or tracking.',
      ],
    },
    {
      title: 'With storage on',
      paragraphs: [
        'Your account keeps your ring readings, sleep, daily summaries, tags, heart rate alerts, breathing results, and workouts with their GPS routes. It also keeps your profile, ring details, medications, dose log and settings. Records include their time zone offset.',
        'They are used only to show your history, also on a new phone. They stay until you turn storage off or delete your account.',
      ],
    },
    {
      title: 'With storage off',
      paragraphs: [
        'No health data is uploaded, and readings and workouts last only until the app closes. Your profile, medications and settings stay on your phone.',
      ],
    },
    {
      title: 'What never leaves your phone',
      paragraphs: [
        'Cycle entries are never uploaded, backed up, exported or given to AI insights. The raw pulse signal behind breathing estimates is analyzed on your phone and then discarded.',
      ],
    },
    {
      title: 'AI sleep insights',
      paragraphs: [
        'With your separate consent, our server reads your questions and the sleep and overnight vitals of one night and the 14 days before it. The conversation stays in your account until you turn storage off or delete the account. No third-party AI service is used.',
        'A request also carries your language, region, time zone, clock format and units, so that times and numbers read correctly. If you report an answer, a copy is saved in your account for us to review.',
      ],
    },
    {
      title: 'Permissions',
      paragraphs: [
        'Each is requested when you first need it: Bluetooth for your ring, location to record an outdoor workout, and notifications for reminders. Older Android versions also ask for location to find your ring.',
        'During an outdoor workout, location is also recorded while the screen is locked. Maps are built into the app, so no map service sees your route. Notifications are created on your phone and can show a medication’s name or a reading.',
        'Sync with Apple Health or Health Connect is off until you turn it on, one type of data at a time. Dawnring can write readings, sleep and workouts, and read height, weight and periods. Height and weight become part of your profile.',
      ],
    },
    {
      title: 'Security',
      paragraphs: [
        'Everything between your phone and your account is encrypted in transit, and no other user can read it. The ring’s own Bluetooth link is not encrypted, so a device within range could read data from the ring.',
      ],
    },
    {
      title: 'Your choices',
      paragraphs: [
        'In More → Privacy & data you can export your data, see what was uploaded, withdraw consent or delete your account. Withdrawing deletes the health data in your account. Deleting also removes your sign-in and your data on the phone.',
        'Signing out leaves your data on the phone, where only your account can open it. Your other phones apply a withdrawal when they next connect while signed in. After a deletion, they may keep a copy until you uninstall Dawnring there.',
        'Files you have shared and records already in your phone’s health app stay where they are. The ring keeps its last few days until it overwrites them.',
      ],
    },
    {
      title: 'Questions',
      paragraphs: ['Use the developer contact on Dawnring’s App Store or Google Play page.'],
    },
  ],
};

export const accountDeletionPage = {
  title: 'Delete your account',
  summary: 'You can delete your Dawnring account and all its data at any time. It can’t be undone.',
  sections: [
    {
      title: 'In the app',
      paragraphs: [
        'Open More → Privacy & data → Delete account and all data. Type the confirmation word and tap Delete everything.',
      ],
    },
    {
      title: 'Without the app',
      paragraphs: [
        'Write from your account’s email address to the developer contact on Dawnring’s App Store or Google Play page, and ask us to delete it. Never send your password.',
      ],
    },
    {
      title: 'What is deleted',
      paragraphs: [
        'Your sign-in and every record in your account. Deleting in the app also erases your data on that phone, including cycle entries, and unpairs your ring. Any other phone may keep a copy until you uninstall Dawnring there.',
        'Files you have shared and records already in your phone’s health app stay where they are.',
      ],
    },
    {
      title: 'Delete health data only',
      paragraphs: [
        'To keep your account, turn off Store health data in More → Privacy & data instead.',
      ],
    },
  ],
};
