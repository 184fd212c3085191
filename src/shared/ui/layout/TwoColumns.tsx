import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useIsTablet } from '@/shared/theme'
import { Column } from './Stack'

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-start' } })

interface TwoColumnsProps {
  children: ReactNode
  secondColumn: ReactNode
  /** Pass false when either column would be empty. */
  isEnabled?: boolean
}

/** Inside `ScrollContent`, displays `secondColumn` beside `children` on a tablet and below them on a phone. */
export function TwoColumns({ children, secondColumn, isEnabled = true }: TwoColumnsProps) {
  const isTablet = useIsTablet()
  if (!isEnabled) {
    return (
      <>
        {children}
        {secondColumn}
      </>
    )
  }
  // Both layouts have the same elements, so that a rotation does not remount the children.
  const columnFlex = isTablet ? 1 : undefined
  return (
    <Column gap={isTablet ? 'lg' : 'md'} style={isTablet && styles.row}>
      <Column flex={columnFlex} gap='md'>
        {children}
      </Column>
      <Column flex={columnFlex} gap='md'>
        {secondColumn}
      </Column>
    </Column>
  )
}
