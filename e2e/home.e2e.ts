import moment from 'moment'
import { expect, signIn, test } from './support'
import { getButton, getTextField } from './support/doctors'
import { selectRecordType } from './support/planner'

test.describe('with one unplanned doctor', () => {
  test.beforeEach(async ({ page, server, team }) => {
    await server.createDoctor(team.rep)
    await signIn(page, team.rep)
  })

  test('home: planning from the due alert clears it', async ({ page }) => {
    const alert = page.getByRole('button', { name: '1 class A doctor is due' })

    await alert.click()
    await page.getByRole('checkbox', { name: 'Dr. Mira Test' }).click()
    await getButton(page, 'Plan 1 call').click()
    await getButton(page, 'Plan for today').click()
    await getButton(page, 'Back').click()

    await expect(page.getByText('0 of 1 done')).toBeVisible()
    await expect(alert).toBeHidden()
  })

  test('home: the add button starts a call', async ({ page }) => {
    await selectRecordType(page, 'Call')
    await page.getByRole('radio', { name: 'Dr. Mira Test' }).click()

    await expect(getButton(page, 'End call')).toBeVisible()
  })

  test('home: the add button plans a call', async ({ page }) => {
    await selectRecordType(page, 'Plan')
    await page.getByRole('radio', { name: 'Dr. Mira Test' }).click()
    await getButton(page, 'Plan for today').click()

    await expect(page.getByText('0 of 1 done')).toBeVisible()
  })

  test('home: the add button opens the late call form', async ({ page }) => {
    await selectRecordType(page, 'Late call')

    await expect(page.getByRole('button', { name: 'Submit' })).toBeVisible()
  })

  test('home: the add button opens the doctor form', async ({ page }) => {
    await selectRecordType(page, 'Doctor')

    await expect(getTextField(page, 'Registry ID')).toBeVisible()
  })
})

test('home: a finished day leads to the plan for tomorrow', async ({ page, server, team }) => {
  await server.createPlan(team.rep, await server.createDoctor(team.rep), { status: 'done' })
  await signIn(page, team.rep)

  await getButton(page, 'Plan tomorrow').click()

  await expect(page.getByText('Nothing planned for tomorrow')).toBeVisible()
})

test("home: after midnight, the next day's plan appears offline", async ({ page, server, team, device }) => {
  const tomorrow = moment().add(1, 'day').startOf('day')
  await server.createPlan(team.rep, await server.createDoctor(team.rep), {
    date: tomorrow.format('YYYY-MM-DD'),
  })
  await page.clock.install({ time: tomorrow.clone().subtract(5, 'minutes').toDate() })
  await signIn(page, team.rep)
  await expect(page.getByText('Nothing planned', { exact: true })).toBeVisible()
  await device.setConnectionType('none')

  await page.clock.fastForward('05:00')

  await expect(page.getByText('0 of 1 done')).toBeVisible()
})
