const { availableParallelism } = require('node:os')

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./dev/test/setup.js'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^@test/(.*)$': '<rootDir>/dev/test/$1',
  },
  // Jest's default uses only one of two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 30_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|supercluster|kdbush))',
  ],
}
