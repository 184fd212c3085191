import { create } from 'zustand'
import { getErrorMessage } from '@/shared/i18n'

export const useToastStore = create<{ toast: { message: string; isError: boolean } | null }>(() => ({
  toast: null,
}))

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: false } })
}

export function showErrorToast(error: unknown): void {
  useToastStore.setState({ toast: { message: getErrorMessage(error), isError: true } })
}
