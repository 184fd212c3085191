import { useEffect, useRef, type RefObject } from 'react'
import type { FlatList } from 'react-native'

/** Returns a ref for a list that scrolls to its start whenever `resetKey` changes. */
export function useScrollReset<Item>(resetKey: unknown): RefObject<FlatList<Item> | null> {
  const listRef = useRef<FlatList<Item>>(null)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [resetKey])
  return listRef
}
