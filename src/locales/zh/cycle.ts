import type { cycle as english } from '../en/cycle';

export const cycle: typeof english = {};
