/** @file Fails a test that logs a warning or an error. A test that expects one mocks that method. */

import failOnConsole from 'jest-fail-on-console';

failOnConsole();
