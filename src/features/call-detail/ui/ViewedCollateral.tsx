import { useTranslation } from 'react-i18next'
import type { ViewedSlide } from '@/entities/call'
import { formatTimer } from '@/shared/i18n'
import { groupBy, joinDetails, sumBy } from '@/shared/lib'
import { Badge, Card, Column, ProgressBar, Row, SectionHeader, Text } from '@/shared/ui'

function SlideTime({ slide, maxSeconds }: { slide: ViewedSlide; maxSeconds: number }) {
  const { t } = useTranslation('calls')
  const title = slide.title
    ? t('detail.numberedSlide', { index: slide.slideIndex, title: slide.title })
    : t('detail.slideNumber', { index: slide.slideIndex })
  return (
    <Column gap='xs'>
      <Row gap='sm'>
        <Row gap='xs' flex={1} justify='space-between' wrap>
          <Text>{title}</Text>
          {slide.liked && <Badge icon='heart' tone='error' label={t('detail.liked')} />}
        </Row>
        <Text variant='label'>{formatTimer(slide.seconds)}</Text>
      </Row>
      <ProgressBar
        fraction={slide.seconds / maxSeconds}
        accessibilityLabel={t('detail.slideTime', { title })}
      />
    </Column>
  )
}

function CollateralCard({ slides, maxSeconds }: { slides: ViewedSlide[]; maxSeconds: number }) {
  const { t } = useTranslation('calls')
  const { collateralTitle, collateralVersion } = slides[0]!
  return (
    <Card>
      <Column gap='xxs'>
        <Text variant='rowTitle'>{collateralTitle ?? t('detail.removedContent')}</Text>
        <Text variant='caption' color='textSecondary'>
          {joinDetails(
            collateralVersion !== null && t('detail.version', { version: collateralVersion }),
            t('playlist.shown', { time: formatTimer(sumBy(slides, slide => slide.seconds)) }),
          )}
        </Text>
      </Column>
      {slides.map(slide => (
        <SlideTime key={slide.slideIndex} slide={slide} maxSeconds={maxSeconds} />
      ))}
    </Card>
  )
}

export function ViewedCollateral({ viewedSlides }: { viewedSlides: ViewedSlide[] }) {
  const { t } = useTranslation('calls')
  const groups = groupBy(viewedSlides, slide => `${slide.collateralId}/${slide.collateralVersion}`)
  const maxSeconds = Math.max(1, ...viewedSlides.map(slide => slide.seconds))
  return (
    <>
      <SectionHeader title={t('detail.slides')} />
      {[...groups].map(([key, slides]) => (
        <CollateralCard key={key} slides={slides} maxSeconds={maxSeconds} />
      ))}
      {groups.size === 0 && (
        <Card>
          <Text color='textSecondary'>{t('detail.noSlides')}</Text>
        </Card>
      )}
    </>
  )
}
