import type { TestServer, TestUser } from '@test/server'
import moment from 'moment'
import { addDays, getToday } from '@/shared/lib/dates'
import { expect, signIn, test, waitForSyncStatus } from './support'
import { getButton, openDoctor } from './support/doctors'
import { getPlanRows, openMenuRow, selectAdjacentDay, selectPlanAction } from './support/planner'
import { dragRowDown } from './support/sortableList'

/** Plans three doctors north of the default position, in the order far, near, middle. */
async function planThreeCalls(server: TestServer, rep: TestUser) {
  const latitudes = { 'Dr. Far': 13.01, 'Dr. Near': 12.98, 'Dr. Middle': 12.99 }
  for (const [sortOrder, [name, lat]] of Object.entries(latitudes).entries()) {
    await server.createPlan(rep, await server.createDoctor(rep, { name, lat, lng: 77.6408 }), { sortOrder })
  }
}

async function listPlanDates(server: TestServer) {
  const rows = await server.queryRows(
    'select date::text from call_plans where deleted_at is null order by date',
  )
  return rows.map(row => row.date)
}

test('planner: a day is planned in three taps', async ({ page, server, team }) => {
  await server.createDoctor(team.rep, { name: 'Dr. Far', lat: 13.01, lng: 77.6408 })
  await server.createDoctor(team.rep, { name: 'Dr. Near', lat: 12.98, lng: 77.6408 })
  await server.createCall(team.rep, await server.createDoctor(team.rep, { name: 'Dr. Not Due' }))
  await signIn(page, team.rep)
  await waitForSyncStatus(page)

  await getButton(page, 'Plan my day').click()
  await getButton(page, 'Fill my day').click()
  await getButton(page, 'Add 2 calls').click()

  await expect(getPlanRows(page)).toHaveText([/Dr. Near/, /Dr. Far/])
})

test('planner: doctors added offline reach the server after reconnecting', async ({
  page,
  server,
  team,
  device,
}) => {
  await server.createDoctor(team.rep, { name: 'Dr. First' })
  await server.createDoctor(team.rep, { name: 'Dr. Second' })
  await signIn(page, team.rep)
  await device.setConnectionType('none')
  await openMenuRow(page, 'Planner')
  await selectAdjacentDay(page, 1)

  await getButton(page, 'Add doctors').click()
  await page.getByRole('checkbox', { name: 'Dr. First' }).click()
  await page.getByRole('checkbox', { name: 'Dr. Second' }).click()
  await getButton(page, 'Add 2 calls').click()
  await expect(getPlanRows(page)).toHaveCount(2)
  await device.setConnectionType('wifi')

  const tomorrow = addDays(getToday(), 1)
  await expect.poll(() => listPlanDates(server)).toEqual([tomorrow, tomorrow])
})

test.describe('with three planned calls', () => {
  test.beforeEach(async ({ page, server, team }) => {
    await planThreeCalls(server, team.rep)
    await signIn(page, team.rep)
    await getButton(page, 'Open planner').click()
    await expect(page.getByRole('heading', { name: '3 calls · 8 km' })).toBeVisible()
  })

  test('planner: Shortest order starts from the current position', async ({ page }) => {
    await getButton(page, 'Shortest order').click()

    await expect(getPlanRows(page)).toHaveText([/Dr. Near/, /Dr. Middle/, /Dr. Far/])
  })

  test('planner: dragging a row changes the order', async ({ page }) => {
    await dragRowDown(getPlanRows(page).first(), 300)

    await expect(getPlanRows(page)).toHaveText([/Dr. Near/, /Dr. Middle/, /Dr. Far/])
  })

  test('planner: a moved call has only its new date on the server', async ({ page, server }) => {
    await selectPlanAction(page, 'Dr. Far', 'Move to another day')
    await getButton(page, 'Move to tomorrow').click()

    await expect.poll(() => listPlanDates(server)).toEqual([getToday(), getToday(), addDays(getToday(), 1)])
  })

  test('planner: a removed call can be added again after its removal synced', async ({ page, server }) => {
    await selectPlanAction(page, 'Dr. Far', 'Remove from plan')
    await expect.poll(() => listPlanDates(server)).toHaveLength(2)

    await getButton(page, 'Add Dr. Far').click()

    await expect.poll(() => listPlanDates(server)).toHaveLength(3)
  })

  test('planner: a swipe shows the next week', async ({ page }) => {
    const { y, height } = (await page.getByRole('radiogroup', { name: 'Day' }).boundingBox())!

    await page.mouse.move(300, y + height / 2)
    await page.mouse.down()
    await page.mouse.move(80, y + height / 2, { steps: 10 })
    await page.mouse.up()

    await expect(
      page.getByRole('radio', { name: moment().add(1, 'week').format('dddd, D MMMM') }),
    ).toBeChecked()
  })

  test('planner: the month view opens a day of another month', async ({ page }) => {
    const date = moment().add(1, 'month').date(15)

    await page.getByRole('button', { name: 'show the month' }).click()
    await getButton(page, 'Next month').click()
    await page.getByRole('radio', { name: date.format('dddd, D MMMM') }).click()

    await expect(page.getByText(`Nothing planned for ${date.format('ddd D MMM')}`)).toBeVisible()
  })
})

test('planner: replanning a missed call keeps the missed plan', async ({ page, server, team }) => {
  const yesterday = addDays(getToday(), -1)
  await server.createPlan(team.rep, await server.createDoctor(team.rep), { date: yesterday })
  await signIn(page, team.rep)
  await openMenuRow(page, 'Planner')
  await selectAdjacentDay(page, -1)

  await getButton(page, 'Replan Dr. Mira Test').click()
  await getButton(page, 'Plan for today').click()

  await expect.poll(() => listPlanDates(server)).toEqual([yesterday, getToday()])
})

test('planner: a doctor cannot be planned twice for one day', async ({ page, server, team }) => {
  await server.createPlan(team.rep, await server.createDoctor(team.rep))
  await signIn(page, team.rep)
  await openDoctor(page)

  await getButton(page, 'Plan').click()

  await expect(getButton(page, 'Already planned for today')).toBeDisabled()
})

test('planner: a manager plans a doctor for the owner', async ({ page, server, team, openDevice }) => {
  await server.createDoctor(team.rep)
  const repPage = await openDevice()
  await signIn(repPage, team.rep)
  await signIn(page, team.manager)
  await openDoctor(page)

  await getButton(page, 'Plan').click()
  await getButton(page, 'Plan for today').click()

  await expect(repPage.getByText('0 of 1 done')).toBeVisible()
})

test('planner: a manager fills the day of a team member', async ({ page, server, team }) => {
  await server.createDoctor(team.rep)
  await signIn(page, team.manager)
  await openMenuRow(page, 'Planner')

  await page.getByRole('button', { name: 'Representative:' }).click()
  await page.getByRole('radio', { name: team.rep.name }).click()
  await getButton(page, 'Fill the day').click()
  await getButton(page, 'Add 1 call').click()

  await expect
    .poll(() => server.queryRows('select rep_id as id from call_plans'))
    .toEqual([{ id: team.rep.id }])
})
