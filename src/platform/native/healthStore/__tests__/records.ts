/** @file Builds health store records. Their times are milliseconds after the epoch. */

export const READ_RANGE = { start: Date.parse('2025-01-08'), end: Date.parse('2027-01-08') };

export function createQuantity(type, value, clientId = type) {
  return { type, clientId, start: 0, end: 1000, value };
}

export function createHeartRates(values) {
  const readings = values.map((value, index) => ({ ts: index * 1000, value }));
  return { type: 'hr', clientId: 'hr', start: 0, end: 3_600_000, readings };
}

/** Each stage lasts one second. */
export function createSleep(start, stageNames, clientId = 'sleep') {
  const stages = stageNames.map((stage, index) => ({
    stage,
    start: start + index * 1000,
    end: start + (index + 1) * 1000,
  }));
  return { type: 'sleep', clientId, start, end: stages.at(-1).end, stages };
}

export function createWorkout(workoutType = 'run') {
  return {
    type: 'workouts',
    clientId: workoutType,
    start: 0,
    end: 1000,
    workoutType,
    distanceM: 5000,
  };
}

export async function writeWithPermission(store, records, version = 1) {
  for (const type of new Set(records.map((record) => record.type)))
    await store.requestPermission(type);
  await store.writeRecords(records, version);
}

export async function readPeriods(store, timeZone = 'UTC') {
  await store.requestPermission('period');
  return store.readPeriodRecords(READ_RANGE, timeZone);
}
