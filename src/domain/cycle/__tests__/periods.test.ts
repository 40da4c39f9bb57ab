import { createImportedEntries } from '../importedEntries';
import { listPeriods } from '../periods';

function createJanuaryEntries(days, flow = 'medium', symptoms = []) {
  return days.map((day) => ({ id: `2027-01-${String(day).padStart(2, '0')}`, flow, symptoms }));
}

describe('listPeriods', () => {
  it('continues a period across an unlogged day', () => {
    expect(listPeriods(createJanuaryEntries([1, 2, 4, 5]))).toEqual([
      { from: '2027-01-01', to: '2027-01-05' },
    ]);
  });

  it('joins the first and last day of a period', () => {
    expect(listPeriods(createJanuaryEntries([1, 6]))).toEqual([
      { from: '2027-01-01', to: '2027-01-06' },
    ]);
  });

  it('starts no cycle with bleeding that begins on day 15', () => {
    expect(listPeriods(createJanuaryEntries([1, 2, 15, 16, 17]))).toEqual([
      { from: '2027-01-01', to: '2027-01-02' },
    ]);
  });

  it('starts a cycle with bleeding that begins on day 16', () => {
    expect(listPeriods(createJanuaryEntries([16, 1])).map(({ from }) => from)).toEqual([
      '2027-01-01',
      '2027-01-16',
    ]);
  });

  it('ignores entries without flow', () => {
    expect(listPeriods(createJanuaryEntries([1, 2], 'none'))).toEqual([]);
  });
});

describe('spotting', () => {
  const listStartDates = (...entryGroups) =>
    listPeriods(entryGroups.flat()).map(({ from }) => from);

  it.each([17, 23])('on day %i does not replace the start of the next period', (day) => {
    expect(
      listStartDates(createJanuaryEntries([1, 2, 29, 30]), createJanuaryEntries([day], 'light')),
    ).toEqual(['2027-01-01', '2027-01-29']);
  });

  it('starts no cycle when it is logged as a symptom with a light flow', () => {
    expect(
      listStartDates(createJanuaryEntries([1]), createJanuaryEntries([17], 'light', ['spotting'])),
    ).toEqual(['2027-01-01']);
  });

  it('is not assumed for a light day that no other bleeding follows', () => {
    expect(listStartDates(createJanuaryEntries([1]), createJanuaryEntries([29], 'light'))).toEqual([
      '2027-01-01',
      '2027-01-29',
    ]);
  });

  it('is not assumed for three light days', () => {
    expect(
      listStartDates(createJanuaryEntries([1, 2, 3], 'light'), createJanuaryEntries([13])),
    ).toEqual(['2027-01-01']);
  });
});

describe('createImportedEntries', () => {
  const period = { from: '2027-01-01', to: '2027-01-03', flow: 'unspecified' };

  it('prefers a flow record to the period that contains it', () => {
    const flowRecord = { from: '2027-01-02', to: '2027-01-02', flow: 'heavy' };

    const entries = createImportedEntries([flowRecord, period], 'healthConnect', '2027-01-08');

    expect(entries.map(({ flow }) => flow)).toEqual(['unspecified', 'heavy', 'unspecified']);
  });

  it('omits future dates', () => {
    expect(createImportedEntries([period], 'appleHealth', '2027-01-01')).toEqual([
      { id: '2027-01-01', flow: 'unspecified', symptoms: [], importedFrom: 'appleHealth' },
    ]);
  });
});
