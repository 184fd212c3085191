import { screen, userEvent } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createCall, createDoctor, createPlan } from '@test/database'
import { markCallHistoryLoaded } from '@test/planFactories'
import { getCoordinatesAt, getPositionAt } from '@test/positions'

let app

beforeEach(async () => {
  app = await createTestApp({ device: { position: getPositionAt(0) } })
})

const renderMap = () => app.renderScreen('Tabs', { screen: 'Map' })
const createDoctorAt = (distanceM, fields = {}) =>
  createDoctor(app.database, { ...getCoordinatesAt(distanceM), ...fields })
const listDoctorNames = async () =>
  (await screen.findAllByText(/^Dr\. /)).map(element => element.props.children)

test('Near me lists the nearest doctor first', async () => {
  await createDoctorAt(1500, { name: 'Dr. Far' })
  await createDoctorAt(240, { name: 'Dr. Near' })

  await renderMap()

  expect(await listDoctorNames()).toEqual(['Dr. Near', 'Dr. Far'])
})

test('Near me omits untagged and inactive doctors', async () => {
  await createDoctor(app.database, { name: 'Dr. Untagged' })
  await createDoctorAt(0, { name: 'Dr. Inactive', active: false })
  await createDoctorAt(0, { name: 'Dr. Tagged' })

  await renderMap()

  expect(await listDoctorNames()).toEqual(['Dr. Tagged'])
})

test('Near me lists a doctor at latitude and longitude 0', async () => {
  app.deviceStore.setState({ position: getPositionAt(0, { lat: 0, lng: 0 }) })
  await createDoctor(app.database, { name: 'Dr. Zero', lat: 0, lng: 0 })

  await renderMap()

  expect(await listDoctorNames()).toEqual(['Dr. Zero'])
})

test.each([
  ['1 km', '1 doctor within 1 km'],
  ['2 km', '2 doctors within 2 km'],
  ['5 km', '3 doctors within 5 km'],
  ['10 km', '4 doctors within 10 km'],
])('the radius of %s limits the list', async (name, expectedText) => {
  await Promise.all([990, 1010, 4990, 9990, 10_010].map(distanceM => createDoctorAt(distanceM)))
  await renderMap()

  await userEvent.press(await screen.findByRole('radio', { name }))

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test.each([
  ['Planned', createPlan],
  ['Visited', createCall],
])('a row displays the status %s', async (expectedText, createRecord) => {
  const doctor = await createDoctorAt(0)
  await createRecord(app.database, { doctorId: doctor.id })

  await renderMap()

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('a doctor without calls is due', async () => {
  await markCallHistoryLoaded(app.database)
  await createDoctorAt(0)

  await renderMap()

  expect(await screen.findByText('Due')).toBeOnTheScreen()
})

test('no doctor is due before the call history has loaded', async () => {
  await createDoctorAt(0)

  await renderMap()

  await screen.findByText('1 doctor within 2 km')
  expect(screen.queryByText('Due')).toBeNull()
})

test('an empty radius offers the smallest radius that contains a doctor', async () => {
  await createDoctorAt(7000)
  await renderMap()

  await userEvent.press(await screen.findByRole('button', { name: 'Show 10 km' }))

  expect(await screen.findByText('1 doctor within 10 km')).toBeOnTheScreen()
})

test('a coarse position displays a warning', async () => {
  app.deviceStore.setState({ position: getPositionAt(0, { accuracyM: 3000 }) })

  await renderMap()

  expect(await screen.findByText('Distances are approximate')).toBeOnTheScreen()
})

test('without the location permission, Near me offers the settings', async () => {
  app.deviceStore.setState({ permissions: { location: 'denied' } })
  await renderMap()

  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }))

  expect(app.services.permissions.openSettings).toHaveBeenCalledWith('app')
})
