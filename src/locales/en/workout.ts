export const workout = {};
