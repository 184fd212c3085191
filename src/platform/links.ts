import notifee, { EventType, type Event, type Notification } from '@notifee/react-native'
import { Linking, Platform } from 'react-native'
import type { Links } from '@/shared/services'

export interface NativeLinks extends Links {
  /** On iOS, JavaScript starts before the scene, so `Linking` does not know the link that opened it. */
  setLaunchUrl(url: string | undefined): void
}

/** Must be called while the bundle loads, because Notifee delivers a background tap without React. */
export function createLinks(): NativeLinks {
  const listeners = new Set<(url: string) => void>()
  const reportedDeliveryIds = new Set<unknown>()
  let pendingNotification: Notification | undefined
  let launchUrl: string | undefined

  /** Android can report one tap both as an event and as the initial notification. */
  function consumeUrl(notification: Notification | undefined): string | undefined {
    const { url, deliveryId } = notification?.data ?? {}
    if (typeof url !== 'string' || reportedDeliveryIds.has(deliveryId)) {
      return undefined
    }
    reportedDeliveryIds.add(deliveryId)
    return url
  }

  async function handleNotificationEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS) {
      return
    }
    if (listeners.size === 0) {
      pendingNotification = detail.notification
      return
    }
    const url = consumeUrl(detail.notification)
    if (url) {
      listeners.forEach(listener => listener(url))
    }
  }

  notifee.onBackgroundEvent(handleNotificationEvent)
  notifee.onForegroundEvent(handleNotificationEvent)

  return {
    async getInitialUrl() {
      // iOS always reports the tap that started the app as an event.
      const initial = Platform.OS === 'android' ? await notifee.getInitialNotification() : null
      const notificationUrl = consumeUrl(pendingNotification) ?? consumeUrl(initial?.notification)
      return notificationUrl ?? launchUrl ?? (await Linking.getInitialURL()) ?? null
    },
    addUrlListener(listener) {
      listeners.add(listener)
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
      return () => {
        listeners.delete(listener)
        subscription.remove()
      }
    },
    openUrl: url => Linking.openURL(url),
    setLaunchUrl(url) {
      launchUrl = url
    },
  }
}
