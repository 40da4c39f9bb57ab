/** @file Selects the partitions that one export compares. Their count does not grow with the history. */

import { z } from 'zod';

import { RING_RETENTION_DAYS } from '../ring/ring';
import { addDays, listDates, localDateSchema, type LocalDate } from '../time/localDate';

export const FIRST_EXPORT_DAY_COUNT = 30;
/** The phone prunes older samples, and reading one would download it. */
const MAX_SAMPLE_AGE_DAYS = 89;

/** All dates are UTC dates. */
export const exportCursorSchema = z.object({
  /** Data before this date is never exported. */
  firstDate: localDateSchema,
  /** The date of the last complete export. */
  exportedDate: localDateSchema,
  /** A date of the older partition that the next export audits. */
  auditDate: localDateSchema,
});

export type ExportCursor = z.infer<typeof exportCursorSchema>;

/** A partition's key is `YYYY-MM-DD` or `YYYY-MM`, which is the shard key of its source records. */
export type PartitionUnit = 'day' | 'month';

type PlanInput = {
  unit: PartitionUnit;
  cursor: ExportCursor;
  today: LocalDate;
  /** The partitions whose source records changed since the last export. */
  changedKeys: readonly string[];
};

export type ExportPlan = {
  /** Oldest first. */
  partitionKeys: string[];
  /** No export reads a partition before this one again. */
  oldestKey: string;
  nextCursor: ExportCursor;
};

function getEarlierDate(a: LocalDate, b: LocalDate): LocalDate {
  return a < b ? a : b;
}

function getLaterDate(a: LocalDate, b: LocalDate): LocalDate {
  return a > b ? a : b;
}

export function createInitialCursor(today: LocalDate): ExportCursor {
  const firstDate = addDays(today, -FIRST_EXPORT_DAY_COUNT);
  return { firstDate, exportedDate: firstDate, auditDate: firstDate };
}

/**
 * Selects the partitions that a ring sync can have changed since `cursor`, those in `changedKeys`,
 * and one older partition in rotation. The rotation finds a change that is missing from
 * `changedKeys` because the process ended.
 */
export function planExport({ unit, cursor, today, changedKeys }: PlanInput): ExportPlan {
  const getKey = (date: LocalDate): string =>
    unit === 'day' ? date : date.slice(0, 'YYYY-MM'.length);

  // A cursor is in the future after the phone's clock was set back.
  const firstDate = getEarlierDate(addDays(today, -FIRST_EXPORT_DAY_COUNT), cursor.firstDate);
  const exportedDate = getEarlierDate(today, cursor.exportedDate);
  const oldestDate =
    unit === 'day' ? getLaterDate(firstDate, addDays(today, -MAX_SAMPLE_AGE_DAYS)) : firstDate;
  const recentDate = getLaterDate(oldestDate, addDays(exportedDate, -RING_RETENTION_DAYS));

  const canContinueAudit = cursor.auditDate >= oldestDate && cursor.auditDate < recentDate;
  const auditKey = getKey(canContinueAudit ? cursor.auditDate : recentDate);
  const auditStartDate = unit === 'day' ? auditKey : `${auditKey}-01`;

  const oldestKey = getKey(oldestDate);
  const recentKeys = listDates({ from: recentDate, to: today }).map(getKey);
  return {
    partitionKeys: [...new Set([auditKey, ...changedKeys, ...recentKeys])]
      .filter((key) => key >= oldestKey)
      .sort(),
    oldestKey,
    nextCursor: { firstDate, exportedDate: today, auditDate: addDays(auditStartDate, -1) },
  };
}
