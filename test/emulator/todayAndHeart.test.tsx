import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createRunningClock } from '../../dev/clock/runningClock';
import { createRingSimulator } from '../../dev/simulator/ringSimulator';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/time/units';
import { openScreen, openTab, pressControl, renderApp, restartApp } from '../support/renderApp';
import { pairRing } from '../support/ring';
import { createSampleSeries, createSleepRecord } from '../support/sleep';
import { completeSpotCheck, startSpotCheck } from '../support/spotCheck';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/time';

jest.mock('expo-keep-awake');

const STOP_OPCODE = 0x6a;

function renderWithHistory(history) {
  return renderApp({
    prepare: ({ userServices }) =>
      userServices.history.importRingHistory({ samples: [], sleepRecords: [], ...history }),
  });
}

/** One night per resting heart rate; the last night ends today, on 2027-01-08. */
function renderWithNights(restingHeartRates) {
  const nights = restingHeartRates.map((bpm, index) => ({
    bpm,
    startTime: `2027-01-0${9 - restingHeartRates.length + index}T00:00+01:00`,
  }));
  return renderWithHistory({
    sleepRecords: nights.map(({ startTime }) => createSleepRecord(startTime)),
    samples: nights.flatMap(({ startTime, bpm }) =>
      createSampleSeries('hr', startTime, 5, Array(84).fill(bpm)),
    ),
  });
}

function renderWithRing(options = {}) {
  return renderApp({ ...options, prepare: (app) => pairRing(app, { shouldImport: false }) });
}

async function advanceOutOfRange({ controls }, durationMs) {
  await act(async () => {
    controls.simulator.radio.setInRange(false);
    await controls.clock.advance(durationMs);
  });
}

function mockWakeLocks() {
  const wakeLocks = { activeCount: 0 };
  jest.mocked(useKeepAwake).mockImplementation(function useCountedWakeLock() {
    useEffect(() => {
      wakeLocks.activeCount += 1;
      return () => void (wakeLocks.activeCount -= 1);
    }, []);
  });
  return wakeLocks;
}

describe('Today', () => {
  it('counts the nights that remain until the first recovery score', async () => {
    await renderWithNights([55, 55]);

    expect(
      await screen.findByText('2 more nights and your recovery score appears.'),
    ).toBeOnTheScreen();
  });

  it('opens the contributions from the recovery dial', async () => {
    await renderWithNights([55, 55, 55, 60]);

    await pressControl(/^\d+ Recovery$/);

    expect(await screen.findByRole('button', { name: /60 bpm · usually 55/ })).toHaveTextContent(
      /17 of 43/,
    );
  });

  it('opens the usual range of a vital from its tile', async () => {
    await renderWithNights([55, 55, 55, 60]);

    await pressControl(/5 above your usual/);

    expect(await screen.findByText(/Your usual range is 52 to 58 bpm/)).toBeOnTheScreen();
  });

  it('does not report missing readings while a trend loads', async () => {
    const { userServices } = await renderWithNights([55]);
    const { getRepository } = userServices.store;
    jest.spyOn(userServices.store, 'getRepository').mockImplementation((collection) => ({
      ...getRepository(collection),
      list: () => new Promise(() => undefined),
    }));

    await openScreen('Metric', { metric: 'restingHr' });

    expect(screen.getByRole('img', { name: '— bpm' })).toBeOnTheScreen();
  });

  it('explains how a metric is measured', async () => {
    await renderWithNights([55]);
    await openScreen('Metric', { metric: 'restingHr' });

    await pressControl(/^How this is measured/);

    expect(await screen.findByText(/lowest 30-minute average/)).toBeOnTheScreen();
  });

  it('says when the ring cannot measure a vital', async () => {
    const clock = createRunningClock(Date.parse(DEFAULT_NOW), DEFAULT_TIME_ZONE);

    await renderWithRing({ clock, simulator: createRingSimulator({ clock, model: 'R02' }) });

    expect(await screen.findByRole('button', { name: /Skin temp/ })).toHaveTextContent(
      /Your ring doesn’t measure this/,
    );
  });

  it('clears the activity totals at midnight', async () => {
    const app = await renderWithRing();
    await screen.findByRole('button', { name: /^Steps, [\d,]+ of/ });

    await advanceOutOfRange(app, 15 * MS_PER_HOUR);

    expect(
      await screen.findByRole('button', { name: 'Steps, — of 8,000 steps' }),
    ).toBeOnTheScreen();
  });

  it('marks an expired battery level as the last one seen', async () => {
    const app = await renderWithRing();

    await advanceOutOfRange(app, 5 * MS_PER_DAY);

    expect(await screen.findByText(/^\d+% when last seen$/)).toBeOnTheScreen();
  });

  it("warns before unsynced days expire from the ring's buffer", async () => {
    const app = await renderWithRing();

    await advanceOutOfRange(app, 5 * MS_PER_DAY);

    expect(await screen.findByText(/In 2 days it starts erasing/)).toBeOnTheScreen();
  });
});

