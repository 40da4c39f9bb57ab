import { startWithPermission } from '../../../../test/support/reminders';
import { MS_PER_HOUR } from '../../../domain/time/units';
import { loadDoses } from '../../medications/medicationReader';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const MEDICATIONS = [
  { name: 'A', times: ['08:00', '14:00', '20:00'], days: EVERY_DAY },
  { name: 'B', times: ['00:00', '06:00', '12:00', '18:00'], days: EVERY_DAY },
  // Both daylight saving changes of Madrid affect 02:30.
  { name: 'C', times: ['02:30'], days: EVERY_DAY },
  { name: 'D', times: ['08:00', '23:59'], days: EVERY_DAY },
  { name: 'E', times: ['16:15'], days: [1, 3, 5] },
  { name: 'F', times: ['09:00'], days: [0] },
];

const SCENARIOS = [
  {
    name: 'a skipped hour, then eight hours east',
    start: '2027-03-14T23:59:30+01:00',
    firstDate: '2027-03-15',
    lastDate: '2027-04-13',
    destination: 'Australia/Brisbane',
    supersededDoses: ['2027-04-04T12:00_B', '2027-04-04T14:00_A'],
    deliveryTimes: {
      '2027-03-27T02:30_C': '2027-03-27T02:30:00+01:00',
      '2027-03-28T02:30_C': '2027-03-28T03:00:00+02:00',
      '2027-03-28T08:00_A': '2027-03-28T08:00:00+02:00',
      '2027-04-04T18:00_B': '2027-04-04T19:59:30+10:00',
      '2027-04-04T20:00_A': '2027-04-04T20:00:00+10:00',
      '2027-04-13T08:00_A': '2027-04-13T08:00:00+10:00',
    },
  },
  {
    name: 'a repeated hour, then eight hours west',
    start: '2027-10-17T23:59:30+02:00',
    firstDate: '2027-10-18',
    lastDate: '2027-11-16',
    destination: 'America/Phoenix',
    supersededDoses: [],
    deliveryTimes: {
      '2027-10-31T02:30_C': '2027-10-31T02:30:00+02:00',
      '2027-10-31T08:00_A': '2027-10-31T08:00:00+01:00',
      '2027-11-07T08:00_A': '2027-11-07T08:00:00+01:00',
      '2027-11-07T14:00_A': '2027-11-07T14:00:00-07:00',
      '2027-11-16T08:00_A': '2027-11-16T08:00:00-07:00',
    },
  },
];

/** Enumerates the calendar without the code under test. */
function listExpectedDoses(firstDate) {
  const dates = Array.from(
    { length: 30 },
    (_, index) => new Date(Date.parse(firstDate) + index * 24 * MS_PER_HOUR),
  );
  return dates
    .flatMap((date) =>
      MEDICATIONS.filter(({ days }) => days.includes(date.getUTCDay())).flatMap(({ name, times }) =>
        times.map((time) => `${date.toISOString().slice(0, 10)}T${time}_${name}`),
      ),
    )
    .sort();
}

/** The process runs for one instant a day. The phone changes its zone before the 21st launch. */
async function simulateMonth({ start, firstDate, lastDate, destination }) {
  let app = await startWithPermission({ now: start });
  const namesById = {};
  for (const fields of MEDICATIONS)
    namesById[await app.medications.add({ ...fields, dose: '' })] = fields.name;
  await app.flushTasks();

  const triggerCounts = [];
  const loggedErrors = [];
  for (let dayIndex = 0; dayIndex <= 30; dayIndex += 1) {
    await app.endProcess();
    await app.clock.advance((dayIndex === 0 ? 11 : 24) * MS_PER_HOUR);
    if (dayIndex === 20) app.clock.setTimeZone(destination);
    app = await app.launchApp();
    triggerCounts.push(app.push.getState().pending.length);
    loggedErrors.push(...app.calls.loggedErrors);
  }

  const formatDoseId = (id) =>
    id.replace(/_(.+)$/, (_, medicationId) => `_${namesById[medicationId]}`);
  const doses = await loadDoses(app.store, app.clock, { from: firstDate, to: lastDate });
  return {
    triggerCounts,
    loggedErrors,
    openAppRequests: app.listDeliveries('openApp'),
    loggedDoses: doses.map(({ id }) => formatDoseId(id)),
    supersededDoses: doses
      .filter(({ status }) => status === 'superseded')
      .map(({ id }) => formatDoseId(id)),
    deliveries: app
      .listDeliveries('dose')
      .map(({ id, fireAt }) => ({ dose: formatDoseId(id.split('/')[1]), fireAt }))
      .filter(({ dose }) => dose.slice(0, 10) <= lastDate),
  };
}

describe.each(SCENARIOS)('30 days of six medications with daily restarts, $name', (scenario) => {
  const expectedDoses = listExpectedDoses(scenario.firstDate);
  let month;

  beforeAll(async () => {
    month = await simulateMonth(scenario);
  });

  it('either delivers or supersedes each of the 317 doses, exactly once', () => {
    const deliveredDoses = month.deliveries.map(({ dose }) => dose);

    expect(expectedDoses).toHaveLength(317);
    expect([...deliveredDoses, ...month.supersededDoses].sort()).toEqual(expectedDoses);
  });

  it('supersedes only the doses that would be due together with the next one', () => {
    expect(month.supersededDoses).toEqual(scenario.supersededDoses);
  });

  it('lists each dose exactly once in the history', () => {
    expect(month.loggedDoses.sort()).toEqual(expectedDoses);
  });

  it.each(Object.entries(scenario.deliveryTimes))('delivers %s at %s', (dose, time) => {
    expect(month.deliveries).toContainEqual({ dose, fireAt: Date.parse(time) });
  });

  it('holds 48 triggers after every launch', () => {
    expect(new Set(month.triggerCounts)).toEqual(new Set([48]));
  });

  it('delivers no request to open the app', () => {
    expect(month.openAppRequests).toEqual([]);
  });

  it('logs no error', () => {
    expect(month.loggedErrors).toEqual([]);
  });
});
