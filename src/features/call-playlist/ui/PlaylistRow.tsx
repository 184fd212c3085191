import { useTranslation } from 'react-i18next'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import {
  CollateralThumbnail,
  DownloadBadge,
  formatCollateralType,
  useDownloadState,
} from '@/entities/collateral'
import { formatDate, formatTimer, i18n } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { useIsLargeText } from '@/shared/theme'
import { Badge, Column, Row, SortableRow, Text, type SheetAction } from '@/shared/ui'
import type { PlaylistEntry } from '../api/loadPlaylist'

const MAX_REASON_COUNT = 2
const THUMBNAIL_WIDTH_FRACTION = 0.22
const MAX_THUMBNAIL_WIDTH = 128

function formatReasons(reasons: string[]): string {
  if (reasons.length === 0) {
    return i18n.t('calls:playlist.addedByYou')
  }
  const terms = reasons.slice(0, MAX_REASON_COUNT).join(', ')
  const hiddenCount = reasons.length - MAX_REASON_COUNT
  return i18n.t(hiddenCount > 0 ? 'calls:playlist.matchesMore' : 'calls:playlist.matches', {
    terms,
    hiddenCount,
  })
}

function ViewBadges({ entry }: { entry: PlaylistEntry }) {
  const { t } = useTranslation('calls')
  if (entry.shownSeconds === null) {
    return entry.lastSeenDate ? (
      <Badge label={t('playlist.seen', { date: formatDate(entry.lastSeenDate) })} />
    ) : (
      <Badge tone='info' label={t('playlist.notSeen')} />
    )
  }
  return (
    <>
      <Badge
        icon='check'
        tone='primary'
        label={t('playlist.shown', { time: formatTimer(entry.shownSeconds) })}
      />
      {entry.likeCount > 0 && (
        <Row role='img' aria-label={t('playlist.likeCount', { count: entry.likeCount })}>
          <Badge icon='heart' tone='error' label={String(entry.likeCount)} />
        </Row>
      )}
    </>
  )
}

interface PlaylistRowProps {
  entry: PlaylistEntry
  actions: SheetAction[]
  onPress: () => void
}

export function PlaylistRow({ entry, actions, onPress }: PlaylistRowProps) {
  const { t } = useTranslation('calls')
  const { status } = useDownloadState(entry)
  const isLargeText = useIsLargeText()
  const thumbnailWidth = Math.min(
    Math.round(useSafeAreaFrame().width * THUMBNAIL_WIDTH_FRACTION),
    MAX_THUMBNAIL_WIDTH,
  )
  const details = joinDetails(
    entry.type === 'presentation'
      ? t('playlist.slideCount', { count: entry.slideCount })
      : formatCollateralType(entry.type),
    formatReasons(entry.reasons),
  )
  return (
    <SortableRow title={entry.title} actions={actions} onPress={onPress}>
      {!isLargeText && <CollateralThumbnail item={entry} width={thumbnailWidth} />}
      <Column flex={1} gap='xs'>
        <Text variant='rowTitle'>{entry.title}</Text>
        <Text variant='caption' color='textSecondary'>
          {details}
        </Text>
        <Row gap='xs' wrap>
          {status !== 'unavailableOffline' && <ViewBadges entry={entry} />}
          {status !== 'downloaded' && <DownloadBadge item={entry} />}
        </Row>
      </Column>
    </SortableRow>
  )
}
