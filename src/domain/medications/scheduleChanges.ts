/** @file Describes a medication's schedule history as dated events. */

import { getDateAtOffset, type LocalDate } from '../time/localDate';
import { listSchedules, type Medication, type Schedule } from './medication';

export type ScheduleChange = {
  kind: 'started' | 'paused' | 'resumed' | 'doseChanged' | 'timesChanged';
  medicationId: string;
  name: string;
  date: LocalDate;
  schedule: Schedule;
  previousSchedule: Schedule | null;
};

function getChangeKind(previous: Schedule | null, next: Schedule): ScheduleChange['kind'] {
  if (!previous) return 'started';
  if (previous.active !== next.active) return next.active ? 'resumed' : 'paused';
  return previous.dose === next.dose ? 'timesChanged' : 'doseChanged';
}

/** Oldest first. */
export function listScheduleChanges(medication: Medication): ScheduleChange[] {
  return listSchedules(medication).map((schedule, index, schedules) => {
    const previousSchedule = schedules[index - 1] ?? null;
    return {
      kind: getChangeKind(previousSchedule, schedule),
      medicationId: medication.id,
      name: medication.name,
      date: getDateAtOffset(schedule.effectiveFrom, schedule.utcOffsetMin),
      schedule,
      previousSchedule,
    };
  });
}
