import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createCatalogEntry, createDoctor, UPDATED_AT, USER_ID } from '@test/database'
import { createChemist, createRcpaEntry, getShareLines } from '@test/rcpaFactories'
import { pressButton } from '@test/press'
import { chemists, rcpaEntries, rcpaLines } from '@/shared/database'

let app
let referenceIds

beforeEach(async () => {
  app = await createTestApp()
  await createCatalogEntry(app.database, { name: 'Tensora', competitorBrands: ['Pressol'] })
  await createCatalogEntry(app.database, { name: 'Glycora', competitorBrands: ['Diabrin'] })
  referenceIds = {
    chemistId: (await createChemist(app.database)).id,
    doctorId: (await createDoctor(app.database)).id,
  }
})

const fillField = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text)
const listEntries = () => app.database.reader.select().from(rcpaEntries)
const listLines = () => app.database.reader.select().from(rcpaLines)

async function addProduct(name) {
  await pressButton('Add product')
  await userEvent.press(await screen.findByRole('radio', { name }))
}

async function openNewEntry() {
  await app.renderScreen('RcpaEntry', referenceIds)
  await addProduct(/Tensora/)
}

async function saveEntry() {
  await pressButton('Save entry')
  await screen.findByRole('tab', { name: 'Home' })
}

test('an entry stores its author and the names of its chemist and doctor', async () => {
  await openNewEntry()
  await fillField('Tensora units', '30')

  await saveEntry()

  expect(await listEntries()).toMatchObject([
    { repId: USER_ID, chemistName: 'Test Pharmacy', doctorName: 'Dr. Mira Test', syncState: 'pending' },
  ])
})

test("a product's competitor brands are stored with that product", async () => {
  await openNewEntry()
  await fillField('Pressol units', '70')

  await saveEntry()

  expect(await listLines()).toMatchObject([
    { product: 'Tensora', brand: 'Tensora', isOwn: true, units: 0 },
    { product: 'Tensora', brand: 'Pressol', isOwn: false, units: 70 },
  ])
})

test('the share updates while units are typed', async () => {
  await openNewEntry()

  await fillField('Tensora units', '30')
  await fillField('Pressol units', '70')

  expect(screen.getByRole('progressbar', { name: 'Own share: 30%' })).toBeVisible()
})

test('a brand that is marked as own counts towards the share', async () => {
  await openNewEntry()
  await fillField('Pressol units', '70')

  await pressButton('Pressol, Competitor: options')
  await pressButton('Mark as own brand')

  expect(await screen.findByText('70 of 70 units')).toBeOnTheScreen()
})

test('removing a product keeps the units of the next product', async () => {
  await openNewEntry()
  await addProduct(/Glycora/)
  await fillField('Diabrin units', '8')

  await pressButton('Remove Tensora')
  await saveEntry()

  expect(await listLines()).toMatchObject([
    { brand: 'Glycora', units: 0 },
    { brand: 'Diabrin', units: 8 },
  ])
})

test('a new chemist takes the searched name', async () => {
  await Promise.all(Array.from({ length: 9 }, () => createChemist(app.database)))
  await app.renderScreen('RcpaEntry')
  await pressButton('Chemist')
  await fillField('Search', 'Corner Pharmacy')

  await pressButton('Add chemist')

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Corner Pharmacy')
})

test('adding a doctor returns to the entry', async () => {
  await app.renderScreen('RcpaEntry')
  await pressButton('Doctor')
  await pressButton('Add doctor')
  await fillField('Name', 'Dr. New')
  await fillField('Specialty', 'Neurology')
  await userEvent.press(screen.getByRole('radio', { name: 'Class B' }))

  await pressButton('Save doctor')

  expect(await screen.findByRole('heading', { name: 'New RCPA entry' })).toBeVisible()
})

test('the chemist, the doctor and a line are required', async () => {
  await app.renderScreen('RcpaEntry')

  await pressButton('Save entry')

  expect(await screen.findByText('Choose the chemist.')).toBeVisible()
  expect(screen.getByText('Choose the doctor.')).toBeVisible()
  expect(screen.getByText('Add at least one product or brand.')).toBeVisible()
})

test('units above the maximum are a field error', async () => {
  await openNewEntry()
  await fillField('Tensora units', '100000')

  await pressButton('Save entry')

  expect(await screen.findByText('Enter at most 99,999 units.')).toBeVisible()
})

test('an entry without units needs a confirmation', async () => {
  await openNewEntry()

  await pressButton('Save entry')

  expect(await screen.findByRole('heading', { name: 'Save without any units?' })).toBeOnTheScreen()
  expect(await listEntries()).toEqual([])
})

test('a second entry for the same chemist, doctor and date shows a warning', async () => {
  await createRcpaEntry(app.database, referenceIds)

  await app.renderScreen('RcpaEntry', referenceIds)

  expect(await screen.findByText('This audit may already be recorded')).toBeVisible()
})

test('the form keeps its input when a pull deletes the chemist', async () => {
  await openNewEntry()
  await fillField('Tensora units', '30')
  await act(() =>
    app.database.runTransaction(executor => executor.update(chemists).set({ deletedAt: UPDATED_AT })),
  )

  await pressButton('Save entry')

  expect(await screen.findByText(/chemist is no longer in your list/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Tensora units')).toHaveDisplayValue('30')
})

test('a correction of units marks only the lines as changed', async () => {
  const entry = await createRcpaEntry(app.database, { ...referenceIds, lines: getShareLines(30, 70) })
  await app.renderScreen('RcpaEntry', { entryId: entry.id })

  await fillField('Tensora units', '35')
  await saveEntry()

  expect(await listEntries()).toMatchObject([{ changedFields: ['lines'] }])
  expect(await listLines()).toMatchObject([{ units: 35 }, { units: 70 }])
})

test('saving an unchanged entry leaves it synced', async () => {
  const entry = await createRcpaEntry(app.database, referenceIds)
  await app.renderScreen('RcpaEntry', { entryId: entry.id })

  await saveEntry()

  expect(await listEntries()).toMatchObject([{ syncState: 'synced' }])
})

test('an entry can be corrected after its chemist and doctor were removed', async () => {
  const entry = await createRcpaEntry(app.database, {
    chemistName: 'Closed Pharmacy',
    doctorName: 'Dr. Moved',
  })
  await app.renderScreen('RcpaEntry', { entryId: entry.id })

  await fillField('Tensora units', '12')
  await saveEntry()

  expect(await listEntries()).toMatchObject([{ chemistName: 'Closed Pharmacy', doctorName: 'Dr. Moved' }])
})
