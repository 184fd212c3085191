import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { MAX_BAR_FONT_SCALE } from '@/shared/theme'
import {
  Card,
  FormField,
  FormTextField,
  IconButton,
  requestConfirmation,
  Row,
  SelectField,
  Text,
} from '@/shared/ui'
import { hasOptions, type FormControl } from '../model/formSchema'
import { getKindOptions } from './kindOptions'
import { OptionFields } from './OptionFields'

interface QuestionCardProps {
  control: FormControl
  index: number
  questionCount: number
  onMove: (targetIndex: number) => void
  onRemove: () => void
}

export function QuestionCard({ control, index, questionCount, onMove, onRemove }: QuestionCardProps) {
  const { t } = useTranslation(['contentAdmin', 'common'])
  const [kind, question] = useWatch({
    control,
    name: [`questions.${index}.kind`, `questions.${index}.question`],
  })
  const number = index + 1

  async function confirmRemoval() {
    const isConfirmed =
      question === '' ||
      (await requestConfirmation({
        icon: 'trash-2',
        title: t('form.removeTitle'),
        message: question,
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      }))
    if (isConfirmed) {
      onRemove()
    }
  }

  return (
    <Card role='group' aria-label={t('form.questionNumber', { number })}>
      <Row>
        <Text role='heading' variant='section' flex={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('form.questionNumber', { number })}
        </Text>
        <IconButton
          icon='arrow-up'
          size={20}
          label={t('form.moveUp', { number })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon='arrow-down'
          size={20}
          label={t('form.moveDown', { number })}
          isDisabled={number === questionCount}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon='trash-2'
          size={20}
          color='error'
          label={t('form.removeQuestion', { number })}
          isDisabled={questionCount === 1}
          onPress={confirmRemoval}
        />
      </Row>
      <FormTextField
        control={control}
        name={`questions.${index}.question`}
        label={t('form.question')}
        autoComplete='off'
        multiline
        returnKeyType='done'
        submitBehavior='blurAndSubmit'
      />
      <FormField control={control} name={`questions.${index}.kind`}>
        {input => <SelectField {...input} label={t('form.kind')} options={getKindOptions()} />}
      </FormField>
      {hasOptions(kind) && <OptionFields control={control} questionIndex={index} />}
    </Card>
  )
}
