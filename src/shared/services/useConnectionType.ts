import { useEffect, useState } from 'react'
import { useDeviceServices } from './DeviceServices'
import type { ConnectionType } from './system'

/** Returns undefined until the first reading arrives. */
export function useConnectionType(): ConnectionType | undefined {
  const { network } = useDeviceServices()
  const [connectionType, setConnectionType] = useState<ConnectionType>()
  useEffect(() => {
    void network.getConnectionType().then(setConnectionType)
    return network.addConnectionListener(setConnectionType)
  }, [network])
  return connectionType
}

/** Returns false until the first reading arrives. */
export function useIsOnline(): boolean {
  const connectionType = useConnectionType()
  return connectionType !== undefined && connectionType !== 'none'
}
