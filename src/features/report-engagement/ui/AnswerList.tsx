import { useTranslation } from 'react-i18next'
import { RecordList, useReportQuery } from '@/entities/report'
import type { ReportScope } from '@/shared/navigation'
import { Column, QueryView } from '@/shared/ui'
import { readQuestions } from '../api/readEngagementData'
import type { AnswerCount } from '../model/questions'
import { AnswerRow } from './AnswerRow'

const getAnswer = (row: AnswerCount) => row.answer

export function AnswerList({ scope, questionKey }: { scope: ReportScope; questionKey: string }) {
  const { t } = useTranslation('reports')
  const query = useReportQuery('questions', scope, readQuestions)
  return (
    <QueryView query={query}>
      {questions => {
        const question = questions.find(({ key }) => key === questionKey)
        return (
          <RecordList
            items={question?.answers.map(row => ({ ...row, question })) ?? []}
            summary={t('counts.responses', { count: question?.responseCount ?? 0 })}
            getKey={getAnswer}
            getSearchText={getAnswer}
            renderRow={row => (
              <Column padding='lg'>
                <AnswerRow {...row} />
              </Column>
            )}
          />
        )
      }}
    </QueryView>
  )
}
