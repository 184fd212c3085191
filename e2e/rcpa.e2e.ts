import { expect, openTab, signIn, test, waitForSyncStatus } from './support'
import { startCall } from './support/calls'
import { getButton, getTextField, openDoctor } from './support/doctors'
import { openMenuRow } from './support/planner'
import { fillUnits, openAddRecordForm, selectOption } from './support/rcpa'

const LINES = [{ units: 30 }, { brand: 'Pressol', isOwn: false, units: 70 }]
const LINE_QUERY = 'select brand, units from rcpa_lines where units > 0 order by brand'

test('rcpa: a new chemist and its location tag reach the server', async ({ page, server, team }) => {
  await signIn(page, team.rep)
  await openAddRecordForm(page, 'Chemist')

  await getTextField(page, 'Name').fill('Hill Pharmacy')
  await getButton(page, 'Save chemist').click()
  await getButton(page, 'Tag location').click()

  await expect
    .poll(() => server.queryRows('select name, lat from chemists'))
    .toEqual([{ name: 'Hill Pharmacy', lat: 12.9784 }])
})

test('rcpa: an offline entry with a new chemist and a typed brand syncs after reconnecting', async ({
  page,
  server,
  team,
  device,
}) => {
  await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await device.setConnectionType('none')
  await openAddRecordForm(page, 'RCPA entry')
  await selectOption(page, 'Doctor', 'Dr. Mira Test')
  await getButton(page, 'Chemist').click()
  await getButton(page, 'Add chemist').click()
  await getTextField(page, 'Name').fill('Hill Pharmacy')
  await getButton(page, 'Save chemist').click()
  await selectOption(page, 'Add product', 'Tensora')
  await getButton(page, 'Add brand to Tensora').click()
  await getTextField(page, 'Brand name').fill('Cardiol ')
  await getButton(page, 'Add brand').click()
  await fillUnits(page, { Tensora: 30, Cardiol: 70 })
  await getButton(page, 'Save entry').click()
  await waitForSyncStatus(page, '2 pending')

  await device.setConnectionType('wifi')

  await expect
    .poll(() => server.queryRows(LINE_QUERY))
    .toEqual([
      { brand: 'Cardiol', units: 70 },
      { brand: 'Tensora', units: 30 },
    ])
})

test.describe('rcpa: with a stored entry', () => {
  test.beforeEach(async ({ page, server, team }) => {
    const chemist = await server.createChemist(team.rep)
    await server.createRcpaEntry(team.rep, chemist, await server.createDoctor(team.rep), { lines: LINES })
    await signIn(page, team.rep)
    await waitForSyncStatus(page)
  })

  test("the author's correction changes the share on the manager's device", async ({
    page,
    team,
    openDevice,
  }) => {
    const managerPage = await openDevice()
    await signIn(managerPage, team.manager)
    await openDoctor(managerPage)
    await openDoctor(page)
    await openTab(page, 'RCPA')
    await page.getByRole('button', { name: 'Test Pharmacy' }).click()

    await getButton(page, 'Edit').click()
    await fillUnits(page, { Pressol: 10 })
    await getButton(page, 'Save entry').click()

    await expect(managerPage.getByText('75%')).toBeVisible()
  })

  test("the author's deletion reaches the server", async ({ page, server }) => {
    await openMenuRow(page, 'Chemists and RCPA')
    await openTab(page, 'Audits')
    await page.getByRole('button', { name: 'Dr. Mira Test' }).click()

    await getButton(page, 'Delete').click()
    await getButton(page, 'Delete entry').click()

    await expect(page.getByRole('heading', { name: 'No audits yet' })).toBeVisible()
    await expect
      .poll(() => server.queryRows('select id from rcpa_entries where deleted_at is null'))
      .toEqual([])
  })

  test('deleting the chemist keeps the audit', async ({ page, server }) => {
    await openMenuRow(page, 'Chemists and RCPA')
    await page.getByRole('button', { name: 'Test Pharmacy' }).click()

    await getButton(page, 'Delete').click()
    await getButton(page, 'Delete chemist').click()
    await expect.poll(() => server.queryRows('select id from chemists where deleted_at is null')).toEqual([])
    await openTab(page, 'Audits')

    await expect(page.getByRole('button', { name: /Test Pharmacy.*30%/ })).toBeVisible()
  })

  test("the call's brief shows the own share", async ({ page }) => {
    await openDoctor(page)

    await startCall(page)

    await expect(page.getByText('Own share 30%')).toBeVisible()
  })
})
