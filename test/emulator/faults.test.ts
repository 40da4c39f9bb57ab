import { setLogLevel } from 'firebase/app';

import { runFaultScenario } from '../../scripts/bench/account/faultScenario';

// The SDK logs each injected failure as a warning.
setLogLevel('silent');

it.each([1, 2, 3, 4, 5, 6])('loses, duplicates and leaks nothing with seed %i', async (seed) => {
  expect(await runFaultScenario(seed)).toMatchObject({
    lostRecordCount: 0,
    duplicateRecordCount: 0,
    unconsentedWriteCount: 0,
  });
});
