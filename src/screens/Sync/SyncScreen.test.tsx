import { fireEventAsync, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'
import { createTestApp } from '@test/createTestApp'
import { createCall, createDoctor, createPlan, createUser, TERRITORY_ID } from '@test/database'
import { createGeofence, createTerritory } from '@test/geofenceFactories'
import { getRelativeDate } from '@test/planFactories'
import { pressButton } from '@test/press'
import { createChemist, createRcpaEntry } from '@test/rcpaFactories'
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

async function openReviewSheet() {
  await renderScreen('Sync')
  await pressButton(/Review/)
}

test('a pending plan is listed with its doctor and date', async () => {
  const doctor = await createDoctor(database, { name: 'Dr. Anita Rao' })
  await createPlan(database, { doctorId: doctor.id, date: '2020-03-04', syncState: 'pending' })

  await renderScreen('Sync')

  expect(await screen.findByText('Plan for Dr. Anita Rao on 4 Mar 2020')).toBeVisible()
})

test('an unknown error code is not displayed', async () => {
  await database.runTransaction(executor => executor.update(syncMeta).set({ lastError: 'future_code' }))

  await renderScreen('Sync')

  expect(await screen.findByText(/^The server has a problem\. Your work is safe/)).toBeVisible()
})

describe('without a connection', () => {
  const OFFLINE_MESSAGE = 'You are offline. Callora will sync when you have a signal.'

  beforeEach(() => renderScreen('Sync'))

  test('"Sync now" says so', async () => {
    await pressButton('Sync now')

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen()
  })

  test('pull-to-refresh says so', async () => {
    await screen.findByText('Master data')

    await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh')

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen()
  })
})

test.each([
  { recordType: 'chemists', createRecord: createChemist, fieldLabel: 'Name' },
  { recordType: 'geofences', createRecord: createGeofence, fieldLabel: 'Label' },
  { recordType: 'rcpaEntries', createRecord: createRcpaEntry, fieldLabel: 'Tensora units' },
])(
  'a rejected row of $recordType is pending after its correction',
  async ({ recordType, createRecord, fieldLabel }) => {
    await createTerritory(database, { id: TERRITORY_ID })
    const record = await createRecord(database, { syncState: 'failed' })
    await insertRow(syncRejections, { recordType, recordId: record.id, code: 'invalid_record' })
    await openReviewSheet()

    await pressButton('Open and correct')
    await fireEventAsync.changeText(await screen.findByLabelText(fieldLabel), '24')
    await pressButton(/^Save/)

    expect(await screen.findByText('Waiting to be sent · 1')).toBeVisible()
  },
)

test("a rejected plan opens the planner on the plan's day", async () => {
  const doctor = await createDoctor(database, { name: 'Dr. Anita Rao' })
  const plan = await createPlan(database, {
    doctorId: doctor.id,
    date: getRelativeDate(3),
    syncState: 'failed',
  })
  await insertRow(syncRejections, { recordType: 'callPlans', recordId: plan.id, code: 'duplicate_plan' })
  await openReviewSheet()

  await pressButton('Open and correct')

  expect(await screen.findByText('1 call')).toBeOnTheScreen()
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
