import { expect, type Locator } from '@playwright/test'

/** Drags a row of a `SortableList` by its handle. */
export async function dragRowDown(row: Locator, distancePx: number) {
  const { mouse } = row.page()
  const handle = row.getByRole('button', { name: 'Move or remove' })
  // react-native-sortables ignores a press until it has measured the rows and positioned them absolutely.
  await expect(
    row
      .locator('xpath=ancestor::div[ancestor::*[@role="list"]][contains(@style, "position: absolute")]')
      .first(),
  ).toBeAttached()
  await handle.hover()
  const initialWidth = (await row.boundingBox())!.width
  const { x, y } = (await handle.boundingBox())!

  await mouse.down()
  // The row grows when the drag activates.
  await expect.poll(async () => (await row.boundingBox())!.width).toBeGreaterThan(initialWidth)
  await mouse.move(x, y + distancePx, { steps: 20 })
  await mouse.up()
}
