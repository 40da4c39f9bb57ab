import { IRON, startReminders } from '../../../../test/support/reminders';
import { doseLogCollection } from '../../../data/collections/medications';
import { loadAdherence, loadDoses, loadScheduleChanges, loadTodayDoses } from '../medicationReader';

/** Adds the medication on Friday, 2027-01-08, at 09:30. */
async function startWithMedication(fields = {}) {
  const app = await startReminders();
  const id = await app.medications.add({ ...IRON, ...fields });
  const listDoses = (from = '2027-01-08', to = from) =>
    loadDoses(app.store, app.clock, { from, to });
  return {
    ...app,
    id,
    listDoses,
    listTimes: async (from, to) =>
      (await listDoses(from, to)).map(({ date, time }) => `${date} ${time}`),
    editMedication: (changes) => app.medications.edit(id, changes),
    markDose: (dateTime, choice) => app.medications.markDose(`${dateTime}_${id}`, choice),
  };
}

describe('a dose', () => {
  it.each([
    ['09:59:59', 'upcoming'],
    ['10:00:00', 'pending'],
    ['21:59:59', 'pending'],
    ['22:00:00', 'autoSkipped'],
  ])('of 10:00 has at %s the status %s, although the app did not run', async (time, status) => {
    const app = await startWithMedication();
    await app.endProcess();

    await app.advanceTo(`2027-01-08T${time}+01:00`);
    const { store, clock } = await app.launchApp();

    expect(await loadTodayDoses(store, clock)).toMatchObject([{ status }]);
  });

  it('does not exist before the medication was added', async () => {
    const app = await startWithMedication({ times: ['08:00', '20:00'] });

    expect(await app.listTimes('2027-01-07', '2027-01-08')).toEqual(['2027-01-08 20:00']);
  });

  it('exists only on the selected weekdays', async () => {
    const app = await startWithMedication({ days: [0, 2] });

    expect(await app.listTimes('2027-01-08', '2027-01-14')).toEqual([
      '2027-01-10 10:00',
      '2027-01-12 10:00',
    ]);
  });

  it("stays in today's log after midnight while it is pending", async () => {
    const app = await startWithMedication({ times: ['23:00'], days: [5] });

    await app.advanceTo('2027-01-09T07:00:00+01:00');

    expect(await loadTodayDoses(app.store, app.clock)).toMatchObject([
      { date: '2027-01-08', status: 'pending' },
    ]);
  });

  it.each([
    ['20:06', ['20:00', '10:00']],
    ['20:07', ['10:00', '20:00']],
  ])("that was marked at 20:05 orders today's log at %s as %j", async (time, expectedTimes) => {
    const app = await startWithMedication({ times: ['10:00', '20:00'] });
    await app.markDose('2027-01-08T10:00', 'taken');
    await app.advanceTo('2027-01-08T20:05:00+01:00');
    await app.markDose('2027-01-08T20:00', 'taken');

    await app.advanceTo(`2027-01-08T${time}:00+01:00`);

    const doses = await loadTodayDoses(app.store, app.clock);
    expect(doses.map((dose) => dose.time)).toEqual(expectedTimes);
  });

  it('can be corrected after an automatic skip', async () => {
    const app = await startWithMedication();
    await app.advanceTo('2027-01-10T09:00:00+01:00');

    await app.markDose('2027-01-08T10:00', 'taken');

    expect(await app.listDoses()).toMatchObject([{ status: 'taken' }]);
  });

  it('is pending again after an undo', async () => {
    const app = await startWithMedication();
    await app.advanceTo('2027-01-08T10:05:00+01:00');
    await app.markDose('2027-01-08T10:00', 'skipped');

    await app.markDose('2027-01-08T10:00', 'pending');

    expect(await app.listDoses()).toMatchObject([{ status: 'pending', loggedAt: null }]);
  });

  it('keeps its first loggedAt when the same choice is repeated', async () => {
    const app = await startWithMedication();
    await app.markDose('2027-01-08T10:00', 'taken');
    await app.advanceTo('2027-01-08T10:05:00+01:00');

    await app.markDose('2027-01-08T10:00', 'taken');

    expect(await app.listDoses()).toMatchObject([
      { loggedAt: Date.parse('2027-01-08T09:30:00+01:00') },
    ]);
  });

  it('is due on the day of westward travel for a medication added after it', async () => {
    const app = await startReminders();
    app.clock.setTimeZone('America/Phoenix');

    await app.medications.add({ ...IRON, times: ['08:00'] });

    expect(await loadTodayDoses(app.store, app.clock)).toMatchObject([
      { scheduledAt: Date.parse('2027-01-08T08:00:00-07:00') },
    ]);
  });
});

