import type { BackgroundScheduler, Lifecycle, Links, Network, Notifications } from '@/shared/services'
import { deviceStore, processStore, subscribeToField } from '../device/deviceStore'

export const network: Network = {
  getConnectionType: async () => deviceStore.getState().connectionType,
  addConnectionListener: listener => subscribeToField(deviceStore, 'connectionType', listener),
}

export const lifecycle: Lifecycle = {
  isInForeground: () => processStore.getState().isInForeground,
  addForegroundListener: listener => subscribeToField(processStore, 'isInForeground', listener),
}

export const notifications: Notifications = {
  async displayNotification(notification) {
    const state = deviceStore.getState()
    if (state.permissions.notifications === 'granted') {
      const otherNotifications = state.notifications.filter(({ id }) => id !== notification.id)
      deviceStore.setState({ notifications: [...otherNotifications, notification] })
      processStore.setState({ lastNotification: notification })
    }
  },
  async dismissNotifications() {
    deviceStore.setState({ notifications: [] })
    processStore.setState({ lastNotification: null })
  },
}

export const backgroundScheduler: BackgroundScheduler = {
  scheduleTask(task, intervalMs) {
    const timer = setInterval(task, intervalMs)
    return () => clearInterval(timer)
  },
}

/** Consumes `launchUrl`, so that the next reload is an ordinary launch. */
export function createLinks(): Links {
  const { launchUrl } = deviceStore.getState()
  deviceStore.setState({ launchUrl: null })
  return {
    getInitialUrl: async () => launchUrl,
    addUrlListener: listener =>
      subscribeToField(processStore, 'incomingLink', link => link && listener(link.url)),
    openUrl: async url => processStore.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] })),
  }
}
