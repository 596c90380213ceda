const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/bench'];

/** Tests without React Native run in plain Node, which starts many times faster. */
const nodeProject = {
  roots,
  moduleNameMapper,
  testEnvironment: 'node',
  transform: { '\\.(ts|tsx|m?js)$': '@swc/jest' },
  transformIgnorePatterns: ['/node_modules/(?!(flatbush|flatqueue|d3-[a-z-]+|internmap)/)'],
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
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      moduleNameMapper: {
        ...moduleNameMapper,
        '^flatbush$': '<rootDir>/node_modules/flatbush/flatbush.js',
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
    },
  ],
};
