import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { styled, useTheme } from 'styled-components/native'
import { i18n } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { radius, sizes, spacing, type Tone } from '@/shared/theme'
import { Badge, Icon, Row, Text, Touchable, type IconName } from '@/shared/ui'
import { useSyncStatus } from '../model/hooks'
import type { SyncState, SyncStatus } from '../model/syncStatus'

export const STATE_STYLES: Record<SyncState, { tone: Tone; icon: IconName }> = {
  synced: { tone: 'primary', icon: 'check-circle' },
  pending: { tone: 'warning', icon: 'upload-cloud' },
  syncing: { tone: 'info', icon: 'refresh-cw' },
  failed: { tone: 'error', icon: 'alert-circle' },
}

const TouchTarget = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`

const Pill = styled(Row)<{ $tone: Tone }>`
  min-height: 32px;
  padding: 0 ${spacing.md}px;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`

const Spinner = styled(ActivityIndicator)`
  width: 16px;
  transform: scale(0.75);
`

function getStateLabel({ state, pendingCount }: SyncStatus): string {
  return i18n.t(`sync:indicator.${state}`, { count: pendingCount })
}

/** The four-state pill for a tab's header. It opens the Sync screen. */
export function SyncIndicator() {
  const { t } = useTranslation('sync')
  const navigation = useAppNavigation()
  const { colors } = useTheme()
  const status = useSyncStatus()
  if (!status) {
    return null
  }
  const { tone, icon } = STATE_STYLES[status.state]
  const label = getStateLabel(status)
  return (
    <TouchTarget aria-label={t('indicator.label', { label })} onPress={() => navigation.navigate('Sync')}>
      <Pill gap='sm' $tone={tone}>
        {status.isSyncing ? (
          <Spinner aria-hidden color={colors[tone]} />
        ) : (
          <Icon name={icon} size={16} color={tone} />
        )}
        <Text variant='label' color={tone} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Pill>
    </TouchTarget>
  )
}

/** The sync state as a badge, for a row that is itself a button. */
export function SyncBadge() {
  const status = useSyncStatus()
  return status && <Badge label={getStateLabel(status)} tone={STATE_STYLES[status.state].tone} />
}
