const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const unusedImports = require('eslint-plugin-unused-imports');

const dependencyRules = require('./scripts/eslint-dependency-rules');

module.exports = defineConfig([
  globalIgnores([
    '{android,ios,server,coverage,playwright-report,test-results}/',
    '**/{.cache,.expo,dist}/',
    'dev/preview/public/',
    '**/*.gen.ts',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort, 'unused-imports': unusedImports },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'unused-imports/no-unused-imports': 'error',
      // The type check covers these, and they parse every imported module.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    // A Playwright fixture calls `use`, which is not the React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  dependencyRules,
  prettierConfig,
]);
