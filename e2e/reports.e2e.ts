import type { Page } from '@playwright/test'
import Papa from 'papaparse'
import type { TestServer, TestUser } from '@test/server'
import { expect, openTab, signIn, test, waitForSyncStatus } from './support'
import { getButton } from './support/doctors'
import type { Team } from './support/team'

const SHARE_LINES = [{ units: 30 }, { brand: 'Pressol', isOwn: false, units: 70 }]

const getCallsFigure = (page: Page, callCount: number) =>
  page.getByRole('button', { name: `Calls made: ${callCount},` })

async function openReports(page: Page, user: TestUser) {
  await signIn(page, user)
  await waitForSyncStatus(page)
  await openTab(page, 'Reports')
}

async function selectPerson(page: Page, name: string) {
  await getButton(page, 'Person: Whole team').click()
  await page.getByRole('radio', { name }).click()
}

/** Creates 1 call by Asha Verma and 2 by Ravi Kumar, who shares her territory. */
async function createTeamActivity(server: TestServer, { rep, manager, territory }: Team) {
  const colleague = await server.createUser({
    name: 'Ravi Kumar',
    managerId: manager.id,
    territoryId: territory.id,
  })
  const doctor = await server.createDoctor(rep)
  const chemist = await server.createChemist(rep)
  await server.createPlan(rep, await server.createDoctor(rep))
  await server.createCall(rep, doctor, {
    sampleLines: [{ qty: 4 }],
    viewEvents: [{ seconds: 12, liked: true }],
  })
  await server.createRcpaEntry(rep, chemist, doctor, { lines: SHARE_LINES })
  await server.createCall(colleague, doctor, { sampleLines: [{ qty: 9 }], viewEvents: [{ seconds: 40 }] })
  await server.createCall(colleague, await server.createDoctor(colleague))
  await server.createRcpaEntry(colleague, chemist, doctor)
}

test('acceptance 09: 2 called of 4 class A doctors is 50% coverage', async ({ page, server, team }) => {
  const doctors = await Promise.all([1, 2, 3, 4].map(() => server.createDoctor(team.rep, { class: 'A' })))
  await Promise.all(doctors.slice(0, 2).map(doctor => server.createCall(team.rep, doctor)))

  await openReports(page, team.rep)

  await expect(page.getByRole('button', { name: 'Class A' })).toContainText('50%')
})

test('acceptance 10: 30 own and 70 competitor units is a 30% share', async ({ page, server, team }) => {
  const chemist = await server.createChemist(team.rep)
  await server.createRcpaEntry(team.rep, chemist, await server.createDoctor(team.rep), { lines: SHARE_LINES })
  await openReports(page, team.rep)

  await openTab(page, 'RCPA')

  for (const name of ['Own share', 'Tensora', 'Dr. Mira Test']) {
    await expect(page.getByRole('button', { name })).toContainText('30%')
  }
})

test("manager: a representative's figures equal the manager's for them", async ({
  page,
  server,
  team,
  openDevice,
}) => {
  const expectedLabels = {
    MIS: [
      'Calls made: 1, of 1 planned · 100%',
      'Call average: 1, on 1 working day',
      'Class A: 50%, 1 of 2 doctors',
      '4 in all',
    ],
    RCPA: ['Tensora: 30%, top rival Pressol'],
    Engagement: ['Average slide time: 12 s, 1 slide view', 'Likes: 1, from 1 doctor'],
  }
  await createTeamActivity(server, team)
  const managerPage = await openDevice()
  await openReports(page, team.rep)
  await openReports(managerPage, team.manager)

  await selectPerson(managerPage, team.rep.name)

  for (const devicePage of [page, managerPage]) {
    for (const [tabName, labels] of Object.entries(expectedLabels)) {
      await openTab(devicePage, tabName)
      await Promise.all(
        labels.map(label => expect(devicePage.getByLabel(label, { exact: true })).toBeVisible()),
      )
    }
  }
})

test('manager: the comparison ranks members and opens their report', async ({ page, server, team }) => {
  await createTeamActivity(server, team)
  await openReports(page, team.manager)

  await getButton(page, 'Compare team members').click()

  const memberRows = page.getByRole('button', { name: /^(Asha Verma|Ravi Kumar|Manoj Pillai)/ })
  await expect(memberRows).toHaveText([/Ravi Kumar2/, /Asha Verma1/])
  await page.getByRole('radio', { name: 'Planned calls', exact: true }).click()
  await expect(memberRows).toHaveText([/Asha Verma1/, /Ravi Kumar0/])
  await memberRows.last().click()
  await expect(getButton(page, 'Person: Ravi Kumar')).toBeVisible()
  await expect(getCallsFigure(page, 2)).toBeVisible()
})

test('manager: every report opens offline after a restart', async ({ page, server, team, device }) => {
  await createTeamActivity(server, team)
  await signIn(page, team.manager)
  await waitForSyncStatus(page)

  await device.setConnectionType('none')
  await page.reload()

  await openTab(page, 'Reports')
  await expect(getCallsFigure(page, 3)).toBeVisible()
  await openTab(page, 'RCPA')
  await expect(page.getByRole('button', { name: 'Own share' })).toContainText('40 of 110 units')
  await openTab(page, 'Engagement')
  await expect(page.getByLabel('Average slide time: 26 s')).toBeVisible()
})

test('a doctor who was not yet called can be planned from coverage', async ({ page, server, team }) => {
  const doctor = await server.createDoctor(team.rep)
  await openReports(page, team.rep)

  await getButton(page, '1 not called').click()
  await getButton(page, 'Plan Dr. Mira Test').click()
  await page.getByRole('button', { name: /^Plan for/ }).click()

  await expect
    .poll(() => server.queryRows('select id from call_plans where doctor_id = $1', [doctor.id]))
    .toHaveLength(1)
})

test('the call list exports as CSV with its text intact', async ({ page, server, team, device }) => {
  const doctor = await server.createDoctor(team.rep, { name: 'डॉ. मीरा' })
  await server.createCall(team.rep, doctor, { note: '=1+1\nsecond line' })
  await openReports(page, team.rep)
  await getCallsFigure(page, 1).click()

  await getButton(page, 'Export').click()

  await expect.poll(() => device.getSharedFiles()).toHaveLength(1)
  const [file] = await device.getSharedFiles()
  expect(Papa.parse(file!.content, { header: true }).data).toMatchObject([
    { Doctor: 'डॉ. मीरा', Note: "'=1+1\nsecond line" },
  ])
})

test.describe('in Asia/Kolkata', () => {
  test.use({ timezoneId: 'Asia/Kolkata' })

  test("manager: a call at 23:50 in New York counts on the representative's date", async ({
    page,
    server,
    team,
    device,
  }) => {
    const checkInAt = new Date('2026-11-30T23:50:00-05:00').toISOString()
    await server.createCall(team.rep, await server.createDoctor(team.rep), {
      callDate: '2026-11-30',
      checkInAt,
    })
    await openReports(page, team.manager)

    await page.getByRole('button', { name: 'Period:' }).click()
    await page.getByRole('radio', { name: 'Choose dates' }).click()
    await page.getByRole('button', { name: /^From/ }).click()
    await device.pickDate('2026-11-01')
    await page.getByRole('button', { name: /^To\b/ }).click()
    await device.pickDate('2026-11-30')
    await getButton(page, 'Use these dates').click()

    await expect(getCallsFigure(page, 1)).toBeVisible()
    await getButton(page, 'Next period').click()
    await expect(getButton(page, 'Period: Dec 2026')).toBeVisible()
    await expect(getCallsFigure(page, 0)).toBeVisible()
  })
})
