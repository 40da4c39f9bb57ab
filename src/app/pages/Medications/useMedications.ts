/** @file Hooks that read medications and doses, and mark a dose. */

import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import type { Dose, DoseChoice } from '../../../domain/medications/dose';
import type { Medication } from '../../../domain/medications/medication';
import {
  getMedicationsQuery,
  getTodayDosesQuery,
} from '../../../services/queries/medicationQueries';
import { useUserServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useMedications(): UseQueryResult<Medication[]> {
  return useStoreQuery(getMedicationsQuery());
}

export function useTodayDoses(): UseQueryResult<Dose[]> {
  return useStoreQuery(getTodayDosesQuery(), [useNow()]);
}

export function useMarkDose(doseId: string): (choice: DoseChoice) => void {
  const { medications, platform } = useUserServices();
  return useMutation({
    mutationFn: (choice: DoseChoice) => medications.markDose(doseId, choice),
    onSuccess: (_result, choice) =>
      platform.playHaptic(choice === 'taken' ? 'success' : 'selection'),
  }).mutate;
}
