import BackgroundFetch from 'react-native-background-fetch'

const FETCH_INTERVAL_MINUTES = 30

/**
 * Lets the system run `task` while the app is suspended and, on Android, after its process has ended.
 * Must be called while the bundle loads, because a headless start mounts no component.
 */
export function registerBackgroundFetch(task: () => Promise<void>): void {
  const finishTask = (taskId: string) => BackgroundFetch.finish(taskId)
  const runTask = (taskId: string) => task().finally(() => finishTask(taskId))

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  )
  const options = {
    minimumFetchInterval: FETCH_INTERVAL_MINUTES,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  }
  // `configure` rejects if Background App Refresh is off. The other sync triggers still apply.
  BackgroundFetch.configure(options, runTask, finishTask).catch(() => undefined)
}
