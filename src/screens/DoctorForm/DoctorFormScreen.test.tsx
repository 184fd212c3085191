import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createDoctor, TERRITORY_ID, UPDATED_AT, USER_ID } from '@test/database'
import { pressButton } from '@test/press'
import { ApiError } from '@/shared/api'
import { doctors } from '@/shared/database'

let app

beforeEach(async () => {
  app = await createTestApp({ device: { connectionType: 'wifi' } })
})

const fillField = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text)
const listRows = () => app.database.reader.select().from(doctors)
const applyPulledFields = fields =>
  act(() => app.database.runTransaction(executor => executor.update(doctors).set(fields)))

async function fillNewDoctor(name = 'Dr. Mira Test') {
  await app.renderScreen('DoctorForm')
  await userEvent.press(await screen.findByRole('radio', { name: 'Class B' }))
  await fillField('Name', name)
  await fillField('Specialty', 'Neurology')
}

async function editClinic(clinic) {
  const { id: doctorId } = await createDoctor(app.database, { class: 'A' })
  await app.renderScreen('DoctorForm', { doctorId })
  await fillField('Clinic', clinic)
}

async function lookUpRegistryId() {
  await fillField('Registry ID', 'KMC-1')
  await pressButton('Look up')
}

test('a doctor can be added while the catalog is empty', async () => {
  await fillNewDoctor()

  await pressButton('Save doctor')
  await screen.findByRole('heading', { name: 'Dr. Mira Test' })

  expect(await listRows()).toMatchObject([
    { specialty: 'Neurology', class: 'B', phone: null, ownerId: USER_ID, territoryId: TERRITORY_ID },
  ])
})

test('a new doctor starts with the name from a search', async () => {
  await app.renderScreen('DoctorForm', { name: 'Mira' })

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Mira')
})

test('the name, specialty and class are required', async () => {
  await app.renderScreen('DoctorForm')

  await pressButton('Save doctor')

  expect(await screen.findByText('Enter the doctor’s name.')).toBeVisible()
  expect(screen.getByText('Add the doctor’s specialty.')).toBeVisible()
  expect(screen.getByText('Choose a class.')).toBeVisible()
})

test('a likely duplicate is saved only after a confirmation', async () => {
  await createDoctor(app.database, { name: 'Dr. Mira Test', active: false })
  await fillNewDoctor('mira test')

  await pressButton('Save doctor')
  await screen.findByText('Already in your list?')
  expect(await listRows()).toHaveLength(1)
  await pressButton('Save anyway')
  await screen.findByRole('heading', { name: 'mira test' })

  expect(await listRows()).toHaveLength(2)
})

test('an edit writes only the fields that the user changed', async () => {
  await editClinic('Hill Clinic')
  await applyPulledFields({ class: 'C' })

  await pressButton('Save doctor')
  await screen.findByRole('tab', { name: 'Home' })

  expect(await listRows()).toMatchObject([{ clinic: 'Hill Clinic', class: 'C', changedFields: ['clinic'] }])
})

test('the form keeps its input when a pull deletes the doctor', async () => {
  await editClinic('Hill Clinic')
  await applyPulledFields({ deletedAt: UPDATED_AT })

  await pressButton('Save doctor')

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Clinic')).toHaveDisplayValue('Hill Clinic')
})

test('Keep mine takes only the missing values from the registry', async () => {
  const record = { registryId: 'KMC-1', name: 'MIRA T', clinic: 'Hill Clinic' }
  jest.spyOn(app.session.api.http, 'get').mockResolvedValue({ data: record })
  await fillNewDoctor()

  await lookUpRegistryId()
  await pressButton('Keep mine')

  expect(await screen.findByDisplayValue('Hill Clinic')).toBeVisible()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dr. Mira Test')
})

test.each([
  ['wifi', 'not_found', /has no doctor with this ID/],
  ['wifi', 'timeout', /did not answer in time/],
  ['none', 'network_error', /You are offline/],
])(
  'with connection type %s, the lookup error %s keeps the form',
  async (connectionType, code, expectedMessage) => {
    app.deviceStore.setState({ connectionType })
    jest.spyOn(app.session.api.http, 'get').mockRejectedValue(new ApiError({ code, message: code }))
    await fillNewDoctor()

    await lookUpRegistryId()

    expect(await screen.findByText(expectedMessage)).toBeVisible()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dr. Mira Test')
  },
)
