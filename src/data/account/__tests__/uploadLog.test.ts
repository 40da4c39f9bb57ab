import { createTestContext } from '../../../../test/support/userContext';
import { createUploadLog } from '../uploadLog';

async function openLog() {
  const { context, clock, controls } = await createTestContext();
  const { store, platform } = context;
  return { log: createUploadLog(store, platform), store, clock, controls };
}

it('adds up the batches of one upload', async () => {
  const { log } = await openLog();

  await log.record('samples', 19);
  await log.record('samples', 3);

  expect(await log.list()).toMatchObject([{ kind: 'samples', count: 22 }]);
});

it('lists uploads a minute apart separately, newest first', async () => {
  const { log, clock } = await openLog();
  await log.record('samples', 19);
  await clock.advance(60_000);

  await log.record('samples', 3);

  expect(await log.list()).toMatchObject([{ count: 3 }, { count: 19 }]);
});

it('keeps the latest 300 entries', async () => {
  const { log } = await openLog();

  for (let index = 0; index < 301; index += 1) await log.record(`kind-${index}`);

  expect((await log.list()).at(-1).kind).toBe('kind-1');
});

it('logs a storage failure instead of rejecting', async () => {
  const { log, store, controls } = await openLog();
  await store.close();

  await log.record('samples');

  expect(controls.calls.loggedErrors).toMatchObject([{ operation: 'record upload' }]);
});
