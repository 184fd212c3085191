import { useEffect, useState } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { formatExpiryDate } from '@/entities/sample'
import { useDatabaseQuery } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { Banner, DateField, FormField } from '@/shared/ui'
import { findExpiryDate } from '../api/movements'
import { normalizeLotNumber, type IssueValues } from '../model/schemas'

/** Follows the recorded date of the entered lot until the user selects a date, and then warns if they differ. */
export function ExpiryField() {
  const { t } = useTranslation('samples')
  const today = useToday()
  const { control, setValue } = useFormContext<IssueValues>()
  const [isEdited, setIsEdited] = useState(false)
  const [product, lotText, expiryDate] = useWatch({ control, name: ['product', 'lotNumber', 'expiryDate'] })
  const lot = { product, lotNumber: normalizeLotNumber(lotText) }
  const { data: recordedDate } = useDatabaseQuery(['lotExpiryDate', lot], executor =>
    findExpiryDate(executor, lot),
  )

  useEffect(() => {
    if (!isEdited) {
      setValue('expiryDate', recordedDate ?? '', { shouldValidate: !!recordedDate })
    }
  }, [isEdited, recordedDate, setValue])

  return (
    <>
      <FormField control={control} name='expiryDate'>
        {({ value, onChange, hasError }) => (
          <DateField
            label={t('issue.expiryDate')}
            value={value || null}
            minimumDate={today}
            hasError={hasError}
            onChange={date => {
              setIsEdited(true)
              onChange(date)
            }}
          />
        )}
      </FormField>
      {isEdited && !!recordedDate && recordedDate !== expiryDate && (
        <Banner
          icon='alert-triangle'
          title={t('issue.expiryDiffersTitle', { date: formatExpiryDate(recordedDate) })}
          message={t('issue.expiryDiffersMessage')}
        />
      )}
    </>
  )
}
