import { createId, getToday } from '@/shared/lib'
import { createCall, createDoctor, createPlan, createTestDatabase, USER_ID } from '@test/database'
import { getRelativeDate } from '@test/planFactories'
import { countDueDoctors } from './countDueDoctors'

let database

beforeEach(async () => {
  database = await createTestDatabase()
})

const readCounts = () => countDueDoctors(database.reader, USER_ID, getToday())

test('counts class A separately from the other classes', async () => {
  for (const doctorClass of ['A', 'A', 'B', 'C', 'C']) {
    await createDoctor(database, { class: doctorClass })
  }

  expect(await readCounts()).toEqual({ classACount: 2, otherCount: 3 })
})

test.each([
  [null, 10, 0],
  [null, 11, 1],
  [1, 11, 0],
])(
  'with monthlyCallTarget %s and a call %i days ago, counts %i',
  async (monthlyCallTarget, dayCount, expected) => {
    const doctor = await createDoctor(database, { class: 'A', monthlyCallTarget })
    await createCall(database, { doctorId: doctor.id, callDate: getRelativeDate(-dayCount) })

    expect((await readCounts()).classACount).toBe(expected)
  },
)

test.each([
  ['planned', 0],
  ['missed', 1],
])("with today's plan in status %s, counts %i", async (status, expected) => {
  const doctor = await createDoctor(database, { class: 'A' })
  await createPlan(database, { doctorId: doctor.id, status })

  expect((await readCounts()).classACount).toBe(expected)
})

test.each([
  ['an inactive doctor', { active: false }],
  ["another owner's doctor", { ownerId: createId() }],
])('excludes %s', async (_name, fields) => {
  await createDoctor(database, fields)

  expect(await readCounts()).toEqual({ classACount: 0, otherCount: 0 })
})
