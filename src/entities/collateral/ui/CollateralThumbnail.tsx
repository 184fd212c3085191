import { Image, StyleSheet } from 'react-native'
import { styled } from 'styled-components/native'
import type { Collateral } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { radius } from '@/shared/theme'
import { Icon, type IconName } from '@/shared/ui'

const TYPE_ICONS: Record<Collateral['type'], IconName> = {
  presentation: 'monitor',
  brochure: 'book-open',
  document: 'file-text',
  picture: 'image',
  video: 'play-circle',
  form: 'check-square',
}

const Frame = styled.View<{ $width?: number }>(({ theme, $width }) => ({
  width: $width ?? '100%',
  aspectRatio: 4 / 3,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  borderRadius: $width ? radius.badge : 0,
  // Outlines a white slide on a white card.
  borderWidth: $width ? StyleSheet.hairlineWidth : 0,
  borderColor: theme.colors.border,
  backgroundColor: theme.colors.primaryTint,
}))

export function formatCollateralType(type: Collateral['type']): string {
  return i18n.t(`library:types.${type}`)
}

interface CollateralThumbnailProps {
  item: Pick<Collateral, 'thumbnail' | 'type'>
  /** Without it, the thumbnail fills its parent's width and has square corners. */
  width?: number
}

/** The 4:3 cover of an item. It arrives with sync, so it needs no download. */
export function CollateralThumbnail({ item, width }: CollateralThumbnailProps) {
  return (
    <Frame aria-hidden $width={width}>
      {item.thumbnail ? (
        <Image source={{ uri: item.thumbnail }} resizeMode='cover' style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={TYPE_ICONS[item.type]} size={width ? width / 3 : 40} color='primary' />
      )}
    </Frame>
  )
}
