import { screen } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createUser } from '@test/database'

test("another manager's representative is not found", async () => {
  const { database, renderScreen } = await createTestApp({ user: { role: 'manager' } })
  const rep = await createUser(database, { managerId: 'other' })

  await renderScreen('TeamMember', { repId: rep.id })

  expect(await screen.findByText('Not in your team')).toBeVisible()
})
