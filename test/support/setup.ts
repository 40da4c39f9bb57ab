/** @file Installs the test doubles that the UI libraries publish for Jest. */

import '@testing-library/react-native/dont-cleanup-after-each';

import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The query cache's five-minute garbage collection timers must not keep a worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
setUpTests();
configure({ asyncUtilTimeout: 20_000 });
// The library's own hook yields to the event loop first, where a service can render outside act().
afterEach(cleanup);
