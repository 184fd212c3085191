import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { spacing } from '@/shared/theme'
import { FormTextField, IconButton, Row, TextButton } from '@/shared/ui'
import { MAX_NAME_LENGTH } from '@/shared/validation'
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, type FormControl } from '../model/formSchema'

export function OptionFields({ control, questionIndex }: { control: FormControl; questionIndex: number }) {
  const { t } = useTranslation('contentAdmin')
  const name = `questions.${questionIndex}.options` as const
  const { fields, append, remove } = useFieldArray({ control, name })
  return (
    <>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`${name}.${index}.text`}
          label={t('form.option', { number: index + 1 })}
          autoComplete='off'
          maxLength={MAX_NAME_LENGTH}
          trailing={
            fields.length > MIN_OPTION_COUNT && (
              <Row style={{ marginRight: -spacing.md }}>
                <IconButton
                  icon='x'
                  size={18}
                  color='textSecondary'
                  label={t('form.removeOption', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </Row>
            )
          }
        />
      ))}
      {fields.length < MAX_OPTION_COUNT && (
        <Row>
          <TextButton
            icon='plus'
            label={t('form.addOption')}
            onPress={() => append({ text: '' }, { shouldFocus: false })}
          />
        </Row>
      )}
    </>
  )
}
