module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/__tests__/support/seed-property-tests.ts',
  ],
  testTimeout: 60_000,
};
