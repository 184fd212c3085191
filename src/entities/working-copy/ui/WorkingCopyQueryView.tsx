import { useTranslation } from 'react-i18next'
import { OnlineQueryView, type QueryViewProps } from '@/shared/ui'

export function WorkingCopyQueryView<Data>(props: QueryViewProps<Data>) {
  const { t } = useTranslation('contentAdmin')
  return <OnlineQueryView {...props} offlineMessage={t('offline.message')} />
}
