/** @file Fails an EAS release build whose Firebase variables would stop the app at launch. */

import { parseFirebaseEnvironment } from '../../src/platform/firebaseEnvironment';

// A development build receives the variables from Metro.
if (process.env.EAS_BUILD_PROFILE !== 'development') parseFirebaseEnvironment(process.env, true);
