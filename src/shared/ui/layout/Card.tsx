import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { styled } from 'styled-components/native'
import { radius, shadows, spacing } from '@/shared/theme'
import { Column, type StackProps } from './Stack'

const Surface = styled(Column)`
  border-radius: ${radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`

export const Divider = styled.View<{ $isInset?: boolean }>`
  height: 1px;
  margin: 0 ${({ $isInset }) => ($isInset ? spacing.lg : 0)}px;
  background-color: ${({ theme }) => theme.colors.border};
`

export function Card({ style, ...props }: StackProps) {
  return <Surface padding='lg' gap='md' {...props} style={[shadows.card, style]} />
}

/** A card of a few rows with dividers between its direct children. Use `CardList` for an unbounded list. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card padding='none' gap='none'>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider $isInset />}
            {child}
          </Fragment>
        ))}
    </Card>
  )
}
