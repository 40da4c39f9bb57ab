import type { ring as english } from '../en/ring';

export const ring: typeof english = {};
