/** @file Opens the screen of a pressed notification, also if the press launched the app. */

import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

import { useUserServices } from '../../context/ServicesContext';
import { useReminderState } from './useReminders';

/** It must be mounted with the tabs, because the target screens exist only from then on. */
export function NotificationRouter(): null {
  const navigation = useNavigation();
  const { reminders } = useUserServices();
  const target = useReminderState((state) => state.target);

  useEffect(() => {
    if (!target) return;
    reminders.clearTarget();
    if (target === 'Medications' || target === 'Ring')
      navigation.navigate(target, undefined, { pop: true });
    else navigation.navigate('Tabs', { screen: target }, { pop: true });
  }, [navigation, reminders, target]);

  return null;
}
