import type { Slide } from '@/shared/database'
import type { SlideContext } from './bridge'

export type ViewerSlide = Omit<Slide, 'id' | 'collateralId' | 'version'>

export type AnswersByQuestion = ReadonlyMap<string, string[]>

/** What `SlideViewer` displays and reports. It involves neither the database nor tracking. */
export interface Viewer {
  title: string
  /** In order, with consecutive indexes from 1. */
  slides: ViewerSlide[]
  /** The directory that `downloadContent` filled. A form has none. */
  directory: string | null
  slideIndex: number
  context: SlideContext
  answers: AnswersByQuestion
  /** True while the viewer is covered or the app is in the background. */
  isPaused: boolean
  onSlideChange: (slideIndex: number) => void
  onAnswer: (question: string, answers: string[]) => void
  onOpenForm: (formId: string) => void
  /** Replaces the confirmation that follows a form's Done button. */
  onFormComplete?: () => void
  onClose: () => void
}
