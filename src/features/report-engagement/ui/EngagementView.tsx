import { useTranslation } from 'react-i18next'
import { FigureCards, ReportEmptyState, useReportQuery, type ReportViewProps } from '@/entities/report'
import { QueryView, ScrollContent, Skeleton, TwoColumns } from '@/shared/ui'
import { readEngagementData } from '../api/readEngagementData'
import { getEngagementFigures } from '../model/figures'
import { AnswersSection } from './AnswersSection'
import { LikedSlidesSection } from './LikedSlides'
import { PreferencesSection } from './PreferencesSection'
import { SlideTimeCard } from './SlideTimeCard'

export function EngagementView({ scope, children }: ReportViewProps) {
  const { t } = useTranslation('reports')
  const query = useReportQuery('engagement', scope, readEngagementData)
  return (
    <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
      {data =>
        data.slides.length === 0 && data.questions.length === 0 ? (
          <ReportEmptyState
            icon='activity'
            title={t('engagement.emptyTitle')}
            message={t('engagement.emptyMessage')}
          />
        ) : (
          <ScrollContent isWide>
            <TwoColumns
              secondColumn={
                <>
                  <PreferencesSection segments={data.segments} />
                  <AnswersSection scope={scope} questions={data.questions} />
                </>
              }
            >
              <FigureCards figures={getEngagementFigures(data)} />
              {children}
              <SlideTimeCard decks={data.decks} />
              <LikedSlidesSection scope={scope} slides={data.likedSlides} />
            </TwoColumns>
          </ScrollContent>
        )
      }
    </QueryView>
  )
}
