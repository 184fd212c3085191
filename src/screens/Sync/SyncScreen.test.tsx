import { screen, userEvent } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createCall, createDoctor, createPlan, createUser } from '@test/database'
import { supersededEdits, syncMeta, syncRejections } from '@/shared/database'

let database
let renderScreen

beforeEach(async () => {
  const app = await createTestApp()
  database = app.database
  renderScreen = app.renderScreen
})

const insertRow = (table, values) =>
  database.runTransaction(executor => executor.insert(table).values(values))
const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }))

async function openReviewSheet() {
  await renderScreen('Sync')
  await pressButton(/Review/)
}

test('a pending plan is listed by the name of its doctor', async () => {
  const doctor = await createDoctor(database, { name: 'Dr. Anita Rao' })
  await createPlan(database, { doctorId: doctor.id, syncState: 'pending' })

  await renderScreen('Sync')

  expect(await screen.findByText('Plan for Dr. Anita Rao')).toBeVisible()
})

test('an unknown error code is not displayed', async () => {
  await database.runTransaction(executor => executor.update(syncMeta).set({ lastError: 'future_code' }))

  await renderScreen('Sync')

  expect(await screen.findByText(/^The server has a problem\. Your work is safe/)).toBeVisible()
})

describe('a rejected call', () => {
  beforeEach(async () => {
    const call = await createCall(database, { syncState: 'failed', note: 'Asked for the trial data' })
    await insertRow(syncRejections, {
      recordType: 'calls',
      recordId: call.id,
      code: 'invalid_record',
      invalidFields: ['sampleLines.0.qty'],
    })
    await openReviewSheet()
  })

  test("names its invalid field in the user's words", () => {
    expect(screen.getByRole('button', { name: /Not accepted: Samples/ })).toBeVisible()
  })

  test('cannot be discarded', () => {
    expect(screen.getByRole('button', { name: 'Open and correct' })).toBeVisible()
    expect(screen.queryByRole('button', { name: 'Discard my change' })).toBeNull()
  })

  test('opens its report for correction', async () => {
    await pressButton('Open and correct')

    expect(await screen.findByDisplayValue('Asked for the trial data')).toBeVisible()
  })
})

test('a superseded owner is displayed by name', async () => {
  const owner = await createUser(database, { name: 'Rahul Das' })
  const doctor = await createDoctor(database)
  await insertRow(supersededEdits, {
    recordType: 'doctors',
    recordId: doctor.id,
    localValues: { ownerId: owner.id },
  })

  await openReviewSheet()

  expect(await screen.findByText('Rahul Das')).toBeVisible()
})

test('a superseded edit of a done plan cannot be reapplied', async () => {
  const plan = await createPlan(database, { status: 'done' })
  await insertRow(supersededEdits, {
    recordType: 'callPlans',
    recordId: plan.id,
    localValues: { status: 'missed' },
  })

  await openReviewSheet()

  expect(await screen.findByText('Missed')).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Use mine' })).toBeNull()
})
