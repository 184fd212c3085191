jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'))

// Cache eviction timeouts must not keep the test process alive.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timeout => clearTimeout(timeout),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: interval => clearInterval(interval),
})
