import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField, FormTextField, RatingInput, SectionHeader } from '@/shared/ui'
import type { ReportValues } from '../model/reportSchema'

export function FeedbackField() {
  const { t } = useTranslation('calls')
  const { control } = useFormContext<ReportValues>()
  return (
    <>
      <SectionHeader title={t('report.feedback')} />
      <FormField control={control} name='feedbackScore'>
        {({ value, onChange }) => (
          <RatingInput
            label={t('report.feedback')}
            getScoreLabel={score => t('feedbackOutOfFive', { score })}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <FormTextField control={control} name='note' label={t('report.note')} multiline />
    </>
  )
}
