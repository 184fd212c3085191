import { useIsFocused } from '@react-navigation/native'
import { act, renderHookAsync } from '@testing-library/react-native'
import { createFakeDevice } from '@test/createFakeDevice'
import { DeviceServicesContext } from '@/shared/services'
import { useCurrentPosition } from './useCurrentPosition'

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }))

async function renderPositionHook({ permission = 'granted', canPrompt = true } = {}) {
  jest.mocked(useIsFocused).mockReturnValue(true)
  const { services, deviceStore } = createFakeDevice({ permissions: { location: permission } })
  const stopWatch = jest.fn()
  services.location.watchPosition = ({ onPosition }) => {
    onPosition({ lat: 12, lng: 77, accuracyM: 10, timestamp: Date.now() })
    return stopWatch
  }
  const hook = await renderHookAsync(() => useCurrentPosition({ canPrompt }), {
    wrapper: ({ children }) => <DeviceServicesContext value={services}>{children}</DeviceServicesContext>,
  })
  const setDeviceState = state => act(async () => deviceStore.setState(state))
  return { ...hook, services, stopWatch, setDeviceState }
}

test('the watch stops in the background', async () => {
  const { stopWatch, setDeviceState } = await renderPositionHook()

  await setDeviceState({ isInForeground: false })

  expect(stopWatch).toHaveBeenCalledTimes(1)
})

test('the watch stops when the screen loses focus', async () => {
  const { stopWatch, rerenderAsync } = await renderPositionHook()

  jest.mocked(useIsFocused).mockReturnValue(false)
  await rerenderAsync()

  expect(stopWatch).toHaveBeenCalledTimes(1)
})

test('without canPrompt, the permission is not requested', async () => {
  const { services } = await renderPositionHook({ permission: 'requestable', canPrompt: false })

  expect(services.permissions.requestPermission).not.toHaveBeenCalled()
})

test('a refused prompt is not repeated on return to the foreground', async () => {
  const { services, setDeviceState } = await renderPositionHook({ permission: 'requestable' })

  await setDeviceState({ isInForeground: false })
  await setDeviceState({ isInForeground: true })

  expect(services.permissions.requestPermission).toHaveBeenCalledTimes(1)
})

test('a permission granted in the settings applies on return to the foreground', async () => {
  const { result, setDeviceState } = await renderPositionHook({ permission: 'denied' })

  await setDeviceState({ isInForeground: false })
  await setDeviceState({ isInForeground: true, permissions: { location: 'granted' } })

  expect(result.current.status).toBe('available')
})
