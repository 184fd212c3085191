import { useTranslation } from 'react-i18next'
import { useGeofences } from '@/entities/geofence'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow } from '@/shared/ui'

export function GeofencesRow() {
  const { t } = useTranslation('geofences')
  const navigation = useAppNavigation()
  const geofences = useGeofences().data
  return (
    <MenuRow
      icon='map'
      title={t('list.title')}
      subtitle={geofences && t('list.count', { count: geofences.length })}
      onPress={() => navigation.navigate('Geofences')}
    />
  )
}
