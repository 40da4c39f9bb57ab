import type { insight as english } from '../en/insight';

export const insight: typeof english = { explain: '解读这一晚' };
