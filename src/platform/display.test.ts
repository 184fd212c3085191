import '@test/native'
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { Appearance } from 'react-native'
import { createDisplay } from './display'

test('keeps the screen on while another wake lock is held', () => {
  const display = createDisplay()
  const releaseWakeLock = display.acquireWakeLock()
  display.acquireWakeLock()

  releaseWakeLock()

  expect(activateKeepAwake).toHaveBeenCalled()
  expect(deactivateKeepAwake).not.toHaveBeenCalled()
})

test('lets the screen turn off after the last wake lock is released', () => {
  const releaseWakeLock = createDisplay().acquireWakeLock()

  releaseWakeLock()

  expect(deactivateKeepAwake).toHaveBeenCalled()
})

test('removes the color scheme override for system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')

  createDisplay().setColorScheme('system')

  expect(setColorScheme).toHaveBeenCalledWith('auto')
})
