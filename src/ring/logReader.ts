/** @file Reads one planned part of a history log, with the workarounds that the firmware needs. */

import { RING_RETENTION_DAYS } from '../domain/ring/ring';
import { getRingDate, getRingMidnight, type ClockPeriods } from '../domain/ring/ringClock';
import type { LoggedSleep, LogSlot, RingLog } from '../domain/ring/ringLog';
import { addDays, countDaysBetween, getUtcDate, type LocalDate } from '../domain/time/localDate';
import { MINUTES_PER_HOUR } from '../domain/time/units';
import type { Clock } from '../platform/Clock';
import { waitUnlessAborted } from './cancellation';
import type { LogDay } from './protocol/daySlots';
import { createHeartRateLogRequest } from './protocol/heartRateLog';
import { createSleepLogFallbackRequests, createSleepLogRequest } from './protocol/sleepLog';
import { createSpo2LogRequest } from './protocol/spo2Log';
import { createStepsLogRequest, type StepsRow } from './protocol/stepsLog';
import { createTemperatureLogRequest } from './protocol/temperatureLog';
import { createVariabilityLogRequest } from './protocol/variabilityLog';
import type { RingClient } from './RingClient';
import { isRingError, RingError } from './RingError';
import type { LogRead } from './syncPlanner';

/** This close to midnight, clock drift makes the ring's date uncertain. */
const MIDNIGHT_MARGIN_MS = 60_000;
/** The only range of past days whose replies are captured, so the multi-day logs use no shorter one. */
const PAST_DAY_COUNT = RING_RETENTION_DAYS - 1;

function createActivitySlots({ wallTs, steps, distanceM, activeKcal }: StepsRow): LogSlot[] {
  const slot = { wallTs, slotMinutes: MINUTES_PER_HOUR };
  return [
    { ...slot, type: 'steps', value: steps },
    { ...slot, type: 'distance', value: distanceM },
    { ...slot, type: 'calories', value: activeKcal },
  ];
}

/** Rows of another date can be a stale reply. If a second reply has them too, the ring's clock is wrong. */
async function readSteps(client: RingClient, date: LocalDate, daysAgo: number): Promise<LogSlot[]> {
  const hasExpectedDate = ({ wallTs }: StepsRow): boolean => getUtcDate(wallTs) === date;
  const request = createStepsLogRequest(daysAgo);
  const firstRows = await client.send(request);
  const rows = firstRows.every(hasExpectedDate) ? firstRows : await client.send(request);
  if (rows.every(hasExpectedDate)) return rows.flatMap(createActivitySlots);
  throw new RingError(
    rows.some(hasExpectedDate) ? 'invalid-reply' : 'clock-reset',
    `steps rows for daysAgo=${daysAgo} must have date=${date}`,
  );
}

async function readSleeps(client: RingClient, ringDate: LocalDate): Promise<LoggedSleep[]> {
  const requests = [
    createSleepLogRequest(PAST_DAY_COUNT, ringDate),
    ...createSleepLogFallbackRequests(ringDate),
  ];
  for (const request of requests) {
    try {
      return await client.send(request);
    } catch (error) {
      if (!isRingError(error, 'timeout')) throw error;
    }
  }
  throw new RingError('timeout', `sleep log timed out for requestCount=${requests.length}`);
}

async function readPastTemperatures(client: RingClient, ringDate: LocalDate): Promise<LogDay[]> {
  const request = createTemperatureLogRequest(PAST_DAY_COUNT, ringDate);
  const days = await client.send(request);
  // Inactivity ends this reply without a timeout error, so a lost request is repeated here.
  return days.length > 0 ? days : client.send(request);
}

async function readTemperatures(
  client: RingClient,
  daysAgo: number,
  ringDate: LocalDate,
): Promise<LogDay[]> {
  const days = daysAgo > 0 ? await readPastTemperatures(client, ringDate) : [];
  // The no-data reply for past days is also an empty block with today's date.
  if (days.some(({ date, slots }) => date === ringDate && slots.length > 0)) return days;
  return [...days, ...(await client.send(createTemperatureLogRequest(0, ringDate)))];
}

async function requestLog(
  client: RingClient,
  { logType, from }: LogRead,
  ringDate: LocalDate,
): Promise<RingLog> {
  const daysAgo = countDaysBetween(from, ringDate);
  const createLog = (days: (LogDay | null)[]): RingLog => ({
    slots: days.flatMap((day) => (day && day.date >= from ? day.slots : [])),
    sleeps: [],
  });

  switch (logType) {
    case 'steps':
      return { slots: await readSteps(client, from, daysAgo), sleeps: [] };
    case 'sleep': {
      // The ring can report a sleep that ended before midnight only on the next day.
      const firstWakeDate = addDays(from, -1);
      const sleeps = await readSleeps(client, ringDate);
      return { slots: [], sleeps: sleeps.filter(({ end }) => getUtcDate(end) >= firstWakeDate) };
    }
    case 'hr':
      return createLog([await client.send(createHeartRateLogRequest(from))]);
    case 'hrv':
    case 'stress':
      return createLog([
        await client.send(createVariabilityLogRequest(logType, daysAgo, ringDate)),
      ]);
    case 'spo2':
      return createLog(await client.send(createSpo2LogRequest(ringDate)));
    case 'temp':
      return createLog(await readTemperatures(client, daysAgo, ringDate));
  }
}

type ReadContext = {
  client: RingClient;
  clock: Clock;
  clockPeriods: ClockPeriods;
  signal: AbortSignal;
};

/** Replies count days back from the ring's date, so a read that overlaps midnight is repeated. */
export async function readLog(read: LogRead, context: ReadContext): Promise<RingLog> {
  const { client, clock, clockPeriods, signal } = context;
  const getUpcomingDate = (): LocalDate =>
    getRingDate(clockPeriods, clock.getNow() + MIDNIGHT_MARGIN_MS);
  const ringDate = getUpcomingDate();
  const delayMs = getRingMidnight(clockPeriods, ringDate) + MIDNIGHT_MARGIN_MS - clock.getNow();
  if (delayMs > 0) await waitUnlessAborted(clock, delayMs, signal);

  const reading = requestLog(client, read, ringDate);
  await Promise.allSettled([reading]);
  return getUpcomingDate() === ringDate ? reading : readLog(read, context);
}
