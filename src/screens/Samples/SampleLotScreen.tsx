import { useTranslation } from 'react-i18next'
import { formatLot } from '@/entities/sample'
import { useCurrentUser } from '@/entities/session'
import { LotDetail, RecallExportButton, useLotDetail } from '@/features/sample-stock'
import { IncompleteHistoryBanner } from '@/features/sync'
import type { ScreenProps } from '@/shared/navigation'
import { FloatingButton, Header, QueryView, Screen } from '@/shared/ui'

export function SampleLotScreen({ navigation, route: { params: lot } }: ScreenProps<'SampleLot'>) {
  const { t } = useTranslation('samples')
  const isManager = useCurrentUser().role === 'manager'
  const query = useLotDetail(lot)
  return (
    <Screen>
      <Header
        caption={lot.product}
        title={formatLot(lot.lotNumber)}
        actions={!!query.data?.recipients.length && <RecallExportButton lot={lot} />}
      />
      <QueryView query={query}>
        {detail => (
          <LotDetail
            detail={detail}
            notices={<IncompleteHistoryBanner message={t('stock.incompleteMessage')} />}
          />
        )}
      </QueryView>
      {isManager && (
        <FloatingButton label={t('lot.issueMore')} onPress={() => navigation.navigate('StockIssue', lot)} />
      )}
    </Screen>
  )
}
