export { expect } from '@playwright/test'
export { test } from './fixtures'
export { captureScreen, captureState } from './screenshots'
export { openTab, signIn, submitSignInForm } from './session'
