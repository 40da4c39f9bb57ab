import { z } from 'zod';

import { createCachedJsonStore, MAX_CACHED_KEY_COUNT } from '../cachedJsonStore';
import { createJsonStore } from '../jsonStore';
import { createMemoryKeyValueStore } from '../memoryKeyValueStore';

const schema = z.number();

async function createStore() {
  const keyValueStore = createMemoryKeyValueStore();
  const store = createCachedJsonStore(createJsonStore(keyValueStore, 'test/', jest.fn()));
  await store.write('steps', 100);
  return { store, getItem: jest.spyOn(keyValueStore, 'getItem') };
}

it('reads a key once for concurrent and later readers', async () => {
  const { store, getItem } = await createStore();

  await Promise.all([store.read('steps', schema), store.read('steps', schema)]);

  expect(await store.read('steps', schema)).toBe(100);
  expect(getItem).toHaveBeenCalledTimes(1);
});

it.each([
  ['write', (store) => store.write('steps', 200), 200],
  ['remove', (store) => store.remove('steps'), null],
  ['removeTree', (store) => store.removeTree('steps'), null],
  ['clear', (store) => store.clear(), null],
])('discards a read that was in flight during %s', async (_name, changeValue, expected) => {
  const { store, getItem } = await createStore();
  const storedText = Promise.withResolvers();
  getItem.mockReturnValueOnce(storedText.promise);
  const overlappingRead = store.read('steps', schema);

  await changeValue(store);
  storedText.resolve('{"version":1,"data":100}');
  await overlappingRead;

  expect(await store.read('steps', schema)).toBe(expected);
});

it('reads again after a failed read', async () => {
  const { store, getItem } = await createStore();
  getItem.mockRejectedValueOnce(new Error('database is locked'));

  await expect(store.read('steps', schema)).rejects.toThrow('database is locked');

  expect(await store.read('steps', schema)).toBe(100);
});

it('validates the value again for another schema', async () => {
  const { store } = await createStore();
  await store.read('steps', schema);

  expect(await store.read('steps', z.string())).toBeNull();
});

it('evicts the least recently read key at the size limit', async () => {
  const { store, getItem } = await createStore();
  await store.read('steps', schema);
  for (let index = 0; index < MAX_CACHED_KEY_COUNT; index += 1)
    await store.read(`key${index}`, schema);

  await store.read('steps', schema);

  expect(getItem).toHaveBeenLastCalledWith('test/steps');
});

it('does not cache an array that is read with shouldBypassCache', async () => {
  const { store, getItem } = await createStore();
  await store.write('totals', [100]);
  await store.readArray('totals', schema, { shouldBypassCache: true });

  await store.readArray('totals', schema);

  expect(getItem).toHaveBeenCalledTimes(2);
});
