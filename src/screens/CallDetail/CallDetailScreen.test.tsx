import { fireEventAsync, screen, userEvent } from '@testing-library/react-native'
import { callVoids } from '@/shared/database'
import { createCallVoid, createFormAnswer, createViewEvent } from '@test/callFactories'
import { createTestApp } from '@test/createTestApp'
import { createCall, createDoctor, createUser, USER_ID } from '@test/database'

async function openVoidSheet() {
  const { database, renderScreen } = await createTestApp({ user: { role: 'manager' } })
  const rep = await createUser(database, { managerId: USER_ID })
  const call = await createCall(database, { repId: rep.id })
  await renderScreen('CallDetail', { callId: call.id })
  await userEvent.press(await screen.findByRole('button', { name: 'Void call' }))
  return { database, call }
}

test.each([
  [{ lat: 0, lng: 0, distanceM: 1200, offLocation: true }, 'Off-location, 1.2 km from the clinic'],
  [{ lat: null }, 'No location recorded'],
  [{ isLate: true }, 'Entered late'],
  [{ syncState: 'pending' }, 'Waiting to send'],
])('a call with %j reads "%s"', async (fields, expectedText) => {
  const { database, renderScreen } = await createTestApp()

  await renderScreen('CallDetail', { callId: (await createCall(database, fields)).id })

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('lists the slide times of collateral that the device no longer has', async () => {
  const { database, renderScreen } = await createTestApp()
  const { id: callId } = await createCall(database)
  await createViewEvent(database, { callId, seconds: 75 })

  await renderScreen('CallDetail', { callId })

  expect(await screen.findByText('Content no longer available')).toBeOnTheScreen()
  expect(screen.getByText('1:15')).toBeOnTheScreen()
})

test('a call that ended on a later day states that date', async () => {
  const { database, renderScreen } = await createTestApp()
  const checkInAt = new Date(2020, 2, 9, 18).toISOString()
  const checkOutAt = new Date(2020, 2, 10, 9).toISOString()
  const { id: callId } = await createCall(database, { callDate: '2020-03-09', checkInAt, checkOutAt })

  await renderScreen('CallDetail', { callId })

  expect(await screen.findByText('9 Mar 2020, 18:00 to 10 Mar 2020, 9:00')).toBeOnTheScreen()
})

test('lists the form answers', async () => {
  const { database, renderScreen } = await createTestApp()
  const { id: callId } = await createCall(database)
  await createFormAnswer(database, { callId, answers: ['Cost', 'Dosing'] })

  await renderScreen('CallDetail', { callId })

  expect(await screen.findByText('Cost, Dosing')).toBeOnTheScreen()
})

test('an unknown call reads as not found', async () => {
  const { renderScreen } = await createTestApp()

  await renderScreen('CallDetail', { callId: 'unknown' })

  expect(await screen.findByRole('heading', { name: 'Call not found' })).toBeOnTheScreen()
})

test('a representative cannot void a call', async () => {
  const { database, renderScreen } = await createTestApp()

  await renderScreen('CallDetail', { callId: (await createCall(database)).id })
  await screen.findByText('Nothing was presented')

  expect(screen.queryByRole('button', { name: 'Void call' })).toBeNull()
})

test('a manager cannot void the call of another team', async () => {
  const { database, renderScreen } = await createTestApp({ user: { role: 'manager' } })
  const call = await createCall(database, { repId: (await createUser(database)).id })

  await renderScreen('CallDetail', { callId: call.id })
  await screen.findByText('Nothing was presented')

  expect(screen.queryByRole('button', { name: 'Void call' })).toBeNull()
})

test('a representative can enter a recently voided call again', async () => {
  const { database, renderScreen } = await createTestApp()
  const { id: callId } = await createCall(database, { doctorId: (await createDoctor(database)).id })
  await createCallVoid(database, { callId })
  await renderScreen('CallDetail', { callId })

  await userEvent.press(await screen.findByRole('button', { name: 'Enter this call again' }))

  expect(await screen.findByRole('button', { name: 'Doctor: Dr. Mira Test' })).toBeOnTheScreen()
})

test('voiding requires a reason', async () => {
  await openVoidSheet()

  await fireEventAsync.changeText(screen.getByLabelText('Reason'), '   ')
  await userEvent.press(screen.getByRole('button', { name: 'Void this call' }))

  expect(await screen.findByText('Say why this call is being voided.')).toBeOnTheScreen()
})

test("a manager voids a team member's call through a separate record", async () => {
  const { database, call } = await openVoidSheet()

  await fireEventAsync.changeText(screen.getByLabelText('Reason'), 'Wrong doctor')
  await userEvent.press(screen.getByRole('button', { name: 'Void this call' }))

  await screen.findByText(/Reason: Wrong doctor/)
  expect(await database.reader.select().from(callVoids)).toMatchObject([
    { callId: call.id, repId: call.repId, createdBy: USER_ID, syncState: 'pending' },
  ])
})
