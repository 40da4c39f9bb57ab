import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { z } from 'zod';

import { createTestContext } from '../../../../test/support/userContext';
import {
  invalidateOnChange,
  INVALIDATION_DELAY_MS,
  reloadInvalidatedQueries,
} from '../queryInvalidation';
import { createQueryOptions, DEFAULT_QUERY_OPTIONS } from '../storeQuery';

const stepsValue = { name: 'steps', schema: z.number(), requiresConsent: true };

/** Mounts a query of `stepsValue`, which holds 100. */
async function mountQuery({ isVisible }) {
  const { context, clock } = await createTestContext();
  const { store } = context;
  const steps = store.getValue(stepsValue);
  await steps.write(100);
  const queryClient = new QueryClient({ defaultOptions: { queries: DEFAULT_QUERY_OPTIONS } });
  invalidateOnChange(queryClient, store, clock);

  const screenState = { isVisible };
  const load = jest.fn(steps.read);
  const query = { key: ['steps'], sources: [stepsValue], load };
  const observer = new QueryObserver(
    queryClient,
    createQueryOptions(query, context, () => screenState.isVisible),
  );
  const unmount = observer.subscribe(jest.fn());
  const waitForReload = () => clock.advance(INVALIDATION_DELAY_MS);
  await waitForReload();
  load.mockClear();

  return {
    store,
    steps,
    load,
    unmount,
    waitForReload,
    getData: () => queryClient.getQueryData(['steps']),
    showScreen() {
      screenState.isVisible = true;
      return reloadInvalidatedQueries(queryClient);
    },
  };
}

describe('a visible screen', () => {
  it('reloads once after several writes', async () => {
    const { steps, load, waitForReload, getData } = await mountQuery({ isVisible: true });

    await steps.write(200);
    await steps.write(300);
    await waitForReload();

    expect(getData()).toBe(300);
    expect(load).toHaveBeenCalledTimes(1);
  });

  it('ignores a write to another source', async () => {
    const { store, load, waitForReload } = await mountQuery({ isVisible: true });

    await store.getValue({ ...stepsValue, name: 'distance' }).write(5);
    await waitForReload();

    expect(load).not.toHaveBeenCalled();
  });
});

describe('a hidden screen', () => {
  it('does not reload after a write', async () => {
    const { steps, load, waitForReload } = await mountQuery({ isVisible: false });

    await steps.write(200);
    await waitForReload();

    expect(load).not.toHaveBeenCalled();
  });

  it('reloads when it is shown after a write', async () => {
    const { steps, waitForReload, showScreen, getData } = await mountQuery({ isVisible: false });
    await steps.write(200);
    await waitForReload();

    await showScreen();

    expect(getData()).toBe(200);
  });

  it('does not reload when it is shown without a write', async () => {
    const { load, showScreen } = await mountQuery({ isVisible: false });

    await showScreen();

    expect(load).not.toHaveBeenCalled();
  });

  it('drops deleted health data before it is shown', async () => {
    const { store, waitForReload, getData } = await mountQuery({ isVisible: false });

    await store.deleteHealthData();
    await waitForReload();

    expect(getData()).toBeNull();
  });
});

it('removes deleted health data from the cache of an unmounted screen', async () => {
  const { store, unmount, waitForReload, getData } = await mountQuery({ isVisible: true });
  unmount();

  await store.deleteHealthData();
  await waitForReload();

  expect(getData()).toBeUndefined();
});
