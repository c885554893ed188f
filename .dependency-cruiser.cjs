const features = '^apps/mobile/src/features/';
const feature = `${features}[^/]+`;

// A feature of the app may import only those in the rows above its own.
const FEATURE_LAYERS = [
  ['assets', 'auth', 'documents', 'location', 'support', 'unsent'],
  ['alarms', 'logbook', 'planned-work', 'points'],
  ['alerts', 'asset-detail', 'feedback', 'guides', 'map', 'work-orders'],
  ['alarm-detail', 'more', 'navigation', 'overview'],
];
const anyOf = (names) => `${features}(${names.join('|')})/`;

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('contract-stands-alone', { path: '^packages/' }, { path: '^apps/' }),
    forbid(
      'contract-does-no-io',
      { path: '^packages/' },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'apps-share-only-the-contract',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'core-knows-no-feature',
      { path: '^apps/[^/]+/src/core/' },
      { path: '^apps/[^/]+/src/(features|demo)/' },
    ),
    forbid(
      'features-know-no-demo',
      { path: '^apps/server/src/features/' },
      { path: '^apps/server/src/demo/' },
    ),
    ...FEATURE_LAYERS.map((layer, index) =>
      forbid(
        'features-import-one-way',
        { path: anyOf(layer) },
        {
          path: features,
          pathNot: anyOf(['$1', ...FEATURE_LAYERS.slice(0, index).flat()]),
        },
      ),
    ),
    forbid(
      'feature-has-a-layer',
      { path: features, pathNot: anyOf(FEATURE_LAYERS.flat()) },
      {},
    ),
    forbid(
      'domain-knows-no-other-layer',
      { path: `${feature}/domain/` },
      { path: `${feature}/(data|presentation)/` },
    ),
    forbid(
      'screens-know-no-data-source',
      { path: `${feature}/presentation/` },
      { path: [`${feature}/data/`, '^apps/mobile/src/core/(http|storage)/'] },
    ),
    forbid(
      'data-knows-no-screen',
      { path: `${feature}/data/` },
      { path: `${feature}/presentation/` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'default'],
    },
  },
};
