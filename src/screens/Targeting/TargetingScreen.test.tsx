import { fireEventAsync, screen } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createDoctor } from '@test/database'
import { pressControl } from '@test/press'
import { doctors, isUnsent } from '@/shared/database'

let app

beforeEach(async () => {
  app = await createTestApp({ user: { role: 'manager' } })
  await createDoctor(app.database, { name: 'Dr. First' })
  await createDoctor(app.database, { name: 'Dr. Second' })
})

test('a new class is saved only for the selected doctor', async () => {
  await app.renderScreen('Targeting')
  await pressControl('checkbox', /Dr. First/)
  await pressControl('button', 'Set target')

  await pressControl('radio', 'Class B')
  await pressControl('button', 'Save target')
  await screen.findByText('Target saved for Dr. First')

  expect(await app.database.reader.select().from(doctors).where(isUnsent(doctors))).toMatchObject([
    { name: 'Dr. First', class: 'B', changedFields: ['class'] },
  ])
})

test('a selected doctor that the search hides is counted as not shown', async () => {
  await app.renderScreen('Targeting')
  await pressControl('checkbox', /Dr. First/)

  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'second')

  expect(await screen.findByText('1 selected · 1 not shown')).toBeVisible()
})
