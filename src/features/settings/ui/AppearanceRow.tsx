import { useTranslation } from 'react-i18next'
import { IconTile, MenuRow, OptionSheet, useSheet, type IconName } from '@/shared/ui'
import { APPEARANCES, useAppearance, type Appearance } from '../model/appearance'

const ICONS: Record<Appearance, IconName> = { system: 'smartphone', light: 'sun', dark: 'moon' }

export function AppearanceRow() {
  const { t } = useTranslation('more', { keyPrefix: 'appearance' })
  const sheet = useSheet()
  const { appearance, saveAppearance } = useAppearance()
  const options = APPEARANCES.map(value => ({
    value,
    label: t(`${value}.label`),
    description: t(`${value}.description`),
    leading: <IconTile icon={ICONS[value]} tone='neutral' />,
  }))
  return (
    <>
      <MenuRow
        icon='moon'
        tone='neutral'
        title={t('title')}
        valueText={appearance && t(`${appearance}.label`)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('title')}
        options={options}
        value={appearance}
        onChange={saveAppearance}
      />
    </>
  )
}
