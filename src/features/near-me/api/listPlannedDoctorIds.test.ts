import { createPlan, createTestDatabase, UPDATED_AT, USER_ID } from '@test/database'
import { getRelativeDate } from '@test/planFactories'
import { getToday } from '@/shared/lib'
import { listPlannedDoctorIds } from './listPlannedDoctorIds'

test.each([
  ['a plan for tomorrow', { date: getRelativeDate(1) }],
  ['a done plan', { status: 'done' }],
  ['a removed plan', { deletedAt: UPDATED_AT }],
  ['the plan of a colleague', { repId: 'colleague' }],
])('%s is omitted', async (_description, fields) => {
  const database = await createTestDatabase()
  await createPlan(database, { doctorId: 'planned' })
  await createPlan(database, { doctorId: 'other', ...fields })

  expect(await listPlannedDoctorIds(database.reader, USER_ID, getToday())).toEqual(['planned'])
})
