import { useState } from 'react'
import type { SheetVisibility } from './Sheet'

/** Holds the visibility of a sheet. Spread `props` onto the sheet. */
export function useSheet(): { open: () => void; close: () => void; props: SheetVisibility } {
  const [isOpen, setIsOpen] = useState(false)
  const close = () => setIsOpen(false)
  return { open: () => setIsOpen(true), close, props: { isOpen, onClose: close } }
}
