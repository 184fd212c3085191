import { createTestDatabase, USER_ID } from '@test/database'
import { createSampleCall, createStockMovement, LOT } from '@test/sampleFactories'
import { returnStock } from './movements'

test('a return above the current balance is rejected', async () => {
  const database = await createTestDatabase()
  await createStockMovement(database, { qty: 10 })
  await createSampleCall(database, 1)

  const transaction = database.runTransaction(executor =>
    returnStock(executor, 'manager', { ...LOT, repId: USER_ID, qty: 10 }),
  )

  await expect(transaction).rejects.toMatchObject({ code: 'return_exceeds_balance' })
})
