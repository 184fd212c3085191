import { create } from 'zustand'
import { getErrorMessage } from '@/shared/i18n'

interface ToastState {
  toast: { message: string; isError: boolean } | null
  openSheetCount: number
}

export const useToastStore = create<ToastState>(() => ({ toast: null, openSheetCount: 0 }))

function changeOpenSheetCount(difference: number): void {
  useToastStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + difference }))
}

/** Moves toasts to the top of the screen, clear of a sheet's buttons, until the returned function is called. */
export function registerOpenSheet(): () => void {
  changeOpenSheetCount(1)
  return () => changeOpenSheetCount(-1)
}

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: false } })
}

export function showWarningToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: true } })
}

export function showErrorToast(error: unknown): void {
  showWarningToast(getErrorMessage(error))
}
