import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow } from '@/shared/ui'

export function CatalogRow() {
  const { t } = useTranslation('admin')
  const navigation = useAppNavigation()
  return (
    <MenuRow
      icon='package'
      title={t('catalog.title')}
      subtitle={t('catalog.subtitle')}
      onPress={() => navigation.navigate('Catalog')}
    />
  )
}
