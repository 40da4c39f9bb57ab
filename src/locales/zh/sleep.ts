import type { sleep as english } from '../en/sleep';

export const sleep: typeof english = {};
