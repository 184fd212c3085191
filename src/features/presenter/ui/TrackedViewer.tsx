import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { useDatabaseMutation } from '@/shared/database'
import { toggleItem } from '@/shared/lib'
import { useIsOnline } from '@/shared/services'
import { sizes, spacing } from '@/shared/theme'
import { Banner, ReadableColumn } from '@/shared/ui'
import { saveFormAnswer } from '../api/formAnswers'
import type { Presentation } from '../api/presentation'
import { useViewTracking } from '../model/useViewTracking'
import type { Viewer } from '../model/viewer'
import { NextItemButton } from './controls/ControlButtons'
import { SlideViewer } from './SlideViewer'

const NoticeArea = styled(ReadableColumn)`
  position: absolute;
  top: ${sizes.touchTarget + spacing.xl}px;
  pointer-events: none;
`

export interface TrackedViewerProps extends Pick<
  Viewer,
  'isPaused' | 'onOpenForm' | 'onFormComplete' | 'onClose'
> {
  presentation: Presentation
  callId?: string
  onOpenItem?: (collateralId: string) => void
}

/** Connects `SlideViewer` to the view events and form answers of a call, or to library views without `callId`. */
export function TrackedViewer({ presentation, callId, onOpenItem, ...viewerProps }: TrackedViewerProps) {
  const { t } = useTranslation('errors')
  // A version that finishes downloading later must not replace the slides on screen.
  const [{ item, slides, context }] = useState(presentation)
  const isOnline = useIsOnline()
  const nextItem = presentation.laterItems.find(({ localVersion }) => isOnline || localVersion !== null)
  const [slideIndex, setSlideIndex] = useState(1)
  const [likedIndexes, setLikedIndexes] = useState(presentation.likedIndexes)
  const [answers, setAnswers] = useState(presentation.answers)
  const itemVersion = { collateralId: item.id, collateralVersion: item.localVersion! }
  const tracking = useViewTracking(
    { ...itemVersion, callId: callId ?? null },
    slideIndex,
    viewerProps.isPaused,
  )
  const answerMutation = useDatabaseMutation(saveFormAnswer, { onError: undefined })

  function toggleLike() {
    tracking.setLiked(!likedIndexes.includes(slideIndex))
    setLikedIndexes(toggleItem(likedIndexes, slideIndex))
  }

  function saveAnswer(question: string, questionAnswers: string[]) {
    setAnswers(current => new Map(current).set(question, questionAnswers))
    if (callId) {
      answerMutation.mutate({ ...itemVersion, callId, question, answers: questionAnswers })
    }
  }

  return (
    <>
      <SlideViewer
        {...viewerProps}
        title={item.title}
        slides={slides}
        directory={item.localPath}
        slideIndex={slideIndex}
        context={context}
        answers={answers}
        likedIndexes={likedIndexes}
        nextItemButton={
          nextItem && onOpenItem && <NextItemButton item={nextItem} onPress={() => onOpenItem(nextItem.id)} />
        }
        onSlideChange={setSlideIndex}
        onAnswer={saveAnswer}
        onToggleLike={toggleLike}
      />
      {(!tracking.isSaved || answerMutation.isError) && (
        <NoticeArea role='alert' paddingX='lg'>
          <Banner icon='alert-circle' title={t('write_failed')} />
        </NoticeArea>
      )}
    </>
  )
}
