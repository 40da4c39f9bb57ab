/** @file Schedules that assign a tag to nights independently of their measurements. */

import { range, sort } from 'd3-array';

import { addDays, getWeekday, listDates, type LocalDate } from '../../../src/domain/time/localDate';

/** Returns the tagged dates. `getRandom` is uniform in [0, 1). */
export type TagSchedule = (dates: LocalDate[], getRandom: () => number) => LocalDate[];

function sampleItems<Item>(items: Item[], count: number, getRandom: () => number): Item[] {
  return sort(items, () => getRandom()).slice(0, count);
}

function createEpisodeSchedule(count: number, minDays: number, maxDays: number): TagSchedule {
  return (dates, getRandom) =>
    sampleItems(dates, count, getRandom).flatMap((from) => {
      const dayCount = minDays + Math.floor(getRandom() * (maxDays - minDays + 1));
      return listDates({ from, to: addDays(from, dayCount - 1) });
    });
}

export const selectRandomQuarter: TagSchedule = (dates, getRandom) =>
  sampleItems(dates, Math.floor(dates.length / 4), getRandom);

export const selectMostlyWeekends: TagSchedule = (dates, getRandom) =>
  dates.filter((date) => getRandom() < ([6, 0].includes(getWeekday(date)) ? 0.7 : 0.07));

export const OTHER_SCHEDULES: Record<string, TagSchedule> = {
  rare: (dates, getRandom) => sampleItems(dates, 7, getRandom),
  weekends: selectMostlyWeekends,
  fixedWeekdays(dates, getRandom) {
    const weekdays = sampleItems(range(7), 2, getRandom);
    return dates.filter((date) => weekdays.includes(getWeekday(date)) && getRandom() < 0.85);
  },
  illness: createEpisodeSchedule(2, 3, 7),
  travel: createEpisodeSchedule(3, 5, 10),
};
