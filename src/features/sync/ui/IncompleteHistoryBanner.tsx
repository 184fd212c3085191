import { useTranslation } from 'react-i18next'
import { Banner } from '@/shared/ui'
import { useSyncStatus } from '../model/hooks'

/** Renders nothing once the first transaction sync has finished. `message` names what is incomplete. */
export function IncompleteHistoryBanner({ message }: { message: string }) {
  const { t } = useTranslation('reports')
  return (
    useSyncStatus()?.lastTxSync === null && (
      <Banner icon='download-cloud' tone='info' title={t('incompleteTitle')} message={message} />
    )
  )
}
