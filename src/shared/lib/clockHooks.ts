import { useEffect, useState } from 'react'
import { useDeviceServices } from '@/shared/services'
import { getToday } from './dates'

function usePolledValue<Value>(readValue: () => Value, intervalMs: number): Value {
  const { lifecycle } = useDeviceServices()
  const [value, setValue] = useState(readValue)
  useEffect(() => {
    const updateValue = () => setValue(readValue())
    const interval = setInterval(updateValue, intervalMs)
    const unsubscribe = lifecycle.addForegroundListener(updateValue)
    return () => {
      clearInterval(interval)
      unsubscribe()
    }
  }, [readValue, intervalMs, lifecycle])
  return value
}

const getCurrentTime = () => Date.now()

/** Returns the time in milliseconds since the epoch and re-renders every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  return usePolledValue(getCurrentTime, intervalMs)
}

/** Returns the local date and re-renders when it changes. */
export function useToday(): string {
  return usePolledValue(getToday, 30_000)
}
