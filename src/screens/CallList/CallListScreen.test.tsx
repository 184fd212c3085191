import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native'
import { FlatList } from 'react-native'
import { createTestApp } from '@test/createTestApp'
import { createCall, createUser, USER_ID } from '@test/database'

test('a representative sees only their own calls', async () => {
  const { database, renderScreen } = await createTestApp()
  await createCall(database)
  await createCall(database, { repId: 'colleague' })

  await renderScreen('CallList')

  expect(await screen.findByText('1 call')).toBeOnTheScreen()
})

test("a doctor's history includes the calls of colleagues", async () => {
  const { database, renderScreen } = await createTestApp()
  await createCall(database, { doctorId: 'a' })
  await createCall(database, { doctorId: 'a', repId: 'colleague' })

  await renderScreen('CallList', { doctorId: 'a' })

  expect(await screen.findByText('2 calls')).toBeOnTheScreen()
})

test("a colleague's call names its representative", async () => {
  const { database, renderScreen } = await createTestApp()
  await createCall(database, { doctorId: 'a', repId: (await createUser(database, { name: 'Sara Khan' })).id })

  await renderScreen('CallList', { doctorId: 'a' })

  expect(await screen.findByText(/^Sara Khan/)).toBeOnTheScreen()
})

test('a manager filters by person', async () => {
  const { database, renderScreen } = await createTestApp({ user: { role: 'manager' } })
  for (const name of ['Ravi Kumar', 'Sara Khan']) {
    await createCall(database, { repId: (await createUser(database, { name, managerId: USER_ID })).id })
  }
  await renderScreen('CallList')
  await screen.findByText('2 calls')

  await userEvent.press(screen.getByRole('button', { name: 'Person: Whole team' }))
  await userEvent.press(await screen.findByRole('radio', { name: /Sara Khan/ }))

  expect(await screen.findByText('1 call')).toBeOnTheScreen()
})

test('a period omits older calls', async () => {
  const { database, renderScreen } = await createTestApp()
  await createCall(database)
  await createCall(database, { callDate: '2020-01-01' })
  await renderScreen('CallList')

  await userEvent.press(screen.getByRole('button', { name: 'Period: Any time' }))
  await userEvent.press(await screen.findByRole('radio', { name: /This month/ }))

  expect(await screen.findByText('1 call')).toBeOnTheScreen()
})

test('clearing filters that match nothing restores the list', async () => {
  const { database, renderScreen } = await createTestApp()
  await createCall(database)
  await renderScreen('CallList', { isOffLocation: true })

  await userEvent.press(await screen.findByRole('button', { name: 'Clear filters' }))

  expect(await screen.findByText('1 call')).toBeOnTheScreen()
})

test('reads the next page at the end of the list', async () => {
  const { database, renderScreen } = await createTestApp()
  await Promise.all(Array.from({ length: 120 }, () => createCall(database, { callDate: '2020-01-01' })))
  await renderScreen('CallList')
  const header = await screen.findByText('120 calls')

  await fireEventAsync(header, 'endReached')

  await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(100))
})
