/** @file Derives doses from schedules, choices and the clock, so that no code needs to run at dose time. */

import { sort } from 'd3-array';

import { parseClockTime, type ClockTime } from '../reminders/clockTime';
import {
  getUtcMidnight,
  getWeekday,
  listDates,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import { containsDate } from '../time/ranges';
import { MS_PER_DAY } from '../time/units';
import { createDoseId, getDoseStatus, type Dose, type DoseLog } from './dose';
import { applyDoseSpacing, includeNeighborDates } from './doseSpacing';
import { getCreationTime, listSchedules, type Medication, type Schedule } from './medication';
import { getFirstOccurrence, trimTimeZoneLog, type TimeZoneLog } from './timeZoneLog';

type DoseContext = {
  logsById: ReadonlyMap<string, DoseLog>;
  timeZoneLog: TimeZoneLog;
  now: number;
};
type SchedulePeriod = Schedule & { effectiveUntil: number };

function sortDoses(doses: readonly Dose[]): Dose[] {
  return sort(doses, ({ id }) => id);
}

function listSchedulePeriods(medication: Medication): SchedulePeriod[] {
  return listSchedules(medication).map((schedule, index, schedules) => ({
    ...schedule,
    effectiveUntil: schedules[index + 1]?.effectiveFrom ?? Infinity,
  }));
}

function createDose(
  { id: medicationId, name }: Medication,
  { date, time, amount }: { date: LocalDate; time: ClockTime; amount: string },
  { logsById, timeZoneLog, now }: DoseContext,
): Dose {
  const id = createDoseId(date, time, medicationId);
  const log = logsById.get(id);
  const loggedAt = log?.loggedAt ?? null;
  const scheduledAt =
    log && loggedAt !== null
      ? log.scheduledAt
      : getFirstOccurrence(date, parseClockTime(time), timeZoneLog);
  const status = getDoseStatus(log?.status ?? 'pending', scheduledAt, now);
  return {
    id,
    medicationId,
    name,
    amount,
    date,
    time,
    scheduledAt,
    status,
    loggedAt,
    hasDoubleDoseRisk: false,
  };
}

function listDosesOfDate(
  medication: Medication,
  periods: readonly SchedulePeriod[],
  date: LocalDate,
  context: DoseContext,
): Dose[] {
  const weekday = getWeekday(date);
  const doses: Dose[] = [];
  for (const { active, days, times, dose: amount, effectiveFrom, effectiveUntil } of periods) {
    if (!active || !days.includes(weekday)) continue;
    // Doses of an earlier schedule count toward the day, so moving 08:00 to 09:00 at 08:30 adds none.
    const remainingCount = times.length - doses.length;
    if (remainingCount <= 0) continue;
    const periodDoses = times
      .filter((time) => doses.every((dose) => dose.time !== time))
      .map((time) => createDose(medication, { date, time, amount }, context))
      .filter(({ scheduledAt }) => scheduledAt > effectiveFrom)
      .slice(-remainingCount)
      // A dose that was marked ahead of its time stays after its schedule ends.
      .filter(
        ({ scheduledAt, loggedAt }) =>
          Math.min(scheduledAt, loggedAt ?? Infinity) <= effectiveUntil,
      );
    doses.push(...periodDoses);
  }
  return doses;
}

/**
 * Returns the doses of `dateRange` in the order of their dates and times. `logs` must cover
 * `includeNeighborDates(dateRange)`.
 */
export function listDoses(
  medications: readonly Medication[],
  dateRange: DateRange,
  { logs, timeZoneLog, now }: Omit<DoseContext, 'logsById'> & { logs: readonly DoseLog[] },
): Dose[] {
  const logsById = new Map(logs.map((log) => [log.id, log]));
  const extendedRange = includeNeighborDates(dateRange);
  const dates = listDates(extendedRange);
  // No time zone starts `extendedRange` before this instant.
  const earliestTs = getUtcMidnight(extendedRange.from) - MS_PER_DAY;

  function listMedicationDoses(medication: Medication): Dose[] {
    const periods = listSchedulePeriods(medication).filter(
      ({ effectiveUntil }) => effectiveUntil > earliestTs,
    );
    const firstTs = Math.max(earliestTs, getCreationTime(medication));
    const context = { logsById, now, timeZoneLog: trimTimeZoneLog(timeZoneLog, firstTs) };
    const doses = dates.flatMap((date) => listDosesOfDate(medication, periods, date, context));
    return applyDoseSpacing(sortDoses(doses), context.timeZoneLog, now);
  }

  return sortDoses(medications.flatMap(listMedicationDoses)).filter(({ date }) =>
    containsDate(dateRange, date),
  );
}
