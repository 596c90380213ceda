const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'flatbush|flatqueue|d3-[a-z-]+|internmap';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/bench'];

/** Tests without React Native run in plain Node, which starts many times faster. */
const nodeProject = {
  roots,
  moduleNameMapper,
  testEnvironment: 'node',
  transform: { '\\.(ts|tsx|m?js)$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.', '\\.recorded\\.test\\.'],
    },
    { ...nodeProject, displayName: 'recorded', testMatch: ['**/*.recorded.test.ts'] },
    {
      roots,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['**/*.native.test.ts?(x)'],
      transform: { '\\.mjs$': '@swc/jest' },
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`)
      ),
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      moduleNameMapper: {
        ...moduleNameMapper,
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
    },
  ],
};
