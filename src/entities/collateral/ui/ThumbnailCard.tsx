import type { ReactNode } from 'react'
import { styled } from 'styled-components/native'
import type { Collateral } from '@/shared/database'
import { radius } from '@/shared/theme'
import { Card, Column, Divider, Touchable } from '@/shared/ui'
import { CollateralThumbnail } from './CollateralThumbnail'

const Container = styled(Card)`
  flex-grow: 1;
`

const Content = styled(Touchable)`
  flex-grow: 1;
  overflow: hidden;
  border-radius: ${radius.card}px;
`

const Body = styled(Column)`
  flex-grow: 1;
`

interface ThumbnailCardProps {
  item: Pick<Collateral, 'thumbnail' | 'type'>
  children: ReactNode
  /** A control above the thumbnail. A screen reader cannot reach one inside `children`. */
  overlay?: ReactNode
  onPress: () => unknown
  onLongPress?: () => void
}

/** A cell of a `CardGrid`, with the thumbnail of `item` above `children`. */
export function ThumbnailCard({ item, children, overlay, onPress, onLongPress }: ThumbnailCardProps) {
  return (
    <Container padding='none' gap='none'>
      <Content onPress={onPress} onLongPress={onLongPress}>
        <CollateralThumbnail item={item} />
        <Divider />
        <Body gap='xs' padding='md'>
          {children}
        </Body>
      </Content>
      {overlay}
    </Container>
  )
}
