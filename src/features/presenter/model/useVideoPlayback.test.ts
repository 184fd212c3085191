import { act, renderHook } from '@testing-library/react-native'
import { useVideoPlayback } from './useVideoPlayback'

function renderPlayback() {
  const { result } = renderHook(() => useVideoPlayback(1))
  const seekTo = jest.fn()
  result.current.videoRef.current = { seekTo }
  return { result, seekTo }
}

test('a paused video stays paused after a seek', () => {
  const { result } = renderPlayback()
  act(() => result.current.togglePlayback())

  act(() => result.current.seekTo(12))

  expect(result.current).toMatchObject({ status: 'paused', currentSeconds: 12 })
})

test('an ended video replays from the start', () => {
  const { result, seekTo } = renderPlayback()
  act(() => result.current.onEnd())

  act(() => result.current.togglePlayback())

  expect(seekTo).toHaveBeenCalledWith(0)
  expect(result.current.status).toBe('playing')
})
