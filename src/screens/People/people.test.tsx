import { screen, userEvent } from '@testing-library/react-native'
import moment from 'moment'
import { createAdminApp } from '@test/createAdminApp'
import { createUser, TERRITORY_ID } from '@test/database'
import { createTerritory } from '@test/geofenceFactories'
import { pressButton } from '@test/press'
import { ApiError } from '@/shared/api'

const createOfflineApp = () => createAdminApp([], { connectionType: 'none' })

async function renderUserScreen(name, fields = {}) {
  const app = await createOfflineApp()
  const user = await createUser(app.database, { name: 'Ravi Kumar', ...fields })
  await app.renderScreen(name, name === 'Tabs' ? { screen: 'People' } : { userId: user.id })
  return { ...app, user }
}

test('the list opens offline and says that changes need a connection', async () => {
  await renderUserScreen('Tabs')

  expect(await screen.findByText('Ravi Kumar')).toBeVisible()
  expect(screen.getByText('Connect to the internet to make changes.')).toBeVisible()
})

test('the search matches an e-mail address', async () => {
  await renderUserScreen('Tabs', { email: 'rk42@example.com' })

  await userEvent.paste(await screen.findByLabelText('Search people'), 'rk42')

  expect(await screen.findByText('1 person')).toBeVisible()
  expect(screen.getByText('Ravi Kumar')).toBeVisible()
})

test('the Invited filter includes an expired invitation', async () => {
  await renderUserScreen('Tabs', { invitationExpiresAt: '2020-01-01T00:00:00.000Z' })

  await userEvent.press(await screen.findByRole('tab', { name: 'Invited' }))

  expect(await screen.findByText('1 person')).toBeVisible()
  expect(screen.getByText('Invitation expired')).toBeVisible()
})

test('an invited person can be invited again', async () => {
  const { sendRequest, user } = await renderUserScreen('Person', {
    invitationExpiresAt: '2999-01-01T00:00:00.000Z',
  })

  await pressButton('Resend invitation')

  expect(sendRequest).toHaveBeenCalledWith({ method: 'POST', url: `/users/${user.id}/invitation` })
})

test('a representative requires a territory', async () => {
  await renderUserScreen('PersonForm', { role: 'admin', territoryId: null })
  await userEvent.press(await screen.findByRole('radio', { name: 'Representative' }))

  await pressButton('Save changes')

  expect(await screen.findByText('Choose a territory.')).toBeVisible()
})

test('a role change keeps the territory', async () => {
  const { sendRequest } = await renderUserScreen('PersonForm')
  await userEvent.press(await screen.findByRole('radio', { name: 'Manager' }))

  await pressButton('Save changes')

  expect(sendRequest.mock.calls[0][0].data).toMatchObject({ role: 'manager', territoryId: TERRITORY_ID })
})

test.each([
  ['email_taken', /already has this e-mail/],
  ['network_error', /could not reach the server/],
])('the error %s is displayed and keeps the input', async (code, expectedMessage) => {
  const { sendRequest } = await renderUserScreen('PersonForm')
  sendRequest.mockRejectedValue(new ApiError({ code, message: code }))
  await userEvent.paste(await screen.findByLabelText('Work e-mail'), 'ravi@example.com')

  await pressButton('Save changes')

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  expect(screen.getByDisplayValue('ravi@example.com')).toBeVisible()
})

test.each(['email_taken', 'network_error'])('the form can be sent again after the error %s', async code => {
  const { sendRequest } = await renderUserScreen('PersonForm')
  sendRequest.mockRejectedValueOnce(new ApiError({ code, message: code }))
  await pressButton('Save changes')

  await pressButton('Save changes')

  expect(await screen.findByText('Changes saved')).toBeOnTheScreen()
})

test('a manager below the person is not offered as their manager', async () => {
  const { database, renderScreen } = await createOfflineApp()
  const user = await createUser(database, { role: 'manager' })
  await createUser(database, { name: 'Direct Report', role: 'manager', managerId: user.id })
  await createUser(database, { name: 'Other Manager', role: 'manager' })
  await renderScreen('PersonForm', { userId: user.id })

  await pressButton(/^Reports to/)

  expect(await screen.findByText('Other Manager')).toBeOnTheScreen()
  expect(screen.queryByText('Direct Report')).toBeNull()
})

describe('choosing a territory for a representative', () => {
  async function selectTerritoryOfManager(getUserFields) {
    const { database, renderScreen } = await createOfflineApp()
    const region = await createTerritory(database, { name: 'Karnataka' })
    await createTerritory(database, { name: 'Mysuru', parentId: region.id })
    await createUser(database, { name: 'Regional Manager', role: 'manager', territoryId: region.id })
    const user = await createUser(database, await getUserFields(database))
    await renderScreen('PersonForm', { userId: user.id })
    await pressButton(/^Territory/)
    await userEvent.press(await screen.findByRole('radio', { name: /Mysuru/ }))
  }

  test('proposes the manager of the nearest ancestor', async () => {
    await selectTerritoryOfManager(() => ({ managerId: null }))

    expect(screen.getByRole('button', { name: 'Reports to: Regional Manager' })).toBeOnTheScreen()
  })

  test('keeps a manager from elsewhere', async () => {
    await selectTerritoryOfManager(async database => ({
      managerId: (await createUser(database, { name: 'Other Manager', role: 'manager' })).id,
    }))

    expect(screen.getByRole('button', { name: 'Reports to: Other Manager' })).toBeOnTheScreen()
  })
})

test('the list marks a representative without a manager', async () => {
  await renderUserScreen('Tabs', { managerId: null })

  expect(await screen.findByRole('button', { name: /Ravi Kumar/ })).toHaveTextContent(/No manager/)
})

test('a handover requires a successor', async () => {
  await renderUserScreen('Handover')

  await pressButton('Hand over')

  expect(await screen.findByText('Choose who takes over.')).toBeVisible()
})

async function renderHandover(summary) {
  const { database, renderScreen } = await createAdminApp([], {}, { '/users/leaver/summary': () => summary })
  await createUser(database, { id: 'leaver' })
  await renderScreen('Handover', { userId: 'leaver' })
}

test('a handover warns about the samples that the leaver holds', async () => {
  await renderHandover({ sampleUnitCount: 120 })

  expect(await screen.findByText('They still hold 120 sample units')).toBeVisible()
})

test('a handover displays the last sync of the leaver', async () => {
  await renderHandover({ lastSyncAt: moment().subtract(75, 'hours').toISOString() })

  expect(await screen.findByText('Last synced 3 days ago')).toBeVisible()
})
