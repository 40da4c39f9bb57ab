export const insight = { explain: 'Explain my night' };
