/** @file The rows of the More tab, with one array per card. */

import { colors } from '../../../config/tokens';

export const FEATURE_GROUPS = [
  [
    { routeName: 'Cycle', icon: 'water-outline', iconColor: colors.cycle },
    { routeName: 'Medications', icon: 'medical-outline', iconColor: colors.accent },
    { routeName: 'Breathing', icon: 'cloudy-night-outline', iconColor: colors.breathing },
  ],
  [
    { routeName: 'WeeklyReport', icon: 'stats-chart-outline', iconColor: colors.accent },
    { routeName: 'Patterns', icon: 'pricetags-outline', iconColor: colors.hrv },
    { routeName: 'MedicationChanges', icon: 'swap-horizontal', iconColor: colors.heartRate },
    { routeName: 'ProfessionalReport', icon: 'document-text-outline', iconColor: colors.spo2 },
  ],
] as const;

export const SETTINGS_GROUPS = [
  [
    { routeName: 'Reminders', icon: 'notifications-outline', iconColor: colors.temperature },
    { routeName: 'HealthStoreSync', icon: 'sync-outline', iconColor: colors.hrv },
    { routeName: 'Privacy', icon: 'shield-checkmark-outline', iconColor: colors.spo2 },
  ],
  [
    { routeName: 'Profile', icon: 'person-outline', iconColor: colors.accent },
    { routeName: 'Language', icon: 'language-outline', iconColor: colors.positive },
    { routeName: 'About', icon: 'information-circle-outline', iconColor: colors.textSecondary },
  ],
] as const;
