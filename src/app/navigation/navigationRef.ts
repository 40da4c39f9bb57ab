/** @file Navigation for code outside the navigator's screens. */

import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './RootNavigation';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();
