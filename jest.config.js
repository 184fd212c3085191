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
  // A screen test is idle for about a third of its time, so two cores keep three workers busy.
  maxWorkers: Math.max(3, availableParallelism()),
  testTimeout: 30_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|supercluster|kdbush))',
  ],
}
