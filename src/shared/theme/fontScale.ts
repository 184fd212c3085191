import { createContext } from 'react'
import { useWindowDimensions } from 'react-native'

/** Layouts support text up to this scale. The accessibility sizes of iOS reach 3.6. */
const MAX_FONT_SCALE = 2
/** The limit for text that cannot wrap, such as a header or one of two buttons in a row. */
export const MAX_BAR_FONT_SCALE = 1.4
const LARGE_FONT_SCALE = 1.5

/** The default `maxFontSizeMultiplier` of texts and inputs. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE)

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
}

/** Reports whether the text is too large for content that is normally side by side. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE
}
