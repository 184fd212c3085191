import { findCall, listSampleLines, reopenRejectedCall } from '@/entities/call'
import { addDays, getToday } from '@/shared/lib'
import { createOpenCall } from '@test/callFactories'
import { createDoctor, createTestDatabase, USER_ID } from '@test/database'
import { createSampleCall, createStockMovement, LOT, SIGNATURE } from '@test/sampleFactories'
import { EMPTY_REPORT } from '../model/reportSchema'
import { findReportDraft } from './reportDraft'
import { submitCall, submitLateCall } from './submitCall'

const SAMPLES = { sampleLines: [{ ...LOT, qty: 10 }], signature: SIGNATURE }
const REPORT = { ...EMPTY_REPORT, productsDiscussed: ['Tensora'], feedbackScore: 4, ...SAMPLES }

let database
beforeEach(async () => {
  database = await createTestDatabase()
})

const runWrite = (write, ...args) => database.runTransaction(executor => write(executor, ...args))

test('a call stores its lots and signature', async () => {
  await createStockMovement(database)
  const call = await createOpenCall(database)

  await runWrite(submitCall, call.id, REPORT)

  const { signature } = await findCall(database.reader, call.id)
  expect({ signature, sampleLines: await listSampleLines(database.reader, call.id) }).toMatchObject(SAMPLES)
})

test('the transaction refuses more than the balance', async () => {
  await createStockMovement(database, { qty: 9 })
  const call = await createOpenCall(database)

  await expect(runWrite(submitCall, call.id, REPORT)).rejects.toMatchObject({ code: 'sample_rule_violated' })
})

test('a late call may use up a lot that was valid on its date', async () => {
  const callDate = addDays(getToday(), -3)
  await createStockMovement(database, { qty: 10, expiryDate: callDate })
  const { id: doctorId } = await createDoctor(database)
  const values = { ...REPORT, doctorId, callDate, startTime: '10:00', durationMinutes: 5 }

  await runWrite(submitLateCall, 'call', { id: USER_ID, territoryId: null }, values)

  expect(await listSampleLines(database.reader, 'call')).toMatchObject(SAMPLES.sampleLines)
})

test('a rejected call reopens with its lots and signature', async () => {
  const call = await createSampleCall(database, 10, { syncState: 'failed', signature: SIGNATURE })

  await runWrite(reopenRejectedCall, call.id)

  expect((await findReportDraft(database.reader)).values).toMatchObject(SAMPLES)
})
