import { Image, StyleSheet } from 'react-native'
import { styled } from 'styled-components/native'
import { getFilesDirectory, getThumbnailPath } from '@/entities/collateral'
import { useDeviceServices } from '@/shared/services'
import { isStandaloneSlide } from '../../model/slideLookup'
import type { VideoPlayback } from '../../model/useVideoPlayback'
import { HtmlSlide, type HtmlSlideProps } from './HtmlSlide'

/** The native view rasterizes a page at its layout size, so twice that size keeps zoomed text sharp. */
const OversampledArea = styled.View`
  position: absolute;
  top: -50%;
  left: -50%;
  width: 200%;
  height: 200%;
  transform: scale(0.5);
`

interface SlideContentProps extends Omit<HtmlSlideProps, 'uri' | 'packageUri'> {
  directory: string
  linkUrl?: string
  /** True while the slide is mounted off screen. */
  isPreloaded?: boolean
  playback: VideoPlayback
}

/** The file of a slide, in the view for its kind. It fills its parent. */
export function SlideContent({ directory, linkUrl, isPreloaded, playback, ...props }: SlideContentProps) {
  const { viewer, slide, onError } = props
  const { fileSystem, views } = useDeviceServices()
  const filesDirectory = getFilesDirectory(directory)
  const uri = fileSystem.getFileUri(`${filesDirectory}/${slide.file}`)
  const thumbnailUri = fileSystem.getFileUri(getThumbnailPath(directory, slide.index))
  const isCurrent = slide.index === viewer.slideIndex
  // The thumbnail is visible until the file is loaded.
  const thumbnail = <Image source={{ uri: thumbnailUri }} fadeDuration={0} style={StyleSheet.absoluteFill} />

  if (slide.kind === 'html') {
    const page = (
      <HtmlSlide {...props} uri={linkUrl ?? uri} packageUri={fileSystem.getFileUri(filesDirectory)} />
    )
    if (!isStandaloneSlide(viewer.slides, slide)) {
      return page
    }
    // A standalone page starts its animations, timers and tracking when it loads, so it loads on screen.
    return (
      <>
        {thumbnail}
        {!isPreloaded && page}
      </>
    )
  }
  return (
    <>
      {thumbnail}
      {slide.kind === 'image' && (
        <Image
          source={{ uri }}
          resizeMode='contain'
          resizeMethod='resize'
          resizeMultiplier={2}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
          onError={onError}
        />
      )}
      {slide.kind === 'pdf' && (
        <OversampledArea>
          <views.PdfView uri={uri} page={slide.page ?? 1} onError={onError} />
        </OversampledArea>
      )}
      {slide.kind === 'video' && isCurrent && (
        <views.VideoView
          ref={playback.videoRef}
          uri={uri}
          isPaused={viewer.isPaused || playback.status !== 'playing'}
          onProgress={playback.onProgress}
          onEnd={playback.onEnd}
          onError={onError}
        />
      )}
    </>
  )
}
