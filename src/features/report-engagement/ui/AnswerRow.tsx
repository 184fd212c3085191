import { useTranslation } from 'react-i18next'
import { formatPercent } from '@/shared/i18n'
import { useIsLargeText } from '@/shared/theme'
import { Badge, Column, Icon, LabeledBar, Row, Text } from '@/shared/ui'
import type { AnswerCount, QuestionSummary } from '../model/questions'

interface AnswerRowProps extends AnswerCount {
  question: QuestionSummary
  maxLineCount?: number
}

export function AnswerRow({ question, answer, answerCount, maxLineCount }: AnswerRowProps) {
  const { t } = useTranslation('reports')
  const isLargeText = useIsLargeText()
  if (question.kind === 'text') {
    const countBadge = answerCount > 1 && (
      <Badge label={t('engagement.answerCount', { count: answerCount })} />
    )
    return isLargeText ? (
      <Column gap='xs' align='flex-start'>
        <Text numberOfLines={maxLineCount}>{answer}</Text>
        {countBadge}
      </Column>
    ) : (
      <Row gap='sm'>
        <Icon name='message-square' size={16} color='textSecondary' />
        <Text flex={1} numberOfLines={maxLineCount}>
          {answer}
        </Text>
        {countBadge}
      </Row>
    )
  }
  const fraction = answerCount / question.responseCount
  return (
    <LabeledBar
      label={question.kind === 'rating' ? t('engagement.rating', { score: answer }) : answer}
      detail={t('engagement.answerCount', { count: answerCount })}
      valueText={formatPercent(fraction)}
      fraction={fraction}
    />
  )
}
