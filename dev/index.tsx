/** @file The development entry: the production app on a platform of stand-ins. */

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { useStore } from 'zustand';

import { App } from '../src/app';
import { navigationRef } from '../src/app/navigation/navigationRef';
import { createServices } from '../src/services/createServices';
import { createFakeHealthStore } from '../test/fakes/fakeHealthStore';
import { applyYogaDefaults } from './browser/applyYogaDefaults';
import { emulateFontScale } from './browser/emulateFontScale';
import { mountPanel } from './browser/mountPanel';
import { registerFontWeights } from './browser/registerFontWeights';
import { rejectRequestsWhileOffline } from './browser/rejectRequestsWhileOffline';
import { loadSimulation, saveSimulationOnPageHide } from './browser/savedSimulation';
import { createRunningClock } from './clock/runningClock';
import { createDevPlatform } from './createDevPlatform';
import { createFakePushService } from './FakePushService';
import { fetchBasemap } from './location/fetchBasemap';
import { DevPanel } from './panel/DevPanel';
import { PANEL_SECTIONS } from './panel/panelSections';
import { SeedingScreen } from './seed/SeedingScreen';
import { skipStudyNight } from './seed/skipStudyNight';
import { startWearerSeeder } from './seed/wearerSeeder';
import { createRingSimulator } from './simulator/ringSimulator';
import { StepperTimePicker } from './StepperTimePicker';

const isBrowser = Platform.OS === 'web';
const savedSimulation = isBrowser ? loadSimulation() : null;
const clock = createRunningClock(
  savedSimulation
    ? Date.now() + savedSimulation.clockOffsetMs
    : (globalThis.dawnringStartTs ?? Date.now()),
  savedSimulation?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
);
const { platform, controls } = createDevPlatform({
  clock,
  simulator: createRingSimulator({ clock, ringState: savedSimulation?.ringState }),
  push: createFakePushService(clock, savedSimulation?.pushState),
  healthStore: createFakeHealthStore(savedSimulation?.healthStoreState),
  keyValueStore: AsyncStorage,
  authPersistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  appName: 'dev',
  deviceLocale: globalThis.dawnringDeviceLocale,
  readBasemap: fetchBasemap,
});
const services = createServices({ ...platform, TimePicker: StepperTimePicker });
const seeder = startWearerSeeder(services, controls);

globalThis.dawnring = { services, controls, navigation: navigationRef, seeder, skipStudyNight };

if (isBrowser) {
  registerFontWeights();
  applyYogaDefaults();
  globalThis.setFontScale = emulateFontScale();
  rejectRequestsWhileOffline(platform.connectivity);
  saveSimulationOnPageHide(controls);
  if (!globalThis.dawnringHidesPanel) mountPanel({ controls, services });
}

function DevRoot(): ReactElement {
  const { isSeeding } = useStore(seeder.state);
  return (
    <>
      {isSeeding ? <SeedingScreen /> : <App services={services} />}
      {!isBrowser && <DevPanel controls={controls} services={services} sections={PANEL_SECTIONS} />}
    </>
  );
}

registerRootComponent(DevRoot);
