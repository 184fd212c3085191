import { useEffect, useState } from 'react'

export const SEARCH_DELAY_MS = 250

/** Returns `value` once it has not changed for `delayMs`, and the previous value until then. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value)
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs)
    return () => clearTimeout(timeout)
  }, [value, delayMs])
  return debouncedValue
}
