/** @file Hooks on the reminder settings and the notification permission. */

import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { ReminderSettings } from '../../../domain/reminders/reminderSettings';
import { getReminderSettingsQuery } from '../../../services/queries/reminderQueries';
import type { ReminderState } from '../../../services/reminders/ReminderService';
import { useUserServices } from '../../context/ServicesContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useReminderState<Selection>(
  select: (state: ReminderState) => Selection,
): Selection {
  return useStore(useUserServices().reminders.state, select);
}

export function useReminderSettings(): UseQueryResult<ReminderSettings> {
  return useStoreQuery(getReminderSettingsQuery());
}

/** The returned function prompts only once per phone. After that, a card links to the settings. */
export function useRequestNotifications(): () => void {
  const { reminders } = useUserServices();
  const request = useMutation({ mutationFn: reminders.requestPermission });
  return () => {
    if (reminders.state.getState().choice !== 'requested') request.mutate();
  };
}
