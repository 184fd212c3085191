import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import {
  DoctorFilterChips,
  EMPTY_DOCTOR_FILTERS,
  filterDoctors,
  isDoctorDue,
  useHasCallHistory,
  useTaggedDoctors,
  type TaggedDoctor,
} from '@/entities/doctor'
import { useTerritories } from '@/entities/user'
import { useToday } from '@/shared/lib'
import { getBoundingRegion, MapButton, MapSkeleton } from '@/shared/map'
import { useAppNavigation } from '@/shared/navigation'
import { useDeviceServices, type MapHandle } from '@/shared/services'
import { spacing } from '@/shared/theme'
import { Banner, Button, Chip, ChipScroller, Column, QueryView, TextButton } from '@/shared/ui'
import { useMyLocation } from '../model/useMyLocation'
import { DoctorMap } from './DoctorMap'
import { MapUnavailableState } from './MapUnavailableState'

const Buttons = styled(Column)`
  position: absolute;
  right: ${spacing.lg}px;
`

function ExploreMap({ doctors }: { doctors: TaggedDoctor[] }) {
  const { t } = useTranslation('map')
  const navigation = useAppNavigation()
  const insets = useSafeAreaInsets()
  const today = useToday()
  const territories = useTerritories().data ?? []
  const { data: hasCallHistory } = useHasCallHistory()
  const mapRef = useRef<MapHandle>(null)
  const myLocation = useMyLocation(mapRef)
  const [initialRegion] = useState(() => getBoundingRegion(doctors))
  const [filters, setFilters] = useState(EMPTY_DOCTOR_FILTERS)
  const [showsDueOnly, setShowsDueOnly] = useState(false)
  const visibleDoctors = useMemo(
    () => filterDoctors(doctors, filters).filter(doctor => !showsDueOnly || isDoctorDue(doctor, today)),
    [doctors, filters, showsDueOnly, today],
  )

  function clearFilters() {
    setFilters(EMPTY_DOCTOR_FILTERS)
    setShowsDueOnly(false)
  }

  return (
    <Column flex={1}>
      <DoctorMap
        mapRef={mapRef}
        initialRegion={initialRegion}
        doctors={visibleDoctors}
        position={myLocation.position}
        onSelectDoctor={doctor => navigation.navigate('DoctorDetail', { doctorId: doctor.id })}
      >
        {doctors.length === 0 ? (
          <Banner
            icon='map-pin'
            tone='info'
            title={t('untagged.title')}
            message={t('untagged.message')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Doctors' })}
          />
        ) : (
          <ChipScroller>
            {hasCallHistory && (
              <Chip
                role='checkbox'
                label={t('badges.due')}
                isSelected={showsDueOnly}
                onPress={() => setShowsDueOnly(!showsDueOnly)}
              />
            )}
            <DoctorFilterChips
              doctors={doctors}
              territories={territories}
              filters={filters}
              onChange={setFilters}
            />
          </ChipScroller>
        )}
        {doctors.length > 0 && visibleDoctors.length === 0 && (
          <Banner
            icon='filter'
            tone='info'
            title={t('explore.noMatches')}
            action={<TextButton label={t('explore.clearFilters')} color='info' onPress={clearFilters} />}
          />
        )}
      </DoctorMap>
      <Buttons gap='md' pointerEvents='box-none' style={{ bottom: insets.bottom + spacing.lg }}>
        {visibleDoctors.length > 0 && (
          <MapButton
            icon='maximize'
            label={t('explore.showAll')}
            onPress={() => mapRef.current?.animateToRegion(getBoundingRegion(visibleDoctors))}
          />
        )}
        <MapButton icon='crosshair' label={t('explore.myLocation')} onPress={myLocation.showMyLocation} />
      </Buttons>
      {myLocation.failureSheet}
    </Column>
  )
}

export function Explore({ onOpenNearMe }: { onOpenNearMe: () => void }) {
  const { t } = useTranslation('map')
  const { MapView } = useDeviceServices().views
  const query = useTaggedDoctors()
  if (!MapView) {
    return (
      <MapUnavailableState message={t('unavailable.message')}>
        <Button label={t('unavailable.openNearMe')} icon='navigation' onPress={onOpenNearMe} />
      </MapUnavailableState>
    )
  }
  return (
    <QueryView query={query} skeleton={<MapSkeleton />}>
      {doctors => <ExploreMap doctors={doctors} />}
    </QueryView>
  )
}
