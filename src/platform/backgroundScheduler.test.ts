import '@test/native'
import BackgroundTimer from 'react-native-background-timer'
import { backgroundScheduler } from './backgroundScheduler'

test('runs the task on the native timer', () => {
  const task = jest.fn()

  backgroundScheduler.scheduleTask(task, 1000)

  expect(BackgroundTimer.setInterval).toHaveBeenCalledWith(task, 1000)
})

test('clears the native timer when the task is canceled', () => {
  BackgroundTimer.setInterval.mockReturnValueOnce(7)
  const cancelTask = backgroundScheduler.scheduleTask(jest.fn(), 1000)

  cancelTask()

  expect(BackgroundTimer.clearInterval).toHaveBeenCalledWith(7)
})
