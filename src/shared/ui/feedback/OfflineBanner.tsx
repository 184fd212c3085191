import { useTranslation } from 'react-i18next'
import { useConnectionType } from '@/shared/services'
import { Banner } from './Banner'

/** For a screen whose changes need the server. It renders nothing while the device is connected. */
export function OfflineBanner() {
  const { t } = useTranslation()
  return (
    useConnectionType() === 'none' && (
      <Banner icon='wifi-off' title={t('states.offlineTitle')} message={t('states.offlineChanges')} />
    )
  )
}
