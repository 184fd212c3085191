import { useTranslation } from 'react-i18next'
import { AnswerList, LikedSlideList } from '@/features/report-engagement'
import type { ScreenProps } from '@/shared/navigation'
import { DrillDownScreen } from './DrillDownScreen'

export function ReportLikedSlidesScreen({ route: { params } }: ScreenProps<'ReportLikedSlides'>) {
  const { t } = useTranslation('reports')
  return (
    <DrillDownScreen title={t('engagement.likedSlides')} scope={params.scope}>
      <LikedSlideList scope={params.scope} />
    </DrillDownScreen>
  )
}

export function ReportAnswersScreen({ route: { params } }: ScreenProps<'ReportAnswers'>) {
  return (
    <DrillDownScreen title={params.title} scope={params.scope}>
      <AnswerList scope={params.scope} questionKey={params.questionKey} />
    </DrillDownScreen>
  )
}
