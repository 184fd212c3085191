import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseQuery } from '@/shared/database'
import { formatNumber, formatPercent } from '@/shared/i18n'
import { useConnectionType } from '@/shared/services'
import { Banner, Button, Card, IconTile, ListRow, ProgressBar, Row, RowGroup, Text } from '@/shared/ui'
import { countMasterRecords } from '../api/countMasterRecords'
import { usePullProgress, useSyncRunner, useSyncStatus } from '../model/hooks'
import { getRunErrorText } from './texts'

const ROWS = [
  { name: 'doctors', icon: 'users' },
  { name: 'chemists', icon: 'shopping-bag' },
  { name: 'callPlans', icon: 'calendar' },
  { name: 'collateral', icon: 'book-open' },
] as const

const ADMIN_ROWS = [
  { name: 'users', icon: 'users' },
  { name: 'collateral', icon: 'book-open' },
] as const

/** The records received so far, and a retry if the download has stopped. */
export function FirstSyncProgress() {
  const { t } = useTranslation(['sync', 'common'])
  const fraction = usePullProgress('master') ?? 0
  const { role } = useCurrentUser()
  const { requestSync } = useSyncRunner()
  const status = useSyncStatus()
  const isOffline = useConnectionType() === 'none'
  const { data: counts } = useDatabaseQuery(['sync', 'masterCounts'], countMasterRecords)
  const errorCode = status?.isSyncing ? null : status?.lastError

  return (
    <>
      <Card>
        <Row justify='space-between' gap='sm' wrap>
          <Text variant='rowTitle'>
            {t(isOffline || errorCode ? 'firstSync.paused' : 'firstSync.downloading')}
          </Text>
          <Text variant='rowTitle' color='textSecondary'>
            {formatPercent(fraction)}
          </Text>
        </Row>
        <ProgressBar fraction={fraction} accessibilityLabel={t('firstSync.downloading')} />
      </Card>
      {isOffline && (
        <Banner icon='wifi-off' title={t('firstSync.offlineTitle')} message={t('firstSync.offlineMessage')} />
      )}
      {!isOffline && !!errorCode && (
        <>
          <Banner
            icon='cloud-off'
            tone='error'
            title={t('firstSync.stoppedTitle')}
            message={getRunErrorText(errorCode)}
          />
          <Button label={t('common:actions.retry')} icon='refresh-cw' onPress={requestSync} />
        </>
      )}
      <RowGroup>
        {(role === 'admin' ? ADMIN_ROWS : ROWS).map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`firstSync.${name}`)}
            leading={<IconTile icon={icon} tone={counts?.[name] ? 'primary' : 'neutral'} />}
            trailing={
              <Text variant='rowTitle' color='textSecondary'>
                {formatNumber(counts?.[name] ?? 0)}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </>
  )
}
