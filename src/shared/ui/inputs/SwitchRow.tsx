import { Switch } from 'react-native'
import { useTheme } from 'styled-components/native'
import { ListRow, type ListRowProps } from '../layout/ListRow'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({ title, subtitle, leading, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme()
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.onHero}
          trackColor={{ false: colors.fieldBorder, true: colors.brand }}
        />
      }
    />
  )
}
