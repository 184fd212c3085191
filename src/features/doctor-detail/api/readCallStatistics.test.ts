import { createCall, createTestDatabase } from '@test/database'
import { readCallStatistics } from './readCallStatistics'

test('the call count covers the month, and the average covers all submitted calls', async () => {
  const database = await createTestDatabase()
  const { doctorId } = await createCall(database, { callDate: '2026-02-28', feedbackScore: 4 })
  await createCall(database, { doctorId, callDate: '2026-03-01', feedbackScore: 5 })
  await createCall(database, { doctorId, callDate: '2026-03-02', feedbackScore: 1, status: 'draft' })

  expect(await readCallStatistics(database.reader, doctorId, '2026-03-15')).toEqual({
    monthCallCount: 1,
    averageFeedback: 4.5,
  })
})
