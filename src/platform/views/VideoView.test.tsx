import '@test/native'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import Video from 'react-native-video'
import { VideoView } from './VideoView'

test('reports the playback position in seconds', () => {
  const onProgress = jest.fn()
  render(<VideoView uri='file:///video.mp4' onProgress={onProgress} />)

  fireEvent(screen.getByTestId('Video'), 'progress', { currentTime: 2.5 })

  expect(onProgress).toHaveBeenCalledWith(2.5)
})

test('seeks the native player', () => {
  const ref = createRef()
  render(<VideoView ref={ref} uri='file:///video.mp4' />)

  ref.current.seekTo(4)

  expect(Video.seek).toHaveBeenCalledWith(4)
})
