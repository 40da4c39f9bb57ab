/** @file Arranges a medication as its current schedule and one row per earlier schedule. */

import type { Medication, Schedule } from '../medications/medication';
import type { Table } from './recordTables';

const COLUMNS = ['name', 'dose', 'times', 'days', 'active', 'effectiveFrom', 'medicationId'];
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function createScheduleRow({ id, name }: Medication, schedule: Schedule): unknown[] {
  const { dose, times, days, active, effectiveFrom } = schedule;
  return [name, dose, times, days.map((day) => WEEKDAY_NAMES[day]), active, effectiveFrom, id];
}

export function listMedicationTables(medication: Medication): Table[] {
  return [
    { suffix: '', columns: COLUMNS, rows: [createScheduleRow(medication, medication)] },
    {
      suffix: '.previousSchedules',
      columns: COLUMNS,
      rows: medication.previousSchedules.map((schedule) => createScheduleRow(medication, schedule)),
    },
  ];
}
