import { useRef, useState, type RefObject } from 'react'
import type { VideoHandle } from '@/shared/services'

interface PlaybackState {
  slideIndex: number
  status: 'playing' | 'paused' | 'ended'
  currentSeconds: number
}

export interface VideoPlayback extends PlaybackState {
  videoRef: RefObject<VideoHandle | null>
  togglePlayback: () => void
  seekTo: (seconds: number) => void
  onProgress: (currentSeconds: number) => void
  onEnd: () => void
}

/** The playback of the video on the current slide. It starts to play when `slideIndex` changes. */
export function useVideoPlayback(slideIndex: number): VideoPlayback {
  const videoRef = useRef<VideoHandle>(null)
  const initialState: PlaybackState = { slideIndex, status: 'playing', currentSeconds: 0 }
  const [state, setState] = useState(initialState)
  if (state.slideIndex !== slideIndex) {
    setState(initialState)
  }
  const updateState = (changes: Partial<PlaybackState>) => setState(current => ({ ...current, ...changes }))

  function seekTo(currentSeconds: number) {
    videoRef.current?.seekTo(currentSeconds)
    updateState({ currentSeconds, status: state.status === 'paused' ? 'paused' : 'playing' })
  }

  function togglePlayback() {
    if (state.status === 'ended') {
      seekTo(0)
    } else {
      updateState({ status: state.status === 'playing' ? 'paused' : 'playing' })
    }
  }

  return {
    ...state,
    videoRef,
    togglePlayback,
    seekTo,
    onProgress: currentSeconds => updateState({ currentSeconds }),
    onEnd: () => updateState({ status: 'ended' }),
  }
}
