import type { workout as english } from '../en/workout';

export const workout: typeof english = {};
