export const healthStore = {};
