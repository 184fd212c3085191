import type { Collateral, Slide } from '@/shared/database'
import { i18n } from '@/shared/i18n'

type DeckSlide = Pick<Slide, 'index' | 'kind' | 'title' | 'topics' | 'formFields'>

/** The versions of one collateral item that have an equal SHA-256. */
export interface Deck extends Pick<Collateral, 'title' | 'type' | 'thumbnail'> {
  key: string
  /** Ascending. Empty if the version's record has not synced. */
  versions: number[]
  /** True if the item also has a version with a different SHA-256. */
  hasOtherVersions: boolean
  /** The slides of the newest of `versions`. */
  slides: DeckSlide[]
}

export interface SlideReference {
  deck: Deck
  slideIndex: number
}

export function findSlide({ deck, slideIndex }: SlideReference): DeckSlide | undefined {
  return deck.slides.find(slide => slide.index === slideIndex)
}

/** Appends the versions only if they are needed to distinguish the deck. */
export function formatDeckTitle({ title, versions, hasOtherVersions }: Deck): string {
  return hasOtherVersions && versions.length > 0
    ? i18n.t('reports:engagement.deckVersions', { title, versions: versions.join(', ') })
    : title
}

export function formatSlideTitle(reference: SlideReference): string {
  return (
    findSlide(reference)?.title || i18n.t('reports:engagement.untitledSlide', { index: reference.slideIndex })
  )
}
