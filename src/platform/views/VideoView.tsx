import { useImperativeHandle, useMemo, useRef } from 'react'
import { StyleSheet } from 'react-native'
import Video, { type VideoRef } from 'react-native-video'
import type { VideoViewProps } from '@/shared/services'

export function VideoView({ ref, uri, isPaused, onProgress, onEnd, onError }: VideoViewProps) {
  const videoRef = useRef<VideoRef>(null)
  const source = useMemo(() => ({ uri }), [uri])
  useImperativeHandle(ref, () => ({ seekTo: seconds => videoRef.current?.seek(seconds) }))

  return (
    <Video
      ref={videoRef}
      style={StyleSheet.absoluteFill}
      source={source}
      paused={isPaused}
      resizeMode='contain'
      // Phones are usually muted in a clinic, and playback starts only on request.
      ignoreSilentSwitch='ignore'
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={onEnd}
      onError={onError}
    />
  )
}