describe('Heart', () => {
  it('compares the resting heart rate with the usual range', async () => {
    await renderWithNights([55, 55, 55, 60]);

    await openTab('Heart');

    await screen.findByRole('heading', { name: '60 bpm at rest' });
    expect(screen.getByText('Above your usual range while you slept.')).toBeOnTheScreen();
  });

  it('names a gap in the day chart', async () => {
    await renderWithHistory({
      samples: [
        ...createSampleSeries('hr', '2027-01-08T00:00+01:00', 5, Array(25).fill(60)),
        ...createSampleSeries('hr', '2027-01-08T03:00+01:00', 5, Array(78).fill(60)),
      ],
    });

    await openTab('Heart');

    expect(await screen.findByText('No readings · 02:00–03:00')).toBeOnTheScreen();
  });

  it('awaits the first readings of a newly paired ring', async () => {
    await renderWithRing({
      clock: createRunningClock(Date.parse('2027-01-08T09:32+01:00'), DEFAULT_TIME_ZONE),
    });

    await openTab('Heart');

    await waitFor(() =>
      expect(screen.getAllByText('No readings yet', { includeHiddenElements: true })).toHaveLength(
        3,
      ),
    );
  });

  it('charts an earlier day', async () => {
    await renderWithNights([52, 58]);
    await openTab('Heart');

    await pressControl('Previous day');

    expect(
      await screen.findByRole('img', { name: /^Heart rate chart. Lowest 52 bpm/ }),
    ).toBeOnTheScreen();
  });

  it('shows the new day when it reappears after midnight', async () => {
    const { controls, userServices } = await renderWithNights([58]);
    await openTab('Heart');
    await screen.findByRole('img', { name: /^Heart rate chart. Lowest 58 bpm/ });
    await openTab('More');
    await act(async () => {
      await controls.clock.advance(MS_PER_DAY);
      await userServices.accountSync.syncNow();
    });

    await openTab('Heart');

    expect(
      await screen.findByRole('img', { name: 'Heart rate chart. No readings.' }),
    ).toBeOnTheScreen();
  });

  it('lists a spot check after a restart', async () => {
    const app = await renderWithRing();
    await completeSpotCheck(app, 67);
    await screen.findByText('Saved to your spot checks.');

    await restartApp(app);
    await openScreen('SpotCheckHistory');

    expect(await screen.findByText('67 bpm')).toBeOnTheScreen();
  });

  it('holds a wake lock during a spot check', async () => {
    const wakeLocks = mockWakeLocks();
    await renderWithRing();

    await startSpotCheck();

    expect(wakeLocks.activeCount).toBe(1);
  });

  it('releases the wake lock when a spot check ends', async () => {
    const wakeLocks = mockWakeLocks();

    await completeSpotCheck(await renderWithRing(), 71);

    expect(wakeLocks.activeCount).toBe(0);
  });

  it('announces the result of a spot check to screen readers', async () => {
    await completeSpotCheck(await renderWithRing(), 71);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Your heart rate is 71 bpm. Saved to your spot checks.',
    );
  });

  it('shows the previous result before a new spot check', async () => {
    await completeSpotCheck(await renderWithRing(), 67);
    await pressControl('Done');

    await pressControl('Spot check');

    await screen.findByText('Last time');
    expect(screen.getByText('67 bpm')).toBeOnTheScreen();
  });

  it('offers a retry after poor contact', async () => {
    const { controls } = await renderWithRing();
    await startSpotCheck();

    controls.simulator.ring.setPoorContact(true);
    await act(() => controls.clock.advance(5000));

    await screen.findByRole('heading', { name: 'Keep still and wear the ring snugly' });
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('stops the sensor when the wearer leaves the spot check', async () => {
    const { controls } = await renderWithRing();
    await startSpotCheck();

    await pressControl('Back');

    const listOpcodes = () => controls.simulator.radio.writes.map(({ bytes }) => bytes[0]);
    await waitFor(() => expect(listOpcodes()).toContain(STOP_OPCODE));
  });
});
