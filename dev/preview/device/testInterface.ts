import {
  moveToBackground,
  moveToForeground,
  openLink,
  setPermission,
  tapNotification,
} from './deviceCommands'
import { deviceStore, processStore } from './deviceStore'

const testInterface = {
  deviceStore,
  processStore,
  moveToBackground,
  moveToForeground,
  openLink,
  setPermission,
  tapNotification,
}

declare global {
  interface Window {
    /** Called by e2e/support/device.ts. */
    previewDevice: typeof testInterface
  }
}

window.previewDevice = testInterface
