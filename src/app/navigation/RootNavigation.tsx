/** @file The root stack. Route parameters are inferred from each screen's props. */

import type { ReactElement } from 'react';
import {
  createStaticNavigation,
  DarkTheme,
  type StaticParamList,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { colors } from '../../config/tokens';
import { aboutScreens } from '../pages/About/screens';
import { breathingScreens } from '../pages/Breathing/screens';
import { ConsentScreen } from '../pages/Consent/ConsentScreen';
import { cycleScreens } from '../pages/Cycle/screens';
import { healthStoreScreens } from '../pages/HealthStore/screens';
import { heartScreens } from '../pages/Heart/screens';
import { insightScreens } from '../pages/Insight/screens';
import { medicationsScreens } from '../pages/Medications/screens';
import { moreScreens } from '../pages/More/screens';
import { DeletionStatusScreen } from '../pages/Privacy/DeletionStatusScreen';
import { PrivacyPolicyScreen } from '../pages/Privacy/PrivacyPolicyScreen';
import { privacyScreens } from '../pages/Privacy/screens';
import { profileScreens } from '../pages/Profile/screens';
import { remindersScreens } from '../pages/Reminders/screens';
import { reportsScreens } from '../pages/Reports/screens';
import { FirstPairingScreen } from '../pages/Ring/FirstPairingScreen';
import { ringScreens } from '../pages/Ring/screens';
import { sleepScreens } from '../pages/Sleep/screens';
import { todayScreens } from '../pages/Today/screens';
import { welcomeScreens } from '../pages/Welcome/screens';
import { ActiveWorkoutLayout } from '../pages/Workout/ActiveWorkoutLayout';
import { workoutScreens } from '../pages/Workout/screens';
import { MainTabs } from './MainTabs';
import { navigationRef } from './navigationRef';
import {
  useAppStage,
  useIsConsentStage,
  useIsDeletionStage,
  useIsMainStage,
  useIsPairingStage,
  useIsSignedOut,
} from './useAppStage';

/** A screen in every group closes on a change of stage. In a group of its own, it would remain as the only route. */
const sharedScreens = { PrivacyPolicy: { screen: PrivacyPolicyScreen, linking: 'privacy-policy' } };

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: { ...welcomeScreens, ...sharedScreens } },
    Deletion: {
      if: useIsDeletionStage,
      screens: { DeletionStatus: DeletionStatusScreen, ...sharedScreens },
    },
    Consent: { if: useIsConsentStage, screens: { Consent: ConsentScreen, ...sharedScreens } },
    Pairing: {
      if: useIsPairingStage,
      screens: { FirstPairing: FirstPairingScreen, ...sharedScreens },
    },
    Main: {
      if: useIsMainStage,
      screenLayout: ({ route, children }) => (
        <ActiveWorkoutLayout routeName={route.name}>{children}</ActiveWorkoutLayout>
      ),
      screens: {
        Tabs: MainTabs,
        ...moreScreens,
        ...ringScreens,
        ...todayScreens,
        ...sleepScreens,
        ...heartScreens,
        ...workoutScreens,
        ...remindersScreens,
        ...medicationsScreens,
        ...cycleScreens,
        ...healthStoreScreens,
        ...breathingScreens,
        ...insightScreens,
        ...reportsScreens,
        ...privacyScreens,
        ...profileScreens,
        ...aboutScreens,
        ...sharedScreens,
      },
    },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation is typed through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Interface merging.
    interface RootParamList extends RootStackParamList {}
  }
}

const Navigation = createStaticNavigation(RootStack);

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

/** The screen beneath one that a link opens at launch. */
const INITIAL_ROUTE_NAMES = {
  signedOut: 'Welcome',
  deletion: 'DeletionStatus',
  consent: 'Consent',
  pairing: 'FirstPairing',
  main: 'Tabs',
} as const;

export function RootNavigation(): ReactElement {
  const config = { initialRouteName: INITIAL_ROUTE_NAMES[useAppStage()] };
  return (
    <Navigation
      ref={navigationRef}
      theme={THEME}
      linking={{ enabled: true, prefixes: ['dawnring://'], config }}
    />
  );
}
