import { repeatDay, storeMedication, storeSummaries } from '../../../../test/support/reports';
import { createTestContext } from '../../../../test/support/userContext';
import { createMedicationService } from '../../medications/medicationService';
import { loadMedicationComparison, loadMedicationEvents } from '../medicationComparison';

const START_TIME = '2026-11-01T09:00+01:00';
const DOSE_CHANGE = ['2026-12-15T09:00+01:00', { dose: '25 mg' }];
const EVENT_KEY = { medicationId: 'iron', date: '2026-12-15' };

async function createContext({ edits = [DOSE_CHANGE], now } = {}) {
  const { context } = await createTestContext({ now });
  await storeMedication(context, START_TIME, { edits });
  return context;
}

describe('loadMedicationEvents', () => {
  async function loadEvents(edits) {
    return loadMedicationEvents((await createContext({ edits })).store, '2027-01-08');
  }

  it('lists the dose change before the start', async () => {
    expect(await loadEvents([DOSE_CHANGE])).toMatchObject([
      { date: '2026-12-15', previousDose: '14 mg', dose: '25 mg' },
      { date: '2026-11-01', previousDose: null, dose: '14 mg' },
    ]);
  });

  it('treats a correction on the first day as part of the start', async () => {
    const events = await loadEvents([['2026-11-01T09:05+01:00', { dose: '41 mg' }]]);

    expect(events).toMatchObject([{ previousDose: null, dose: '41 mg' }]);
  });

  it('ignores a change of times', async () => {
    expect(await loadEvents([['2026-12-01T09:00+01:00', { times: ['08:00'] }]])).toHaveLength(1);
  });
});

describe('loadMedicationComparison', () => {
  it('compares the 14 nights up to the morning of the change with the next 14', async () => {
    const context = await createContext();
    const outsideDay = { restingHr: 200 };
    const days = [outsideDay, ...repeatDay(14), ...repeatDay(14, { restingHr: 70 }), outsideDay];
    await storeSummaries(context, '2026-12-30', days);

    const { comparisons } = await loadMedicationComparison(context, EVENT_KEY);

    expect(comparisons.find(({ metric }) => metric === 'restingHr')).toMatchObject({
      before: { average: 55, range: { from: '2026-12-02', to: '2026-12-15' } },
      after: { average: 70, range: { from: '2026-12-16', to: '2026-12-29' } },
    });
  });

  it('counts the doses of each period for that medication alone', async () => {
    const context = await createContext();
    await storeMedication(context, START_TIME, { id: 'zinc' });
    await createMedicationService(context).markDose('2026-12-15T20:00_iron', 'taken');

    expect((await loadMedicationComparison(context, EVENT_KEY)).adherence).toMatchObject({
      before: { takenCount: 0, settledCount: 14 },
      after: { takenCount: 1, settledCount: 14 },
    });
  });

  it('counts the days that remain', async () => {
    const context = await createContext({ now: '2026-12-20T09:00+01:00' });

    expect((await loadMedicationComparison(context, EVENT_KEY)).remainingDayCount).toBe(9);
  });

  it.each([
    ['2026-12-20', true],
    ['2026-11-20', false],
  ])('with another start on %s, hasOtherChanges is %s', async (date, expected) => {
    const context = await createContext();
    await storeMedication(context, `${date}T09:00+01:00`, { id: 'zinc' });

    expect((await loadMedicationComparison(context, EVENT_KEY)).hasOtherChanges).toBe(expected);
  });

  it('returns null for an unknown medication', async () => {
    const { context } = await createTestContext();

    expect(await loadMedicationComparison(context, EVENT_KEY)).toBeNull();
  });
});
