import { useState } from 'react'
import { useCurrentUser } from '@/entities/session'
import { useDatabase, useDatabaseMutation, type Doctor } from '@/shared/database'
import { getChangedValues } from '@/shared/lib'
import { useSheet } from '@/shared/ui'
import { listLikelyDuplicates, type Duplicate } from '../api/listLikelyDuplicates'
import { insertDoctor, updateDoctor } from '../api/saveDoctor'
import { toFormInput, type DoctorFormHandle, type DoctorValues } from './doctorSchema'

/** `doctor` is the row from which the form was filled. An edit writes only the values that differ from it. */
export function useDoctorSubmission(
  form: DoctorFormHandle,
  doctor: Doctor | undefined,
  onSaved: (doctorId: string) => void,
) {
  const user = useCurrentUser()
  const database = useDatabase()
  const duplicateSheet = useSheet()
  const [duplicates, setDuplicates] = useState<Duplicate[]>([])

  const saveMutation = useDatabaseMutation(
    async (executor, values: DoctorValues) => {
      if (!doctor) {
        return insertDoctor(executor, user, values)
      }
      await updateDoctor(executor, doctor.id, getChangedValues(toFormInput(doctor), values))
      return doctor.id
    },
    { onSuccess: doctorId => onSaved(doctorId) },
  )

  async function saveValues(values: DoctorValues) {
    duplicateSheet.close()
    // The buttons stay on screen during the transition that follows a save.
    if (!saveMutation.isSuccess) {
      await saveMutation.mutateAsync(values)
    }
  }

  async function saveUnlessDuplicate(values: DoctorValues) {
    const hasNewIdentity = values.name !== doctor?.name || values.registryId !== (doctor.registryId ?? '')
    const matches = hasNewIdentity ? await listLikelyDuplicates(database.reader, values, doctor?.id) : []
    if (matches.length === 0) {
      return saveValues(values)
    }
    setDuplicates(matches)
    duplicateSheet.open()
  }

  return {
    submitForm: form.handleSubmit(saveUnlessDuplicate),
    submitDuplicate: form.handleSubmit(saveValues),
    isSaved: saveMutation.isSuccess,
    duplicates,
    duplicateSheetProps: duplicateSheet.props,
  }
}
