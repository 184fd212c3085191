import { createSummaryTable, toCsvNumber, type CsvTable, type Figure } from '@/entities/report'
import type { CsvRow } from '@/shared/csv'
import { i18n } from '@/shared/i18n'
import type { EngagementData, EngagementSummary } from '../api/readEngagementData'
import { formatDeckTitle, formatSlideTitle } from './decks'
import { getAverageTime, type EngagementTotals } from './summaries'

const t = i18n.getFixedT(null, 'reports')

export const SEGMENT_KINDS = ['specialty', 'doctorClass'] as const

export function getEngagementFigures({ totals, likingDoctorCount }: EngagementSummary): Figure[] {
  return [
    {
      label: t('engagement.averageTime'),
      ...getAverageTime(totals),
      detail: t('counts.views', { count: totals.viewCount }),
    },
    {
      label: t('engagement.likes'),
      value: totals.likeCount,
      unit: 'number',
      detail: t('engagement.fromDoctors', { count: likingDoctorCount }),
    },
  ]
}

function toTotalCells(totals: EngagementTotals): CsvRow {
  return [totals.viewCount, toCsvNumber(getAverageTime(totals)), totals.likeCount]
}

export function getEngagementCsvTables(data: EngagementData): CsvTable[] {
  const totalHeaders = [t('csv.views'), t('csv.averageSeconds'), t('engagement.likes')]
  return [
    createSummaryTable(getEngagementFigures(data)),
    {
      title: t('engagement.slideTime'),
      headers: [t('engagement.content'), t('csv.slideIndex'), t('csv.slideTitle'), ...totalHeaders],
      rows: data.slides.map(slide => [
        formatDeckTitle(slide.deck),
        slide.slideIndex,
        formatSlideTitle(slide),
        ...toTotalCells(slide),
      ]),
    },
    ...SEGMENT_KINDS.map(kind => ({
      title: t('engagement.preferences'),
      headers: [t(`engagement.segments.${kind}`), ...totalHeaders, t('csv.topContent'), t('csv.topTopic')],
      rows: data.segments[kind].map(segment => [
        segment.name,
        ...toTotalCells(segment),
        segment.topContent,
        segment.topTopic,
      ]),
    })),
    {
      title: t('engagement.answers'),
      headers: [
        t('engagement.content'),
        t('csv.question'),
        t('csv.responses'),
        t('csv.answer'),
        t('csv.answerCount'),
      ],
      rows: data.questions.flatMap(({ deck, question, responseCount, answers }) =>
        answers.map(row => [formatDeckTitle(deck), question, responseCount, row.answer, row.answerCount]),
      ),
    },
  ]
}
