/** @file The wearer's profile and unit system. */

import type { UseQueryResult } from '@tanstack/react-query';

import type { Profile, UnitSystem } from '../../domain/account/profile';
import { getProfileQuery } from '../../services/queries/accountQueries';
import { useServices } from '../context/ServicesContext';
import { useStoreQuery } from './useStoreQuery';

export function useProfile(): UseQueryResult<Profile> {
  return useStoreQuery(getProfileQuery());
}

export function useUnitSystem(): UnitSystem {
  const { platform } = useServices();
  return useProfile().data?.unitSystem ?? platform.getDeviceLocale().unitSystem;
}
