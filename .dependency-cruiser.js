/** @file Import rules between the layers; docs/architecture.md explains them. */

const TESTS = '(^test/|/__tests__/)';

function forbidImport(name, from, to) {
  return { name, severity: 'error', from: { pathNot: TESTS, ...from }, to };
}

module.exports = {
  forbidden: [
    { name: 'no-unresolved', severity: 'error', from: {}, to: { couldNotResolve: true } },
    forbidImport(
      'no-runtime-cycle',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbidImport(
      'domain-is-pure',
      { path: '^src/domain/' },
      { path: '^src/(?!domain/)|node_modules/@?firebase' },
    ),
    forbidImport(
      'ring-layer',
      { path: '^src/ring/' },
      { path: '^src/(app|providers|services|data)/' },
    ),
    forbidImport(
      'data-layer',
      { path: '^src/data/' },
      { path: '^src/(app|providers|services|ring)/' },
    ),
    forbidImport('services-layer', { path: '^src/services/' }, { path: '^src/(app|providers)/' }),
    forbidImport(
      'platform-layer',
      { path: '^src/(platform|utils)/' },
      { path: '^src/(app|providers|services|ring|data)/' },
    ),
    forbidImport('functions-layer', { path: '^functions/' }, { path: '^src/(?!domain/)' }),
    forbidImport(
      'runs-on-node',
      { path: '^(src/(services|ring|data|domain|utils)|dev/simulator)/' },
      { path: 'node_modules/(@?react-native|@?expo|@?tamagui)' },
    ),
    forbidImport(
      'native-adapters-only-from-entry',
      { pathNot: [TESTS, '^index\\.ts$', '^src/platform/native/'] },
      { path: '^src/platform/native/' },
    ),
    forbidImport(
      'production-excludes-dev',
      { path: '^(src/|functions/|index\\.ts$)' },
      { path: '^(dev|test|scripts)/' },
    ),
    forbidImport(
      'cycle-data-stays-on-device',
      {
        path: '^(functions/|src/data/(account|collections|firebase)/|src/services/(accountSync|alerts|battery|dataExport|healthExport|healthStore|insight|medications|reminders|reports)/)',
      },
      { path: '^src/(data|services)/cycle/', reachable: true },
    ),
    forbidImport(
      'cycle-imports-only-from-cycle',
      {
        path: '^(src|functions)/',
        pathNot: [TESTS, '/[cC]ycle/', '^src/services/createUserServices\\.ts$'],
      },
      { path: '^src/(domain|data|services)/cycle/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
