import { Dimensions, type ScaledSize } from 'react-native'

const DEFAULT_ROOT_FONT_SIZE = 16

/** Derives `fontScale`, which react-native-web fixes at 1, from the root font size on each resize. */
export function followRootFontSize() {
  Dimensions.addEventListener('change', (dimensions: { window: ScaledSize }) => {
    const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize)
    dimensions.window.fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE
  })
}
