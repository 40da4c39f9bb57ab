import { processColor } from 'react-native';
import { act, screen } from '@testing-library/react-native';

import { createRunningClock } from '../../dev/clock/runningClock';
import { fragmentPacket } from '../../dev/simulator/packets';
import { createRingSimulator } from '../../dev/simulator/ringSimulator';
import { openScreen, openTab, pressControl, renderApp } from '../support/renderApp';
import { pairRing } from '../support/ring';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/time';

// Captured from a Colmi R09 (firmware RT09_3.10.22) on 2026-09-02. Source: nekodas-neko/TrainingAi_Open,
// lib/colmi-ble/__tests__/sleep-trailing-junk.test.ts, MIT licence.
const CAPTURED_NIGHT_HEX =
  'bc273f001ae401003c0c058f010225031d0218040e0224030c021e04100231032802070503023503130220041b' +
  '0239031d021300ff00ff00ff00aa030100ff00ff00020206';

function replaceSleepReply({ controls }, packets) {
  controls.simulator.radio.setInterceptor(({ channel, bytes }, replies) =>
    channel === 'bulk' && bytes[1] === 0x27 ? packets : replies,
  );
}

async function openPairingScreen(options = {}) {
  const app = await renderApp(options);
  await screen.findByRole('heading', { name: 'Pair your ring' });
  await pressControl('Pair ring');
  return app;
}

it('shows a night captured from a physical R09 on the Sleep screen', async () => {
  await renderApp({
    now: '2026-09-02T09:00:00+02:00',
    prepare(app) {
      replaceSleepReply(
        app,
        fragmentPacket({ channel: 'bulk', bytes: Buffer.from(CAPTURED_NIGHT_HEX, 'hex') }, 20),
      );
      return pairRing(app);
    },
  });

  await openTab('Sleep');

  const hypnogram = await screen.findByRole('img', { name: /^Sleep stages from 21:32 to 06:39/ });
  const bars = hypnogram.queryAll(({ type }) => type === 'RNSVGRect');
  expect(screen.getByText('Asleep').parent).toHaveTextContent('8h 50mAsleep');
  expect(new Set(bars.map(({ props }) => props.fill.payload))).toEqual(
    new Set(['#FFD9A8', '#F59AC8', '#9DB4FF', '#7C6BFF'].map(processColor)),
  );
});

describe('Pair ring', () => {
  it('shows the firmware and battery of the chosen ring', async () => {
    await openPairingScreen({
      prepare: ({ controls }) =>
        controls.simulator.ring.setBattery({ percent: 62, drainPercentPerHour: 0 }),
    });

    await pressControl('R09_4F2A, Strong signal');

    expect(await screen.findByText('RT09CR2 3.00.03 260929')).toBeOnTheScreen();
    expect(screen.getByText('62% battery')).toBeOnTheScreen();
  });

  it('leads to Today with last night after the import is accepted', async () => {
    await openPairingScreen();

    await pressControl('R09_4F2A, Strong signal');
    await pressControl('Import my days');

    expect(await screen.findByText('Total sleep')).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    const { controls } = await openPairingScreen({
      prepare: (app) => app.controls.simulator.radio.setAvailability('permission-denied'),
    });
    await screen.findByText('Allow Bluetooth access');

    await pressControl('Open settings');

    expect(controls.calls.systemSettingsOpenCount).toBe(1);
  });

  it('suggests the charger when the scan finds nothing', async () => {
    const { controls } = await openPairingScreen({
      prepare: (app) => app.controls.simulator.radio.setInRange(false),
    });
    await screen.findByText('Looking for rings…');

    await act(() => controls.clock.advance(20_000));

    expect(await screen.findByText(/Put your ring on its charger/)).toBeOnTheScreen();
  });

  it('says that a ring of another protocol is not supported', async () => {
    const clock = createRunningClock(Date.parse(DEFAULT_NOW), DEFAULT_TIME_ZONE);
    await openPairingScreen({
      clock,
      simulator: createRingSimulator({ clock, model: 'unsupported' }),
    });

    await pressControl('R09_4F2A, Strong signal');

    expect(await screen.findByText('This ring is not supported')).toBeOnTheScreen();
  });
});

describe('ring screen', () => {
  async function openRingScreen() {
    const { controls } = await renderApp({
      prepare: (app) => pairRing(app, { shouldImport: false }),
    });
    await openScreen('Ring');
    return controls.simulator.radio;
  }

  it('sends the find command', async () => {
    const radio = await openRingScreen();

    await pressControl(/^Find ring/);
    await screen.findByText('Look for the green light');

    expect(radio.writes.map(({ bytes }) => [...bytes.subarray(0, 3)])).toContainEqual([
      0x50, 0x55, 0xaa,
    ]);
  });

  it('disconnects after unpairing is confirmed', async () => {
    const radio = await openRingScreen();

    await pressControl('Unpair ring');
    await pressControl('Unpair');
    await screen.findByText('Pair your ring');

    expect(radio.isConnected()).toBe(false);
  });
});
