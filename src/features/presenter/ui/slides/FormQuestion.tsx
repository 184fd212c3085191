import { useTranslation } from 'react-i18next'
import type { FormFieldDefinition } from '@/shared/database'
import { toggleItem } from '@/shared/lib'
import { Column, ListRow, RatingInput, RowGroup, Text, TextField } from '@/shared/ui'
import { MAX_NOTE_LENGTH } from '@/shared/validation'

interface FormQuestionProps {
  field: FormFieldDefinition
  answers: string[]
  onChange: (answers: string[]) => void
}

function AnswerInput({ field, answers, onChange }: FormQuestionProps) {
  const { t } = useTranslation('presenter')
  if (field.kind === 'text') {
    return (
      <TextField
        label={t('form.answer')}
        aria-label={field.question}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={answers[0] ?? ''}
        onChange={text => onChange([text])}
      />
    )
  }
  if (field.kind === 'rating') {
    return (
      <RatingInput
        label={field.question}
        getScoreLabel={score => t('form.score', { score })}
        value={answers[0] ? Number(answers[0]) : null}
        onChange={score => onChange([String(score)])}
      />
    )
  }
  const isMultiple = field.kind === 'multipleChoice'
  const toggleOption = (option: string) =>
    onChange(toggleItem(answers, option).filter(answer => isMultiple || answer === option))
  return (
    <RowGroup>
      {field.options?.map(option => (
        <ListRow
          key={option}
          title={option}
          selection={{ role: isMultiple ? 'checkbox' : 'radio', isSelected: answers.includes(option) }}
          onPress={() => toggleOption(option)}
        />
      ))}
    </RowGroup>
  )
}

export function FormQuestion(props: FormQuestionProps) {
  const { t } = useTranslation('presenter')
  const { question, kind } = props.field
  return (
    <Column gap='sm' paddingY='xs'>
      <Column>
        <Text role='heading' variant='section'>
          {question}
        </Text>
        {kind === 'multipleChoice' && (
          <Text variant='caption' color='textSecondary'>
            {t('form.multipleChoiceHint')}
          </Text>
        )}
      </Column>
      <AnswerInput {...props} />
    </Column>
  )
}
