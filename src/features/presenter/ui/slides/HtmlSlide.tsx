import { useEffect, useRef, useState } from 'react'
import { styled } from 'styled-components/native'
import { useDeviceServices, type WebViewHandle } from '@/shared/services'
import {
  createContextScript,
  createVeevaRequestScript,
  createVisibilityScript,
  INDEX_OFFSETS,
  parseBridgeMessage,
  resolvePackagePage,
} from '../../model/bridge'
import { findSlideByName, findSlideByPage } from '../../model/slideLookup'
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
  onNavigate: (slideIndex: number, linkUrl?: string) => void
  onSwipe: (indexOffset: number) => void
  onTap: () => void
  onError: () => void
}

export function HtmlSlide(props: HtmlSlideProps) {
  const { viewer, slide, label, uri, packageUri, onNavigate, onSwipe, onTap, onError } = props
  const { WebView } = useDeviceServices().views
  const webViewRef = useRef<WebViewHandle>(null)
  const [isLoaded, setIsLoaded] = useState(false)
  const isCurrent = slide.index === viewer.slideIndex
  const isActive = isCurrent && !viewer.isPaused

  useEffect(() => {
    webViewRef.current?.executeScript(createVisibilityScript(isActive))
  }, [isActive])

  function goToSlideByName(name: string) {
    const targetSlide = findSlideByName(viewer.slides, name)
    if (targetSlide) {
      onNavigate(targetSlide.index)
    }
  }

  function handleMessage(text: string) {
    const message = parseBridgeMessage(text)
    if (message?.type === 'ready') {
      return webViewRef.current?.executeScript(
        createContextScript(viewer.context) + createVisibilityScript(isActive),
      )
    }
    if (message?.type === 'saveAnswer' && isCurrent) {
      return viewer.onAnswer(message.question, message.answers)
    }
    // A preloaded or covered slide must not control the presentation.
    if (!isActive) {
      return
    }
    switch (message?.type) {
      case 'tap':
        return onTap()
      case 'swipe':
        return onSwipe(INDEX_OFFSETS[message.direction])
      case 'goToSlide':
        return onNavigate(message.index)
      case 'goToSlideByName':
        return goToSlideByName(message.name)
      case 'goToAdjacentSlide':
        return onNavigate(slide.index + INDEX_OFFSETS[message.direction])
      case 'openForm':
        return viewer.onOpenForm(message.formId)
    }
  }

  /** A link to another slide changes the slide instead of loading, so that the time is recorded for it. */
  function shouldLoadUrl(url: string): boolean {
    const veevaRequestScript = createVeevaRequestScript(url)
    if (veevaRequestScript) {
      webViewRef.current?.executeScript(veevaRequestScript)
      // A navigation that starts while the page loads can suppress its load event.
      setIsLoaded(true)
      return false
    }
    const path = resolvePackagePage(url, packageUri)
    if (path === undefined) {
      return false
    }
    const linkedSlide = findSlideByPage(viewer.slides, path)
    if (!linkedSlide || linkedSlide.file === slide.file) {
      return true
    }
    if (isActive) {
      const isSlideUrl = path === linkedSlide.file && !/[?#]/.test(url)
      onNavigate(linkedSlide.index, isSlideUrl ? undefined : url)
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
