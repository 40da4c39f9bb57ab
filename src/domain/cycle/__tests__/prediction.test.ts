import { addDays } from '../../time/localDate';
import { getCurrentCycle } from '../currentCycle';
import { getCycleStatistics, listCompletedCycles } from '../cycleHistory';
import { predictNextPeriod } from '../prediction';

/** Five-day periods with `cycleLengths` between their starts. The last starts on 2027-01-01. */
function createPeriods(cycleLengths) {
  const startDates = ['2027-01-01'];
  for (const length of cycleLengths.toReversed())
    startDates.unshift(addDays(startDates[0], -length));
  return startDates.map((from) => ({ from, to: addDays(from, 4) }));
}

describe('predictNextPeriod', () => {
  it('predicts nothing without a period', () => {
    expect(predictNextPeriod([])).toBeNull();
  });

  it('assumes 28 days with a wide range after the first period', () => {
    expect(predictNextPeriod(createPeriods([]))).toEqual({
      date: '2027-01-29',
      range: { from: '2027-01-23', to: '2027-02-04' },
    });
  });

  it('follows regular cycles with a narrow range', () => {
    expect(predictNextPeriod(createPeriods(Array(12).fill(32)))).toEqual({
      date: '2027-02-02',
      range: { from: '2027-01-31', to: '2027-02-04' },
    });
  });

  it('widens the range for irregular cycles', () => {
    expect(predictNextPeriod(createPeriods([22, 36, 28, 40, 24])).range).toEqual({
      from: '2027-01-21',
      to: '2027-02-06',
    });
  });

  it('is unchanged by a cycle with an unlogged period', () => {
    expect(predictNextPeriod(createPeriods([30, 60, 30]))).toEqual(
      predictNextPeriod(createPeriods([30, 30])),
    );
  });

  it.each([[[56]], [[28, 56, 56]], [[28, 56, 365]], [[365, 56]]])(
    'detects the unlogged periods in the short history %j',
    (cycleLengths) => {
      expect(predictNextPeriod(createPeriods(cycleLengths)).date).toBe('2027-01-29');
    },
  );

  it.each([
    [23, '2027-01-24'],
    [35, '2027-02-05'],
  ])('repeats three cycles of exactly %i days', (lengthDays, expectedDate) => {
    expect(predictNextPeriod(createPeriods(Array(3).fill(lengthDays))).date).toBe(expectedDate);
  });

  it('keeps cycles that are consistently long', () => {
    expect(predictNextPeriod(createPeriods([56, 56, 56, 56, 56, 56])).date).toBe('2027-02-26');
  });

  it('ignores a year without entries', () => {
    expect(predictNextPeriod(createPeriods([365])).date).toBe('2027-01-29');
  });

  it('uses only the last 12 cycles', () => {
    expect(
      predictNextPeriod(createPeriods([...Array(20).fill(35), ...Array(12).fill(28)])).date,
    ).toBe('2027-01-29');
  });
});

describe('getCurrentCycle', () => {
  const periods = createPeriods([28, 28, 28]);

  it.each([
    ['2027-01-05', 'period'],
    ['2027-01-06', 'upcoming'],
    ['2027-01-28', 'upcoming'],
    ['2027-01-29', 'due'],
    ['2027-01-31', 'due'],
    ['2027-02-01', 'late'],
    ['2027-02-18', 'late'],
    ['2027-02-19', 'outdated'],
  ])('has on %s the status %s', (today, expectedStatus) => {
    expect(getCurrentCycle(periods, today).status).toBe(expectedStatus);
  });

  it('keeps counting and keeps the prediction while a period is late', () => {
    expect(getCurrentCycle(periods, '2027-02-04')).toMatchObject({
      cycleDay: 35,
      daysUntilPeriod: -6,
      prediction: { date: '2027-01-29' },
    });
  });
});

describe('cycle history', () => {
  it('compares a cycle with the prediction from earlier cycles only', () => {
    expect(listCompletedCycles(createPeriods([28, 28, 28, 33]))[0]).toEqual({
      startDate: '2026-11-29',
      lengthDays: 33,
      periodDays: 5,
      outcome: { errorDays: 5, isInRange: false },
    });
  });

  it('leaves a cycle with an unlogged period out of the statistics', () => {
    expect(getCycleStatistics(listCompletedCycles(createPeriods([28, 28, 56, 28, 34])))).toEqual({
      cycleCount: 4,
      medianLengthDays: 28,
      meanErrorDays: 1.5,
      inRangeCount: 3,
    });
  });

  it('has no statistics before the second period', () => {
    expect(getCycleStatistics(listCompletedCycles(createPeriods([])))).toBeNull();
  });
});
