import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createDoctor, UPDATED_AT } from '@test/database'
import { createGeofence, createTerritory } from '@test/geofenceFactories'
import { getCoordinatesAt, getPositionAt, ORIGIN } from '@test/positions'
import { geofences } from '@/shared/database'

let app, territory, doctor

beforeEach(async () => {
  app = await createTestApp({ user: { role: 'manager' } })
  territory = await createTerritory(app.database)
  doctor = await createDoctor(app.database, { ...ORIGIN, clinic: 'Heart Clinic', territoryId: territory.id })
})

const pressElement = async (role, name) => userEvent.press(await screen.findByRole(role, { name }))
const fillLabel = async text => fireEventAsync.changeText(await screen.findByLabelText('Label'), text)
const applyPulledFields = fields =>
  act(() => app.database.runTransaction(executor => executor.update(geofences).set(fields)))

async function pressMap(coordinates) {
  const map = await waitFor(() => screen.UNSAFE_getByType('MapView'))
  await act(async () => map.props.onPress?.(coordinates))
}

async function selectDoctor() {
  await pressElement('button', 'Doctor')
  await pressElement('radio', /Dr. Mira Test/)
}

async function saveForm() {
  await pressElement('button', 'Save geofence')
  await waitFor(() => expect(screen.queryByText('Save geofence')).toBeNull())
  return app.database.reader.select().from(geofences).get()
}

async function renderEditForm(fields = {}) {
  const { id: geofenceId } = await createGeofence(app.database, fields)
  await app.renderScreen('GeofenceForm', { geofenceId })
}

test('a geofence around a doctor takes the doctor’s tag, territory and clinic', async () => {
  await app.renderScreen('GeofenceForm')

  await selectDoctor()

  expect(await saveForm()).toMatchObject({
    ...ORIGIN,
    doctorId: doctor.id,
    territoryId: territory.id,
    label: 'Heart Clinic',
  })
})

test('selecting a doctor keeps a typed label', async () => {
  await app.renderScreen('GeofenceForm')
  await fillLabel('Morning round')

  await selectDoctor()

  expect(await saveForm()).toMatchObject({ label: 'Morning round' })
})

test('a tap on the map does not replace a selected doctor', async () => {
  await app.renderScreen('GeofenceForm')
  await selectDoctor()

  await pressMap(getCoordinatesAt(200))

  expect(await saveForm()).toMatchObject({ doctorId: doctor.id })
})

test('a point takes the territory of the doctors inside its circle', async () => {
  await app.renderScreen('GeofenceForm')

  await pressMap(getCoordinatesAt(200))
  await fillLabel('Market')

  expect(await saveForm()).toMatchObject({
    ...getCoordinatesAt(200),
    doctorId: null,
    territoryId: territory.id,
  })
})

test('moving a point keeps a selected territory', async () => {
  const otherTerritory = await createTerritory(app.database, { name: 'Mysuru' })
  await app.renderScreen('GeofenceForm')
  await pressElement('tab', 'Around a point')
  await pressElement('button', 'Territory')
  await pressElement('radio', /Mysuru/)
  await fillLabel('Market')

  await pressMap(ORIGIN)

  expect(await saveForm()).toMatchObject({ territoryId: otherTerritory.id })
})

test('without a Maps key, the position can be the center', async () => {
  app.services.views.MapView = null
  app.deviceStore.setState({ position: getPositionAt(100) })
  await app.renderScreen('GeofenceForm')
  await pressElement('tab', 'Around a point')
  await fillLabel('Market')

  await pressElement('button', 'My location')

  expect(await saveForm()).toMatchObject(getCoordinatesAt(100))
})

test.each([
  ['Around a doctor', 'Choose a doctor.'],
  ['Around a doctor', 'Enter a label.'],
  ['Around a point', 'Set the centre of the circle.'],
  ['Around a point', 'Choose the territory to remind.'],
])('an empty form "%s" reports "%s"', async (tabName, expectedError) => {
  await app.renderScreen('GeofenceForm')
  await pressElement('tab', tabName)

  await pressElement('button', 'Save geofence')

  expect(await screen.findByText(expectedError)).toBeOnTheScreen()
})

test('a doctor inside the circle but in another territory causes a warning', async () => {
  await renderEditForm({ territoryId: 'another-territory' })

  expect(await screen.findByText('1 doctor inside is in another territory')).toBeOnTheScreen()
})

test('changing to a point stores the doctor’s current tag', async () => {
  await renderEditForm({ doctorId: doctor.id, ...getCoordinatesAt(9000) })

  await pressElement('tab', 'Around a point')

  expect(await saveForm()).toMatchObject({ ...ORIGIN, doctorId: null })
})

test('an edit keeps a field that was pulled meanwhile', async () => {
  await renderEditForm()
  await fillLabel('Renamed')

  await applyPulledFields({ radiusM: 900 })

  expect(await saveForm()).toMatchObject({ label: 'Renamed', radiusM: 900 })
})

test('saving a geofence that was deleted meanwhile reports an error', async () => {
  await renderEditForm()
  await fillLabel('Renamed')
  await applyPulledFields({ deletedAt: UPDATED_AT })

  await pressElement('button', 'Save geofence')

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen()
})

test('an unknown geofence displays the not-found state', async () => {
  await app.renderScreen('GeofenceForm', { geofenceId: 'unknown' })

  expect(await screen.findByText('Geofence not found')).toBeOnTheScreen()
})
