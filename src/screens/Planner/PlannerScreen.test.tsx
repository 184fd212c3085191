import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createCall, createDoctor, createPlan, createUser, USER_ID } from '@test/database'
import { getCoordinates, getRelativeDate, markCallHistoryLoaded, planDoctor } from '@test/planFactories'
import { pressButton } from '@test/press'
import { listDayPlans } from '@/entities/call-plan'

describe('for a representative', () => {
  let database, renderScreen

  beforeEach(async () => {
    ;({ database, renderScreen } = await createTestApp())
    await markCallHistoryLoaded(database)
  })

  test('a suggestion states class, days overdue and distance', async () => {
    await planDoctor(database, {}, getCoordinates(0))
    const { id: doctorId } = await createDoctor(database, { class: 'A', ...getCoordinates(0.3) })
    await createCall(database, { doctorId, callDate: getRelativeDate(-14) })

    await renderScreen('Planner')

    expect(await screen.findByText('Class A · 4 days overdue 300 m from stop 1')).toBeVisible()
  })

  test('an accessibility action reorders the day', async () => {
    await planDoctor(database, { sortOrder: 0 })
    const { id, date } = await planDoctor(database, { sortOrder: 1 }, { name: 'Dr. Second' })
    await renderScreen('Planner')

    await fireEventAsync(await screen.findByText('Dr. Second'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    })

    await waitFor(async () =>
      expect(await listDayPlans(database.reader, USER_ID, date)).toMatchObject([{ id }, {}]),
    )
  })

  test('a past day has no control to add, move or remove a plan', async () => {
    const { date } = await planDoctor(database, { date: getRelativeDate(-1) })

    await renderScreen('Planner', { date })

    await screen.findByText('Missed · 1')
    expect(screen.queryByLabelText(/^Add|^Move or remove|^Fill/)).toBeNull()
  })

  test('a missed call with a later call offers no Replan', async () => {
    const { date, doctorId } = await planDoctor(database, { date: getRelativeDate(-2) })
    await createCall(database, { doctorId })

    await renderScreen('Planner', { date })

    await screen.findByText(/^Called on/)
    expect(screen.queryByText('Replan')).toBeNull()
  })

  test('a past day lists the plan of a doctor who moved to another territory', async () => {
    const { date } = await createPlan(database, { doctorId: 'moved-doctor', date: getRelativeDate(-1) })

    await renderScreen('Planner', { date })

    expect(await screen.findByText('Now in another territory')).toBeVisible()
  })

  test('a done plan opens its call report', async () => {
    const { id: planId, doctorId } = await planDoctor(database, { status: 'done' })
    await createCall(database, { planId, doctorId })
    await renderScreen('Planner')

    await pressButton(/Dr. Mira Test/)

    expect(await screen.findByText('Planned call')).toBeVisible()
  })

  test('a missed plan opens the late call form with its doctor and date', async () => {
    const { date, doctorId } = await planDoctor(database, { date: getRelativeDate(-7) })
    await createCall(database, { doctorId, callDate: date })
    await renderScreen('Planner', { date })

    await pressButton('Enter late call with Dr. Mira Test')

    expect(await screen.findByText('You already reported a call on this day')).toBeVisible()
  })

  test('a plan that was missed eight days ago offers no late call', async () => {
    const { date } = await planDoctor(database, { date: getRelativeDate(-8) })

    await renderScreen('Planner', { date })

    await screen.findByText('Replan')
    expect(screen.queryByText('Enter late call')).toBeNull()
  })

  test('Fill my day omits a doctor who is unchecked', async () => {
    await createDoctor(database, { name: 'Dr. Checked' })
    await createDoctor(database, { name: 'Dr. Unchecked' })
    await renderScreen('Planner')

    await userEvent.press(await screen.findByText('Fill my day'))
    await userEvent.press(screen.getByRole('checkbox', { name: /Dr. Unchecked/ }))
    await userEvent.press(screen.getByText('Add 1 call'))

    expect(await screen.findByLabelText(/^Move or remove/)).toHaveAccessibleName('Move or remove Dr. Checked')
  })
})

describe('before the call history has loaded', () => {
  let app

  beforeEach(async () => {
    app = await createTestApp()
    await createDoctor(app.database)
    await app.renderScreen('Planner')
    await screen.findByText(/^Suggestions appear once/)
  })

  test('Fill my day is not offered', () => {
    expect(screen.queryByText('Fill my day')).toBeNull()
  })

  test('Fill my day appears when the history completes', async () => {
    await act(() => markCallHistoryLoaded(app.database))

    expect(await screen.findByText('Fill my day')).toBeVisible()
  })
})

describe('for a manager', () => {
  test('Add doctors lists only the doctors that the representative can read', async () => {
    const { database, renderScreen } = await createTestApp({ user: { role: 'manager' } })
    const rep = await createUser(database, { managerId: USER_ID, territoryId: 'east' })
    await createDoctor(database, { name: 'Dr. East', territoryId: 'east' })
    await createDoctor(database, { name: 'Dr. West', territoryId: 'west' })
    await renderScreen('Planner', { repId: rep.id })

    await userEvent.press(await screen.findByText('Add doctors'))

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Dr. East/)
  })

  test('the plan of a user outside the team is not available', async () => {
    const { database, renderScreen } = await createTestApp({ user: { role: 'manager' } })
    const { id: repId } = await createUser(database)

    await renderScreen('Planner', { repId })

    expect(await screen.findByText('This plan is not available')).toBeVisible()
  })
})
