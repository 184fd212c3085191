import { fireEventAsync, screen, userEvent } from '@testing-library/react-native'
import { stockMovements } from '@/shared/database'
import { addDays, getToday } from '@/shared/lib'
import { createCallVoid } from '@test/callFactories'
import { createTestApp } from '@test/createTestApp'
import { createUser, USER_ID } from '@test/database'
import { pressControl } from '@test/press'
import { createSampleCall, createSampleFlag, createStockMovement, LOT } from '@test/sampleFactories'

let app
let repId
beforeEach(async () => {
  app = await createTestApp({ user: { role: 'manager', name: 'Manoj Pillai' } })
  repId = (await createUser(app.database, { name: 'Asha Verma', managerId: USER_ID })).id
})

const enterText = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text)

async function listNewMovements() {
  const movements = await app.database.reader.select().from(stockMovements)
  return movements.filter(movement => movement.syncState === 'pending')
}

test('the stock warns of a lot that expires soon', async () => {
  await createStockMovement(app.database, { repId, expiryDate: addDays(getToday(), 12) })

  await app.renderScreen('SampleStock')

  expect(await screen.findByText('Expires in 12 days')).toBeOnTheScreen()
})

test('the More tab warns of a lot that expires soon', async () => {
  await createStockMovement(app.database, { repId, expiryDate: addDays(getToday(), 12) })

  await app.renderScreen('Tabs', { screen: 'More' })

  expect(await screen.findByText('1 lot expires soon')).toBeOnTheScreen()
})

test('the stock lists a lot that a former team member gave, without their balance', async () => {
  await createStockMovement(app.database, { repId: 'former' })
  await createSampleCall(app.database, 2, { repId: 'former' })

  await app.renderScreen('SampleStock')

  expect(await screen.findByText('Lot T2611 · Given by a colleague')).toBeOnTheScreen()
})

test('the recall list keeps a voided call and marks it', async () => {
  const call = await createSampleCall(app.database, 2, { repId })
  await createCallVoid(app.database, { callId: call.id })

  await app.renderScreen('SampleLot', LOT)

  expect(await screen.findByRole('button', { name: /Dr. Mira Test/ })).toHaveTextContent(/Voided/)
})

test('an issue of a known lot takes its spelling and expiry date', async () => {
  const { expiryDate } = await createStockMovement(app.database)
  await app.renderScreen('StockIssue', { repId, product: 'Tensora' })

  await enterText('Lot number', ' t2611')
  await screen.findByText(new RegExp(expiryDate.slice(0, 4)))
  await enterText('Quantity', '40')
  await pressControl('button', 'Issue lot')
  await screen.findByText('Lot T2611 issued')

  expect(await listNewMovements()).toMatchObject([{ ...LOT, kind: 'issue', repId, expiryDate, qty: 40 }])
})

describe('a return', () => {
  async function submitReturn(quantity) {
    await createStockMovement(app.database, { repId, qty: 30 })
    await app.renderScreen('SampleLot', LOT)
    await userEvent.press(await screen.findByText('Team'))
    await pressControl('button', 'Return from Asha Verma')
    await enterText('Quantity returned', quantity)
    await pressControl('button', 'Record return')
  }

  test('lowers the balance', async () => {
    await submitReturn('12')

    expect(await screen.findByText('18 left of 30')).toBeOnTheScreen()
  })

  test('cannot exceed the balance', async () => {
    await submitReturn('31')

    expect(await screen.findByText('Enter a quantity from 1 to 30.')).toBeOnTheScreen()
  })
})

test('voiding a flagged call closes its flag', async () => {
  const { id: callId } = await createSampleCall(app.database, 12, { repId })
  await createSampleFlag(app.database, { callId })
  await createCallVoid(app.database, { callId })

  await app.renderScreen('SampleFlags')

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen()
})
