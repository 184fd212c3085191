import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow } from '@/shared/ui'

export function SampleStockRow() {
  const { t } = useTranslation('samples')
  const navigation = useAppNavigation()
  return (
    <MenuRow
      icon='package'
      title={t('stock.title')}
      subtitle={t('stock.hint')}
      onPress={() => navigation.navigate('SampleStock')}
    />
  )
}
