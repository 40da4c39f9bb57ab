import { sum } from 'd3-array';

import { getDayRange } from '../../../domain/time/timeZone';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../domain/time/units';
import { createContinuousWearFixture, listWrongSamples, syncRepeatedly } from './continuousWear';
import { createRingFixture, createSyncedFixture } from './ringFixture';

function setHeartRate({ simulator }, time, heartRate) {
  simulator.wearer.override({
    start: Date.parse(time),
    end: Date.parse(time) + MS_PER_MINUTE,
    heartRate,
    isWorn: true,
  });
}

describe('time zones', () => {
  it('keeps 18:00 and 20:00 on one local day at UTC-5', async () => {
    const fixture = await createRingFixture({
      now: '2027-01-08T21:00:00-05:00',
      timeZone: 'America/New_York',
    });
    setHeartRate(fixture, '2027-01-08T18:00:00-05:00', 201);
    setHeartRate(fixture, '2027-01-08T20:00:00-05:00', 202);

    await fixture.pairAndSync();

    const samples = await fixture.listSamples('hr', getDayRange('2027-01-08', 'America/New_York'));
    expect(samples.map(({ value }) => value).filter((bpm) => bpm > 200)).toEqual([201, 202]);
  });

  it('converts slot 82 to 06:50 in Brisbane', async () => {
    const fixture = await createRingFixture({
      now: '2026-08-27T08:00:00+10:00',
      timeZone: 'Australia/Brisbane',
    });
    setHeartRate(fixture, '2026-08-27T06:50:00+10:00', 98);

    await fixture.pairAndSync();

    expect(await fixture.listSamples('hr')).toContainEqual(
      expect.objectContaining({ ts: Date.parse('2026-08-27T06:50:00+10:00'), value: 98 }),
    );
  });
});

describe('midnight', () => {
  it('reads the end of yesterday at the first sync of a day', async () => {
    const fixture = await createContinuousWearFixture({ now: '2027-01-08T23:00:00+01:00' });

    await syncRepeatedly(fixture, 2 * MS_PER_HOUR, 1);

    expect(
      await fixture.listSamples('hr', getDayRange('2027-01-08', 'Europe/Madrid')),
    ).toHaveLength(288);
  });

  it('dates every reading correctly when midnight passes during the sync', async () => {
    const fixture = await createContinuousWearFixture({
      now: '2027-01-08T23:58:40+01:00',
      packetLatencyMs: 200,
    });

    expect(await listWrongSamples(fixture)).toEqual([]);
    expect(
      await fixture.listSamples('stress', getDayRange('2027-01-08', 'Europe/Madrid')),
    ).toHaveLength(48);
  });

  it.each([
    [-45_000, '2027-01-09T00:00:20+01:00'],
    [45_000, '2027-01-08T23:59:40+01:00'],
  ])('loses no reading with a clock drift of %i ms in a sync at %s', async (driftMs, time) => {
    const fixture = await createContinuousWearFixture();
    fixture.simulator.ring.setClockOffsetMs(MS_PER_HOUR + driftMs);
    await fixture.advanceTo(time);

    await fixture.syncRing();

    expect(
      await fixture.listSamples('hr', getDayRange('2027-01-08', 'Europe/Madrid')),
    ).toHaveLength(288);
  });
});

describe.each([
  {
    change: 'start',
    now: '2027-03-27T10:02:00+01:00',
    sleepStart: '2027-03-27T22:00:00Z',
    utcOffsetMin: 120,
  },
  {
    change: 'end',
    now: '2027-10-30T10:02:00+02:00',
    sleepStart: '2027-10-30T22:00:00Z',
    utcOffsetMin: 60,
  },
])('at the $change of daylight saving', ({ now, sleepStart, utcOffsetMin }) => {
  it('stores every reading at its true instant', async () => {
    const fixture = await createContinuousWearFixture({ now });

    await syncRepeatedly(fixture, 12 * MS_PER_HOUR, 4);

    expect(await listWrongSamples(fixture)).toEqual([]);
    expect(fixture.simulator.ring.getClockOffsetMs()).toBe(utcOffsetMin * MS_PER_MINUTE);
  });

  it('keeps the length of a night that background syncs span', async () => {
    const fixture = await createSyncedFixture({ now });
    const start = Date.parse(sleepStart);
    fixture.simulator.wearer.setSleep({
      start,
      stages: [
        ['light', 240],
        ['deep', 240],
      ],
    });
    fixture.setForeground(false);

    await syncRepeatedly(fixture, 3 * MS_PER_HOUR, 8);

    expect((await fixture.listSleeps()).at(-1)).toMatchObject({
      start,
      end: start + 8 * MS_PER_HOUR,
      utcOffsetMin,
    });
  });
});

