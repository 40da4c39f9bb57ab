import { createVirtualClock } from '../../../../dev/clock/virtualClock';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../../domain/time/units';
import { createLocalStore } from '../../store/localStore';
import { createMemoryKeyValueStore } from '../../store/memoryKeyValueStore';
import { openWriteQueue } from '../writeQueue';

const NOW = Date.parse('2027-01-08T08:30:00Z');

async function openQueue({ keyValueStore = createMemoryKeyValueStore(), now = NOW } = {}) {
  const store = createLocalStore('a', { keyValueStore, logError: jest.fn() });
  await store.setHealthStorageEnabled(true);
  const clock = createVirtualClock(now);
  const queue = await openWriteQueue(store.getReplica(), clock, jest.fn());
  const enqueueRecord = (recordId, delayMs = 0) =>
    queue.enqueue('scores', [{ recordId, delayMs, isDeletion: false }]);
  return { queue, clock, keyValueStore, enqueueRecord };
}

function getRecordIds(entries) {
  return entries.map(({ recordId }) => recordId);
}

it('keeps its order across a restart', async () => {
  const { enqueueRecord, keyValueStore } = await openQueue();
  for (const recordId of ['c', 'a', 'b', 'c']) await enqueueRecord(recordId);

  const { queue } = await openQueue({ keyValueStore });

  expect(getRecordIds(queue.list('pending'))).toEqual(['a', 'b', 'c']);
});

it('keeps a record that was edited during its upload', async () => {
  const { queue, enqueueRecord } = await openQueue();
  await enqueueRecord('a');
  const uploadedEntries = queue.listDue();
  await enqueueRecord('a');

  await queue.remove(uploadedEntries);

  expect(getRecordIds(queue.list('pending'))).toEqual(['a']);
});

it('does not postpone a record that changes again', async () => {
  const { queue, clock, enqueueRecord } = await openQueue();
  await enqueueRecord('a', MS_PER_HOUR);
  await clock.advance(45 * MS_PER_MINUTE);

  await enqueueRecord('a', MS_PER_HOUR);

  expect(queue.getDueDelayMs()).toBe(15 * MS_PER_MINUTE);
});

it('sends the entries of the next hour together with a due one', async () => {
  const { queue, enqueueRecord } = await openQueue();
  await enqueueRecord('in-one-hour', MS_PER_HOUR);
  await enqueueRecord('in-six-hours', 6 * MS_PER_HOUR);

  await enqueueRecord('now');

  expect(getRecordIds(queue.listDue())).toEqual(['in-one-hour', 'now']);
});

describe('after the clock is set back', () => {
  it('treats a waiting entry as due', async () => {
    const { enqueueRecord, keyValueStore } = await openQueue();
    await enqueueRecord('a', MS_PER_HOUR);

    const { queue } = await openQueue({ keyValueStore, now: NOW - MS_PER_DAY });

    expect(queue.getDueDelayMs()).toBe(0);
  });

  it('orders a new edit after an uploaded one', async () => {
    const earlier = await openQueue();
    await earlier.enqueueRecord('a');
    await earlier.queue.remove(earlier.queue.listDue());
    const later = await openQueue({ keyValueStore: earlier.keyValueStore, now: NOW - MS_PER_DAY });

    await later.enqueueRecord('a');

    expect(later.queue.find('scores', 'a').editedAt).toBe(NOW + 1);
  });
});
