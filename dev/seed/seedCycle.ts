/** @file Seeds the wearer's past cycles. */

import type { Flow } from '../../src/domain/cycle/cycleEntry';
import { addDays } from '../../src/domain/time/localDate';
import { getLocalDate } from '../../src/domain/time/timeZone';
import type { SeedContext } from './SeedContext';

const PERIODS: { daysAgo: number; flows: Flow[] }[] = [
  { daysAgo: 178, flows: ['medium', 'heavy', 'medium', 'light', 'light'] },
  { daysAgo: 149, flows: ['medium', 'heavy', 'medium', 'light'] },
  { daysAgo: 122, flows: ['light', 'heavy', 'heavy', 'medium', 'light'] },
  { daysAgo: 91, flows: ['medium', 'heavy', 'medium', 'medium', 'light', 'light'] },
  { daysAgo: 63, flows: ['medium', 'heavy', 'medium', 'light', 'light'] },
  { daysAgo: 34, flows: ['heavy', 'heavy', 'medium', 'light', 'light'] },
  { daysAgo: 7, flows: ['medium', 'heavy', 'medium', 'light'] },
];

const SYMPTOMS_BY_DAY_INDEX = [['cramps', 'fatigue'], ['cramps']];

export async function seedCycle({ services, range, timeZone }: SeedContext): Promise<void> {
  const today = getLocalDate(range.end, timeZone);
  for (const { daysAgo, flows } of PERIODS) {
    for (const [dayIndex, flow] of flows.entries()) {
      const symptoms = SYMPTOMS_BY_DAY_INDEX[dayIndex] ?? [];
      await services.cycle.saveEntry({ id: addDays(today, dayIndex - daysAgo), flow, symptoms });
    }
  }
}
