import type { ReactNode } from 'react'
import { useIsTablet } from '@/shared/theme'
import { Column, Row } from './Stack'

interface TwoColumnsProps {
  children: ReactNode
  secondColumn: ReactNode
  /** Pass false when either column would be empty. */
  isEnabled?: boolean
}

/** Inside `ScrollContent`, displays `secondColumn` beside `children` on a tablet and below them on a phone. */
export function TwoColumns({ children, secondColumn, isEnabled = true }: TwoColumnsProps) {
  const isTablet = useIsTablet()
  if (!isTablet || !isEnabled) {
    return (
      <>
        {children}
        {secondColumn}
      </>
    )
  }
  return (
    <Row gap='lg' align='flex-start'>
      <Column flex={1} gap='md'>
        {children}
      </Column>
      <Column flex={1} gap='md'>
        {secondColumn}
      </Column>
    </Row>
  )
}
