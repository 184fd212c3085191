import { useTranslation } from 'react-i18next'
import { useChemistCount } from '@/entities/chemist'
import { formatNumber } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow } from '@/shared/ui'

export function ChemistsRow() {
  const { t } = useTranslation('chemists')
  const navigation = useAppNavigation()
  const { data: count } = useChemistCount()
  return (
    <MenuRow
      icon='shopping-bag'
      title={t('title')}
      subtitle={count === undefined ? undefined : t('count', { count, value: formatNumber(count) })}
      onPress={() => navigation.navigate('Chemists')}
    />
  )
}
