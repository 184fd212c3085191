import { captureScreen, captureState, expect, submitSignInForm, test } from '../support'

test('sign-in', async ({ page, team }) => {
  await page.goto('/')
  await expect(page.getByText('Welcome to Callora')).toBeVisible()
  await captureScreen(page, 'sign-in/form')

  await submitSignInForm(page, { ...team.rep, password: 'incorrect' })
  await expect(page.getByText('That e-mail or password is not right.')).toBeVisible()
  await captureState(page, 'sign-in/wrong-password')
})
