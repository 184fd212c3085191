import { useTranslation } from 'react-i18next'
import { TargetingFilters, TargetingList, useTargetingList } from '@/features/targeting'
import { formatNumber } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { Header, Screen, Text } from '@/shared/ui'

export function TargetingScreen({ route }: ScreenProps<'Targeting'>) {
  const { t } = useTranslation('team')
  const list = useTargetingList(route.params?.repId)
  const hasDoctors = !!list.doctorsQuery.data?.length
  const count = list.rows.length
  return (
    <Screen>
      <Header
        title={t('targeting.title')}
        actions={
          hasDoctors && (
            <Text color='textSecondary'>
              {t('targeting.doctorCount', { count, value: formatNumber(count) })}
            </Text>
          )
        }
      >
        {hasDoctors && <TargetingFilters list={list} />}
      </Header>
      <TargetingList list={list} />
    </Screen>
  )
}
