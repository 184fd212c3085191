import type { ComponentType, ReactElement, ReactNode, Ref } from 'react'
import type { TextInputProps } from 'react-native'
import type { ColorScheme, Coordinates } from './system'

export interface MapRegion extends Coordinates {
  latDelta: number
  lngDelta: number
}

export interface MapMarker extends Coordinates {
  /** The native map rasterizes `content` once, so the ID must change when the content does. */
  id: string
  accessibilityLabel: string
  anchor: 'center' | 'bottom'
  content: ReactElement
  /** The native map ignores the order of `markers`. Among overlapping markers, the highest value is on top. */
  zIndex?: number
  onPress?: () => void
}

export interface MapCircle extends Coordinates {
  id: string
  radiusM: number
  strokeColor: string
  fillColor: string
}

export interface MapHandle {
  animateToRegion(region: MapRegion): void
}

export interface MapViewProps {
  ref?: Ref<MapHandle>
  initialRegion: MapRegion
  colorScheme: ColorScheme
  markers: MapMarker[]
  circles?: MapCircle[]
  /** Called once the map is ready and after each pan or zoom. */
  onRegionChange?: (region: MapRegion) => void
  onPress?: (coordinates: Coordinates) => void
}

export interface VideoHandle {
  seekTo(seconds: number): void
}

export interface VideoViewProps {
  ref?: Ref<VideoHandle>
  uri: string
  isPaused: boolean
  onProgress(currentSeconds: number): void
  onEnd(): void
  onError(): void
}

/** Displays one page, fitted to the view, and handles no gestures. */
export interface PdfViewProps {
  uri: string
  /** Starts at 1. */
  page: number
  onError(): void
}

export interface WebViewHandle {
  executeScript(script: string): void
}

/** The page sends messages with `window.ReactNativeWebView.postMessage(text)`. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>
  uri: string
  /** The directory whose files the page may load. */
  readAccessUri: string
  accessibilityLabel: string
  onMessage(message: string): void
  /** Called when the page navigates. Returning false cancels the navigation. */
  shouldLoadUrl(url: string): boolean
  onLoad(): void
  onError(): void
}

/** Displayed while mounted: an inline calendar on iOS, a dialog on Android. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string
  minimumDate?: string
  maximumDate?: string
  onSelect(date: string): void
  onDismiss(): void
}

/** The map, video, PDF and web views fill their parent. */
export interface NativeViews {
  /** Null in a build without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null
  VideoView: ComponentType<VideoViewProps>
  PdfView: ComponentType<PdfViewProps>
  WebView: ComponentType<WebViewProps>
  DatePicker: ComponentType<DatePickerProps>
  /** A text input that moves its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>
  /** Provides the inset and frame contexts of react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<{ children: ReactNode }>
}
