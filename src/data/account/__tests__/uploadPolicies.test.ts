import { uploadedRing } from '../uploadPolicies';

const RING_RECORD = { state: 'connected', historyStartAt: 0, utcOffsetMin: 60, batteryPct: 80 };

it.each([
  [{ utcOffsetMin: -300 }, 0],
  [{ state: 'unpaired' }, 0],
  [{ batteryPct: 79 }, 21_600_000],
])('uploads the ring record change %j after %i ms', (changes, expectedDelayMs) => {
  expect(uploadedRing.getUploadDelayMs(RING_RECORD, { ...RING_RECORD, ...changes })).toBe(
    expectedDelayMs,
  );
});
