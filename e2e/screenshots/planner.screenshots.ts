import type { Page } from '@playwright/test'
import { addDays, getToday } from '@/shared/lib/dates'
import { captureScreen, captureState, expect, signIn, test, waitForSyncStatus } from '../support'
import { getButton, openDoctor } from '../support/doctors'
import { getPlanRows, openMenuRow, selectAdjacentDay } from '../support/planner'

const LONG_NAME = 'Dr. Venkatanarasimha Rajuvaripeta Subramaniam'

async function captureSheet(page: Page, name: string) {
  await captureState(page, name)
  await getButton(page, 'Close').last().click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

test('planner', async ({ page, demo }) => {
  await signIn(page, demo.rep)
  await waitForSyncStatus(page)
  await captureScreen(page, 'home/day')
  await page.getByRole('button', { name: /(is|are) due/ }).click()
  await page.getByRole('checkbox', { name: 'Dr.' }).first().click()
  await captureScreen(page, 'planner/due')
  await getButton(page, 'Plan 1 call').click()
  await captureSheet(page, 'planner/due-date')
  await getButton(page, 'Back').click()
  await getButton(page, 'Open planner').click()
  await captureScreen(page, 'planner/day')
  await getPlanRows(page).getByText('Dr. Daniel Thomas').click()
  await captureState(page, 'planner/actions')
  await getButton(page, 'Move to another day').click()
  await captureSheet(page, 'planner/move')
  await getButton(page, 'Add doctors').click()
  await captureSheet(page, 'planner/add')
  await page.getByRole('button', { name: 'show the month' }).click()
  await captureScreen(page, 'planner/month')
  await getButton(page, 'Next month').click()
  await getButton(page, 'Next month').click()
  await page.getByRole('radio', { name: 'no calls' }).first().click()
  await captureScreen(page, 'planner/empty')
  await getButton(page, 'Fill my day').click()
  await captureState(page, 'planner/fill')
  await getButton(page, 'Add 10 calls').click()
  await page
    .getByRole('button', { name: /^Add Dr/ })
    .last()
    .scrollIntoViewIfNeeded()
  await captureState(page, 'planner/due-nearby')
})

test('planner of a manager on a narrow phone', async ({ page, server, team }) => {
  const doctor = await server.createDoctor(team.rep, { name: LONG_NAME })
  const yesterday = addDays(getToday(), -1)
  await server.createPlan(team.rep, doctor)
  await server.createPlan(team.rep, doctor, { date: yesterday })
  await server.createPlan(team.rep, await server.createDoctor(team.rep), { date: yesterday })
  await page.setViewportSize({ width: 320, height: 640 })
  await signIn(page, team.manager)
  await openDoctor(page, LONG_NAME)
  await getButton(page, 'Plan').click()
  await captureSheet(page, 'planner/narrow-plan-doctor')
  await getButton(page, 'Back').click()
  await openMenuRow(page, 'Planner')
  await page.getByRole('button', { name: 'Representative:' }).click()
  await page.getByRole('radio', { name: 'Asha Verma' }).click()
  await captureState(page, 'planner/narrow-day')
  await page.getByRole('button', { name: 'show the month' }).click()
  await captureState(page, 'planner/narrow-month')
  await page.getByRole('button', { name: 'show the week' }).click()
  await selectAdjacentDay(page, -1)
  await captureState(page, 'planner/narrow-missed')
  await getButton(page, 'Previous week').click()
  await captureState(page, 'planner/narrow-past-empty')
})
