import { format } from 'node:util'

const LIBRARY_WARNING_PATTERNS = [
  // These two components set their state from their own timers.
  /^An update to (BottomTabView|VirtualizedList) inside a test was not wrapped in act/,
  // react-native-sortables passes dependency arrays, and reads a native view that Jest does not have.
  /^\[Reanimated\] (Dependencies should only be used on the web|animatedRef is not initialized)/,
]

/** Drops the warnings that the app's code cannot prevent. All others are printed. */
export function ignoreLibraryWarnings(): void {
  for (const level of ['warn', 'error'] as const) {
    const printMessage = console[level]
    console[level] = (...values) => {
      if (!LIBRARY_WARNING_PATTERNS.some(pattern => pattern.test(format(...values)))) {
        printMessage(...values)
      }
    }
  }
}
