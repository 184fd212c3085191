import { useTranslation } from 'react-i18next'
import { useTaggedDoctors } from '@/entities/doctor'
import { useGeofence, type GeofenceSummary } from '@/entities/geofence'
import { DeleteGeofenceButton, GeofenceForm, useGeofenceEditor } from '@/features/geofence-form'
import { MapSkeleton } from '@/shared/map'
import type { ScreenProps } from '@/shared/navigation'
import { Button, EmptyState, Header, QueryView, Screen, Skeleton, useInitialData } from '@/shared/ui'
import { GeofenceMap } from './GeofenceMap'

function Editor({ initialGeofence }: { initialGeofence?: GeofenceSummary }) {
  const { t } = useTranslation('geofences')
  const doctorQuery = useTaggedDoctors()
  const editor = useGeofenceEditor(doctorQuery.data ?? [], initialGeofence)
  return (
    <Screen>
      <Header
        title={t(initialGeofence ? 'form.editTitle' : 'form.newTitle')}
        actions={initialGeofence && <DeleteGeofenceButton geofence={initialGeofence} editor={editor} />}
      />
      <GeofenceForm
        editor={editor}
        map={
          <QueryView query={doctorQuery} skeleton={<MapSkeleton />}>
            {() => <GeofenceMap editor={editor} />}
          </QueryView>
        }
      />
    </Screen>
  )
}

function GeofenceLoader({ geofenceId, onClose }: { geofenceId: string; onClose: () => void }) {
  const { t } = useTranslation('geofences')
  const query = useGeofence(geofenceId)
  const initialGeofence = useInitialData(query)
  if (initialGeofence) {
    return <Editor initialGeofence={initialGeofence} />
  }
  return (
    <Screen>
      <Header title={t('form.editTitle')} />
      <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
        {geofence =>
          !geofence && (
            <EmptyState
              icon='target'
              tone='neutral'
              title={t('notFound.title')}
              message={t('notFound.message')}
            >
              <Button label={t('notFound.close')} onPress={onClose} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  )
}

export function GeofenceFormScreen({ navigation, route }: ScreenProps<'GeofenceForm'>) {
  const geofenceId = route.params?.geofenceId
  return geofenceId ? (
    <GeofenceLoader key={geofenceId} geofenceId={geofenceId} onClose={() => navigation.goBack()} />
  ) : (
    <Editor />
  )
}
