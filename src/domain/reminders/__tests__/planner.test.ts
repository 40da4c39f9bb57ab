import { MS_PER_HOUR } from '../../time/units';
import { planReminders } from '../planner';
import { DEFAULT_REMINDER_SETTINGS } from '../reminderSettings';

const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}:00+01:00`);
const NOW = parseTime('08T09:30');

function createPlan({ ring = {}, settings = {}, ...input } = {}) {
  return planReminders({
    now: NOW,
    timeZone: 'Europe/Madrid',
    settings: { ...DEFAULT_REMINDER_SETTINGS, ...settings },
    doses: [],
    snoozes: [],
    ring: {
      forecast: { status: 'learning' },
      storesHistory: true,
      lastSyncAt: null,
      lastNight: null,
      ...ring,
    },
    consumedTriggers: new Map(),
    ...input,
  });
}

function createDoses(count, intervalHours) {
  return Array.from({ length: count }, (_, index) => ({
    id: `dose-${index}`,
    status: 'upcoming',
    scheduledAt: NOW + (index + 1) * intervalHours * MS_PER_HOUR,
  }));
}

const selectKind = (plan, kind) => plan.filter(({ content }) => content.kind === kind);
const listTimes = (plan, kind) => selectKind(plan, kind).map(({ fireAt }) => fireAt);
const createForecast = (emptyTime) => ({
  status: 'draining',
  emptyAt: parseTime(emptyTime),
  chargedAt: 1,
});

describe('the trigger budget', () => {
  it('is allocated to the doses of the next 48 hours first', () => {
    const plan = createPlan({ doses: createDoses(200, 1) });

    expect(plan.map(({ content }) => content.kind)).toEqual([...Array(47).fill('dose'), 'openApp']);
  });

  it('is shared by time with later doses', () => {
    const plan = createPlan({ doses: createDoses(200, 2) });

    expect(listTimes(plan, 'morningBrief')).toEqual(
      ['09T08:00', '10T08:00', '11T08:00'].map(parseTime),
    );
  });

  it('plans a request to open the app at the time of the first omitted dose', () => {
    expect(listTimes(createPlan({ doses: createDoses(200, 1) }), 'openApp')).toEqual([
      parseTime('10T09:30'),
    ]);
  });
});

it('does not repeat a dose that iOS fired by the wall clock after eastward travel', () => {
  const plan = createPlan({
    doses: [{ id: 'a', status: 'pending', scheduledAt: NOW }],
    consumedTriggers: new Map([['dose/a', NOW + 4 * MS_PER_HOUR]]),
  });

  expect(selectKind(plan, 'dose')).toEqual([]);
});

describe('the battery reminder', () => {
  it.each([
    ['at 09:00 on the day before', '08T09:30', '10T01:30', '09T09:00'],
    ['at once if 09:00 has passed', '08T15:00', '09T18:00', '08T15:00'],
    ['at the next waking hour if 09:00 has passed', '08T23:00', '09T18:00', '09T08:00'],
  ])('fires %s', (_case, now, emptyTime, expectedTime) => {
    const plan = createPlan({ now: parseTime(now), ring: { forecast: createForecast(emptyTime) } });

    expect(listTimes(plan, 'battery')).toEqual([parseTime(expectedTime)]);
  });

  it.each([
    ['battery/1', 0],
    ['battery/0', 1],
  ])('is planned for charge 1 after the delivery of %s %d times', (id, expectedCount) => {
    const plan = createPlan({
      ring: { forecast: createForecast('10T01:30') },
      consumedTriggers: new Map([[id, parseTime('08T09:00')]]),
    });

    expect(selectKind(plan, 'battery')).toHaveLength(expectedCount);
  });

  it('is left to the evening warning once that is due', () => {
    const plan = createPlan({
      now: parseTime('08T20:30'),
      ring: { forecast: createForecast('09T03:00'), storesHistory: false },
    });

    expect(plan.map(({ id }) => id)).toEqual(['batteryNight/2027-01-08']);
  });

  it('is not planned while it is off', () => {
    const plan = createPlan({
      settings: { batteryReminder: false },
      ring: { forecast: createForecast('10T01:30'), storesHistory: false },
    });

    expect(plan).toEqual([]);
  });
});

it.each([
  ['09T07:00', '08T20:00'],
  ['09T09:00', '09T20:00'],
])('warns of a battery that is empty at %s in the evening, at %s', (emptyTime, expectedTime) => {
  const plan = createPlan({ ring: { forecast: createForecast(emptyTime) } });

  expect(listTimes(plan, 'batteryNight')).toEqual([parseTime(expectedTime)]);
});

it.each([
  ['synced shortly before the brief', '2027-01-08', '08T07:20', '08T07:30', 'numbers'],
  ['synced an hour after it ended', '2027-01-08', '08T05:00', '08T06:00', 'numbers'],
  ['synced during a short waking', '2027-01-08', '08T03:30', '08T03:40', null],
  ['of the day before', '2027-01-07', '07T09:00', '08T07:30', null],
])('decides on the summary of a night %s', (_case, date, end, syncedAt, expectedSummary) => {
  const lastNight = {
    date,
    end: parseTime(end),
    syncedAt: parseTime(syncedAt),
    summary: 'numbers',
  };

  const [brief] = createPlan({ now: parseTime('08T07:30'), ring: { lastNight } });

  expect(brief.content).toEqual({ kind: 'morningBrief', summary: expectedSummary });
});

it('defers a sync reminder that would fire at night', () => {
  const plan = createPlan({ ring: { lastSyncAt: parseTime('08T03:00') } });

  expect(listTimes(plan, 'sync')).toEqual([parseTime('10T08:00')]);
});
