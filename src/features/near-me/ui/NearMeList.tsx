import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { isDoctorDue, useHasCallHistory, useTaggedDoctors, type TaggedDoctor } from '@/entities/doctor'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseQuery } from '@/shared/database'
import { formatDistance, formatNumber } from '@/shared/i18n'
import { useToday } from '@/shared/lib'
import { LocationUnavailableState } from '@/shared/location'
import { useAppNavigation } from '@/shared/navigation'
import { useDeviceServices, type Position } from '@/shared/services'
import {
  Banner,
  Button,
  CardList,
  Column,
  EmptyState,
  QueryView,
  ScrollContent,
  Skeleton,
  Text,
} from '@/shared/ui'
import { listPlannedDoctorIds } from '../api/listPlannedDoctorIds'
import { listNearbyDoctors, RADIUS_OPTIONS_M } from '../model/listNearbyDoctors'
import type { NearMeState } from '../model/useNearMe'
import { NearbyDoctorRow, type VisitStatus } from './NearbyDoctorRow'

const COARSE_ACCURACY_M = 300

interface NearbyDoctorsProps extends Omit<NearMeState, 'currentPosition'> {
  doctors: TaggedDoctor[]
  position: Position
}

function NoDoctorsState({ doctors, position, radiusM, setRadiusM }: NearbyDoctorsProps) {
  const { t } = useTranslation('map')
  const navigation = useAppNavigation()
  const [nearest] = listNearbyDoctors(doctors, position, Infinity)
  const widerRadiusM = nearest && RADIUS_OPTIONS_M.find(option => option >= nearest.distanceM)
  return (
    <EmptyState
      icon='map-pin'
      title={nearest ? t('nearMe.emptyTitle', { radius: formatDistance(radiusM) }) : t('untagged.title')}
      message={
        nearest
          ? t('nearMe.nearest', { name: nearest.doctor.name, distance: formatDistance(nearest.distanceM) })
          : t('untagged.message')
      }
    >
      {widerRadiusM ? (
        <Button
          label={t('nearMe.widen', { radius: formatDistance(widerRadiusM) })}
          icon='maximize-2'
          onPress={() => setRadiusM(widerRadiusM)}
        />
      ) : (
        <Button
          label={t('untagged.openDoctors')}
          icon='users'
          onPress={() => navigation.navigate('Tabs', { screen: 'Doctors' })}
        />
      )}
    </EmptyState>
  )
}

function NearbyDoctors(props: NearbyDoctorsProps) {
  const { doctors, position, radiusM } = props
  const { t } = useTranslation('map')
  const { id: userId } = useCurrentUser()
  const { permissions } = useDeviceServices()
  const today = useToday()
  const { data: hasCallHistory } = useHasCallHistory()
  const plannedDoctorIds = useDatabaseQuery(['plannedDoctorIds', userId, today], executor =>
    listPlannedDoctorIds(executor, userId, today),
  ).data
  const nearbyDoctors = useMemo(
    () => listNearbyDoctors(doctors, position, radiusM),
    [doctors, position, radiusM],
  )
  const count = nearbyDoctors.length

  function getVisitStatus(doctor: TaggedDoctor): VisitStatus | null {
    if (plannedDoctorIds?.includes(doctor.id)) {
      return 'planned'
    }
    if (doctor.lastCallDate === today) {
      return 'visited'
    }
    return hasCallHistory && isDoctorDue(doctor, today) ? 'due' : null
  }

  return (
    <CardList
      items={nearbyDoctors}
      getKey={({ doctor }) => doctor.id}
      renderRow={({ doctor, distanceM }) => (
        <NearbyDoctorRow
          doctor={doctor}
          distanceText={formatDistance(distanceM)}
          status={getVisitStatus(doctor)}
        />
      )}
      scrollResetKey={String(radiusM)}
      header={
        <Column gap='md'>
          {position.accuracyM > COARSE_ACCURACY_M && (
            <Banner
              icon='crosshair'
              title={t('nearMe.coarseTitle')}
              message={t('nearMe.coarseMessage', { accuracy: formatDistance(position.accuracyM) })}
              onPress={() => permissions.openSettings('app')}
            />
          )}
          {count > 0 && (
            <Text color='textSecondary' aria-live='polite'>
              {t('nearMe.count', { count, value: formatNumber(count), radius: formatDistance(radiusM) })}
            </Text>
          )}
        </Column>
      }
      emptyState={<NoDoctorsState {...props} />}
    />
  )
}

export function NearMeList({ currentPosition, ...radiusState }: NearMeState) {
  const { t } = useTranslation(['map', 'location'])
  const query = useTaggedDoctors()
  switch (currentPosition.status) {
    case 'available':
      return (
        <QueryView query={query}>
          {doctors => (
            <NearbyDoctors {...radiusState} doctors={doctors} position={currentPosition.position} />
          )}
        </QueryView>
      )
    case 'locating':
      return (
        <ScrollContent>
          <Text color='textSecondary'>{t('location:locating')}</Text>
          <Skeleton isInline />
        </ScrollContent>
      )
    default:
      return (
        <LocationUnavailableState
          reason={currentPosition.status}
          message={t('nearMe.locationPurpose')}
          onRetry={currentPosition.restartWatch}
        />
      )
  }
}
