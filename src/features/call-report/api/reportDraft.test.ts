import { findCall } from '@/entities/call'
import { createOpenCall, createViewEvent } from '@test/callFactories'
import { createCollateral } from '@test/collateralFactories'
import { createTestDatabase } from '@test/database'
import { EMPTY_REPORT } from '../model/reportSchema'
import { continueCall, endCall, findReportDraft, saveReportDraft } from './reportDraft'

const REPORT = { ...EMPTY_REPORT, productsDiscussed: ['Tensora'], feedbackScore: 4 }

let database
beforeEach(async () => {
  database = await createTestDatabase()
})

const runWrite = (write, ...args) => database.runTransaction(executor => write(executor, ...args))

describe('ending a call', () => {
  async function createPresentedCall(products) {
    const call = await createOpenCall(database)
    const item = await createCollateral(database, { products })
    await createViewEvent(database, { callId: call.id, collateralId: item.id })
    return call
  }

  test('preselects the products that were shown', async () => {
    await createCollateral(database, { products: ['Glycora'] })
    await createPresentedCall(['Tensora'])

    await runWrite(endCall)

    expect((await findReportDraft(database.reader)).values.productsDiscussed).toEqual(['Tensora'])
  })

  test('a second time does not restore a deselected product', async () => {
    const call = await createPresentedCall(['Tensora'])
    await runWrite(endCall)
    await runWrite(saveReportDraft, call.id, EMPTY_REPORT)

    await runWrite(endCall)

    expect((await findReportDraft(database.reader)).values.productsDiscussed).toEqual([])
  })

  test('checks out after the check-in even if the clock was set back', async () => {
    const call = await createOpenCall(database, { checkInAt: new Date(Date.now() + 3_600_000).toISOString() })

    await runWrite(endCall)

    const { checkOutAt } = await findCall(database.reader, call.id)
    expect(Date.parse(checkOutAt)).toBeGreaterThan(Date.parse(call.checkInAt))
  })

  test.each([
    [119, null],
    [121, 5],
  ])('%i minutes after the check-in sets durationMinutes to %s', async (minutes, durationMinutes) => {
    await createOpenCall(database, { checkInAt: new Date(Date.now() - minutes * 60_000).toISOString() })

    await runWrite(endCall)

    expect((await findReportDraft(database.reader)).values).toMatchObject({ durationMinutes })
  })

  test('can be reverted without losing the report', async () => {
    const call = await createOpenCall(database)
    await runWrite(endCall)
    await runWrite(saveReportDraft, call.id, REPORT)

    await runWrite(continueCall)

    expect(await findReportDraft(database.reader)).toMatchObject({
      call: { checkOutAt: null },
      values: REPORT,
    })
  })
})
