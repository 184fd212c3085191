import { z } from 'zod'
import { getMonthlyCallTarget } from '@/entities/doctor'
import { DOCTOR_CLASSES, type Doctor } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { getChangedValues } from '@/shared/lib'

// The server enforces the same limit.
export const MAX_MONTHLY_CALL_TARGET = 30

export type TargetedDoctor = Pick<Doctor, 'id' | 'name' | 'class' | 'monthlyCallTarget'>
type TargetChanges = Partial<Pick<Doctor, 'class' | 'monthlyCallTarget'>>

export const targetSchema = z
  .object({
    doctorClass: z.enum(['keep', ...DOCTOR_CLASSES]),
    targetMode: z.enum(['keep', 'classDefault', 'custom']),
    customTarget: z.number(),
  })
  .refine(
    ({ targetMode, customTarget }) =>
      targetMode !== 'custom' || (customTarget >= 1 && customTarget <= MAX_MONTHLY_CALL_TARGET),
    {
      path: ['customTarget'],
      error: () => i18n.t('team:target.outOfRange', { maximum: MAX_MONTHLY_CALL_TARGET }),
    },
  )

export type TargetValues = z.infer<typeof targetSchema>

/** A field in which `doctors` differ starts as `keep`. `doctors` must not be empty. */
export function toTargetValues(doctors: TargetedDoctor[]): TargetValues {
  const firstDoctor = doctors[0]!
  const isUniform = (field: keyof TargetChanges) =>
    doctors.every(doctor => doctor[field] === firstDoctor[field])
  const firstTargetMode = firstDoctor.monthlyCallTarget === null ? 'classDefault' : 'custom'
  return {
    doctorClass: isUniform('class') ? firstDoctor.class : 'keep',
    targetMode: isUniform('monthlyCallTarget') ? firstTargetMode : 'keep',
    customTarget: getMonthlyCallTarget(firstDoctor),
  }
}

function toColumns({ doctorClass, targetMode, customTarget }: TargetValues) {
  return {
    class: doctorClass === 'keep' ? undefined : doctorClass,
    monthlyCallTarget: { keep: undefined, classDefault: null, custom: customTarget }[targetMode],
  }
}

/** Returns only the columns that the user changed. */
export function getTargetChanges(initialValues: TargetValues, values: TargetValues): TargetChanges {
  return getChangedValues(toColumns(initialValues), toColumns(values))
}
