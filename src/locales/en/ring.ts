export const ring = {};
