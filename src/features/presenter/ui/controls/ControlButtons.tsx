import { useTranslation } from 'react-i18next'
import Svg, { Path } from 'react-native-svg'
import { styled } from 'styled-components/native'
import { CollateralThumbnail, type CollateralSummary } from '@/entities/collateral'
import { radius, sizes, spacing, themes } from '@/shared/theme'
import { Column, Icon, IconButton, Text, Touchable, type IconName } from '@/shared/ui'

const LIKED_COLORS = themes.light.colors
const HEART_PATH = 'M12 21 3.6 12.6a5.3 5.3 0 0 1 7.5-7.5l.9.9.9-.9a5.3 5.3 0 0 1 7.5 7.5Z'
/** Keeps the controls in one row at any system font size. */
export const MAX_FONT_SCALE = 1.3

export const ControlSurface = styled.View`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme }) => theme.colors.neutralTint};
`

const LikeContainer = styled(Touchable)<{ $isLiked: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  min-width: 104px;
  min-height: ${sizes.touchTarget}px;
  padding: 0 ${spacing.lg}px;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme, $isLiked }) => ($isLiked ? LIKED_COLORS.card : theme.colors.neutralTint)};
`

const NextItemContainer = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`

export function RoundButton(props: {
  icon: IconName
  label: string
  isDisabled?: boolean
  onPress: () => void
}) {
  return (
    <ControlSurface>
      <IconButton {...props} size={20} />
    </ControlSurface>
  )
}

export function FilledHeart({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 24 24'>
      <Path d={HEART_PATH} fill={LIKED_COLORS.error} />
    </Svg>
  )
}

export function LikeButton({ isLiked, onPress }: { isLiked: boolean; onPress: () => void }) {
  const { t } = useTranslation('presenter')
  return (
    <LikeContainer aria-label={t(isLiked ? 'liked' : 'like')} $isLiked={isLiked} onPress={onPress}>
      {isLiked ? <FilledHeart size={20} /> : <Icon name='heart' size={18} />}
      <Text
        variant='rowTitle'
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isLiked && { color: LIKED_COLORS.error }}
      >
        {t(isLiked ? 'liked' : 'like')}
      </Text>
    </LikeContainer>
  )
}

export function NextItemButton({ item, onPress }: { item: CollateralSummary; onPress: () => void }) {
  const { t } = useTranslation('presenter')
  return (
    <NextItemContainer aria-label={`${t('upNext')}: ${item.title}`} onPress={onPress}>
      <CollateralThumbnail item={item} width={52} />
      <Column flex={1}>
        <Text variant='overline' color='primary' maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('upNext')}
        </Text>
        <Text variant='label' numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {item.title}
        </Text>
      </Column>
      <Icon name='chevron-right' color='primary' />
    </NextItemContainer>
  )
}
