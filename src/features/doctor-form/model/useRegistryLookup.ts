import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/entities/catalog'
import { useApi } from '@/shared/api'
import { AppError, normalizeText } from '@/shared/lib'
import { useDeviceServices } from '@/shared/services'
import { requestConfirmation } from '@/shared/ui'
import { fetchRegistryRecord, type RegistryRecord } from '../api/fetchRegistryRecord'
import type { DoctorFormHandle } from './doctorSchema'

const FILLED_FIELDS = ['name', 'specialty', 'clinic', 'address', 'phone'] as const
const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true }

export function useRegistryLookup({ getValues, setValue }: DoctorFormHandle) {
  const { t } = useTranslation('doctors')
  const { http } = useApi()
  const { network } = useDeviceServices()
  const specialties = useCatalog('specialty').data ?? []

  const mutation = useMutation({
    mutationFn: async (registryId: string): Promise<RegistryRecord> => {
      if ((await network.getConnectionType()) === 'none') {
        throw new AppError('offline', 'The registry lookup requires a connection')
      }
      const record = await fetchRegistryRecord(http, registryId)
      const specialtyKey = normalizeText(record.specialty ?? '')
      const catalogSpecialty = specialties.find(({ name }) => normalizeText(name) === specialtyKey)
      return { ...record, specialty: catalogSpecialty?.name ?? record.specialty }
    },
    // The field displays the error.
    onError: () => {},
  })

  async function fillForm(record: RegistryRecord) {
    const conflictingFields = FILLED_FIELDS.filter(
      field => record[field] && getValues(field) && getValues(field).trim() !== record[field],
    )
    const replacesInput =
      conflictingFields.length === 0 ||
      (await requestConfirmation({
        icon: 'book',
        title: t('registry.conflictTitle'),
        message: conflictingFields.map(field => `${t(`fields.${field}`)}: ${record[field]}`).join('\n'),
        confirmLabel: t('registry.useRegistry'),
        cancelLabel: t('registry.keepInput'),
      }))
    setValue('registryId', record.registryId, SET_VALUE_OPTIONS)
    for (const field of FILLED_FIELDS) {
      const value = record[field]
      if (value && (replacesInput || !conflictingFields.includes(field))) {
        setValue(field, value, SET_VALUE_OPTIONS)
      }
    }
  }

  function lookUpRecord() {
    const registryId = getValues('registryId').trim()
    if (registryId) {
      // A callback passed to `mutate` is dropped after a reset or an unmount.
      mutation.mutate(registryId, { onSuccess: fillForm })
    }
  }

  return { lookUpRecord, resetLookup: mutation.reset, status: mutation.status, error: mutation.error }
}
