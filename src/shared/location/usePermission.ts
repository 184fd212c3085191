import { useCallback, useEffect, useState } from 'react'
import { useDeviceServices, type PermissionName, type PermissionStatus } from '@/shared/services'

interface Permission {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined
  requestPermission: () => Promise<PermissionStatus>
}

/** Checks again when the app returns to the foreground, such as from the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, lifecycle } = useDeviceServices()
  const [status, setStatus] = useState<PermissionStatus>()

  useEffect(() => {
    const checkStatus = () => permissions.checkPermission(name).then(setStatus)
    void checkStatus()
    return lifecycle.addForegroundListener(isInForeground => isInForeground && checkStatus())
  }, [name, permissions, lifecycle])

  const requestPermission = useCallback(async () => {
    const nextStatus = await permissions.requestPermission(name)
    setStatus(nextStatus)
    return nextStatus
  }, [name, permissions])

  return { status, requestPermission }
}
