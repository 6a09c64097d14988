const expoPreset = require('jest-expo/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/frontend/src/$1',
  '^@test/(.*)$': '<rootDir>/frontend/test/$1',
};

const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

/** Pure logic: the domain, the store, sync and the dataset tools. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/{frontend,dataset}/test/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/frontend/test/adapters/'],
  transform: { '\\.[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
  moduleNameMapper,
};

/** Screens and the Expo adapters, on React Native's test environment. */
const nativeProject = {
  displayName: 'native',
  preset: 'jest-expo',
  testMatch: [
    '<rootDir>/frontend/test/**/*.test.tsx',
    '<rootDir>/frontend/test/adapters/**/*.test.ts',
  ],
  transformIgnorePatterns: [expoIgnorePattern.replace('(?!(', '(?!(uuid|'), ...otherIgnorePatterns],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/frontend/test/support/native_setup.ts'],
  moduleNameMapper,
};

module.exports = {
  projects: [nodeProject, nativeProject],
  testTimeout: 60_000,
  maxWorkers: '100%',
};
