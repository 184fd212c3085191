import { screen, userEvent } from '@testing-library/react-native'
import { sql } from 'drizzle-orm'
import { createTestApp } from '@test/createTestApp'
import { createDoctor } from '@test/database'

test('a failed write keeps the form and says so', async () => {
  const { database, renderScreen } = await createTestApp()
  const doctor = await createDoctor(database)
  await database.reader.run(
    sql`create trigger simulate_full_disk before update on doctors begin select raise(rollback, 'database or disk is full'); end`,
  )
  await renderScreen('DoctorForm', { doctorId: doctor.id })
  await userEvent.paste(await screen.findByDisplayValue(doctor.name), 'Dr. Mira Shah')

  await userEvent.press(screen.getByRole('button', { name: /^Save/ }))

  expect(await screen.findByText(/This could not be saved/)).toBeOnTheScreen()
  expect(screen.getByDisplayValue('Dr. Mira Shah')).toBeVisible()
})
