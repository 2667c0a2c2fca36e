const SHIPPED_CODE = '^(App\\.tsx|index\\.js|src|web|contract|server)';
const TEST_FILE = '\\.test\\.tsx?$';

// Lowest first. A layer may import only the layers before it.
const APP_LAYERS = ['domain', 'data', 'infrastructure/services', 'runtime', 'presentation'];
const SERVER_FEATURE_LAYERS = [
  ['audit', 'attachments'],
  ['households'],
  ['sessions', 'inbox'],
  ['calls', 'bills'],
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const appLayerRules = APP_LAYERS.slice(0, -1).map((layer, index) =>
  forbid(
    'app-imports-point-down',
    { path: `^src/${layer}/`, pathNot: TEST_FILE },
    { path: `^src/(${APP_LAYERS.slice(index + 1).join('|')})/` },
  ),
);

/** A feature may import itself and `lowerLayers`. */
const createFeatureRule = (featurePattern, lowerLayers) =>
  forbid(
    'feature-imports-point-down',
    { path: `^server/src/features/(${featurePattern})/`, pathNot: TEST_FILE },
    {
      path: '^server/src/(features|workflows)/',
      pathNot: `^server/src/features/(${['$1', ...lowerLayers.flat()].join('|')})/`,
    },
  );

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    ...appLayerRules,
    ...SERVER_FEATURE_LAYERS.map((features, index) =>
      createFeatureRule(features.join('|'), SERVER_FEATURE_LAYERS.slice(0, index)),
    ),
    createFeatureRule('[^/]+', SERVER_FEATURE_LAYERS),
    forbid(
      'nothing-shipped-imports-tooling',
      { path: SHIPPED_CODE, pathNot: TEST_FILE },
      { path: '^(dev|test|bench|scripts)/' },
    ),
    forbid(
      'only-entries-import-adapters',
      { path: '^(App\\.tsx|src)', pathNot: '^src/infrastructure/(native|browser)/' },
      { path: '^src/infrastructure/(native|browser)/' },
    ),
    forbid(
      'runtime-has-no-react',
      { path: '^src/(runtime|data)/', pathNot: TEST_FILE },
      { path: 'node_modules/(@types/)?react(-native)?/' },
    ),
    forbid(
      'app-does-not-import-server',
      { path: '^(src|web|contract)/', pathNot: TEST_FILE },
      { path: '^server/' },
    ),
    forbid(
      'server-does-not-import-app',
      { path: '^(server|contract)/', pathNot: TEST_FILE },
      { path: '^(src|web)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
