import type { battery as english } from '../en/battery';

export const battery: typeof english = {};
