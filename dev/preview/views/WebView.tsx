import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react'
import type { WebViewProps } from '@/shared/services'
import { isStoredFileUri } from '../services/fileStore'

interface PageNavigateEvent extends Event {
  destination: { url: string; sameDocument: boolean }
}

/** The `dom` type library does not include the Navigation API. */
type PageWindow = Window & {
  navigation: { addEventListener(type: 'navigate', listener: (event: PageNavigateEvent) => void): void }
}

/** Blocks the files outside `readAccessUri`. As on a device, the page's own policy must block the network. */
function restrictFileAccess(page: Document, readAccessUri: string): void {
  const directoryUri = readAccessUri.replace(/\/?$/, '/')
  const content = `default-src ${directoryUri} https: data: blob: 'unsafe-inline' 'unsafe-eval'`
  page.head.append(
    Object.assign(page.createElement('meta'), { httpEquiv: 'Content-Security-Policy', content }),
  )
}

/** A web view opens no new window, and its page is the top-level page. */
function confineLinkTarget(event: MouseEvent): void {
  const link = (event.target as Element).closest('a')
  if (link?.target === '_blank') {
    event.preventDefault()
  } else if (link?.target === '_top' || link?.target === '_parent') {
    link.target = '_self'
  }
}

/** A frame ignores the viewport tag. A web view lays the page out at the tag's width and scales it to fit. */
function applyViewportTag(frame: HTMLIFrameElement): void {
  const tag = frame.contentDocument?.querySelector<HTMLMetaElement>('meta[name="viewport"]')
  const pageWidth = Number(tag?.content.match(/\bwidth=(\d+)/)?.[1])
  const viewWidth = parseFloat(getComputedStyle(frame.parentElement!).width)
  if (pageWidth > 0 && viewWidth > 0) {
    const scale = viewWidth / pageWidth
    Object.assign(frame.style, {
      width: `${pageWidth}px`,
      height: `${100 / scale}%`,
      transform: `scale(${scale})`,
      transformOrigin: '0 0',
    })
  }
}

export function WebView(props: WebViewProps) {
  const { ref, uri, readAccessUri, accessibilityLabel, onLoad, onError } = props
  const frameRef = useRef<HTMLIFrameElement>(null)
  const handleMessage = useEffectEvent(props.onMessage)
  const shouldLoadUrl = useEffectEvent(props.shouldLoadUrl)

  useImperativeHandle(ref, () => ({
    executeScript(text) {
      const page = frameRef.current?.contentDocument
      page?.head?.appendChild(Object.assign(page.createElement('script'), { text })).remove()
    },
  }))

  useLayoutEffect(() => {
    const frame = frameRef.current!
    function connectPage() {
      const pageWindow = frame.contentWindow as PageWindow
      Object.assign(pageWindow, {
        ReactNativeWebView: {
          postMessage: (message: unknown) => queueMicrotask(() => handleMessage(String(message))),
        },
        parent: pageWindow,
        open: () => null,
      })
      restrictFileAccess(pageWindow.document, readAccessUri)
      new MutationObserver(() => applyViewportTag(frame)).observe(pageWindow.document.head, {
        childList: true,
      })
      pageWindow.addEventListener('click', confineLinkTarget, { capture: true })
      pageWindow.navigation.addEventListener('navigate', event => {
        if (!event.destination.sameDocument && !shouldLoadUrl(event.destination.url)) {
          event.preventDefault()
        }
      })
    }
    // The script that public/fileServiceWorker.js inserts into each page dispatches this event.
    frame.addEventListener('documentstart', connectPage)
    return () => frame.removeEventListener('documentstart', connectPage)
  }, [readAccessUri])

  useLayoutEffect(() => {
    const frame = frameRef.current!
    const observer = new ResizeObserver(() => applyViewportTag(frame))
    observer.observe(frame.parentElement!)
    return () => observer.disconnect()
  }, [])

  async function reportLoadResult() {
    if (await isStoredFileUri(frameRef.current?.contentDocument?.URL ?? '')) {
      onLoad()
    } else {
      onError()
    }
  }

  return (
    <iframe
      ref={frameRef}
      className='native-view'
      title={accessibilityLabel}
      src={uri}
      onLoad={reportLoadResult}
    />
  )
}
