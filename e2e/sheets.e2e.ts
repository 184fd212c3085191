import { expect, signIn, test } from './support'
import { getButton } from './support/doctors'

test('a sheet that is closed before it has opened is removed', async ({ page, team }) => {
  await signIn(page, team.admin)
  const addButton = getButton(page, 'Add content').first()

  // The observer presses Close before the sheet's first layout, which is too early for a locator.
  await addButton.evaluate(
    (button: HTMLElement) =>
      new Promise<void>(resolve => {
        new MutationObserver((_records, observer) => {
          const closeButton = document.querySelector<HTMLElement>('[role=dialog] [aria-label=Close]')
          if (closeButton) {
            observer.disconnect()
            closeButton.click()
            resolve()
          }
        }).observe(document.body, { childList: true, subtree: true })
        button.click()
      }),
  )

  await expect(page.getByRole('dialog')).toHaveCount(0)
})
