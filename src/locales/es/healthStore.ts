import type { healthStore as english } from '../en/healthStore';

export const healthStore: typeof english = {};
