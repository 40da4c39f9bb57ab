import type { insight as english } from '../en/insight';

export const insight: typeof english = { explain: 'Explica mi noche' };
