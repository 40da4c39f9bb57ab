/** @file The development entry: the production app on a platform of stand-ins. */

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';

import { App } from '../src/app';
import { navigationRef } from '../src/app/navigation/navigationRef';
import { createServices } from '../src/services/createServices';
import { registerFontWeights } from './browser/registerFontWeights';
import { createRunningClock } from './clock/runningClock';
import { createDevPlatform } from './createDevPlatform';
import { StepperTimePicker } from './StepperTimePicker';

const { platform, controls } = createDevPlatform({
  clock: createRunningClock(
    globalThis.dawnringStartTs ?? Date.now(),
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  ),
  keyValueStore: AsyncStorage,
  authPersistence: browserLocalPersistence,
  appName: 'dev',
});
const services = createServices({ ...platform, TimePicker: StepperTimePicker });

globalThis.dawnring = { services, controls, navigation: navigationRef };
if (Platform.OS === 'web') registerFontWeights();

function DevRoot(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(DevRoot);
