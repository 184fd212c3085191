import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { createAdminApp } from '@test/createAdminApp'
import { createUser } from '@test/database'
import { createTerritory } from '@test/geofenceFactories'
import { pressButton } from '@test/press'

const createChild = (database, parentId) => createTerritory(database, { name: 'Mysuru', parentId })
const createMember = (database, territoryId) => createUser(database, { name: 'Ravi Kumar', territoryId })

async function renderForm(createDependent?) {
  const { database, renderScreen } = await createAdminApp([], { connectionType: 'none' })
  const { id } = await createTerritory(database, { name: 'Karnataka' })
  await createTerritory(database, { name: 'South India' })
  await createDependent?.(database, id)
  await renderScreen('TerritoryForm', { territoryId: id })
}

test('a descendant is not offered as the parent', async () => {
  await renderForm(createChild)

  await pressButton(/^Part of/)

  expect(await screen.findByText('South India')).toBeOnTheScreen()
  expect(screen.queryByText('Mysuru')).toBeNull()
})

test('a member opens their own screen', async () => {
  await renderForm(createMember)

  await pressButton(/Ravi Kumar/)

  expect(await screen.findByRole('button', { name: 'Hand over territory' })).toBeOnTheScreen()
})

test.each([
  ['child', createChild],
  ['member', createMember],
])('a territory with a %s offers no deletion', async (_name, createDependent) => {
  await renderForm(createDependent)

  expect(await screen.findByText(/^To delete this territory/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Delete territory' })).toBeNull()
})

test('a deletion closes a changed form without the discard prompt', async () => {
  await renderForm()
  await userEvent.paste(await screen.findByLabelText('Name'), 'Kerala')

  await pressButton('Delete territory')
  await pressButton('Delete')

  await waitFor(() => expect(screen.queryByText('Edit territory')).not.toBeOnTheScreen())
})
