import { useTranslation } from 'react-i18next'
import { useDatabaseQuery } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { Badge, Banner, MenuRow, RowGroup } from '@/shared/ui'
import { countFlaggedCalls } from '../api/flags'

function useFlagLink() {
  const navigation = useAppNavigation()
  const { callCount = 0, openCount = 0 } =
    useDatabaseQuery(['flaggedCallCounts'], countFlaggedCalls).data ?? {}
  return {
    hasFlags: callCount > 0,
    openCount,
    openList: () => navigation.navigate('SampleFlags'),
  }
}

export function SampleFlagsBanner() {
  const { t } = useTranslation('samples')
  const { openCount, openList } = useFlagLink()
  return (
    openCount > 0 && (
      <Banner
        icon='flag'
        tone='error'
        title={t('flags.alertTitle', { count: openCount })}
        message={t('flags.alertMessage')}
        onPress={openList}
      />
    )
  )
}

export function SampleFlagsCard() {
  const { t } = useTranslation('samples')
  const { hasFlags, openCount, openList } = useFlagLink()
  return (
    hasFlags && (
      <RowGroup>
        <MenuRow
          icon='flag'
          tone={openCount > 0 ? 'error' : 'neutral'}
          title={t('flags.title')}
          trailing={
            openCount > 0 && <Badge tone='error' label={t('flags.openCount', { count: openCount })} />
          }
          onPress={openList}
        />
      </RowGroup>
    )
  )
}
