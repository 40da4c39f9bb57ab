/** @file Encodes the hourly steps log and today's totals. */

import { MS_PER_HOUR } from '../../../src/domain/time/units';
import {
  createCommandPacket,
  encodeBcd,
  encodeBigEndian,
  encodeLittleEndian,
  type Packet,
} from '../packets';
import { getWallMidnight, isDayRetained, listRecordedRanges } from './ringClock';
import type { RingContext } from './RingContext';

type StepTotals = { steps: number; distanceM: number; smallCalories: number };

// The ratios of captured day totals.
const STRIDE_M = 0.76;
const SMALL_CALORIES_PER_STEP = 40;
const STEPS_PER_ACTIVE_MINUTE = 65;

const HOURS_PER_DAY = 24;
/** The header flag `01` declares this unit for the rows' calories. */
const SMALL_CALORIES_PER_UNIT = 10;

export function getStepTotals(steps: number): StepTotals {
  return {
    steps,
    distanceM: Math.round(steps * STRIDE_M),
    smallCalories: steps * SMALL_CALORIES_PER_STEP,
  };
}

function readRows(context: RingContext, daysAgo: number): (StepTotals & { hour: number })[] {
  if (!isDayRetained(daysAgo)) return [];
  const wallMidnight = getWallMidnight(context, daysAgo);
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) => {
    const ranges = listRecordedRanges(context, wallMidnight + hour * MS_PER_HOUR, MS_PER_HOUR);
    const steps = ranges.reduce((sum, range) => sum + context.wearer.countSteps(range), 0);
    return { hour, ...getStepTotals(steps) };
  }).filter(({ steps }) => steps > 0);
}

export function getTodayTotals(context: RingContext): StepTotals {
  const rows = readRows(context, 0);
  const sumField = (field: keyof StepTotals): number =>
    rows.reduce((sum, row) => sum + row[field], 0);
  return {
    steps: sumField('steps'),
    distanceM: sumField('distanceM'),
    smallCalories: sumField('smallCalories'),
  };
}

export function handleStepsLog(context: RingContext, payload: DataView): Packet[] {
  const daysAgo = payload.getUint8(0);
  const rows = readRows(context, daysAgo);
  if (rows.length === 0) return [createCommandPacket(0x43, 0xff, 0x00, 0x01)];
  const date = new Date(getWallMidnight(context, daysAgo));
  const dateBytes = [date.getUTCFullYear() % 100, date.getUTCMonth() + 1, date.getUTCDate()].map(
    encodeBcd,
  );
  return [
    createCommandPacket(0x43, 0xf0, rows.length, 0x01),
    ...rows.map(({ hour, steps, distanceM, smallCalories }, rowIndex) =>
      createCommandPacket(
        0x43,
        ...dateBytes,
        hour * 4,
        rowIndex,
        rows.length,
        ...encodeLittleEndian(smallCalories / SMALL_CALORIES_PER_UNIT, 2),
        ...encodeLittleEndian(steps, 2),
        ...encodeLittleEndian(distanceM, 2),
      ),
    ),
  ];
}

export function handleTodayTotals(context: RingContext): Packet[] {
  const { steps, distanceM, smallCalories } = getTodayTotals(context);
  const runningSteps = 0;
  return [
    createCommandPacket(
      0x48,
      ...[steps, runningSteps, smallCalories, distanceM].flatMap((total) =>
        encodeBigEndian(total, 3),
      ),
      ...encodeBigEndian(Math.round(steps / STEPS_PER_ACTIVE_MINUTE), 2),
    ),
  ];
}
