import { useEffect, useImperativeHandle, useRef } from 'react'
import type { VideoViewProps } from '@/shared/services'

export function VideoView({ ref, uri, isPaused, onProgress, onEnd, onError }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null)

  useImperativeHandle(ref, () => ({
    seekTo(seconds) {
      videoRef.current!.currentTime = seconds
    },
  }))

  useEffect(() => {
    const video = videoRef.current!
    if (isPaused) {
      video.pause()
    } else {
      // Browsers permit sound only after a user gesture.
      video.muted = !navigator.userActivation.hasBeenActive
      // `play` rejects when `pause` interrupts it. The error event reports an unplayable file.
      video.play().catch(() => undefined)
    }
  }, [isPaused, uri])

  return (
    <video
      ref={videoRef}
      className='native-view'
      src={uri}
      preload='auto'
      playsInline
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onEnded={() => onEnd()}
      onError={() => onError()}
    />
  )
}
