import type { LocalNotification, PermissionName, PermissionStatus } from '@/shared/services'
import { deviceStore, processStore } from './deviceStore'

export function moveToBackground(): void {
  processStore.setState({ isInForeground: false })
}

export function moveToForeground(): void {
  processStore.setState({ isInForeground: true, settingsPage: null })
}

function savePermission(name: PermissionName, status: PermissionStatus): void {
  deviceStore.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }))
}

/** Simulates a change in the system settings, during which the app is in the background. */
export function setPermission(name: PermissionName, status: PermissionStatus): void {
  const wasInForeground = processStore.getState().isInForeground
  moveToBackground()
  savePermission(name, status)
  if (wasInForeground) {
    moveToForeground()
  }
}

export function answerPermissionPrompt(name: PermissionName, status: PermissionStatus): void {
  savePermission(name, status)
  processStore.setState({ permissionPrompt: null })
}

export function openLink(url: string): void {
  moveToForeground()
  processStore.setState({ incomingLink: { url } })
}

export function dismissNotification(id: string): void {
  deviceStore.setState(({ notifications }) => ({
    notifications: notifications.filter(notification => notification.id !== id),
  }))
}

export function tapNotification({ id, url }: LocalNotification): void {
  dismissNotification(id)
  openLink(url)
}
