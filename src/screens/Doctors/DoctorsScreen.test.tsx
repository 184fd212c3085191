import { fireEventAsync, screen, userEvent } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createDoctor } from '@test/database'

beforeEach(async () => {
  const { database, renderScreen } = await createTestApp()
  await createDoctor(database, { name: 'Hélène Müller', class: 'A' })
  await createDoctor(database, { name: 'Dr. Bela Kapoor', class: 'B' })
  await createDoctor(database, { name: 'Dr. Gopal Iyer', active: false })
  await renderScreen('Tabs', { screen: 'Doctors' })
  await screen.findByText('2 doctors')
})

test('the search ignores case, accents and the title', async () => {
  await fireEventAsync.changeText(screen.getByLabelText('Search name, clinic or specialty'), 'Dr. HELENE')

  expect(await screen.findByText('1 doctor')).toBeVisible()
  expect(screen.getByText('Hélène Müller')).toBeVisible()
})

test('the class filter hides other classes', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Class' }))
  await userEvent.press(screen.getByRole('checkbox', { name: 'Class B' }))

  expect(screen.getByText('Dr. Bela Kapoor')).toBeOnTheScreen()
  expect(screen.queryByText('Hélène Müller')).toBeNull()
})

test('inactive doctors have their own list', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'List options' }))
  await userEvent.press(screen.getByText('Show inactive doctors'))

  expect(await screen.findByText('Dr. Gopal Iyer')).toBeVisible()
})

test('a search that matches only an inactive doctor leads to that doctor', async () => {
  await fireEventAsync.changeText(screen.getByLabelText('Search name, clinic or specialty'), 'gopal')

  await userEvent.press(await screen.findByRole('button', { name: 'Show 1 inactive doctor' }))

  expect(await screen.findByText('Dr. Gopal Iyer')).toBeVisible()
})
