const forbidImport = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbidImport(
      'shipped-code-excludes-dev',
      { path: '^(app|server|domain|content)/' },
      { path: '^(dev|test|bench)/' },
    ),
    forbidImport('domain-is-a-leaf', { path: '^domain/' }, { path: '^(app|server|content)/' }),
    forbidImport('domain-has-no-io', { path: '^domain/' }, { dependencyTypes: ['core'] }),
    forbidImport('app-excludes-server', { path: '^(app|content)/' }, { path: '^server/' }),
    forbidImport('server-excludes-app', { path: '^(server|content)/' }, { path: '^app/' }),
    forbidImport(
      'features-are-independent',
      { path: '^(app|server)/src/features/([^/]+)/' },
      { path: '^$1/src/features/', pathNot: '^$1/src/features/$2/' },
    ),
    forbidImport(
      'only-entry-points-import-adapters',
      { path: '^(app|server)/src/', pathNot: '^(app|server)/src/(main\\.tsx?$|device/|providers/)' },
      { path: '^(app/src/device|server/src/providers)/' },
    ),
    forbidImport(
      'sos-excludes-packs-and-router',
      { path: '^app/src/features/sos/' },
      { path: '^(content|node_modules/expo-router)/', reachable: true },
    ),
    forbidImport(
      'routes-are-not-imported',
      { path: '^app/src/(features|widgets|map|state|api|ui|i18n|device)/' },
      { path: '^app/src/app/' },
    ),
    forbidImport(
      'lower-layers-exclude-features',
      { path: '^app/src/(widgets|map|state|api|ui|i18n)/' },
      { path: '^app/src/features/' },
    ),
    forbidImport(
      'api-and-ui-exclude-state',
      { path: '^app/src/(api|ui|i18n)/' },
      { path: '^app/src/state/' },
    ),
    forbidImport(
      'features-reach-api-through-state',
      { path: '^app/src/(app|features)/' },
      { path: '^app/src/api/', dependencyTypesNot: ['type-only'] },
    ),
    forbidImport(
      'server-core-excludes-features',
      { path: '^server/src/(http|db|providers)/' },
      { path: '^server/src/features/' },
    ),
    forbidImport(
      'queries-exclude-callers',
      { path: '^server/src/features/.*queries\\.ts$' },
      { path: '(routes|service|jobs)\\.ts$' },
    ),
    forbidImport(
      'services-exclude-callers',
      { path: '^server/src/features/.*service\\.ts$' },
      { path: '(routes|jobs)\\.ts$' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules|^content/pack' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
