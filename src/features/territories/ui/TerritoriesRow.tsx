import { useTranslation } from 'react-i18next'
import { useTerritories } from '@/entities/user'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow } from '@/shared/ui'

export function TerritoriesRow() {
  const { t } = useTranslation('admin')
  const navigation = useAppNavigation()
  const { data: territories } = useTerritories()
  return (
    <MenuRow
      icon='map'
      title={t('territories.title')}
      subtitle={territories && t('territories.count', { count: territories.length })}
      onPress={() => navigation.navigate('Territories')}
    />
  )
}
