import { screen } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { UPDATED_AT } from '@test/database'
import { createRcpaEntry } from '@test/rcpaFactories'

async function renderEntry(fields) {
  const app = await createTestApp()
  const entry = await createRcpaEntry(app.database, fields)
  await app.renderScreen('RcpaDetail', { entryId: entry.id })
}

test("a colleague's entry has no Edit or Delete button", async () => {
  await renderEntry({ repId: 'colleague' })

  await screen.findByText(/Only the person who recorded/)

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull()
})

test('a deleted entry is not found', async () => {
  await renderEntry({ deletedAt: UPDATED_AT })

  expect(await screen.findByText('Entry not found')).toBeVisible()
})
