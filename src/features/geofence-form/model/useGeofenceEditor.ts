import { zodResolver } from '@hookform/resolvers/zod'
import { useMemo, useRef } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { TaggedDoctor } from '@/entities/doctor'
import { isInsideCircle, type CenterDoctor, type GeofenceSummary } from '@/entities/geofence'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseMutation } from '@/shared/database'
import { getCircleRegion, type Circle } from '@/shared/map'
import { useAppNavigation } from '@/shared/navigation'
import type { Coordinates, MapHandle } from '@/shared/services'
import { showToast, useDiscardGuard } from '@/shared/ui'
import { saveGeofence } from '../api/saveGeofence'
import {
  geofenceSchema,
  getCenter,
  toFormInput,
  type AreaInput,
  type GeofenceInput,
  type GeofenceValues,
} from './geofenceSchema'

const getDefaultLabel = (doctor: CenterDoctor) => doctor.clinic || doctor.name

function getCircle(input: AreaInput): Circle | null {
  const center = getCenter(input)
  return center && { ...center, radiusM: input.radiusM }
}

function listEnclosedDoctors(doctors: TaggedDoctor[], circle: Circle): TaggedDoctor[] {
  return doctors.filter(doctor => isInsideCircle(doctor, circle))
}

/** Returns the territory of the doctors inside `circle`, or null unless there is exactly one. */
function inferTerritoryId(doctors: TaggedDoctor[], circle: Circle): string | null {
  const territoryIds = listEnclosedDoctors(doctors, circle).map(doctor => doctor.territoryId)
  return new Set(territoryIds).size === 1 ? territoryIds[0]! : null
}

/** Holds the state that the form and its map share. `initialGeofence` must not follow later changes. */
export function useGeofenceEditor(doctors: TaggedDoctor[], initialGeofence?: GeofenceSummary) {
  const { t } = useTranslation('geofences')
  const navigation = useAppNavigation()
  const { id: userId } = useCurrentUser()
  const mapRef = useRef<MapHandle>(null)
  const isTerritoryExplicit = useRef(initialGeofence !== undefined)
  const form = useForm({ resolver: zodResolver(geofenceSchema), defaultValues: toFormInput(initialGeofence) })
  const { isDirty, isSubmitted } = form.formState
  const { disableGuard } = useDiscardGuard(isDirty)
  // The label is not watched, so that typing it does not re-render the map.
  const [centerKind, centerDoctor, point, selectedTerritoryId, radiusM] = useWatch({
    control: form.control,
    name: ['centerKind', 'doctor', 'point', 'territoryId', 'radiusM'],
  })
  const input: AreaInput = {
    centerKind,
    doctor: centerDoctor,
    point,
    territoryId: selectedTerritoryId,
    radiusM,
  }
  const circle = getCircle(input)
  const { lat: centerLat, lng: centerLng } = circle ?? {}
  const enclosedDoctors = useMemo(
    () =>
      centerLat === undefined || centerLng === undefined
        ? []
        : listEnclosedDoctors(doctors, { lat: centerLat, lng: centerLng, radiusM }),
    [doctors, centerLat, centerLng, radiusM],
  )
  const changeOptions = { shouldDirty: true, shouldValidate: isSubmitted }

  function closeEditor(message: string) {
    disableGuard()
    showToast(message)
    navigation.goBack()
  }

  const mutation = useDatabaseMutation(
    (executor, values: GeofenceValues) => saveGeofence(executor, { userId, values, initialGeofence }),
    { onSuccess: () => closeEditor(t('form.saved')) },
  )
  const submitValues = form.handleSubmit(values => mutation.mutate(values))

  function fitMapToCircle() {
    // `circle` is one render behind a value that was just set.
    const currentCircle = getCircle(form.getValues())
    if (currentCircle) {
      mapRef.current?.animateToRegion(getCircleRegion(currentCircle))
    }
  }

  function selectCenterKind(kind: GeofenceInput['centerKind']) {
    form.setValue('centerKind', kind, changeOptions)
    fitMapToCircle()
  }

  function selectDoctor(doctor: CenterDoctor) {
    const label = form.getValues('label')
    if (label === '' || (input.doctor && label === getDefaultLabel(input.doctor))) {
      form.setValue('label', getDefaultLabel(doctor), changeOptions)
    }
    form.setValue('doctor', doctor, changeOptions)
    selectCenterKind('doctor')
  }

  function selectPoint({ lat, lng }: Coordinates) {
    if (!isTerritoryExplicit.current) {
      form.setValue(
        'territoryId',
        inferTerritoryId(doctors, { lat, lng, radiusM: input.radiusM }),
        changeOptions,
      )
    }
    form.setValue('point', { lat, lng }, changeOptions)
    selectCenterKind('point')
  }

  function selectTerritory(territoryId: string) {
    isTerritoryExplicit.current = true
    form.setValue('territoryId', territoryId, changeOptions)
  }

  return {
    control: form.control,
    input,
    circle,
    doctors,
    enclosedDoctors,
    mapRef,
    isSaving: mutation.isPending || mutation.isSuccess,
    selectCenterKind,
    selectDoctor,
    selectPoint,
    selectTerritory,
    fitMapToCircle,
    closeEditor,
    submitForm: () => submitValues(),
  }
}

export type GeofenceEditor = ReturnType<typeof useGeofenceEditor>
