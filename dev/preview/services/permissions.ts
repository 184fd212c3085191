import { Mutex } from 'async-mutex'
import type { PermissionName, Permissions, PermissionStatus } from '@/shared/services'
import { deviceStore, processStore, subscribeToField } from '../device/deviceStore'

const promptMutex = new Mutex()

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  return deviceStore.getState().permissions[name]
}

/** Resolves when the user has answered. */
function showPrompt(name: PermissionName): Promise<void> {
  processStore.setState({ permissionPrompt: name })
  return new Promise(resolve => {
    const unsubscribe = subscribeToField(processStore, 'permissionPrompt', () => {
      unsubscribe()
      resolve()
    })
  })
}

export const permissions: Permissions = {
  checkPermission,
  requestPermission: name =>
    promptMutex.runExclusive(async () => {
      if ((await checkPermission(name)) === 'requestable') {
        await showPrompt(name)
      }
      return checkPermission(name)
    }),
  async openSettings(page) {
    processStore.setState(({ openedSettings }) => ({
      isInForeground: false,
      settingsPage: page,
      openedSettings: [...openedSettings, page],
    }))
  },
}