describe('an edit', () => {
  it('leaves past doses unchanged', async () => {
    const app = await startWithMedication();
    await app.advanceTo('2027-01-09T07:00:00+01:00');

    await app.editMedication({ dose: '50 mg', times: ['12:00'] });

    expect(await app.listDoses('2027-01-08', '2027-01-09')).toMatchObject([
      { time: '10:00', amount: '25 mg' },
      { time: '12:00', amount: '50 mg' },
    ]);
  });

  it('does not repeat a dose that was already due today', async () => {
    const app = await startWithMedication({ times: ['10:00', '20:00'] });
    await app.advanceTo('2027-01-08T10:30:00+01:00');

    await app.editMedication({ times: ['11:00', '21:00'] });

    expect(await app.listTimes()).toEqual(['2027-01-08 10:00', '2027-01-08 21:00']);
  });

  it('applies an added time on the same day', async () => {
    const app = await startWithMedication();
    await app.advanceTo('2027-01-08T10:30:00+01:00');

    await app.editMedication({ times: ['10:00', '20:00'] });

    expect(await app.listTimes()).toEqual(['2027-01-08 10:00', '2027-01-08 20:00']);
  });

  it('keeps a dose that was taken ahead of its former time', async () => {
    const app = await startWithMedication();
    await app.markDose('2027-01-08T10:00', 'taken');

    await app.editMedication({ times: ['11:00'] });

    expect(await app.listDoses()).toMatchObject([{ time: '10:00', status: 'taken' }]);
  });

  it('creates no doses for the duration of a pause', async () => {
    const app = await startWithMedication();
    await app.advanceTo('2027-01-08T12:00:00+01:00');
    await app.editMedication({ active: false });
    await app.advanceTo('2027-01-10T12:00:00+01:00');

    await app.editMedication({ active: true });

    expect(await app.listTimes('2027-01-08', '2027-01-11')).toEqual([
      '2027-01-08 10:00',
      '2027-01-11 10:00',
    ]);
  });
});

describe('a deletion', () => {
  it('removes only the logs of that medication, also if the process ends first', async () => {
    const app = await startWithMedication();
    const otherId = await app.medications.add(IRON);
    await app.markDose('2027-01-08T10:00', 'taken');
    await app.medications.markDose(`2027-01-08T10:00_${otherId}`, 'taken');
    await app.medications.dispose();

    await app.medications.remove(app.id);
    const { store } = await app.restartApp();

    expect(await store.getRepository(doseLogCollection).list()).toMatchObject([
      { medicationId: otherId },
    ]);
  });

  it('ignores a later choice about one of its doses', async () => {
    const app = await startWithMedication();
    await app.medications.remove(app.id);

    await app.markDose('2027-01-08T10:00', 'taken');

    expect(await app.store.getRepository(doseLogCollection).list()).toEqual([]);
  });
});

describe('adherence', () => {
  const dateRange = { from: '2027-01-01', to: '2027-01-31' };

  it('counts settled doses only', async () => {
    const app = await startWithMedication();
    await app.advanceTo('2027-01-11T10:30:00+01:00');
    await app.markDose('2027-01-08T10:00', 'taken');
    await app.markDose('2027-01-09T10:00', 'skipped');

    const { total } = await loadAdherence(app.store, app.clock, dateRange);

    expect(total).toEqual({
      takenCount: 1,
      skippedCount: 1,
      autoSkippedCount: 1,
      settledCount: 3,
      takenPercent: 33,
    });
  });

  it('has no percentage before the first dose is settled', async () => {
    const app = await startWithMedication();

    const { total } = await loadAdherence(app.store, app.clock, dateRange);

    expect(total.takenPercent).toBeNull();
  });
});

it.each([
  [{ dose: '50 mg' }, [{ kind: 'doseChanged', date: '2027-01-12' }]],
  [{ days: [1] }, [{ kind: 'timesChanged', date: '2027-01-12' }]],
  [{ active: false }, [{ kind: 'paused', date: '2027-01-12' }]],
  [{ name: 'Ferrous sulfate' }, []],
])('lists the edit %j in the schedule history as %j', async (changes, expectedChanges) => {
  const app = await startWithMedication();
  await app.advanceTo('2027-01-12T00:30:00+01:00');

  await app.editMedication(changes);

  expect(
    await loadScheduleChanges(app.store, { from: '2027-01-01', to: '2027-01-31' }),
  ).toMatchObject([{ kind: 'started', date: '2027-01-08' }, ...expectedChanges]);
});
