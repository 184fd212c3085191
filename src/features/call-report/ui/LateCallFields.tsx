import moment from 'moment'
import { useMemo } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { getEarliestLateCallDate, useCallCounts } from '@/entities/call'
import { toDoctorOption, useDoctors } from '@/entities/doctor'
import { useCurrentUser } from '@/entities/session'
import { getDateRange, useToday } from '@/shared/lib'
import { Banner, DateField, FormField, SelectField } from '@/shared/ui'
import type { LateCallValues } from '../model/lateCallSchema'
import { DurationField } from './DurationField'

const FIRST_LISTED_HOUR = 7

/** Every half hour, with the working day first. */
const START_TIME_OPTIONS = Array.from({ length: 48 }, (_, index) => {
  const time = moment.utc(0).add(FIRST_LISTED_HOUR * 60 + index * 30, 'minutes')
  return { value: time.format('HH:mm'), label: time.format('H:mm') }
})

function DuplicateCallWarning() {
  const { t } = useTranslation('calls')
  const { control } = useFormContext<LateCallValues>()
  const [doctorId, callDate] = useWatch({ control, name: ['doctorId', 'callDate'] })
  const { data } = useCallCounts({
    repId: useCurrentUser().id,
    doctorId,
    range: getDateRange(callDate, 'day'),
  })
  const isDuplicate = doctorId !== '' && !!data?.callCount
  return (
    isDuplicate && (
      <Banner icon='copy' title={t('late.duplicateTitle')} message={t('late.duplicateMessage')} />
    )
  )
}

export function LateCallFields() {
  const { t } = useTranslation('calls')
  const { control } = useFormContext<LateCallValues>()
  const today = useToday()
  const { data: doctors } = useDoctors()
  const doctorOptions = useMemo(() => doctors?.map(toDoctorOption) ?? [], [doctors])
  return (
    <>
      <Banner icon='clock' tone='info' title={t('late.noticeTitle')} message={t('late.noticeMessage')} />
      <FormField control={control} name='doctorId'>
        {input => (
          <SelectField
            {...input}
            label={t('late.doctor')}
            options={doctorOptions}
            emptyMessage={t('late.noDoctors')}
          />
        )}
      </FormField>
      <FormField control={control} name='callDate'>
        {input => (
          <DateField
            {...input}
            label={t('late.date')}
            minimumDate={getEarliestLateCallDate()}
            maximumDate={today}
          />
        )}
      </FormField>
      <DuplicateCallWarning />
      <FormField control={control} name='startTime'>
        {input => <SelectField {...input} label={t('late.time')} options={START_TIME_OPTIONS} />}
      </FormField>
      <DurationField />
    </>
  )
}
