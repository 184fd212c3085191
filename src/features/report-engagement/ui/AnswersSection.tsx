import { useTranslation } from 'react-i18next'
import { PREVIEW_ROW_COUNT, ReportCard } from '@/entities/report'
import { formatNumber } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation, type ReportScope } from '@/shared/navigation'
import { Card, Column, SectionHeader, Text, TextButton } from '@/shared/ui'
import { formatDeckTitle } from '../model/decks'
import type { QuestionSummary } from '../model/questions'
import { AnswerRow } from './AnswerRow'

function QuestionCard({ scope, summary }: { scope: ReportScope; summary: QuestionSummary }) {
  const { t } = useTranslation('reports')
  const navigation = useAppNavigation()
  const { key, deck, question, responseCount, averageRating, answers } = summary
  return (
    <Card>
      <Column gap='xxs'>
        <Text variant='rowTitle'>{question}</Text>
        <Text variant='caption' color='textSecondary'>
          {joinDetails(
            formatDeckTitle(deck),
            t('counts.responses', { count: responseCount }),
            !!averageRating && t('engagement.averageRating', { score: formatNumber(averageRating) }),
          )}
        </Text>
      </Column>
      {answers.slice(0, PREVIEW_ROW_COUNT).map(row => (
        <AnswerRow key={row.answer} question={summary} maxLineCount={3} {...row} />
      ))}
      {(answers.length > PREVIEW_ROW_COUNT || summary.kind === 'text') && (
        <TextButton
          label={t('engagement.allAnswers')}
          onPress={() => navigation.navigate('ReportAnswers', { scope, title: question, questionKey: key })}
        />
      )}
    </Card>
  )
}

export function AnswersSection({ scope, questions }: { scope: ReportScope; questions: QuestionSummary[] }) {
  const { t } = useTranslation('reports')
  if (questions.length === 0) {
    return <ReportCard title={t('engagement.answers')} emptyMessage={t('engagement.noAnswers')} />
  }
  return (
    <>
      <SectionHeader title={t('engagement.answers')} />
      {questions.map(summary => (
        <QuestionCard key={summary.key} scope={scope} summary={summary} />
      ))}
    </>
  )
}
