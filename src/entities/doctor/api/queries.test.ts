import { createCall, createDoctor, createTestDatabase, UPDATED_AT } from '@test/database'
import { findDoctor, listDoctors } from './queries'

test('the list omits inactive and deleted doctors', async () => {
  const database = await createTestDatabase()
  const { id } = await createDoctor(database)
  await createDoctor(database, { active: false })
  await createDoctor(database, { deletedAt: UPDATED_AT })

  expect(await listDoctors(database.reader)).toMatchObject([{ id }])
})

test('a summary holds each column under its own name', async () => {
  const database = await createTestDatabase()
  const fields = {
    id: 'doctor',
    ownerId: 'owner',
    territoryId: 'territory',
    name: 'Dr. Mira Test',
    specialty: 'Cardiology',
    clinic: 'Hill Clinic',
    class: 'B',
    monthlyCallTarget: 4,
    lat: 12.5,
    lng: 77.5,
  }
  await createDoctor(database, fields)

  expect(await listDoctors(database.reader)).toEqual([{ ...fields, lastCallDate: null }])
})

test('the list is sorted by name without the title', async () => {
  const database = await createTestDatabase()
  await createDoctor(database, { name: 'Bela Kapoor' })
  await createDoctor(database, { name: 'Dr. Anita Rao' })

  expect(await listDoctors(database.reader)).toMatchObject([
    { name: 'Dr. Anita Rao' },
    { name: 'Bela Kapoor' },
  ])
})

test('the last call date is that of the newest submitted call', async () => {
  const database = await createTestDatabase()
  const { id: doctorId } = await createDoctor(database)
  await createCall(database, { doctorId, callDate: '2026-03-02' })
  await createCall(database, { doctorId, callDate: '2026-03-01' })
  await createCall(database, { doctorId, callDate: '2026-03-03', status: 'draft' })

  expect(await listDoctors(database.reader)).toMatchObject([{ lastCallDate: '2026-03-02' }])
})

test('a deleted doctor is not found', async () => {
  const database = await createTestDatabase()
  const { id } = await createDoctor(database, { deletedAt: UPDATED_AT })

  expect(await findDoctor(database.reader, id)).toBeUndefined()
})
