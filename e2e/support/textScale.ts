import type { Page } from '@playwright/test'

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea'

interface Fiber {
  return: Fiber | null
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null
}

/** The preview reports `fontScale` to the app on a resize event. */
export async function setRootFontScale(page: Page, fontScale: number) {
  await page.evaluate(scale => {
    document.documentElement.style.fontSize = `${scale * 100}%`
    window.visualViewport!.dispatchEvent(new Event('resize'))
  }, fontScale)
}

/**
 * Multiplies the size of each rendered text by `fontScale`, up to the text's limit. react-native-web drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so the limit is read from React's fiber tree.
 */
export async function scaleRenderedText(page: Page, fontScale: number) {
  await page.locator(TEXT_SELECTOR).evaluateAll((elements, scale) => {
    function getMaxScale(fiber?: Fiber | null): number {
      if (!fiber || fiber.memoizedProps?.allowFontScaling === false) {
        return 1
      }
      return fiber.memoizedProps?.maxFontSizeMultiplier ?? getMaxScale(fiber.return)
    }
    const styleSheet = new CSSStyleSheet()
    elements.forEach((element, index) => {
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1]
      const multiplier = Math.min(scale, getMaxScale(fiber))
      const { fontSize, lineHeight } = getComputedStyle(element)
      element.setAttribute('data-text-index', String(index))
      styleSheet.insertRule(`[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${multiplier}) !important;
        line-height: calc(${lineHeight} * ${multiplier}) !important;
      }`)
    })
    document.adoptedStyleSheets = [styleSheet]
  }, fontScale)
}

export async function resetTextScale(page: Page) {
  await page.evaluate(() => (document.adoptedStyleSheets = []))
  await setRootFontScale(page, 1)
}
