import type { breathing as english } from '../en/breathing';

export const breathing: typeof english = {};
