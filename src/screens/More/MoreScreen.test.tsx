import { screen, userEvent } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'

async function renderMore(role = 'rep') {
  const app = await createTestApp({ user: { role } })
  await app.renderScreen('Tabs', { screen: 'More' })
  await screen.findByText('System')
  return app
}

test.each([
  ['rep', 2],
  ['manager', 2],
  ['admin', 0],
])('role %s sees %i of the Planner and Call reports rows', async (role, expectedCount) => {
  await renderMore(role)

  expect(screen.queryAllByText(/^(Planner|Call reports)$/)).toHaveLength(expectedCount)
})

test('the version comes from the configuration', async () => {
  const { services } = await renderMore()

  expect(screen.getByText(`Callora ${services.config.appVersion}`)).toBeVisible()
})

test('an appearance that cannot be stored shows an error', async () => {
  const { services } = await renderMore()
  jest.spyOn(services.preferences, 'setItem').mockRejectedValue(new Error('Write failed'))

  await userEvent.press(screen.getByText('Appearance'))
  await userEvent.press(screen.getByText('Dark'))

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen()
})

test('Storage shows the free space', async () => {
  await renderMore()

  await userEvent.press(screen.getByText('Storage'))

  expect(await screen.findByText('10 GB')).toBeVisible()
})
