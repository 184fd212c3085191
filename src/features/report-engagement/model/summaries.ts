import { computeRatio } from '@/entities/report'
import { groupBy, sortByName, sumBy } from '@/shared/lib'
import { findSlide, formatDeckTitle, type Deck, type SlideReference } from './decks'

export interface EngagementTotals {
  viewCount: number
  seconds: number
  likeCount: number
}

export type SlideTotals = SlideReference & EngagementTotals

export interface DeckSummary {
  deck: Deck
  viewCount: number
  /** One item per slide of the deck, including the slides without views. */
  slides: SlideTotals[]
}

export interface SegmentSummary extends EngagementTotals {
  name: string
  topContent: string | undefined
  topTopic: string | undefined
}

export function sumEngagement(rows: EngagementTotals[]): EngagementTotals {
  return {
    viewCount: sumBy(rows, row => row.viewCount),
    seconds: sumBy(rows, row => row.seconds),
    likeCount: sumBy(rows, row => row.likeCount),
  }
}

export function getAverageTime({ seconds, viewCount }: EngagementTotals) {
  return { value: computeRatio(seconds, viewCount), unit: 'seconds' } as const
}

/** The time on a video or a form reflects its length rather than interest, so only its likes count. */
export function excludeVideoAndFormTime<Row extends SlideTotals>(row: Row): Row {
  const kind = findSlide(row)?.kind ?? row.deck.type
  return kind === 'video' || kind === 'form' ? { ...row, viewCount: 0, seconds: 0 } : row
}

/** Returns one item per viewed slide, ordered by deck and index. */
export function summarizeSlides(rows: SlideTotals[]): SlideTotals[] {
  return [...groupBy(rows, row => row.deck.key).values()].flatMap(deckRows =>
    [...groupBy(deckRows, row => row.slideIndex)]
      .map(([slideIndex, slideRows]) => ({
        deck: deckRows[0]!.deck,
        slideIndex,
        ...sumEngagement(slideRows),
      }))
      .sort((left, right) => left.slideIndex - right.slideIndex),
  )
}

const compareByInterest = (left: EngagementTotals, right: EngagementTotals) =>
  right.likeCount - left.likeCount || right.seconds - left.seconds

export function rankLikedSlides(slides: SlideTotals[]): SlideTotals[] {
  return slides.filter(slide => slide.likeCount > 0).sort(compareByInterest)
}

function summarizeDeck(viewedSlides: SlideTotals[]): DeckSummary {
  const { deck } = viewedSlides[0]!
  const unviewedSlides = deck.slides
    .filter(({ index }) => !viewedSlides.some(slide => slide.slideIndex === index))
    .map(({ index }) => ({ deck, slideIndex: index, ...sumEngagement([]) }))
  return {
    deck,
    viewCount: sumEngagement(viewedSlides).viewCount,
    slides: [...viewedSlides, ...unviewedSlides].sort((left, right) => left.slideIndex - right.slideIndex),
  }
}

/** Returns the decks with timed views, most viewed first. */
export function summarizeDecks(slides: SlideTotals[]): DeckSummary[] {
  return [...groupBy(slides, slide => slide.deck.key).values()]
    .map(summarizeDeck)
    .filter(summary => summary.viewCount > 0)
    .sort((left, right) => right.viewCount - left.viewCount)
}

/** Returns the label whose slides have the most likes, and at equal likes the most time. */
function findTopLabel(
  slides: SlideTotals[],
  getLabels: (slide: SlideTotals) => string[],
): string | undefined {
  const labeledSlides = slides.flatMap(slide => getLabels(slide).map(label => ({ ...slide, label })))
  return [...groupBy(labeledSlides, slide => slide.label)]
    .map(([label, group]) => ({ label, ...sumEngagement(group) }))
    .sort(compareByInterest)[0]?.label
}

export function summarizeSegments<Row extends SlideTotals>(
  rows: Row[],
  getSegmentName: (row: Row) => string,
): SegmentSummary[] {
  const countedRows = rows.filter(row => row.viewCount + row.likeCount > 0)
  return sortByName(
    [...groupBy(countedRows, getSegmentName)].map(([name, segmentRows]) => {
      const slides = summarizeSlides(segmentRows)
      return {
        name,
        ...sumEngagement(slides),
        topContent: findTopLabel(slides, slide => [formatDeckTitle(slide.deck)]),
        topTopic: findTopLabel(slides, slide => findSlide(slide)?.topics ?? []),
      }
    }),
  )
}
