import { useImperativeHandle, useRef } from 'react'
import NativeWebView from 'react-native-webview'
import type { WebViewProps } from '@/shared/services'

/** The library passes a URL outside this list to the system, without calling `shouldLoadUrl`. */
const ALL_ORIGINS = ['*']

export function WebView(props: WebViewProps) {
  const { ref, uri, readAccessUri, accessibilityLabel, onMessage, shouldLoadUrl, onLoad, onError } = props
  const webViewRef = useRef<NativeWebView>(null)
  useImperativeHandle(ref, () => ({
    // iOS reports an error if it cannot serialize the script's completion value.
    executeScript: script => webViewRef.current?.injectJavaScript(`${script}\ntrue;`),
  }))

  return (
    <NativeWebView
      ref={webViewRef}
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      allowFileAccess
      allowingReadAccessToURL={readAccessUri}
      // Android does not scope file access to a directory, so either option would expose all app data.
      allowFileAccessFromFileURLs={false}
      allowUniversalAccessFromFileURLs={false}
      allowsInlineMediaPlayback
      // Slides start their videos with `autoplay`. The bridge pauses those of a hidden slide.
      mediaPlaybackRequiresUserAction={false}
      // An iPad defaults to desktop mode, which can ignore the viewport tag that scales a slide.
      contentMode='mobile'
      allowsLinkPreview={false}
      bounces={false}
      overScrollMode='never'
      setBuiltInZoomControls={false}
      // Slides have a fixed layout, which Android's font scale would break.
      textZoom={100}
      onShouldStartLoadWithRequest={({ url }) => shouldLoadUrl(url)}
      // Without a handler, the library loads the URL of a new window.
      onOpenWindow={() => undefined}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  )
}
