import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField, ListRow, RowGroup, Stepper } from '@/shared/ui'
import { MAX_DURATION_MINUTES } from '../model/reportSchema'

/** Requires a `FormProvider` whose `durationMinutes` is not null. */
export function DurationField() {
  const { t } = useTranslation('calls')
  const { control } = useFormContext<{ durationMinutes: number }>()
  return (
    <FormField control={control} name='durationMinutes'>
      {input => (
        <RowGroup>
          <ListRow
            title={t('report.minutes')}
            trailing={
              <Stepper {...input} label={t('report.minutes')} minimum={1} maximum={MAX_DURATION_MINUTES} />
            }
          />
        </RowGroup>
      )}
    </FormField>
  )
}
