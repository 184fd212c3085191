import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CollateralThumbnail } from '@/entities/collateral'
import { BarChart, formatFigure, ReportCard } from '@/entities/report'
import { SelectChip, Text } from '@/shared/ui'
import { formatDeckTitle, formatSlideTitle } from '../model/decks'
import { getAverageTime, type DeckSummary, type SlideTotals } from '../model/summaries'

const getAverageSeconds = (slide: SlideTotals) => getAverageTime(slide).value ?? 0

export function SlideTimeCard({ decks }: { decks: DeckSummary[] }) {
  const { t } = useTranslation('reports')
  const [deckKey, setDeckKey] = useState<string>()
  const summary = decks.find(({ deck }) => deck.key === deckKey) ?? decks[0]
  if (!summary) {
    return <ReportCard title={t('engagement.slideTime')} emptyMessage={t('engagement.noSlideTime')} />
  }
  const options = decks.map(({ deck, viewCount }) => ({
    value: deck.key,
    label: formatDeckTitle(deck),
    description: t('counts.views', { count: viewCount }),
    leading: <CollateralThumbnail item={deck} width={56} />,
  }))
  const longestSlide = summary.slides.reduce((longest, slide) =>
    getAverageSeconds(slide) > getAverageSeconds(longest) ? slide : longest,
  )
  const describeSlide = (slide: SlideTotals) =>
    t('engagement.slideDescription', {
      title: formatSlideTitle(slide),
      time: formatFigure(getAverageTime(slide)),
      count: slide.viewCount,
    })
  const groups = summary.slides.map(slide => ({
    label: String(slide.slideIndex),
    description: describeSlide(slide),
    bars: [
      {
        value: getAverageSeconds(slide),
        valueText:
          slide.viewCount > 0
            ? t('engagement.seconds', { seconds: Math.round(getAverageSeconds(slide)) })
            : t('noValue'),
        color: 'brand' as const,
        isMuted: slide !== longestSlide,
      },
    ],
  }))
  return (
    <ReportCard
      title={t('engagement.slideTime')}
      accessory={
        <SelectChip
          label={t('engagement.content')}
          options={options}
          value={summary.deck.key}
          onChange={(key: string) => setDeckKey(key)}
        />
      }
    >
      <BarChart key={summary.deck.key} groups={groups} />
      <Text variant='caption' color='textSecondary'>
        {t('engagement.longestSlide', { description: describeSlide(longestSlide) })}
      </Text>
    </ReportCard>
  )
}
