/** @file Seeds the wearer's body data. */

import type { SeedContext } from './SeedContext';

export function seedProfile({ services }: SeedContext): Promise<void> {
  return services.profile.update({ birthYear: 1991, sex: 'female', heightCm: 170, weightKg: 64 });
}
