import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { toDoctorOption } from '@/entities/doctor'
import { MIN_RADIUS_M } from '@/entities/geofence'
import { useTerritories, useUsers } from '@/entities/user'
import { sortByName } from '@/shared/lib'
import { usePositionRequest } from '@/shared/map'
import { useDeviceServices } from '@/shared/services'
import {
  FormField,
  OptionSheet,
  PickerField,
  Row,
  SelectField,
  Text,
  TextButton,
  useSheet,
} from '@/shared/ui'
import type { GeofenceEditor } from '../model/useGeofenceEditor'

export function DoctorField({
  editor: { control, doctors, input, selectDoctor },
}: {
  editor: GeofenceEditor
}) {
  const { t } = useTranslation('geofences')
  const sheet = useSheet()
  const options = useMemo(() => sortByName(doctors).map(toDoctorOption), [doctors])
  return (
    <>
      <FormField control={control} name='doctor'>
        {({ value, hasError }) => (
          <PickerField
            label={t('form.doctor')}
            valueText={value?.name ?? ''}
            hasError={hasError}
            onPress={sheet.open}
          />
        )}
      </FormField>
      <OptionSheet
        {...sheet.props}
        title={t('form.taggedDoctors')}
        options={options}
        emptyMessage={t('form.noTaggedDoctors')}
        value={input.doctor?.id}
        onChange={doctorId => selectDoctor(doctors.find(doctor => doctor.id === doctorId)!)}
      />
    </>
  )
}

export function PointField({ editor }: { editor: GeofenceEditor }) {
  const { t } = useTranslation('geofences')
  const hintGroup = useDeviceServices().views.MapView ? 'withMap' : 'withoutMap'
  const { requestPosition, isLocating, failureSheet } = usePositionRequest({
    requiredAccuracyM: MIN_RADIUS_M,
    purpose: t('form.locationPurpose'),
    onPosition: editor.selectPoint,
  })
  return (
    <>
      <FormField control={editor.control} name='point'>
        {({ value }) => (
          <Row gap='md' paddingY='xs'>
            <Text color='textSecondary' flex={1} aria-live='polite'>
              {isLocating
                ? t('locating', { ns: 'location' })
                : t(`form.pointHints.${hintGroup}.${value ? 'set' : 'unset'}`)}
            </Text>
            <TextButton label={t('form.useMyLocation')} icon='crosshair' onPress={requestPosition} />
          </Row>
        )}
      </FormField>
      {failureSheet}
    </>
  )
}

export function TerritoryField({ editor }: { editor: GeofenceEditor }) {
  const { t } = useTranslation('geofences')
  const territories = useTerritories().data ?? []
  const reps = useUsers().data?.filter(user => user.active && user.role === 'rep')
  const options = territories.map(({ id, name }) => {
    const repNames = reps?.filter(rep => rep.territoryId === id).map(rep => rep.name)
    return { value: id, label: name, description: repNames && (repNames.join(', ') || t('form.noReps')) }
  })
  return (
    <FormField control={editor.control} name='territoryId'>
      {({ value, hasError }) => (
        <SelectField
          label={t('form.territory')}
          options={options}
          emptyMessage={t('form.noTerritories')}
          value={value}
          hasError={hasError}
          onChange={editor.selectTerritory}
        />
      )}
    </FormField>
  )
}
