export const heart = {};
