import { screen } from '@testing-library/react-native'
import moment from 'moment'
import { createTestApp } from '@test/createTestApp'
import { createCall, createUser, UPDATED_AT, USER_ID } from '@test/database'
import { syncMeta, userSyncTimes } from '@/shared/database'
import { addDays, getToday } from '@/shared/lib'

let app
beforeEach(async () => {
  app = await createTestApp({ user: { role: 'manager' } })
  await createUser(app.database, { id: 'ravi', name: 'Ravi Kumar', managerId: USER_ID })
})

async function renderSyncedHome() {
  await app.database.runTransaction(executor => executor.update(syncMeta).set({ lastTxSync: UPDATED_AT }))
  await app.renderScreen('Tabs', { screen: 'Home' })
}

test("the team's figures are withheld before the first transaction sync", async () => {
  await app.renderScreen('Tabs', { screen: 'Home' })

  expect(await screen.findByText('Call history is still downloading')).toBeOnTheScreen()
  expect(screen.queryByText('Ravi Kumar')).toBeNull()
})

test.each([
  [23, /synced 23 h ago/],
  [25, /last sync: /],
])('a sync %i hours ago reads %s', async (hourCount, expectedText) => {
  const lastSyncAt = moment().subtract(hourCount, 'hours').toISOString()
  await app.database.runTransaction(executor =>
    executor.insert(userSyncTimes).values({ userId: 'ravi', lastSyncAt }),
  )

  await renderSyncedHome()

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('the off-location alert covers the last seven days', async () => {
  for (const dayOffset of [-6, -7]) {
    await createCall(app.database, {
      repId: 'ravi',
      offLocation: true,
      callDate: addDays(getToday(), dayOffset),
    })
  }

  await renderSyncedHome()

  expect(await screen.findByText('1 call was off-location')).toBeOnTheScreen()
})
