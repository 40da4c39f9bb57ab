/** @file A spot check session that is cancelled when its screen loses focus. */

import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import {
  createSpotCheckSession,
  type SpotCheckSession,
} from '../../../services/spotCheck/spotCheckSession';
import { useUserServices } from '../../context/ServicesContext';

export function useSpotCheckSession(): SpotCheckSession {
  const services = useUserServices();
  const [session] = useState(() => createSpotCheckSession(services, services.ring));
  useFocusEffect(useCallback(() => session.cancel, [session]));
  return session;
}
