/** @file Stateless random numbers: the same seed, name and index always give the same value. */

export type Random = {
  /** Uniform in [`min`, `max`). */
  getUniform: (name: string, index: number, min?: number, max?: number) => number;
  /** A continuous curve in [-1, 1] that takes an independent value at each integer `position`. */
  getSmooth: (name: string, position: number) => number;
};

const UINT32_RANGE = 2 ** 32;
/** An odd constant near 2^32 divided by the golden ratio, as in multiplicative hashing. */
const HASH_MULTIPLIER = 0x9e3779b1;

// Reading a global is slow inside Jest's sandbox, and a night of pulse frames makes millions of calls.
const { floor, imul } = Math;

function mixHash(hash: number, value: number): number {
  const product = imul(hash ^ value, HASH_MULTIPLIER);
  return product ^ (product >>> 15);
}

export function createRandom(seed: number): Random {
  function getUniform(name: string, index: number, min = 0, max = 1): number {
    let hash = mixHash(mixHash(HASH_MULTIPLIER, seed), index);
    for (let offset = 0; offset < name.length; offset += 1) {
      hash = mixHash(hash, name.charCodeAt(offset));
    }
    return min + ((hash >>> 0) / UINT32_RANGE) * (max - min);
  }

  return {
    getUniform,
    getSmooth(name, position) {
      const index = floor(position);
      const fraction = position - index;
      const weight = fraction * fraction * (3 - 2 * fraction);
      return (
        getUniform(name, index, -1, 1) * (1 - weight) + getUniform(name, index + 1, -1, 1) * weight
      );
    },
  };
}
