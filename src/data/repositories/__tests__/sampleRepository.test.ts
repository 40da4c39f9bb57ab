import { createLocalStore } from '../../store/localStore';
import { createMemoryKeyValueStore } from '../../store/memoryKeyValueStore';
import { createSampleRepository } from '../sampleRepository';

const MIDNIGHT = Date.parse('2027-01-09T00:00:00Z');
const RANGE = { start: MIDNIGHT - 60_000, end: MIDNIGHT + 60_000 };

function createRepository() {
  return createSampleRepository(
    createLocalStore('a', { keyValueStore: createMemoryKeyValueStore(), logError: jest.fn() }),
  );
}

function createSample(offsetSec, value, source = 'ring') {
  return { type: 'hr', source, ts: MIDNIGHT + offsetSec * 1000, value };
}

it('lists samples of both sources in time order across UTC midnight', async () => {
  const repository = createRepository();
  await repository.put([createSample(30, 63), createSample(-60, 61), createSample(10, 62, 'spot')]);

  const { hr } = await repository.list(['hr'], RANGE);

  expect(hr.map(({ value }) => value)).toEqual([61, 62, 63]);
});

it('excludes a sample at the end of the range', async () => {
  const repository = createRepository();
  await repository.put([createSample(60, 61)]);

  expect(await repository.list(['hr'], RANGE)).toEqual({ hr: [] });
});

it('replaces a repeated sample and keeps the others of its day', async () => {
  const repository = createRepository();
  await repository.put([createSample(0, 61), createSample(30, 62)]);

  await repository.put([createSample(30, 70)]);

  expect(await repository.list(['hr'], RANGE)).toEqual({
    hr: [createSample(0, 61), createSample(30, 70)],
  });
});
