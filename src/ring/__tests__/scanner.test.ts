import { createTestContext } from '../../../test/support/userContext';
import { createRingScanner } from '../scanner';

async function createScannerFixture() {
  const { context, controls, clock } = await createTestContext();
  return { scanner: createRingScanner(context.platform), radio: controls.simulator.radio, clock };
}

it('lists each ring once and no other device', async () => {
  const { scanner, radio } = await createScannerFixture();
  for (const name of ['COLMI Ring 2', 'COLMI Ring 2', 'R1280DB', 'Headphones', null]) {
    radio.addAdvertisement({ bleId: String(name), name, rssi: -70 });
  }

  await scanner.start();

  expect(scanner.state.getState().rings.map(({ name }) => name)).toEqual([
    'R09_4F2A',
    'COLMI Ring 2',
  ]);
});

it('finishes after 20 seconds without an advertisement', async () => {
  const { scanner, radio, clock } = await createScannerFixture();
  radio.setInRange(false);

  await scanner.start();
  await clock.advance(20_000);

  expect(scanner.state.getState()).toEqual({ status: 'finished', rings: [] });
});

it.each(['permission-denied', 'powered-off', 'location-off'])(
  'reports %s, and scans once it is resolved',
  async (problem) => {
    const { scanner, radio, clock } = await createScannerFixture();
    radio.setAvailability(problem);
    await scanner.start();
    expect(scanner.state.getState().status).toBe(problem);

    radio.setAvailability('ready');
    await clock.advance(0);

    expect(scanner.state.getState().rings).toHaveLength(1);
  },
);

it('does not scan when it is stopped during the permission request', async () => {
  const { scanner } = await createScannerFixture();

  await Promise.all([scanner.start(), scanner.stop()]);

  expect(scanner.state.getState().rings).toEqual([]);
});
