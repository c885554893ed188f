const feature = '^apps/mobile/src/features/[^/]+';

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
