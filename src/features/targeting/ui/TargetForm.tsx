import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DEFAULT_CALL_TARGETS } from '@/entities/doctor'
import {
  DOCTOR_CLASSES,
  doctors as doctorsTable,
  updateRecords,
  useDatabaseMutation,
} from '@/shared/database'
import {
  Button,
  FormField,
  RadioChips,
  Row,
  SectionHeader,
  Stepper,
  Text,
  type FieldInputProps,
  type Option,
} from '@/shared/ui'
import {
  getTargetChanges,
  MAX_MONTHLY_CALL_TARGET,
  targetSchema,
  toTargetValues,
  type TargetedDoctor,
  type TargetValues,
} from '../model/targetSchema'

interface ChoiceChipsProps<Value extends string> extends FieldInputProps<Value | 'keep'> {
  label: string
  options: Option<Value>[]
  hasKeepOption: boolean
}

function ChoiceChips<Value extends string>({
  label,
  options,
  hasKeepOption,
  value,
  onChange,
}: ChoiceChipsProps<Value>) {
  const { t } = useTranslation('team')
  const keepOptions = hasKeepOption ? [{ value: 'keep' as const, label: t('target.keep') }] : []
  return (
    <>
      <SectionHeader title={label} />
      <RadioChips label={label} options={[...options, ...keepOptions]} value={value} onChange={onChange} />
    </>
  )
}

export function TargetForm({ doctors, onSaved }: { doctors: TargetedDoctor[]; onSaved: () => void }) {
  const { t } = useTranslation(['team', 'doctors'])
  const [initialValues] = useState(() => toTargetValues(doctors))
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(targetSchema),
    defaultValues: initialValues,
  })
  const targetMode = useWatch({ control, name: 'targetMode' })
  const doctorIds = doctors.map(doctor => doctor.id)
  const { mutateAsync: saveTarget } = useDatabaseMutation(
    (executor, values: TargetValues) =>
      updateRecords(executor, doctorsTable, doctorIds, getTargetChanges(initialValues, values)),
    { onSuccess: onSaved },
  )
  const submitForm = handleSubmit(values => saveTarget(values))
  return (
    <>
      <FormField control={control} name='doctorClass'>
        {input => (
          <ChoiceChips
            {...input}
            label={t('target.class')}
            options={DOCTOR_CLASSES.map(value => ({
              value,
              label: t('doctors:classLabel', { doctorClass: value }),
            }))}
            hasKeepOption={initialValues.doctorClass === 'keep'}
          />
        )}
      </FormField>
      <FormField control={control} name='targetMode' hint={t('target.defaults', DEFAULT_CALL_TARGETS)}>
        {input => (
          <ChoiceChips
            {...input}
            label={t('target.calls')}
            options={[
              { value: 'classDefault', label: t('target.classDefault') },
              { value: 'custom', label: t('target.custom') },
            ]}
            hasKeepOption={initialValues.targetMode === 'keep'}
          />
        )}
      </FormField>
      {targetMode === 'custom' && (
        <FormField control={control} name='customTarget'>
          {input => (
            <Row gap='md'>
              <Text variant='rowTitle' flex={1}>
                {t('target.customTarget')}
              </Text>
              <Stepper
                {...input}
                label={t('target.customTarget')}
                minimum={1}
                maximum={MAX_MONTHLY_CALL_TARGET}
              />
            </Row>
          )}
        </FormField>
      )}
      <Button label={t('target.save')} onPress={submitForm} />
    </>
  )
}
