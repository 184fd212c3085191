import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { PermissionName } from '@/shared/services'
import type { ReminderMonitor } from './ReminderMonitor'
import { findMissingPermission } from './reminderState'

export const ReminderMonitorContext = createContext<ReminderMonitor | null>(null)

export function useReminderMonitor(): ReminderMonitor {
  const monitor = use(ReminderMonitorContext)
  if (!monitor) {
    throw new Error('useReminderMonitor was called outside ReminderMonitorContext')
  }
  return monitor
}

/** Returns the device setting that prevents reminders although the user has them switched on. */
export function useReminderBlocker(): PermissionName | 'locationDisabled' | null {
  return useStore(useReminderMonitor().store, ({ state, isLocationDisabled }) => {
    if (!state?.preferences.isEnabled) {
      return null
    }
    return findMissingPermission(state) ?? (isLocationDisabled ? 'locationDisabled' : null)
  })
}
