import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import type { ConnectionType, Network } from '@/shared/services'
import { lifecycle } from './lifecycle'

const PROBE_RETRY_INTERVAL_MS = 30_000
const PROBE_INTERVAL_MS = 5 * 60_000

/** Ignores `isInternetReachable`, so that a server outage is not reported as a missing connection. */
function toConnectionType(state: NetInfoState): ConnectionType {
  if (state.type === 'none') {
    return 'none'
  }
  const isLocalNetwork = state.type === 'wifi' || state.type === 'ethernet'
  return isLocalNetwork && !state.details.isConnectionExpensive ? 'wifi' : 'cellular'
}

export function createNetwork(apiUrl: string): Network {
  // This replaces the default probe of a Google host. It removes all listeners, so it runs first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityShortTimeout: PROBE_RETRY_INTERVAL_MS,
    reachabilityLongTimeout: PROBE_INTERVAL_MS,
  })
  // A suspended iOS app misses network events, which leaves the library's cached state outdated.
  lifecycle.addForegroundListener(isInForeground => isInForeground && NetInfo.refresh())

  return {
    getConnectionType: async () =>
      toConnectionType(await (lifecycle.isInForeground() ? NetInfo.fetch() : NetInfo.refresh())),

    addConnectionListener(listener) {
      let previousType: ConnectionType | undefined
      let wasReachable = true
      // The library also calls this at subscription and for changes of signal strength.
      return NetInfo.addEventListener(state => {
        const connectionType = toConnectionType(state)
        const hasChanged = previousType !== undefined && connectionType !== previousType
        const hasRecovered = !wasReachable && state.isInternetReachable === true
        previousType = connectionType
        wasReachable = state.isInternetReachable ?? wasReachable
        if (hasChanged || hasRecovered) {
          listener(connectionType)
        }
      })
    },
  }
}
