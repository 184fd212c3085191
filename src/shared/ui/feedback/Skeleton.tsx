import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { radius } from '@/shared/theme'
import { Card, RowGroup } from '../layout/Card'
import { ReadableColumn } from '../layout/Screen'
import { Column, Row } from '../layout/Stack'

export const SkeletonBlock = styled.View<{ $height: number; $width?: number | `${number}%` }>(
  ({ theme, $height, $width = '100%' }) => ({
    width: $width,
    height: $height,
    borderRadius: $width === $height ? radius.pill : radius.badge,
    backgroundColor: theme.colors.neutralTint,
  }),
)

interface SkeletonProps {
  shape?: 'rows' | 'cards'
  count?: number
  /** Omits the screen gutter, for use inside padded content. */
  isInline?: boolean
}

export function Skeleton({ shape = 'rows', count = shape === 'rows' ? 6 : 3, isInline }: SkeletonProps) {
  const { t } = useTranslation()
  const indexes = [...Array(count).keys()]
  return (
    <ReadableColumn
      accessible
      role='progressbar'
      aria-label={t('states.loading')}
      flex={isInline ? undefined : 1}
      padding={isInline ? 'none' : 'lg'}
      gap='md'
    >
      {shape === 'cards' ? (
        indexes.map(index => (
          <Card key={index}>
            <SkeletonBlock $height={14} $width='40%' />
            <SkeletonBlock $height={64} />
          </Card>
        ))
      ) : (
        <RowGroup>
          {indexes.map(index => (
            <Row key={index} gap='md' paddingX='lg' paddingY='md'>
              <SkeletonBlock $height={44} $width={44} />
              <Column flex={1} gap='sm'>
                <SkeletonBlock $height={14} $width='60%' />
                <SkeletonBlock $height={12} $width='40%' />
              </Column>
            </Row>
          ))}
        </RowGroup>
      )}
    </ReadableColumn>
  )
}
