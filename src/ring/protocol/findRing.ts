/** @file Command `50`: flashes the green LED for about 10 seconds. */

import { createWriteOnlyRequest, type RingRequest } from './request';

export function createFindRingRequest(): RingRequest<null> {
  return createWriteOnlyRequest([0x50, 0x55, 0xaa]);
}
