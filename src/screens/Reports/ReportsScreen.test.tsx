import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { createCallVoid, createCallWithViews, createSampleLine } from '@test/callFactories'
import { createTestApp } from '@test/createTestApp'
import { createCall, createDoctor, createPlan, createUser, USER_ID } from '@test/database'
import { createRcpaEntry, getShareLines } from '@test/rcpaFactories'
import { pressButton } from '@test/press'

/** The team has 2 counted calls. The device also holds a voided call and a call from outside the team. */
async function renderTeamReports(params?) {
  const { database, renderScreen, services } = await createTestApp({ user: { role: 'manager' } })
  await createUser(database, { id: 'ravi', name: 'Ravi Kumar', managerId: USER_ID })
  await createUser(database, { id: 'sara', name: 'Sara Khan', managerId: USER_ID })
  await createDoctor(database, { ownerId: 'ravi' })
  const plan = await createPlan(database, { repId: 'ravi', status: 'done' })
  const call = await createCallWithViews(database, [{ seconds: 12 }], {
    repId: 'ravi',
    planId: plan.id,
    productsDiscussed: ['Glycora'],
  })
  await createSampleLine(database, { callId: call.id, qty: 2 })
  await createSampleLine(database, { callId: call.id, qty: 3 })
  await createCall(database, { repId: 'sara' })
  await createRcpaEntry(database, { repId: 'sara', lines: getShareLines(30, 70) })
  await createCallVoid(database, { callId: (await createCall(database, { repId: 'sara' })).id })
  await createCall(database, { repId: 'outsider' })
  await renderScreen('Tabs', { screen: 'Reports', params })
  return services
}

test.each([
  [/^Calls made: 2,/, '2 calls · 1 voided'],
  [/^Call average: 1,/, '2 calls · 2 working days'],
  [/^Planned calls: 1,/, '1 planned call'],
  [/^Unplanned calls: 1,/, '1 call · 1 voided'],
  ['Class A: 67%, 2 of 3 doctors', '1 doctor not yet called'],
  ['Tensora: 5', '5 samples'],
  [/^Glycora: 1,/, '1 call'],
])('the figure %s opens %s', async (figureName, expectedSummary) => {
  await renderTeamReports()

  await pressButton(figureName)

  expect(await screen.findByText(expectedSummary)).toBeOnTheScreen()
})

test("a product's share leads to the entries that it counts", async () => {
  await renderTeamReports()
  await userEvent.press(screen.getByRole('tab', { name: 'RCPA' }))

  await pressButton(/^Tensora: 30%/)
  await pressButton(/Test Pharmacy/)

  expect(await screen.findByText(/Recorded by Sara Khan/)).toBeOnTheScreen()
})

test('a search hides the summary of the unfiltered list', async () => {
  const { database, renderScreen } = await createTestApp()
  for (let index = 0; index < 11; index++) {
    await createSampleLine(database, { callId: (await createCall(database)).id, product: 'Glycora' })
  }
  await renderScreen('Tabs', { screen: 'Reports' })
  await pressButton('Glycora: 11')
  await screen.findByText('11 samples')

  await userEvent.type(screen.getByLabelText('Search'), 'x')

  expect(screen.queryByText('11 samples')).not.toBeOnTheScreen()
})

test('the repId parameter selects a member', async () => {
  await renderTeamReports({ repId: 'sara' })

  expect(await screen.findByRole('button', { name: 'Calls made: 1, none planned' })).toBeOnTheScreen()
})

test.each([
  ['MIS', 'A,2,3,66.7'],
  ['RCPA', 'Tensora,30,70,30,Pressol'],
  ['Engagement', 'Average slide time (s),12'],
])('the %s export has the row %s', async (tabName, expectedRow) => {
  const { sharing } = await renderTeamReports()
  await userEvent.press(screen.getByRole('tab', { name: tabName }))

  await pressButton('Export')

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled())
  expect(sharing.shareFile.mock.lastCall[0].content.split('\r\n')).toContain(expectedRow)
})

test('warns that figures are incomplete before the first transaction sync', async () => {
  await renderTeamReports()

  expect(await screen.findByText('Call history is still downloading')).toBeOnTheScreen()
})
