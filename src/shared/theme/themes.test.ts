import { renderHook } from '@testing-library/react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useIsTablet } from './themes'

test.each([
  ['a phone in portrait', 390, 844, false],
  ['a phone in landscape', 956, 440, false],
  ['a tablet in portrait', 768, 1024, true],
  ['a tablet in landscape', 960, 600, true],
])('useIsTablet classifies %s', (_name, width, height, expected) => {
  useSafeAreaFrame.mockReturnValue({ x: 0, y: 0, width, height })

  expect(renderHook(useIsTablet).result.current).toBe(expected)
})
