import { fireEventAsync, screen } from '@testing-library/react-native'
import { reportDrafts, sampleLines } from '@/shared/database'
import { addDays, getToday } from '@/shared/lib'
import { createOpenCall } from '@test/callFactories'
import { createTestApp } from '@test/createTestApp'
import { createCatalogEntry } from '@test/database'
import { pressControl } from '@test/press'
import { createStockMovement, LOT, SIGNATURE } from '@test/sampleFactories'

const SAMPLE_LINES = [{ ...LOT, qty: 2 }]

let app
beforeEach(async () => {
  app = await createTestApp()
  await createCatalogEntry(app.database, { requiresSignature: true })
  await createStockMovement(app.database, { qty: 20, expiryDate: addDays(getToday(), 60) })
  await createStockMovement(app.database, { lotNumber: 'T2700', qty: 50 })
})

async function openReport(formValues) {
  const { id: callId } = await createOpenCall(app.database)
  await app.database.runTransaction(executor => executor.insert(reportDrafts).values({ callId, formValues }))
  await app.renderScreen('CallReport')
  await screen.findByRole('button', { name: 'Add a sample' })
}

async function addSample() {
  await pressControl('button', 'Add a sample')
  await pressControl('radio', /Tensora/)
}

async function changeLot() {
  await pressControl('button', /Lot T2611/)
  await pressControl('radio', /Lot T2700/)
}

test('a new sample takes the lot that expires first and shows what is left', async () => {
  await openReport({})

  await addSample()

  expect(await screen.findByRole('button', { name: /Lot T2611 · 20 left/ })).toBeOnTheScreen()
})

test('a discussed product is offered first', async () => {
  await createCatalogEntry(app.database, { name: 'Glycora' })
  await openReport({ productsDiscussed: ['Tensora'] })

  await pressControl('button', 'Add a sample')

  const options = await screen.findAllByRole('radio', { name: /Glycora|Tensora/ })
  expect(options[0]).toHaveTextContent(/Tensora/)
})

test('a product that is added again takes the next lot', async () => {
  await openReport({ sampleLines: SAMPLE_LINES })

  await addSample()

  expect(await screen.findByRole('button', { name: /Lot T2700 · 50 left/ })).toBeOnTheScreen()
})

test('a quantity above the balance shows its error before submission', async () => {
  await openReport({ sampleLines: SAMPLE_LINES })

  await fireEventAsync.changeText(screen.getByLabelText('Tensora quantity'), '21')

  expect(await screen.findByText('Only 20 are left in this lot.')).toBeOnTheScreen()
})

test('a report without its required signature is not submitted', async () => {
  await openReport({ productsDiscussed: ['Tensora'], feedbackScore: 4, sampleLines: SAMPLE_LINES })

  await pressControl('button', 'Submit report')

  expect(await screen.findByText('Ask the doctor to sign for these samples.')).toBeOnTheScreen()
  expect(await app.database.reader.select().from(sampleLines)).toEqual([])
})

test.each([
  ['changing a quantity', () => fireEventAsync.changeText(screen.getByLabelText('Tensora quantity'), '3')],
  ['changing a lot', changeLot],
  ['adding a sample', addSample],
  ['removing a sample', () => pressControl('button', 'Remove Glycora sample')],
])('%s clears the signature', async (_name, changeSamples) => {
  const otherLine = { product: 'Glycora', lotNumber: null, qty: 1 }
  await openReport({ sampleLines: [...SAMPLE_LINES, otherLine], signature: SIGNATURE })

  await changeSamples()

  expect(await screen.findByText('Tap to sign')).toBeOnTheScreen()
})

test('changing the feedback keeps the signature', async () => {
  await openReport({ sampleLines: SAMPLE_LINES, signature: SIGNATURE })

  await pressControl('radio', 'Feedback 4 of 5')

  expect(screen.getByText('Signed')).toBeOnTheScreen()
})
