import type { ReactNode } from 'react'
import { spacing, useIsLargeText } from '@/shared/theme'
import { Text } from '../Text'
import { Row } from './Stack'

export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  const isLargeText = useIsLargeText()
  return (
    <Row gap='sm' justify='space-between' wrap={isLargeText} style={{ marginTop: spacing.xs }}>
      <Text role='heading' variant='section'>
        {title}
      </Text>
      {children}
    </Row>
  )
}
