import { useState } from 'react'
import type { SheetVisibility } from './Sheet'
import { useSheet } from './useSheet'

interface ItemSheet<Item> {
  /** Outlives `isOpen`, so that the sheet keeps its content while it closes. */
  item: Item | undefined
  open: (item: Item) => void
  props: SheetVisibility
}

/** Like `useSheet`, for a sheet that is opened for one item of a list. */
export function useItemSheet<Item>(): ItemSheet<Item> {
  const sheet = useSheet()
  const [item, setItem] = useState<Item>()
  function open(selectedItem: Item) {
    setItem(selectedItem)
    sheet.open()
  }
  return { item, open, props: sheet.props }
}
