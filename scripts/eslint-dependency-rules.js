/** In dependency order: a feature's domain and data layers import only earlier domains. */
const FEATURES = [
  'sync',
  'account',
  'settings',
  'subscription',
  'terrain',
  'warnings',
  'flight',
  'waypoints',
  'weather',
  'prediction',
  'balloons',
  'logbook',
  'hazards',
  'traffic',
  'offline',
  'team',
  'recording',
  'map',
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const listLayerPaths = (features, layers) =>
  features.flatMap((feature) => layers.map((layer) => `src/features/${feature}/${layer}`));

const sourceZones = [
  {
    target: ['src', 'index.tsx'],
    from: ['dev', 'e2e', 'bench', 'scripts'],
    message: 'Production code must not import development code.',
  },
  {
    target: 'src/core',
    from: 'src/features',
    message: 'src/core must not import a feature.',
  },
  {
    target: ['src/core', 'src/features'],
    from: ['src/composition', 'src/app'],
    message: "Only entries and routes import the composition root; use the feature's context.",
  },
  {
    target: listLayerPaths(FEATURES, ['domain']),
    from: ['src/core/components', 'src/core/database', 'src/core/http'],
    message: 'Domain code must not import components, the database or the HTTP client.',
  },
  {
    target: listLayerPaths(FEATURES, ['domain', 'data']),
    from: listLayerPaths(FEATURES, ['presentation']),
    message: 'The domain and data layers must not import a presentation layer.',
  },
];

const featureZones = FEATURES.flatMap((feature, index) => [
  {
    target: [
      ...listLayerPaths([feature], ['domain', 'presentation']),
      ...FEATURES.filter((other) => other !== feature).map((other) => `src/features/${other}`),
    ],
    from: listLayerPaths([feature], ['data']),
    message: `The data layer of "${feature}" is private; depend on an interface in its domain.`,
  },
  ...FEATURES.slice(index + 1).map((laterFeature) => ({
    target: listLayerPaths([feature], ['domain', 'data']),
    from: listLayerPaths([laterFeature], ['domain']),
    message: `"${feature}" precedes "${laterFeature}" in the feature order and must not import it.`,
  })),
]);

const sharedPatterns = [
  {
    regex: '^(\\.\\./){5}',
    message: 'Import distant modules through the "@/" alias, or "@dev/" in a test.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import "lucide-react-native/icons/NAME"; the index bundles every icon.',
  },
];

const domainPattern = {
  regex: '^(react|expo|@expo|@react-|@gorhom/|lucide-|axios|drizzle-orm|sql\\.js|zustand)',
  message: 'Domain code must not import React, Expo, axios, the database or a store library.',
};

module.exports = [
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { patterns: sharedPatterns }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...sourceZones, ...featureZones] }],
    },
  },
  {
    files: ['src/features/*/domain/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...sharedPatterns, domainPattern] }],
    },
  },
];
