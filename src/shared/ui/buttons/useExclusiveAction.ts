import { useRef, useState } from 'react'
import { showErrorToast } from '../feedback/toastStore'

/** Ignores calls while the promise from `action` is pending, and displays its rejection as a toast. */
export function useExclusiveAction(action: () => unknown): {
  runAction: () => Promise<void>
  isPending: boolean
} {
  // State alone would admit a second tap before the next render.
  const isRunning = useRef(false)
  const [isPending, setIsPending] = useState(false)

  async function runAction() {
    if (isRunning.current) {
      return
    }
    const result = action()
    if (result instanceof Promise) {
      isRunning.current = true
      setIsPending(true)
      await result.catch(showErrorToast)
      isRunning.current = false
      setIsPending(false)
    }
  }

  return { runAction, isPending }
}
