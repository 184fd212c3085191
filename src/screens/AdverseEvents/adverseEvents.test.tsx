import { screen, userEvent } from '@testing-library/react-native'
import { adverseEvents } from '@/shared/database'
import { createAdverseEvent } from '@test/adverseEventFactories'
import { createAdminApp } from '@test/createAdminApp'
import { createTestApp } from '@test/createTestApp'
import { createCall, UPDATED_AT } from '@test/database'
import { pressButton } from '@test/press'

async function renderCallForm() {
  const { database, renderScreen } = await createTestApp()
  const call = await createCall(database, { doctorName: 'Dr. Anita Rao' })
  await renderScreen('AdverseEventForm', { callId: call.id })
  await userEvent.paste(await screen.findByLabelText('What happened'), 'Dry cough')
  return database
}

async function waitForSavedEvents(database) {
  await screen.findByText(/^Side effect saved/)
  return database.reader.select().from(adverseEvents)
}

test('saves an empty report after a confirmation', async () => {
  const { database, renderScreen } = await createTestApp()
  await renderScreen('AdverseEventForm')

  await userEvent.press(await screen.findByRole('button', { name: 'Send report' }))
  await userEvent.press(await screen.findByRole('button', { name: 'Send anyway' }))

  expect(await waitForSavedEvents(database)).toMatchObject([{ description: '', syncState: 'pending' }])
})

test('proposes the doctor of the call as the reporter', async () => {
  const database = await renderCallForm()

  await userEvent.press(screen.getByRole('button', { name: 'Send report' }))

  expect(await waitForSavedEvents(database)).toMatchObject([{ reporterName: 'Dr. Anita Rao' }])
})

test('stores no name when the patient is the reporter', async () => {
  const database = await renderCallForm()

  await userEvent.press(screen.getByRole('radio', { name: 'The patient' }))
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }))

  expect(await waitForSavedEvents(database)).toMatchObject([{ reporterType: 'patient', reporterName: '' }])
})

test.each([
  ['Waiting', { syncState: 'pending' }],
  ['Received', { receivedAt: UPDATED_AT }],
  ['Passed on', { forwardedAt: UPDATED_AT }],
])('lists a report as "%s"', async (expectedStatus, fields) => {
  const { database, renderScreen } = await createTestApp()
  await createAdverseEvent(database, fields)

  await renderScreen('AdverseEvents')

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen()
})

test("omits a colleague's report from a representative's list", async () => {
  const { database, renderScreen } = await createTestApp()
  await createAdverseEvent(database, { repId: 'other-rep' })

  await renderScreen('AdverseEvents')

  expect(await screen.findByText('No side effects reported')).toBeOnTheScreen()
})

test('lists a waiting report on the Sync screen', async () => {
  const { database, renderScreen } = await createTestApp()
  await createAdverseEvent(database, { syncState: 'pending' })

  await renderScreen('Sync')

  expect(await screen.findByText('Side effect report')).toBeOnTheScreen()
})

test('tells the admin that no safety address is set', async () => {
  const { renderScreen } = await createAdminApp(
    [],
    {},
    { '/adverse-events/unforwarded': () => ({ safetyEmail: null, items: [] }) },
  )

  await renderScreen('UnforwardedEvents')

  expect(await screen.findByText('No safety address is set')).toBeOnTheScreen()
})

test('lets the admin share a report that was not passed on', async () => {
  const event = { id: 'event-1', description: 'Dry cough', reportedAt: UPDATED_AT }
  const response = { safetyEmail: null, items: [{ event, authorName: 'Asha Verma' }] }
  const { services, renderScreen } = await createAdminApp(
    [],
    {},
    { '/adverse-events/unforwarded': () => response },
  )
  await renderScreen('UnforwardedEvents')
  await pressButton(/Dry cough/)

  await pressButton('Share this report')

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('What happened: Dry cough'))
})
