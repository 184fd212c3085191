import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { UPDATED_AT } from '@test/database'
import { createChemist } from '@test/rcpaFactories'
import { chemists } from '@/shared/database'

test('an edit writes only the fields that the user changed', async () => {
  const { database, renderScreen } = await createTestApp()
  await renderScreen('ChemistForm', { chemistId: (await createChemist(database)).id })
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Hill Pharmacy')
  await act(() =>
    database.runTransaction(executor => executor.update(chemists).set({ address: 'Lake Road' })),
  )

  await userEvent.press(screen.getByRole('button', { name: 'Save chemist' }))
  await screen.findByRole('tab', { name: 'Home' })

  expect(await database.reader.select().from(chemists)).toMatchObject([
    { name: 'Hill Pharmacy', address: 'Lake Road', changedFields: ['name'] },
  ])
})

test("another chemist's name shows a warning", async () => {
  const { database, renderScreen } = await createTestApp()
  await createChemist(database, { name: 'Hill Pharmacy' })
  await renderScreen('ChemistForm')

  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'hill pharmacy ')

  expect(await screen.findByText('You may already have this chemist')).toBeVisible()
})

test('a different address removes the warning', async () => {
  const { database, renderScreen } = await createTestApp()
  await createChemist(database, { name: 'Hill Pharmacy', address: 'Lake Road' })
  await renderScreen('ChemistForm')
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Hill Pharmacy')
  await screen.findByText('You may already have this chemist')

  await fireEventAsync.changeText(screen.getByLabelText('Address (optional)'), 'Station Road')

  expect(screen.queryByText('You may already have this chemist')).toBeNull()
})

test('a deleted chemist is not found', async () => {
  const { database, renderScreen } = await createTestApp()
  const chemist = await createChemist(database, { deletedAt: UPDATED_AT })

  await renderScreen('ChemistForm', { chemistId: chemist.id })

  expect(await screen.findByText('Chemist not found')).toBeVisible()
})
