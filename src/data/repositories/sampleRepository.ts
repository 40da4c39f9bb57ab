/** @file Stores and queries individual samples. */

import type { Sample, SampleSource, SampleType } from '../../domain/samples/sample';
import { packSamples, unpackSamples } from '../../domain/samples/sampleDay';
import { getUtcDate, listDates } from '../../domain/time/localDate';
import { containsInstant } from '../../domain/time/ranges';
import type { TimeRange } from '../../domain/time/timeZone';
import { sampleCollection } from '../collections/samples';
import type { LocalStore } from '../store/localStore';

export type SampleRepository = {
  put: (samples: readonly Sample[]) => Promise<void>;
  /** Returns each type's samples in time order. Without `source`, both sources are included. */
  list: <Type extends SampleType>(
    types: readonly Type[],
    range: TimeRange,
    source?: SampleSource,
  ) => Promise<Record<Type, Sample[]>>;
};

export function createSampleRepository(store: LocalStore): SampleRepository {
  const repository = store.getRepository(sampleCollection);

  return {
    put: (samples) => repository.put(packSamples(samples)),

    async list<Type extends SampleType>(
      types: readonly Type[],
      range: TimeRange,
      source?: SampleSource,
    ) {
      const dates = listDates({ from: getUtcDate(range.start), to: getUtcDate(range.end - 1) });
      const days = (await Promise.all(dates.map(repository.get))).filter((day) => day !== null);
      const entries = types.map((type) => [
        type,
        days
          .flatMap((day) => unpackSamples(day, type, source))
          .filter(({ ts }) => containsInstant(range, ts)),
      ]);
      return Object.fromEntries(entries) as Record<Type, Sample[]>;
    },
  };
}
