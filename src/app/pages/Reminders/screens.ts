/** @file The stack screens of this feature, by route name. */

import { AlertHistoryScreen } from './alerts/AlertHistoryScreen';
import { RemindersScreen } from './RemindersScreen';

export const remindersScreens = { Reminders: RemindersScreen, AlertHistory: AlertHistoryScreen };
