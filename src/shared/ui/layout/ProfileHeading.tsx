import type { ReactNode } from 'react'
import { Text } from '../Text'
import { Column, Row } from './Stack'

export const PROFILE_AVATAR_SIZE = 64
const MAX_TITLE_LENGTH = 28

interface ProfileHeadingProps {
  name: string
  avatar: ReactNode
  /** Badges and details, below the name. */
  children: ReactNode
}

/** The heading of a detail screen. A long `name` takes a smaller font. */
export function ProfileHeading({ name, avatar, children }: ProfileHeadingProps) {
  return (
    <Row gap='lg'>
      {avatar}
      <Column flex={1} gap='xs'>
        <Text
          role='heading'
          variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
        <Row gap='sm' wrap>
          {children}
        </Row>
      </Column>
    </Row>
  )
}
