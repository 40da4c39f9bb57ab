/** @file Synthesizes the optical pulse signal and the acceleration that the ring's sensors measure. */

import type { Disturbance } from './disturbances';
import type { Random } from './random';
import type { WearerState } from './wearer';

/** The nominal rate is 25 Hz; recordings show 25 to 26.2 Hz. */
export const PULSE_SAMPLE_RATE_HZ = 25.4;

/** Optical values are sensor counts. Acceleration is 256 per g. */
type PulseSample = { opticalA: number; opticalB: number; acceleration: number[] };

type DisturbanceEffect = {
  heartRateChangeBpm: number;
  amplitudeScale: number;
  breathDepth: number;
};

const BASELINE_A = 41_000;
const BASELINE_B = 38_000;
const CHANNEL_B_GAIN = 0.7;
const PULSE_AMPLITUDE = 600;
const SENSOR_NOISE_AMPLITUDE = 12;
const MOTION_ARTIFACT_AMPLITUDE = 1800;
const GRAVITY = [-242, -46, -70];
const MOTION_ACCELERATION = 110;

// Breathing modulates the pulse rate, the pulse amplitude and the baseline.
const SINUS_ARRHYTHMIA_BPM = 2.5;
const AMPLITUDE_MODULATION = 0.1;
const BASELINE_MODULATION = 0.2;

// Reading a global is slow inside Jest's sandbox, and a night holds over 500,000 samples.
const { exp, PI, round, sin } = Math;

function getDisturbanceEffect(disturbance: Disturbance | null): DisturbanceEffect {
  if (!disturbance) return { heartRateChangeBpm: 0, amplitudeScale: 1, breathDepth: 1 };
  const strength = sin(PI * disturbance.progress);
  return disturbance.phase === 'pause'
    ? { heartRateChangeBpm: -4 * strength, amplitudeScale: 1, breathDepth: 0.1 }
    : {
        heartRateChangeBpm: disturbance.surgeBpm * strength,
        amplitudeScale: 1 - 0.35 * strength,
        breathDepth: 1.3,
      };
}

/** A systolic peak and a smaller diastolic wave; `phase` runs from 0 to 1 in each beat. */
function getBeatShape(phase: number): number {
  return exp(-(((phase - 0.22) / 0.11) ** 2)) + 0.4 * exp(-(((phase - 0.48) / 0.2) ** 2));
}

/** Returns a generator of consecutive samples, which keeps the beat and breath phases between calls. */
export function createPulseGenerator(random: Random): (state: WearerState) => PulseSample {
  let sampleIndex = 0;
  let beatPhase = 0;
  let breathPhase = 0;

  const advancePhase = (phase: number, cyclesPerMinute: number): number =>
    (phase + cyclesPerMinute / 60 / PULSE_SAMPLE_RATE_HZ) % 1;
  const getNoise = (name: string, amplitude: number): number =>
    random.getUniform(name, sampleIndex, -amplitude, amplitude);

  return ({ heartRate, breathsPerMinute, disturbance, isMoving, isWorn }) => {
    const { heartRateChangeBpm, amplitudeScale, breathDepth } = getDisturbanceEffect(disturbance);
    const breath = breathDepth * sin(2 * PI * breathPhase);
    sampleIndex += 1;
    breathPhase = advancePhase(breathPhase, breathsPerMinute);
    beatPhase = advancePhase(
      beatPhase,
      heartRate + heartRateChangeBpm + SINUS_ARRHYTHMIA_BPM * breath,
    );

    const getMotion = (name: string, amplitude: number): number =>
      isMoving ? amplitude * random.getSmooth(name, sampleIndex / 7) : 0;
    const pulse =
      getBeatShape(beatPhase) * amplitudeScale * (1 + AMPLITUDE_MODULATION * breath) +
      BASELINE_MODULATION * breath;
    const signal =
      (isWorn ? PULSE_AMPLITUDE * pulse : 0) + getMotion('artifact', MOTION_ARTIFACT_AMPLITUDE);
    return {
      opticalA: round(BASELINE_A + signal + getNoise('opticalA', SENSOR_NOISE_AMPLITUDE)),
      opticalB: round(
        BASELINE_B + CHANNEL_B_GAIN * signal + getNoise('opticalB', SENSOR_NOISE_AMPLITUDE),
      ),
      acceleration: GRAVITY.map((gravity, axisIndex) =>
        round(
          gravity +
            getMotion(`${axisIndex}motion`, MOTION_ACCELERATION) +
            getNoise(`${axisIndex}noise`, 1.5),
        ),
      ),
    };
  };
}
