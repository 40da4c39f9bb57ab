/** @file The runtime options of the functions that delete an account's data. */

import type { CallableOptions } from 'firebase-functions/v2/https';

/** Bulk deletion starts at 500 documents a second, and the default timeout is 60 seconds. */
export const DELETION_OPTIONS: CallableOptions = { timeoutSeconds: 900 };
