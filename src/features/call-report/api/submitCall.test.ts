import { findCall, getCallSeconds, listSampleLines, reopenRejectedCall } from '@/entities/call'
import { callPlans, calls, viewSummaries } from '@/shared/database'
import { addDays, getToday } from '@/shared/lib'
import { createCallVoid, createOpenCall, createSampleLine, createViewEvent } from '@test/callFactories'
import { createCall, createDoctor, createPlan, createTestDatabase, USER_ID } from '@test/database'
import { EMPTY_REPORT } from '../model/reportSchema'
import { findReportDraft } from './reportDraft'
import { submitCall, submitLateCall } from './submitCall'

const REPORT = { ...EMPTY_REPORT, productsDiscussed: ['Tensora'], feedbackScore: 4 }
const SAMPLE_LINES = [{ product: 'Tensora', lotNumber: null, qty: 10 }]
const YESTERDAY = addDays(getToday(), -1)

let database
beforeEach(async () => {
  database = await createTestDatabase()
})

const runWrite = (write, ...args) => database.runTransaction(executor => write(executor, ...args))
const listRows = table => database.reader.select().from(table)

describe('submitting a call', () => {
  test('stores the report as a new pending revision', async () => {
    const call = await createOpenCall(database, { revision: 1 })

    await runWrite(submitCall, call.id, REPORT)

    expect(await listRows(calls)).toMatchObject([
      { status: 'submitted', syncState: 'pending', revision: 2, feedbackScore: 4 },
    ])
  })

  test('a second time changes nothing', async () => {
    const call = await createOpenCall(database)
    await runWrite(submitCall, call.id, REPORT)
    const changeListener = jest.fn()
    database.addChangeListener(changeListener)

    await runWrite(submitCall, call.id, { ...REPORT, sampleLines: SAMPLE_LINES })

    expect(changeListener).not.toHaveBeenCalled()
  })

  test('completes the plan of the check-in date without syncing sourceCallId', async () => {
    const call = await createOpenCall(database, { callDate: YESTERDAY })
    await createPlan(database, { doctorId: call.doctorId, date: YESTERDAY })
    await createPlan(database, { doctorId: call.doctorId, date: getToday() })

    await runWrite(submitCall, call.id, REPORT)

    expect(await listRows(callPlans)).toMatchObject([
      { status: 'done', sourceCallId: call.id, changedFields: ['status'] },
      { status: 'planned' },
    ])
  })

  test('for a plan that is already done stores an unplanned call', async () => {
    const call = await createOpenCall(database)
    await createPlan(database, { doctorId: call.doctorId, status: 'done' })

    await runWrite(submitCall, call.id, REPORT)

    expect(await listRows(calls)).toMatchObject([{ planId: null }])
  })

  test('completes a plan again after its call was voided', async () => {
    const { id: callId, doctorId } = await createOpenCall(database)
    const { id: planId } = await createPlan(database, { doctorId, status: 'done' })
    await createCallVoid(database, { callId: (await createCall(database, { doctorId, planId })).id })

    await runWrite(submitCall, callId, REPORT)

    expect(await findCall(database.reader, callId)).toMatchObject({ planId })
  })

  test('plans no next visit with an inactive doctor', async () => {
    const { id: doctorId } = await createDoctor(database, { active: false })
    const call = await createOpenCall(database, { doctorId })

    await runWrite(submitCall, call.id, { ...REPORT, nextVisit: addDays(getToday(), 14) })

    expect(await listRows(callPlans)).toEqual([])
  })

  test('plans the next visit', async () => {
    const call = await createOpenCall(database, { doctorId: (await createDoctor(database)).id })
    const nextVisit = addDays(getToday(), 14)

    await runWrite(submitCall, call.id, { ...REPORT, nextVisit })

    expect(await listRows(callPlans)).toMatchObject([
      { doctorId: call.doctorId, date: nextVisit, sourceCallId: call.id },
    ])
  })

  test('keeps the draft if a statement fails', async () => {
    const call = await createOpenCall(database)

    const submission = runWrite(submitCall, call.id, { ...REPORT, sampleLines: [{ product: null, qty: 1 }] })

    await expect(submission).rejects.toThrow()
    expect(await listRows(calls)).toEqual([call])
  })
})

