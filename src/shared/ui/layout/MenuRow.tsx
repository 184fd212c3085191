import type { Tone } from '@/shared/theme'
import { IconTile } from '../display/Tiles'
import type { IconName } from '../Icon'
import { Text } from '../Text'
import { ListRow, type ListRowProps } from './ListRow'

interface MenuRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing' | 'onPress'> {
  icon: IconName
  tone?: Tone
  /** The current value of a setting. It replaces `trailing`. */
  valueText?: string
}

/** A row with an icon, and with a chevron if it has `onPress`. */
export function MenuRow({ icon, tone, valueText, trailing, ...rowProps }: MenuRowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={valueText ? <Text color='textSecondary'>{valueText}</Text> : trailing}
      hasChevron={rowProps.onPress !== undefined}
    />
  )
}
