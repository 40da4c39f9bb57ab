import type { heart as english } from '../en/heart';

export const heart: typeof english = {};
