import BackgroundTimer from 'react-native-background-timer'
import type { BackgroundScheduler } from '@/shared/services'

/** JavaScript timers stop while an Android app is in the background. This native timer does not. */
export const backgroundScheduler: BackgroundScheduler = {
  scheduleTask(task, intervalMs) {
    const intervalId = BackgroundTimer.setInterval(task, intervalMs)
    return () => BackgroundTimer.clearInterval(intervalId)
  },
}
