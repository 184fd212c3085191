import { useTranslation } from 'react-i18next'
import { DOCTOR_CLASSES, type DoctorClass, type Territory } from '@/shared/database'
import { SelectChip, toOptions } from '@/shared/ui'
import type { DoctorFilters, FilterableDoctor } from '../model/filters'

interface DoctorFilterChipsProps {
  /** The unfiltered doctors, whose specialties and territories become the options. */
  doctors: FilterableDoctor[]
  territories: Territory[]
  filters: DoctorFilters
  onChange: (filters: DoctorFilters) => void
}

/** The specialty, class and territory chips of a `ChipScroller`. */
export function DoctorFilterChips({ doctors, territories, filters, onChange }: DoctorFilterChipsProps) {
  const { t } = useTranslation('doctors')
  const usedSpecialties = new Set([...doctors.map(doctor => doctor.specialty), ...filters.specialties])
  const usedTerritoryIds = new Set([...doctors.map(doctor => doctor.territoryId), ...filters.territoryIds])
  return (
    <>
      <SelectChip
        isMultiple
        label={t('fields.specialty')}
        options={toOptions([...usedSpecialties].sort())}
        value={filters.specialties}
        onChange={specialties => onChange({ ...filters, specialties })}
      />
      <SelectChip<DoctorClass>
        isMultiple
        label={t('fields.class')}
        options={DOCTOR_CLASSES.map(doctorClass => ({
          value: doctorClass,
          label: t('classLabel', { doctorClass }),
        }))}
        value={filters.classes}
        onChange={classes => onChange({ ...filters, classes })}
      />
      <SelectChip
        isMultiple
        label={t('fields.territory')}
        options={territories
          .filter(({ id }) => usedTerritoryIds.has(id))
          .map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.territoryIds}
        onChange={territoryIds => onChange({ ...filters, territoryIds })}
      />
    </>
  )
}
