import { createOpenCall } from '@test/callFactories'
import { createCall, createDoctor, createPlan, createTestDatabase, USER_ID } from '@test/database'
import { createMonthScope } from '@test/reportScopes'
import { getToday } from '@/shared/lib'
import { getCoverageFigure } from '../model/figures'
import { listUncalledDoctors, readCoverage } from './coverage'

let database
beforeEach(async () => {
  database = await createTestDatabase()
})

async function readFractions(scopeFields?) {
  const rows = await readCoverage(database.reader, createMonthScope(scopeFields))
  return Object.fromEntries(rows.map(row => [row.doctorClass, getCoverageFigure(row).value]))
}

async function createDoctors(...ids) {
  for (const id of ids) {
    await createDoctor(database, { id })
  }
}

test('2 called of 4 active doctors is 50%', async () => {
  await createDoctors('a', 'b', 'c', 'd')
  await createCall(database, { doctorId: 'a' })
  await createCall(database, { doctorId: 'b' })

  expect((await readFractions()).A).toBe(0.5)
})

test('a class without doctors has no coverage value', async () => {
  await createDoctor(database, { class: 'A' })

  expect(await readFractions()).toEqual({ A: 0, B: null, C: null })
})

test('two calls to one doctor cover one doctor', async () => {
  await createDoctors('a', 'b')
  await createCall(database, { doctorId: 'a' })
  await createCall(database, { doctorId: 'a' })

  expect((await readFractions()).A).toBe(0.5)
})

test('a draft covers no doctor', async () => {
  await createDoctors('a')
  await createOpenCall(database, { doctorId: 'a' })

  expect((await readFractions()).A).toBe(0)
})

describe.each([
  ['a deactivated doctor', { active: false }],
  ['a deleted doctor', { deletedAt: '2026-01-01T00:00:00.000Z' }],
  ["a colleague's doctor", { ownerId: 'colleague' }],
])('%s', (_name, fields) => {
  test('does not count without a call', async () => {
    await createDoctor(database, fields)

    expect((await readFractions()).A).toBeNull()
  })

  test('counts in the numerator and the denominator with a call', async () => {
    await createDoctors('uncalled')
    await createDoctor(database, { id: 'called', ...fields })
    await createCall(database, { doctorId: 'called' })

    expect((await readFractions()).A).toBe(0.5)
  })
})

test("a called doctor counts in the class of the period's last call", async () => {
  await createDoctor(database, { id: 'a', class: 'C' })
  for (const [day, doctorClass] of [
    ['10', 'A'],
    ['20', 'B'],
    ['15', 'A'],
  ]) {
    const callDate = `2026-11-${day}`
    await createCall(database, {
      doctorId: 'a',
      doctorClass,
      callDate,
      checkInAt: `${callDate}T09:00:00.000Z`,
    })
  }

  expect(await readFractions({ date: '2026-11-01' })).toEqual({ A: null, B: 1, C: null })
})

test('a doctor whom two members called counts once for the team', async () => {
  await createDoctors('a', 'b')
  await createCall(database, { doctorId: 'a' })
  await createCall(database, { doctorId: 'a', repId: 'colleague' })

  expect((await readFractions({ repIds: [USER_ID, 'colleague'] })).A).toBe(0.5)
})

test('lists the uncalled doctors of a class with their next plan', async () => {
  await createDoctors('called', 'uncalled')
  await createDoctor(database, { class: 'B' })
  await createCall(database, { doctorId: 'called' })
  await createPlan(database, { doctorId: 'uncalled' })

  const doctors = await listUncalledDoctors(database.reader, { scope: createMonthScope(), doctorClass: 'A' })

  expect(doctors).toMatchObject([{ id: 'uncalled', nextPlanDate: getToday() }])
})
