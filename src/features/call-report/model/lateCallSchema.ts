import moment from 'moment'
import { z } from 'zod'
import { getEarliestLateCallDate } from '@/entities/call'
import { i18n } from '@/shared/i18n'
import { getToday } from '@/shared/lib'
import { reportSchema } from './reportSchema'

/** `startTime` is `HH:mm` in the device's time zone. */
export function toCheckInTime({
  callDate,
  startTime,
}: {
  callDate: string
  startTime: string
}): moment.Moment {
  return moment(`${callDate} ${startTime}`, 'YYYY-MM-DD HH:mm')
}

export const lateCallSchema = z
  .object({
    doctorId: z.string().min(1, { error: () => i18n.t('calls:late.doctorRequired') }),
    callDate: z.string().refine(date => date >= getEarliestLateCallDate() && date <= getToday(), {
      error: () => i18n.t('calls:late.dateRange'),
    }),
    startTime: z.string().min(1, { error: () => i18n.t('calls:late.timeRequired') }),
    ...reportSchema.shape,
  })
  .refine(values => !toCheckInTime(values).isAfter(), {
    path: ['startTime'],
    error: () => i18n.t('calls:late.timeInFuture'),
  })

export type LateCallValues = z.infer<typeof lateCallSchema>
