import notifee, { AndroidImportance, AndroidStyle, type NotificationAndroid } from '@notifee/react-native'
import { escape } from 'html-escaper'
import { Platform } from 'react-native'
import { i18n } from '@/shared/i18n'
import { createId } from '@/shared/lib'
import type { Notifications } from '@/shared/services'
import { themes } from '@/shared/theme'

/** Creates the channel if necessary and returns the options that all Android notifications share. */
export async function createAndroidOptions(
  channelId: 'reminders' | 'backgroundLocation',
  importance: AndroidImportance,
): Promise<NotificationAndroid> {
  const name = i18n.t(`notificationChannels.${channelId}`)
  await notifee.createChannel({ id: channelId, name, importance, sound: 'default' })
  return {
    channelId,
    smallIcon: 'ic_notification',
    color: themes.light.colors.brand,
    // Without `pressAction`, a tap does not open the app.
    pressAction: { id: 'default' },
  }
}

/** Notifee parses text as HTML on Android. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? escape(text).replace(/\n/g, '<br>') : text
}

export const notifications: Notifications = {
  async displayNotification({ id, title, body, url }) {
    await notifee.displayNotification({
      id,
      title: formatText(title),
      body: formatText(body),
      // `id` may recur on another day. `deliveryId` lets `createLinks` report each tap once.
      data: { url, deliveryId: createId() },
      android: {
        ...(await createAndroidOptions('reminders', AndroidImportance.HIGH)),
        style: { type: AndroidStyle.BIGTEXT, text: formatText(body) },
      },
      ios: { sound: 'default' },
    })
  },

  dismissNotifications: () => notifee.cancelDisplayedNotifications(),
}
