import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useGeofences } from '@/entities/geofence'
import { GeofenceList } from '@/features/geofence-list'
import { Header, QueryView, Screen, SearchField } from '@/shared/ui'

export function GeofencesScreen() {
  const { t } = useTranslation('geofences')
  const query = useGeofences()
  const [searchText, setSearchText] = useState('')
  return (
    <Screen>
      <Header title={t('list.title')}>
        {query.data?.length !== 0 && (
          <SearchField placeholder={t('list.search')} value={searchText} onChange={setSearchText} />
        )}
      </Header>
      <QueryView query={query}>
        {geofences => <GeofenceList geofences={geofences} searchText={searchText} />}
      </QueryView>
    </Screen>
  )
}
