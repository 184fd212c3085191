import { useState, type ReactNode } from 'react'
import { toggleItem } from '@/shared/lib'
import { ANONYMOUS_CONTEXT } from '../model/bridge'
import type { AnswersByQuestion, Viewer } from '../model/viewer'
import { PresenterHost } from './CollateralPresenter'
import { SlideViewer } from './SlideViewer'
import { StatusLayout } from './StatusViews'

type Draft = Pick<Viewer, 'title' | 'slides' | 'directory'>

function UntrackedViewer(props: Draft & Pick<Viewer, 'isPaused' | 'onOpenForm' | 'onClose'>) {
  const [slideIndex, setSlideIndex] = useState(1)
  const [likedIndexes, setLikedIndexes] = useState<number[]>([])
  const [answers, setAnswers] = useState<AnswersByQuestion>(new Map())
  return (
    <SlideViewer
      {...props}
      slideIndex={slideIndex}
      context={ANONYMOUS_CONTEXT}
      answers={answers}
      likedIndexes={likedIndexes}
      onSlideChange={setSlideIndex}
      onAnswer={(question, values) => setAnswers(current => new Map(current).set(question, values))}
      onToggleLike={() => setLikedIndexes(toggleItem(likedIndexes, slideIndex))}
    />
  )
}

interface DraftPresenterProps {
  draft?: Draft
  /** Displayed while `draft` is undefined. */
  status: ReactNode
  onClose: () => void
}

/** Presents unpublished slides. It stores no view events, likes or answers. */
export function DraftPresenter({ draft, status, onClose }: DraftPresenterProps) {
  return (
    <PresenterHost>
      {hostProps =>
        draft ? (
          <UntrackedViewer {...draft} {...hostProps} onClose={onClose} />
        ) : (
          <StatusLayout onClose={onClose}>{status}</StatusLayout>
        )
      }
    </PresenterHost>
  )
}
