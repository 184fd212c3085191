import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { createAdminApp } from '@test/createAdminApp'
import { defineFactory } from '@test/database'
import { pressButton } from '@test/pressButton'
import { territories } from '@/shared/database'

const createTerritory = defineFactory(territories, () => ({ name: 'Karnataka' }))

async function renderForm() {
  const { database, renderScreen } = await createAdminApp([], { connectionType: 'none' })
  const { id } = await createTerritory(database)
  await createTerritory(database, { name: 'Mysuru', parentId: id })
  await createTerritory(database, { name: 'South India' })
  await renderScreen('TerritoryForm', { territoryId: id })
}

test('a descendant is not offered as the parent', async () => {
  await renderForm()

  await pressButton(/^Part of/)

  expect(await screen.findByText('South India')).toBeOnTheScreen()
  expect(screen.queryByText('Mysuru')).toBeNull()
})

test('a deletion closes a changed form without the discard prompt', async () => {
  await renderForm()
  await userEvent.paste(await screen.findByLabelText('Name'), 'Kerala')

  await pressButton('Delete territory')
  await pressButton('Delete')

  await waitFor(() => expect(screen.queryByText('Edit territory')).not.toBeOnTheScreen())
})
