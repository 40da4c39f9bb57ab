export const more = {
  rows: {
    Cycle: 'Cycle',
    Medications: 'Medications',
    Breathing: 'Breathing monitoring',
    WeeklyReport: 'Weekly report',
    Patterns: 'Tags and patterns',
    ProfessionalReport: 'Share with a professional',
    Reminders: 'Reminders',
    HealthStoreSync: 'Health store sync',
    Privacy: 'Privacy & data',
    Profile: 'Profile and goals',
    Language: 'Language',
    About: 'About',
  },
  settings: 'Settings',
  language: 'Language',
  languageNote: 'The clock format and the first day of the week follow your phone’s settings.',
};
