import { setAppState } from '@test/native'
import NetInfo from '@react-native-community/netinfo'
import { createNetwork } from './network'

const API_URL = 'https://callora.invalid'
const wifi = { type: 'wifi', isInternetReachable: true, details: { isConnectionExpensive: false } }
const offline = { type: 'none', isInternetReachable: false, details: null }

function listReportedTypes(states) {
  const listener = jest.fn()
  createNetwork(API_URL).addConnectionListener(listener)
  states.forEach(NetInfo.addEventListener.mock.lastCall[0])
  return listener.mock.calls.flat()
}

test('probes the configured server', () => {
  createNetwork(API_URL)

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${API_URL}/health/live`)
})

test.each([
  ['Wi-Fi', 'wifi', wifi],
  ['Wi-Fi during a server outage', 'wifi', { ...wifi, isInternetReachable: false }],
  ['metered Wi-Fi', 'cellular', { ...wifi, details: { isConnectionExpensive: true } }],
  ['an unknown network', 'cellular', { type: 'unknown', details: null }],
  ['airplane mode', 'none', offline],
])('reports %s as %s', async (_name, expectedType, state) => {
  NetInfo.fetch.mockResolvedValueOnce(state)

  expect(await createNetwork(API_URL).getConnectionType()).toBe(expectedType)
})

test('bypasses the cached state in the background', async () => {
  setAppState('background')
  NetInfo.refresh.mockResolvedValueOnce(offline)

  expect(await createNetwork(API_URL).getConnectionType()).toBe('none')
})

test('refreshes the state on return to the foreground', () => {
  createNetwork(API_URL)

  setAppState('background')
  setAppState('active')

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1)
})

test('notifies a listener of changes only', () => {
  expect(listReportedTypes([wifi, wifi, offline, offline, wifi])).toEqual(['none', 'wifi'])
})

test('notifies a listener when the probe succeeds again', () => {
  expect(listReportedTypes([wifi, { ...wifi, isInternetReachable: false }, wifi])).toEqual(['wifi'])
})
