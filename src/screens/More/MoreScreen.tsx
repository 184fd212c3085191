import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useDeviceServices } from '@/shared/services'
import { Header, RowGroup, Screen, ScrollContent, Text, TwoColumns } from '@/shared/ui'
import { MENU_SECTIONS } from './menuSections'

function MenuSection({ name }: { name: keyof typeof MENU_SECTIONS }) {
  const { role } = useCurrentUser()
  return (
    <RowGroup>
      {MENU_SECTIONS[name]
        .filter(({ roles }) => !roles || roles.includes(role))
        .map(({ Row }, rowIndex) => (
          <Row key={rowIndex} />
        ))}
    </RowGroup>
  )
}

export function MoreScreen() {
  const { t } = useTranslation(['more', 'common'])
  const { appVersion } = useDeviceServices().config
  return (
    <Screen>
      <Header isTab title={t('common:tabs.More')} />
      <ScrollContent isWide>
        <TwoColumns
          secondColumn={
            <>
              <MenuSection name='settings' />
              <MenuSection name='account' />
              <Text variant='caption' color='textSecondary' align='center' selectable>
                {t('version', { appVersion })}
              </Text>
            </>
          }
        >
          <MenuSection name='profile' />
          <MenuSection name='work' />
        </TwoColumns>
      </ScrollContent>
    </Screen>
  )
}