describe('a late call', () => {
  const submitForDoctor = doctor =>
    runWrite(
      submitLateCall,
      'late-call',
      { id: USER_ID },
      { ...REPORT, doctorId: doctor.id, callDate: YESTERDAY, startTime: '23:30', durationMinutes: 45 },
    )

  test('is marked, has no position and keeps the local date of its start', async () => {
    await submitForDoctor(await createDoctor(database))

    expect(await listRows(calls)).toMatchObject([
      { isLate: true, lat: null, offLocation: null, callDate: YESTERDAY },
    ])
  })

  test('lasts for the entered duration', async () => {
    await submitForDoctor(await createDoctor(database))

    expect(getCallSeconds(await findCall(database.reader, 'late-call'))).toBe(45 * 60)
  })

  test('completes a missed plan', async () => {
    const doctor = await createDoctor(database)
    await createPlan(database, { doctorId: doctor.id, date: YESTERDAY, status: 'missed' })

    await submitForDoctor(doctor)

    expect(await listRows(callPlans)).toMatchObject([{ status: 'done' }])
  })

  test('is stored once when it is submitted twice', async () => {
    const doctor = await createDoctor(database)

    await Promise.all([submitForDoctor(doctor), submitForDoctor(doctor)])

    expect(await listRows(calls)).toHaveLength(1)
  })

  test('leaves the open call unchanged', async () => {
    const openCall = await createOpenCall(database)

    await submitForDoctor(await createDoctor(database))

    expect(await findCall(database.reader, openCall.id)).toEqual(openCall)
  })
})

describe('a rejected call', () => {
  test('reopens with its report filled in', async () => {
    const call = await createCall(database, { syncState: 'failed' })
    await createSampleLine(database, { callId: call.id, ...SAMPLE_LINES[0] })

    await runWrite(reopenRejectedCall, call.id)

    expect((await findReportDraft(database.reader)).values).toEqual({ ...REPORT, sampleLines: SAMPLE_LINES })
  })

  test('keeps its plan and check-out time when it is submitted again', async () => {
    const call = await createCall(database, { syncState: 'failed', planId: 'plan' })
    await runWrite(reopenRejectedCall, call.id)

    await runWrite(submitCall, call.id, REPORT)

    expect(await listRows(calls)).toMatchObject([
      { syncState: 'pending', planId: 'plan', checkOutAt: call.checkOutAt },
    ])
  })

  test('replaces its samples when it is submitted again', async () => {
    const call = await createCall(database, { syncState: 'failed' })
    await createSampleLine(database, { callId: call.id, qty: 500 })
    await runWrite(reopenRejectedCall, call.id)

    await runWrite(submitCall, call.id, { ...REPORT, sampleLines: SAMPLE_LINES })

    expect(await listSampleLines(database.reader, call.id)).toMatchObject(SAMPLE_LINES)
  })

  test('summarizes each view once when it is submitted again', async () => {
    const call = await createOpenCall(database)
    await createViewEvent(database, { callId: call.id, slideIndex: 2, seconds: 7 })
    await runWrite(submitCall, call.id, REPORT)
    await runWrite(executor => executor.update(calls).set({ syncState: 'failed' }))
    await runWrite(reopenRejectedCall, call.id)

    await runWrite(submitCall, call.id, REPORT)

    expect(await listRows(viewSummaries)).toMatchObject([{ slideIndexes: '2', seconds: '7' }])
  })

  test('cannot be reopened while another call is open', async () => {
    const call = await createCall(database, { syncState: 'failed' })
    await createOpenCall(database)

    await expect(runWrite(reopenRejectedCall, call.id)).rejects.toMatchObject({ code: 'call_already_open' })
  })
})

describe('the next visit of a rejected call', () => {
  const FIRST_DATE = addDays(getToday(), 7)
  const SECOND_DATE = addDays(getToday(), 14)

  let call
  beforeEach(async () => {
    call = await createOpenCall(database, { doctorId: (await createDoctor(database)).id })
  })

  async function resubmitCall(nextVisit) {
    await runWrite(submitCall, call.id, { ...REPORT, nextVisit: FIRST_DATE })
    await runWrite(executor => executor.update(calls).set({ syncState: 'failed' }))
    await runWrite(reopenRejectedCall, call.id)
    await runWrite(submitCall, call.id, { ...REPORT, nextVisit })
  }

  const listPlanDates = async () =>
    (await listRows(callPlans)).filter(plan => plan.deletedAt === null).map(plan => plan.date)

  test.each([
    ['moves its plan when it is changed', SECOND_DATE, [SECOND_DATE]],
    ['removes its plan when it is cleared', null, []],
    ['keeps its plan when it is unchanged', FIRST_DATE, [FIRST_DATE]],
  ])('%s', async (_title, nextVisit, expectedDates) => {
    await resubmitCall(nextVisit)

    expect(await listPlanDates()).toEqual(expectedDates)
  })

  test('does not remove a plan that existed before the call', async () => {
    await createPlan(database, { doctorId: call.doctorId, date: FIRST_DATE })

    await resubmitCall(null)

    expect(await listPlanDates()).toEqual([FIRST_DATE])
  })
})

test('an accepted call cannot be reopened', async () => {
  const call = await createCall(database, { syncState: 'synced' })

  await expect(runWrite(reopenRejectedCall, call.id)).rejects.toMatchObject({ code: 'not_found' })
})
