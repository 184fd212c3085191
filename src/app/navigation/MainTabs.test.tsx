import { screen } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'

test.each([
  ['rep', 'Home'],
  ['manager', 'Home'],
  ['admin', 'Content'],
])('the role %s starts on the %s tab', async (role, tabName) => {
  const { renderScreen } = await createTestApp({ user: { role } })

  await renderScreen('Tabs')

  expect(await screen.findByRole('tab', { name: tabName })).toBeSelected()
})
