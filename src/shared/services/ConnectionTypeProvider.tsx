import { createContext, use, useEffect, useState, type ReactNode } from 'react'
import { useDeviceServices } from './DeviceServices'
import type { ConnectionType } from './system'

const ConnectionTypeContext = createContext<ConnectionType | undefined>(undefined)

/** Subscribes once for the whole app, so that a screen knows the connection type in its first render. */
export function ConnectionTypeProvider({ children }: { children: ReactNode }) {
  const { network } = useDeviceServices()
  const [connectionType, setConnectionType] = useState<ConnectionType>()
  useEffect(() => {
    void network.getConnectionType().then(setConnectionType)
    return network.addConnectionListener(setConnectionType)
  }, [network])
  return <ConnectionTypeContext value={connectionType}>{children}</ConnectionTypeContext>
}

/** Returns undefined until the first reading arrives. */
export function useConnectionType(): ConnectionType | undefined {
  return use(ConnectionTypeContext)
}

/** Returns false until the first reading arrives. */
export function useIsOnline(): boolean {
  const connectionType = useConnectionType()
  return connectionType !== undefined && connectionType !== 'none'
}
