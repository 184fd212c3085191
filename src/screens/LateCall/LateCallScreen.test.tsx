import { act, fireEvent, fireEventAsync, screen, userEvent } from '@testing-library/react-native'
import { calls } from '@/shared/database'
import { addDays, getToday } from '@/shared/lib'
import { createTestApp } from '@test/createTestApp'
import { createCall, createCatalogEntry, createDoctor } from '@test/database'
import { pressButton } from '@test/press'
import { createStockMovement, SIGNATURE } from '@test/sampleFactories'

const YESTERDAY = addDays(getToday(), -1)

test('submits a call for yesterday by default', async () => {
  const { database, renderScreen } = await createTestApp()
  await createCatalogEntry(database, { name: 'Tensora' })
  await renderScreen('LateCall', { doctorId: (await createDoctor(database)).id })

  await userEvent.press(screen.getByRole('button', { name: 'Start time' }))
  await userEvent.press(await screen.findByText('9:30'))
  await userEvent.press(screen.getByRole('checkbox', { name: 'Tensora' }))
  await userEvent.press(screen.getByRole('radio', { name: 'Feedback 3 of 5' }))
  await userEvent.press(screen.getByRole('button', { name: 'Submit report' }))

  await screen.findByRole('heading', { name: 'Call submitted' })
  expect(await database.reader.select().from(calls)).toMatchObject([{ isLate: true, callDate: YESTERDAY }])
})

test('warns about an existing call with the doctor on that day', async () => {
  const { database, renderScreen } = await createTestApp()
  const { id: doctorId } = await createDoctor(database)
  await createCall(database, { doctorId, callDate: YESTERDAY })

  await renderScreen('LateCall', { doctorId })

  expect(await screen.findByText('You already reported a call on this day')).toBeOnTheScreen()
})

test('changing the doctor clears the signature', async () => {
  const { database, renderScreen } = await createTestApp()
  await createCatalogEntry(database, { requiresSignature: true })
  await createStockMovement(database)
  await createDoctor(database, { name: 'Dr. Second' })
  await renderScreen('LateCall', { doctorId: (await createDoctor(database)).id })
  await pressButton('Add a sample')
  await userEvent.press(await screen.findByRole('radio', { name: /Tensora/ }))
  await pressButton(/Doctor’s signature/)
  await fireEventAsync(await screen.findByRole('img', { name: /sign/i }), 'change', SIGNATURE)
  await pressButton('Confirm signature')
  await pressButton('Back to the report')
  await screen.findByText('Signed')

  await pressButton(/^Doctor: /)
  const option = await screen.findByRole('radio', { name: /Dr. Second/ })
  // The change starts an asynchronous validation, which must finish inside `act`.
  await act(async () => {
    fireEvent.press(option)
    await new Promise(resolve => setTimeout(resolve))
  })

  expect(await screen.findByText('Tap to sign')).toBeOnTheScreen()
})

test('asks before discarding a changed form', async () => {
  const { renderScreen } = await createTestApp()
  await renderScreen('LateCall')

  await userEvent.press(screen.getByRole('radio', { name: 'Feedback 3 of 5' }))
  await userEvent.press(screen.getByRole('button', { name: 'Back' }))

  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen()
})
