/** @file The wearer's profile and unit system. */

import type { UseQueryResult } from '@tanstack/react-query';

import { profileCollection } from '../../data/collections/profile';
import type { Profile, UnitSystem } from '../../domain/account/profile';
import { useServices } from '../context/ServicesContext';
import { useStoreQuery } from './useStoreQuery';

export function useProfile(): UseQueryResult<Profile> {
  return useStoreQuery({
    key: ['profile'],
    sources: [profileCollection],
    load: ({ profile }) => profile.read(),
  });
}

export function useUnitSystem(): UnitSystem {
  const { platform } = useServices();
  return useProfile().data?.unitSystem ?? platform.getDeviceLocale().unitSystem;
}
