import { useTranslation } from 'react-i18next'
import type { SyncScope } from '@/shared/database'
import { formatDay, formatTime } from '@/shared/i18n'
import { useConnectionType } from '@/shared/services'
import {
  Card,
  EmptyState,
  IconTile,
  ListRow,
  ProgressBar,
  RowGroup,
  Text,
  TrailingGroup,
  type IconName,
} from '@/shared/ui'
import { usePullProgress } from '../model/hooks'
import type { SyncStatus } from '../model/syncStatus'
import { STATE_STYLES } from './SyncIndicator'
import { getRunErrorText } from './texts'

const SCOPE_ICONS: Record<SyncScope, IconName> = { master: 'database', tx: 'repeat' }
const SUMMARY_ICONS: Record<string, IconName> = {
  interrupted: 'cloud-off',
  outdated: 'clock',
  offline: 'wifi-off',
}

function getSummaryKey({ state, lastError }: SyncStatus, isOffline: boolean) {
  if (state === 'failed' && lastError) {
    return lastError === 'record_rejected' ? 'rejected' : 'interrupted'
  }
  if (state === 'failed') {
    return 'outdated'
  }
  return isOffline ? 'offline' : state
}

function ScopeRow({ scope, lastSyncAt }: { scope: SyncScope; lastSyncAt: string | null }) {
  const { t } = useTranslation('sync', { keyPrefix: 'scopes' })
  const fraction = usePullProgress(scope)
  return (
    <ListRow
      title={t(`${scope}.title`)}
      subtitle={t(`${scope}.subtitle`)}
      leading={<IconTile icon={SCOPE_ICONS[scope]} />}
      trailing={
        <TrailingGroup>
          <Text color='textSecondary'>{lastSyncAt ? formatTime(lastSyncAt) : t('never')}</Text>
          {!!lastSyncAt && (
            <Text variant='caption' color='textSecondary'>
              {formatDay(lastSyncAt)}
            </Text>
          )}
        </TrailingGroup>
      }
    >
      {fraction !== null && <ProgressBar fraction={fraction} accessibilityLabel={t(`${scope}.title`)} />}
    </ListRow>
  )
}

/** The state in words, and the last sync of each scope. */
export function SyncSummary({ status }: { status: SyncStatus }) {
  const { t } = useTranslation('sync', { keyPrefix: 'summary' })
  const key = getSummaryKey(status, useConnectionType() === 'none')
  const { tone, icon } = STATE_STYLES[status.state]
  return (
    <>
      <Card paddingX='none' paddingY='sm' aria-live='polite'>
        <EmptyState
          icon={SUMMARY_ICONS[key] ?? icon}
          tone={tone}
          title={t(`${key}.title`)}
          message={t(`${key}.message`, { reason: getRunErrorText(status.lastError ?? '') })}
          isCompact
        />
      </Card>
      <RowGroup>
        <ScopeRow scope='master' lastSyncAt={status.lastMasterSync} />
        <ScopeRow scope='tx' lastSyncAt={status.lastTxSync} />
      </RowGroup>
    </>
  )
}
