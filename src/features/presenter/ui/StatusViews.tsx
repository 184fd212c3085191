import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { styled } from 'styled-components/native'
import {
  CollateralThumbnail,
  useDownloadManager,
  useDownloadState,
  type CollateralSummary,
} from '@/entities/collateral'
import { formatFileSize, getErrorMessage } from '@/shared/i18n'
import { useConnectionType } from '@/shared/services'
import { spacing } from '@/shared/theme'
import { Button, Column, EmptyState, ProgressBar, Text } from '@/shared/ui'
import { RoundButton } from './controls/ControlButtons'

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } })

const CloseButtonArea = styled.View`
  position: absolute;
  top: ${spacing.md}px;
  left: ${spacing.lg}px;
`

const ProgressColumn = styled(Column)`
  width: 100%;
  max-width: 320px;
  align-self: center;
`

/** Centers a state that is displayed instead of the slides, below the close button. */
export function StatusLayout({ onClose, children }: { onClose: () => void; children?: ReactNode }) {
  const { t } = useTranslation('presenter')
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <CloseButtonArea>
        <RoundButton icon='x' label={t('close')} onPress={onClose} />
      </CloseButtonArea>
    </>
  )
}

export function NotFoundStatus({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('presenter')
  return (
    <EmptyState icon='file-minus' tone='neutral' title={t('notFound.title')} message={t('notFound.message')}>
      <Button label={t('notFound.close')} onPress={onClose} />
    </EmptyState>
  )
}

interface DownloadStatusProps {
  item: CollateralSummary
  onClose: () => void
  /** Presents the older version on the device. The download continues. */
  onSkip?: () => void
}

/** Downloads `item` on mount, and again when the connection changes. */
export function DownloadStatus({ item, onClose, onSkip }: DownloadStatusProps) {
  const { t } = useTranslation(['presenter', 'library', 'common'])
  const manager = useDownloadManager()
  const connectionType = useConnectionType()
  const { fraction, error } = useDownloadState(item)

  function startDownload() {
    // A rejection means only that the request for a later retry was not stored. The transfer reports its own error.
    manager.downloadItem(item.id).catch(() => undefined)
  }
  const handleConnectionChange = useEffectEvent(startDownload)
  useEffect(() => {
    if (connectionType) {
      handleConnectionChange()
    }
  }, [connectionType])

  function cancelDownload() {
    onClose()
    return manager.cancelDownload(item.id)
  }

  if (error) {
    return (
      <EmptyState
        icon='cloud-off'
        tone='warning'
        title={t('library:status.unavailableOffline')}
        message={connectionType === 'none' ? t('offlineMessage') : getErrorMessage(error)}
      >
        <Button label={t('common:actions.retry')} icon='refresh-cw' onPress={startDownload} />
      </EmptyState>
    )
  }
  return (
    <ProgressColumn gap='lg' padding='lg'>
      <Column align='center' gap='lg'>
        <CollateralThumbnail item={item} width={180} />
        <Text role='heading' variant='heading' align='center' numberOfLines={2}>
          {item.title}
        </Text>
      </Column>
      <Column gap='sm'>
        <ProgressBar fraction={fraction} color='primary' accessibilityLabel={t('library:downloading')} />
        <Text variant='caption' color='textSecondary' align='center'>
          {t(onSkip ? 'updateProgress' : 'downloadProgress', {
            version: item.version,
            received: formatFileSize(fraction * item.sizeBytes),
            total: formatFileSize(item.sizeBytes),
          })}
        </Text>
      </Column>
      {onSkip && (
        <Button
          label={t('presentLocalVersion', { version: item.localVersion })}
          icon='play'
          onPress={onSkip}
        />
      )}
      <Button label={t('library:details.cancel')} variant='secondary' onPress={cancelDownload} />
    </ProgressColumn>
  )
}