describe('travel', () => {
  async function travelTo(fixture, timeZone) {
    fixture.radio.setInRange(false);
    await fixture.advanceTo('2027-01-09T01:22:00+01:00');
    fixture.clock.setTimeZone(timeZone);
    fixture.radio.setInRange(true);
    await fixture.syncRing();
    await syncRepeatedly(fixture, 4 * MS_PER_HOUR, 9);
    return fixture;
  }

  const TRIP = {
    start: Date.parse('2027-01-08T12:00:00Z'),
    end: Date.parse('2027-01-10T12:00:00Z'),
  };
  const TIME_ZONES = ['Asia/Tokyo', 'Asia/Kolkata', 'America/New_York', 'Pacific/Honolulu'];

  it.each(TIME_ZONES)(
    'stores every reading at its true instant after a flight to %s',
    async (timeZone) => {
      expect(
        await listWrongSamples(await travelTo(await createContinuousWearFixture(), timeZone)),
      ).toEqual([]);
    },
  );

  it.each(TIME_ZONES)(
    'does not move or duplicate earlier nights after a flight to %s',
    async (timeZone) => {
      const fixture = await createSyncedFixture();
      const listEarlierBounds = async () =>
        (await fixture.listSleeps())
          .filter(({ start }) => start < TRIP.start)
          .map(({ start, end }) => [start, end]);
      const expectedBounds = await listEarlierBounds();

      await travelTo(fixture, timeZone);

      expect(await listEarlierBounds()).toEqual(expectedBounds);
    },
  );

  it('loses no reading and no step eastward', async () => {
    const fixture = await travelTo(await createContinuousWearFixture(), 'Asia/Tokyo');

    expect(await fixture.listSamples('hr', TRIP)).toHaveLength(576);
    expect(sum(await fixture.listSamples('steps', TRIP), ({ value }) => value)).toBe(2880);
  });

  it('imports a reading that overwrote a repeated slot westward', async () => {
    const fixture = await createContinuousWearFixture();
    setHeartRate(fixture, '2027-01-08T21:00:00-05:00', 201);

    await travelTo(fixture, 'America/New_York');

    expect((await fixture.listSamples('hr')).filter(({ value }) => value === 201)).toMatchObject([
      { ts: Date.parse('2027-01-08T21:00:00-05:00') },
    ]);
  });

  it.each(['America/New_York', 'Pacific/Honolulu'])(
    'counts every step once after a flight to %s',
    async (timeZone) => {
      const fixture = await travelTo(await createContinuousWearFixture(), timeZone);

      expect(sum(await fixture.listSamples('steps', TRIP), ({ value }) => value)).toBe(2880);
    },
  );

  it.each([
    ['first', '2027-01-08T20:00:00+01:00'],
    ['second', '2027-01-08T20:00:00-10:00'],
  ])('stores a nap of the %s pass of the repeated hours once', async (_pass, time) => {
    const fixture = await createContinuousWearFixture();
    const start = Date.parse(time);
    fixture.simulator.wearer.setSleep({ start, stages: [['light', 37]] });

    await travelTo(fixture, 'Pacific/Honolulu');

    const sleeps = await fixture.listSleeps();
    expect(sleeps.filter((sleep) => sleep.end - sleep.start === 37 * MS_PER_MINUTE)).toMatchObject([
      { start },
    ]);
  });

  it.each([
    ['steps', '43'],
    ['sleep', 'bc27'],
  ])('keeps the offset while the %s log cannot be read', async (_logType, hexPrefix) => {
    const fixture = await createSyncedFixture();
    fixture.clock.setTimeZone('America/New_York');
    fixture.interceptReplies(hexPrefix, () => []);

    await fixture.syncRing();

    expect(fixture.simulator.ring.getClockOffsetMs()).toBe(3_600_000);
  });

  it('records the repeated hours as a gap westward', async () => {
    const fixture = await travelTo(await createContinuousWearFixture(), 'America/New_York');

    expect(await fixture.listGaps()).toMatchObject([
      {
        cause: 'clock-change',
        start: Date.parse('2027-01-08T19:22:00-05:00'),
        end: Date.parse('2027-01-09T01:22:00-05:00'),
      },
    ]);
  });

  it('stores no wrong reading when the set-time reply is lost', async () => {
    const fixture = await createContinuousWearFixture();
    fixture.clock.setTimeZone('America/New_York');
    fixture.interceptReplies('01', () => []);
    await fixture.syncRing();

    fixture.radio.setInterceptor(null);
    await syncRepeatedly(fixture, 4 * MS_PER_HOUR, 3);

    expect(await listWrongSamples(fixture)).toEqual([]);
  });
});
