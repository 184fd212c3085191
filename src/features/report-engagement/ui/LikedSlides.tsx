import { useTranslation } from 'react-i18next'
import { CollateralThumbnail } from '@/entities/collateral'
import { PREVIEW_ROW_COUNT, RecordList, ReportCard, useReportQuery } from '@/entities/report'
import { useAppNavigation, type ReportScope } from '@/shared/navigation'
import { useIsLargeText } from '@/shared/theme'
import { ListRow, QueryView, RowGroup, SectionHeader, TextButton } from '@/shared/ui'
import { readEngagementData } from '../api/readEngagementData'
import { findSlide, formatDeckTitle, formatSlideTitle } from '../model/decks'
import type { SlideTotals } from '../model/summaries'
import { LikeBadge } from './LikeBadge'

const getSlideKey = (slide: SlideTotals) => `${slide.deck.key}:${slide.slideIndex}`

function LikedSlideRow({ slide }: { slide: SlideTotals }) {
  const { t } = useTranslation('reports')
  const isLargeText = useIsLargeText()
  const deckTitle = formatDeckTitle(slide.deck)
  const slideTitle = findSlide(slide)?.title
  return (
    <ListRow
      title={slideTitle || deckTitle}
      subtitle={
        slideTitle
          ? t('engagement.deckSlide', { title: deckTitle, index: slide.slideIndex })
          : formatSlideTitle(slide)
      }
      leading={!isLargeText && <CollateralThumbnail item={slide.deck} width={64} />}
      trailing={<LikeBadge likeCount={slide.likeCount} />}
    />
  )
}

export function LikedSlidesSection({ scope, slides }: { scope: ReportScope; slides: SlideTotals[] }) {
  const { t } = useTranslation(['reports', 'common'])
  const navigation = useAppNavigation()
  if (slides.length === 0) {
    return <ReportCard title={t('engagement.likedSlides')} emptyMessage={t('engagement.noLikes')} />
  }
  return (
    <>
      <SectionHeader title={t('engagement.likedSlides')}>
        {slides.length > PREVIEW_ROW_COUNT && (
          <TextButton
            label={t('common:actions.seeAll')}
            onPress={() => navigation.navigate('ReportLikedSlides', { scope })}
          />
        )}
      </SectionHeader>
      <RowGroup>
        {slides.slice(0, PREVIEW_ROW_COUNT).map(slide => (
          <LikedSlideRow key={getSlideKey(slide)} slide={slide} />
        ))}
      </RowGroup>
    </>
  )
}

export function LikedSlideList({ scope }: { scope: ReportScope }) {
  const { t } = useTranslation('reports')
  const query = useReportQuery('engagement', scope, readEngagementData)
  return (
    <QueryView query={query}>
      {({ likedSlides, totals }) => (
        <RecordList
          items={likedSlides}
          summary={t('counts.likes', { count: totals.likeCount })}
          getKey={getSlideKey}
          renderRow={slide => <LikedSlideRow slide={slide} />}
        />
      )}
    </QueryView>
  )
}
