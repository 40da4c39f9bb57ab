/** @file The phone's health store as screens present it. */

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';

export function useHealthStoreName(): string {
  const { t } = useTranslation();
  return t(`healthStore.names.${useServices().platform.healthStore.kind}`);
}

export function useOpenHealthStore(): () => void {
  const { healthStore } = useServices().platform;
  return useMutation({ mutationFn: () => healthStore.openSettings() }).mutate;
}
