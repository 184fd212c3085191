import { flushPromises } from '@test/native'
import BackgroundFetch from 'react-native-background-fetch'
import { registerBackgroundFetch } from './backgroundFetch'

function registerTask(task) {
  registerBackgroundFetch(task)
  const [options, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall
  return { options, onEvent, onTimeout, onHeadlessEvent }
}

test('schedules a run every 30 minutes, also after termination and reboot', () => {
  expect(registerTask(jest.fn()).options).toMatchObject({
    minimumFetchInterval: 30,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  })
})

test('does not finish while the task runs', async () => {
  void registerTask(() => new Promise(() => {})).onEvent('fetch')
  await flushPromises()

  expect(BackgroundFetch.finish).not.toHaveBeenCalled()
})

test('finishes after the task rejects', async () => {
  const { onEvent } = registerTask(() => Promise.reject(new Error('failed')))

  await expect(onEvent('fetch')).rejects.toThrow('failed')
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch')
})

test('finishes at the timeout', () => {
  registerTask(jest.fn()).onTimeout('fetch')

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch')
})

test('finishes at a headless timeout without running the task again', async () => {
  const task = jest.fn()

  await registerTask(task).onHeadlessEvent({ taskId: 'fetch', timeout: true })

  expect(task).not.toHaveBeenCalled()
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch')
})
