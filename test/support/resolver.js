/** @file Drops Jest's `node` export condition for Firebase, so that tests load the builds that Metro bundles. */

const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

module.exports = function resolveModule(request, options) {
  if (!/^@?firebase\//.test(request)) return resolveWithReanimated(request, options);
  const conditions = options.conditions?.filter((condition) => condition !== 'node');
  return resolveWithReanimated(request, { ...options, conditions });
};
