/** @file A byte-level simulation of a QRing ring and its wearer behind `BleTransport`. */

import type { BleTransport } from '../../src/platform/BleTransport';
import type { Clock } from '../../src/platform/Clock';
import {
  getBattery,
  setBattery,
  type BatteryLevel,
  type BatteryOverride,
} from './firmware/battery';
import { acceptLink } from './firmware/dispatcher';
import { setClockOffsetMs } from './firmware/ringClock';
import type { RingContext } from './firmware/RingContext';
import {
  createRingState,
  getValueAt,
  type RingSettings,
  type RingState,
} from './firmware/ringState';
import { getSettings, setSettings } from './firmware/settings';
import { endWorkout, listWorkoutActivities } from './firmware/workoutState';
import { createRadio, type RadioControls } from './radio';
import { RING_MODELS, type RingModelName } from './ringModels';
import { createRandom } from './wearer/random';
import { createWearer, DEFAULT_SEED, type Wearer } from './wearer/wearer';

type RingControls = {
  /** Pass the result as `ringState` to continue with the same ring in another process. */
  getState: () => RingState;
  getSettings: () => RingSettings;
  setSettings: (changes: Partial<RingSettings>) => void;
  /** The ring acknowledges the next `writeCount` setting writes without applying them. */
  ignoreNextSettingWrites: (writeCount: number) => void;
  /** The ring's wall clock minus UTC. */
  getClockOffsetMs: () => number;
  setClockOffsetMs: (offsetMs: number) => void;
  /** Affects spot checks, live workout frames and the pulse stream. */
  setPoorContact: (hasPoorContact: boolean) => void;
  getBattery: () => BatteryLevel;
  /** From this call on, the wearer's routine no longer recharges the battery. */
  setBattery: (override: BatteryOverride) => void;
  /** Ends the active workout from the ring's side. */
  endWorkout: () => void;
  /** Has the effect of the `isFactoryNew` option. */
  resetToFactory: () => void;
};

export type RingSimulator = {
  transport: BleTransport;
  bleId: string;
  name: string;
  firmware: string;
  radio: RadioControls;
  ring: RingControls;
  wearer: Wearer;
};

type RingSimulatorOptions = {
  clock: Clock;
  seed?: number;
  model?: RingModelName;
  /** Measurements off, empty logs and a wrong clock. By default the ring has been worn for a week. */
  isFactoryNew?: boolean;
  ringState?: RingState;
  /** With 0, replies arrive without the clock advancing. */
  packetLatencyMs?: number;
  /** From 20 to 244. */
  bulkPacketSize?: number;
  /** Whether a connected ring sends `73` frames every five minutes. */
  sendsNotifications?: boolean;
};

const BLE_ID = '30:31:45:36:4F:2A';

function createRingControls(context: RingContext): RingControls {
  const { state, clock } = context;
  return {
    getState: () => state,
    getSettings: () => getSettings(context),
    setSettings: (changes) => setSettings(context, changes),
    ignoreNextSettingWrites(writeCount) {
      state.ignoredSettingWriteCount = writeCount;
    },
    getClockOffsetMs: () => getValueAt(state.clockOffsetMs, clock.getNow()),
    setClockOffsetMs: (offsetMs) => setClockOffsetMs(context, offsetMs),
    setPoorContact(hasPoorContact) {
      state.hasPoorContact = hasPoorContact;
    },
    getBattery: () => getBattery(context),
    setBattery: (override) => setBattery(context, override),
    endWorkout: () => endWorkout(context),
    resetToFactory() {
      Object.assign(state, createRingState(clock, true), { wearerTimeZone: state.wearerTimeZone });
    },
  };
}

export function createRingSimulator({
  clock,
  seed = DEFAULT_SEED,
  model: modelName = 'R09',
  isFactoryNew = false,
  ringState: state = createRingState(clock, isFactoryNew),
  packetLatencyMs = 0,
  bulkPacketSize = 244,
  sendsNotifications = true,
}: RingSimulatorOptions): RingSimulator {
  const model = RING_MODELS[modelName];
  const wearer = createWearer({
    seed,
    timeZone: state.wearerTimeZone,
    listWorkouts: () => listWorkoutActivities(state),
  });
  const context = {
    clock,
    model,
    bulkPacketSize,
    sendsNotifications,
    random: createRandom(seed),
    state,
    wearer,
  };
  return {
    ...createRadio({
      clock,
      bleId: BLE_ID,
      model,
      packetLatencyMs,
      acceptLink: (link) => acceptLink(context, link),
    }),
    bleId: BLE_ID,
    name: model.name,
    firmware: model.firmware,
    ring: createRingControls(context),
    wearer,
  };
}
