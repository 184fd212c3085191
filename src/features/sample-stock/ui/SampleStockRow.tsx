import { useTranslation } from 'react-i18next'
import { getLotStatus } from '@/entities/sample'
import { joinDetails, useToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow } from '@/shared/ui'
import { useStockLots } from '../model/hooks'

export function SampleStockRow() {
  const { t } = useTranslation('samples')
  const navigation = useAppNavigation()
  const today = useToday()
  const { data: lots = [] } = useStockLots()
  const warnings = (['expired', 'expiring'] as const).map(status => {
    const count = lots.filter(lot => getLotStatus(lot, today) === status).length
    return count > 0 && t(`stock.${status}Lots`, { count })
  })
  return (
    <MenuRow
      icon='package'
      title={t('stock.title')}
      subtitle={joinDetails(...warnings) || t('stock.hint')}
      onPress={() => navigation.navigate('SampleStock')}
    />
  )
}
