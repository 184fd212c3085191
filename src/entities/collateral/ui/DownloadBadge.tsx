import { useTranslation } from 'react-i18next'
import { formatPercent } from '@/shared/i18n'
import { Badge, type BadgeProps } from '@/shared/ui'
import { useDownloadState, type DownloadableItem, type DownloadState } from '../model/downloadState'

const APPEARANCES: Record<DownloadState['status'], Omit<BadgeProps, 'label'>> = {
  downloaded: { tone: 'primary', icon: 'check' },
  outdated: { tone: 'warning', icon: 'refresh-cw' },
  queued: { tone: 'info', icon: 'clock' },
  downloading: { tone: 'info', icon: 'download' },
  notDownloaded: { tone: 'neutral', icon: 'download' },
  unavailableOffline: { tone: 'warning', icon: 'cloud-off' },
}

export function DownloadBadge({ item }: { item: DownloadableItem }) {
  const { t } = useTranslation('library')
  const { status, fraction } = useDownloadState(item)
  return (
    <Badge {...APPEARANCES[status]} label={t(`status.${status}`, { percent: formatPercent(fraction) })} />
  )
}
