import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useDeviceServices } from '@/shared/services'
import { Header, RowGroup, Screen, ScrollContent, Text } from '@/shared/ui'
import { MENU_SECTIONS } from './menuSections'

export function MoreScreen() {
  const { t } = useTranslation(['more', 'common'])
  const { role } = useCurrentUser()
  const { appVersion } = useDeviceServices().config
  const sections = Object.values(MENU_SECTIONS)
    .map(entries => entries.filter(({ roles }) => !roles || roles.includes(role)))
    .filter(entries => entries.length > 0)
  return (
    <Screen>
      <Header isTab title={t('common:tabs.More')} />
      <ScrollContent>
        {sections.map((entries, sectionIndex) => (
          <RowGroup key={sectionIndex}>
            {entries.map(({ Row }, rowIndex) => (
              <Row key={rowIndex} />
            ))}
          </RowGroup>
        ))}
        <Text variant='caption' color='textSecondary' align='center' selectable>
          {t('version', { appVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  )
}
