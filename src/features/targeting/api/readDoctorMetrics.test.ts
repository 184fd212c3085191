import { createCallVoid } from '@test/callFactories'
import { createCall, createTestDatabase } from '@test/database'
import { createRcpaEntry, getShareLines } from '@test/rcpaFactories'
import { readDoctorMetrics } from './readDoctorMetrics'

test("a doctor's metrics combine calls, feedback and units", async () => {
  const database = await createTestDatabase()
  const { doctorId } = await createCall(database, { callDate: '2026-02-28', feedbackScore: 2 })
  await createCall(database, { doctorId, callDate: '2026-03-01', feedbackScore: 5 })
  await createRcpaEntry(database, { doctorId, lines: getShareLines(30, 70) })

  const metricsByDoctorId = await readDoctorMetrics(database.reader, '2026-03-15')

  expect(metricsByDoctorId.get(doctorId)).toEqual({
    monthCallCount: 1,
    averageFeedback: 3.5,
    ownUnits: 30,
    totalUnits: 100,
  })
})

test('the metrics exclude a voided call', async () => {
  const database = await createTestDatabase()
  const call = await createCall(database)
  await createCallVoid(database, { callId: call.id })

  expect(await readDoctorMetrics(database.reader, call.callDate)).toEqual(new Map())
})
