import { IRON, startWithPermission } from '../../../../test/support/reminders';
import { loadAdherence, loadDoses } from '../../medications/medicationReader';

const SATURDAY = { from: '2027-01-09', to: '2027-01-09' };

/** Returns at 08:05 on Saturday in Madrid, with the 08:00 dose pending. */
async function startOnSaturday(times = ['08:00', '14:00', '20:00']) {
  const app = await startWithPermission({ now: '2027-01-09T07:00:00+01:00' });
  const id = await app.medications.add({ ...IRON, times });
  await app.advanceTo('2027-01-09T08:05:00+01:00');
  return {
    ...app,
    takeDose: (time) => app.medications.markDose(`2027-01-09T${time}_${id}`, 'taken'),
    listDoses: () => loadDoses(app.store, app.clock, SATURDAY),
    listDeliveredBodies: () => app.listDeliveries('dose').map(({ body }) => body),
  };
}

/** Takes the 08:00 dose, then moves the clock eight hours ahead, to `arrivalTime`. */
async function travelToTokyo(arrivalTime, times = undefined) {
  const app = await startOnSaturday(times);
  await app.takeDose('08:00');
  await app.advanceTo(`2027-01-09T${arrivalTime}:00+09:00`);
  app.clock.setTimeZone('Asia/Tokyo');
  await app.reminders.replan();
  return app;
}

describe('after eastward travel', () => {
  it('only the last of two skipped times is pending', async () => {
    const app = await travelToTokyo('21:00');

    expect(await app.listDoses()).toMatchObject([
      { status: 'taken' },
      { status: 'superseded' },
      { status: 'pending' },
    ]);
  });

  it.each(['17:00', '19:59', '21:00'])(
    'an arrival at %s causes one more notification that day',
    async (arrivalTime) => {
      const app = await travelToTokyo(arrivalTime);

      await app.advanceTo('2027-01-09T23:59:00+09:00');

      expect(app.listDeliveredBodies()).toEqual([
        'Iron · 25 mg · due at 08:00',
        expect.stringContaining('due at 20:00'),
      ]);
    },
  );

  it('a dose of the next date supersedes a skipped time', async () => {
    const app = await travelToTokyo('23:00', ['00:00', '08:00', '16:30']);

    expect((await app.listDoses()).at(-1)).toMatchObject({ time: '16:30', status: 'superseded' });
  });

  it('a superseded dose does not lower adherence', async () => {
    const app = await travelToTokyo('21:00');

    const { total } = await loadAdherence(app.store, app.clock, SATURDAY);

    expect(total).toMatchObject({ settledCount: 1, takenPercent: 100 });
  });

  it('taking a superseded dose adds a warning to the next one', async () => {
    const app = await travelToTokyo('23:00');

    await app.takeDose('14:00');

    expect((await app.listDoses()).slice(1)).toMatchObject([
      { status: 'taken' },
      { hasDoubleDoseRisk: true },
    ]);
  });

  it('a notification warns when a 12-hour interval has become 4 hours', async () => {
    const app = await travelToTokyo('19:00', ['08:00', '20:00']);

    await app.advanceTo('2027-01-09T20:00:00+09:00');

    expect(app.listDeliveredBodies().at(-1)).toBe(
      'Iron · 25 mg · due at 20:00\nClose to another dose. Check when you last took it, and don’t double up.',
    );
  });
});

it('sends one notification for two doses that daylight saving moves to the same minute', async () => {
  const app = await startWithPermission({ now: '2027-03-28T01:00:00+01:00' });
  await app.medications.add({ ...IRON, times: ['02:00', '03:00'] });

  await app.advanceTo('2027-03-28T04:00:00+02:00');

  expect(app.listDeliveries('dose')).toMatchObject([{ body: 'Iron · 25 mg · due at 03:00' }]);
});

describe('without travel', () => {
  const listRisks = async (app) =>
    (await app.listDoses()).map(({ hasDoubleDoseRisk }) => hasDoubleDoseRisk);

  it('a dose has no warning after one that was taken on time', async () => {
    const app = await startOnSaturday();
    await app.takeDose('08:00');

    await app.advanceTo('2027-01-09T14:00:00+01:00');

    expect(await listRisks(app)).toEqual([false, false, false]);
  });

  it('two pending doses of one medication both have a warning', async () => {
    const app = await startOnSaturday();

    await app.advanceTo('2027-01-09T14:00:00+01:00');

    expect(await listRisks(app)).toEqual([true, true, false]);
  });

  it.each([
    ['08:00', [false, true, false]],
    ['14:00', [true, false, false]],
  ])(
    'taking the %s dose of two pending ones keeps the warning on the other',
    async (time, expectedRisks) => {
      const app = await startOnSaturday();
      await app.advanceTo('2027-01-09T14:00:00+01:00');

      await app.takeDose(time);

      expect(await listRisks(app)).toEqual(expectedRisks);
    },
  );
});
