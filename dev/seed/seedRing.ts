/** @file Imports the wearer's ring history, then pairs and syncs the simulated ring. */

import { RING_RETENTION_DAYS } from '../../src/domain/ring/ring';
import { MS_PER_DAY } from '../../src/domain/time/units';
import type { SeedContext } from './SeedContext';
import { generateRingHistory } from './wearerHistory';

export async function seedRing({
  services,
  controls,
  range,
  timeZone,
}: SeedContext): Promise<void> {
  const { wearer, bleId, name } = controls.simulator;
  await services.history.importRingHistory(generateRingHistory(wearer, range, timeZone));
  await services.ring.pair({ bleId, name });
  // The ring's own days would lengthen a shorter history.
  await services.ring.answerImportChoice(
    range.end - range.start >= RING_RETENTION_DAYS * MS_PER_DAY,
  );
  await services.ring.sync();
}
