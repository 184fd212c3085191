import { useRef, useState } from 'react'
import { styled } from 'styled-components/native'
import { useDeviceServices, type WebViewHandle } from '@/shared/services'
import { createContextScript, parseBridgeMessage, resolvePackagePage } from '../../model/bridge'
import type { Viewer, ViewerSlide } from '../../model/viewer'

/** Hides the web view's white background until the page has loaded. */
const Container = styled.View<{ $isLoaded: boolean }>`
  flex: 1;
  opacity: ${({ $isLoaded }) => ($isLoaded ? 1 : 0)};
`

export interface HtmlSlideProps {
  viewer: Viewer
  slide: ViewerSlide
  label: string
  uri: string
  packageUri: string
  onNavigate: (slideIndex: number) => void
  onSwipe: (indexOffset: number) => void
  onTap: () => void
  onError: () => void
}

export function HtmlSlide(props: HtmlSlideProps) {
  const { viewer, slide, label, uri, packageUri, onNavigate, onSwipe, onTap, onError } = props
  const { WebView } = useDeviceServices().views
  const webViewRef = useRef<WebViewHandle>(null)
  const [isLoaded, setIsLoaded] = useState(false)
  // A preloaded slide receives its context, but must not control the presentation.
  const isActive = slide.index === viewer.slideIndex && !viewer.isPaused

  function handleMessage(text: string) {
    const message = parseBridgeMessage(text)
    if (!message || (!isActive && message.type !== 'ready')) {
      return
    }
    switch (message.type) {
      case 'ready':
        return webViewRef.current?.executeScript(createContextScript(viewer.context))
      case 'tap':
        return onTap()
      case 'swipe':
        return onSwipe(message.direction === 'next' ? 1 : -1)
      case 'goToSlide':
        return onNavigate(message.index)
      case 'openForm':
        return viewer.onOpenForm(message.formId)
      case 'saveAnswer':
        return viewer.onAnswer(message.question, message.answers)
    }
  }

  /** A link to another slide changes the slide instead of loading, so that the time is recorded for it. */
  function shouldLoadUrl(url: string): boolean {
    const path = resolvePackagePage(url, packageUri)
    const linkedSlide = [slide, ...viewer.slides].find(({ file }) => file.normalize('NFC') === path)
    if (!linkedSlide || linkedSlide === slide) {
      return path !== undefined
    }
    if (isActive) {
      onNavigate(linkedSlide.index)
    }
    return false
  }

  return (
    <Container collapsable={false} $isLoaded={isLoaded}>
      <WebView
        ref={webViewRef}
        uri={uri}
        readAccessUri={packageUri}
        accessibilityLabel={label}
        onMessage={handleMessage}
        shouldLoadUrl={shouldLoadUrl}
        onLoad={() => setIsLoaded(true)}
        onError={onError}
      />
    </Container>
  )
}
