import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useFieldArray, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  buildFormFieldsRequest,
  buildNewFormRequest,
  SaveDraftFooter,
  type WorkingCopy,
} from '@/entities/working-copy'
import { createId } from '@/shared/lib'
import { ActionSheet, Button, FormContent, FormTextField, useSheet } from '@/shared/ui'
import { formSchema, MAX_QUESTION_COUNT, toFormField, toFormValues, toQuestion } from '../model/formSchema'
import { getKindOptions } from './kindOptions'
import { QuestionCard } from './QuestionCard'

interface FormBuilderProps {
  /** The form whose questions are edited. Without it, the builder creates a form. */
  item?: WorkingCopy
  onSaved?: (collateralId: string) => void
}

export function FormBuilder({ item, onSaved }: FormBuilderProps) {
  const { t } = useTranslation('contentAdmin')
  const kindSheet = useSheet()
  const [newItemId] = useState(createId)
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: toFormValues(item) })
  const { control } = form
  const { fields, append, move, remove } = useFieldArray({ control, name: 'questions' })
  return (
    <>
      <FormContent>
        {!item && (
          <FormTextField control={control} name='title' label={t('details.title')} autoComplete='off' />
        )}
        {fields.map((field, index) => (
          <QuestionCard
            key={field.id}
            control={control}
            index={index}
            questionCount={fields.length}
            onMove={targetIndex => move(index, targetIndex)}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < MAX_QUESTION_COUNT && (
          <Button icon='plus' variant='secondary' label={t('form.addQuestion')} onPress={kindSheet.open} />
        )}
      </FormContent>
      <SaveDraftFooter
        label={t('form.save')}
        form={form}
        buildRequest={({ title, questions }) =>
          item
            ? buildFormFieldsRequest(item.id, questions.map(toFormField))
            : buildNewFormRequest(newItemId, title, questions.map(toFormField))
        }
        onSaved={onSaved}
      />
      <ActionSheet
        {...kindSheet.props}
        title={t('form.addQuestion')}
        actions={getKindOptions().map(option => ({
          ...option,
          onPress: () => append(toQuestion({ kind: option.value, question: '' })),
        }))}
      />
    </>
  )
}
