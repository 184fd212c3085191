import { captureScreen, captureState, expect, signIn, submitSignInForm, test } from '../support'

test('sign-in', async ({ page, team, device }) => {
  await page.goto('/')
  await expect(page.getByText('Welcome to Callora')).toBeVisible()
  await captureScreen(page, 'sign-in/form')

  await submitSignInForm(page, { ...team.rep, password: 'incorrect' })
  await expect(page.getByText('That e-mail or password is not right.')).toBeVisible()
  await captureState(page, 'sign-in/wrong-password')

  await device.setConnectionType('none')
  await submitSignInForm(page, team.rep)
  await expect(page.getByText('That e-mail or password is not right.')).toBeHidden()
  await captureState(page, 'sign-in/offline')
})

test('a disabled account', async ({ page, server, team }) => {
  await signIn(page, team.rep)
  await (await server.createApiClient(team.admin)).post(`/users/${team.rep.id}/disable`)
  await expect(page.getByText('This account has been disabled')).toBeVisible()
  await captureState(page, 'sign-in/disabled')
})
