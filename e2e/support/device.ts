import type { FileChooser, Locator, Page } from '@playwright/test'
import moment from 'moment'
import type {
  ConnectionType,
  Coordinates,
  LocalNotification,
  PermissionName,
  PermissionStatus,
} from '@/shared/services'
import type {
  DeviceState,
  ProcessState,
  SettingsPage,
  SharedFile,
  SimulatedPosition,
} from '../../dev/preview/device/deviceStore'
import type {} from '../../dev/preview/device/testInterface'

/**
 * Controls the preview's simulated device. It starts on Wi-Fi at 12.9784, 77.6408, with every permission
 * granted. The setters also work before the first launch, and their values persist across reloads.
 */
export class Device {
  private readonly page: Page

  constructor(page: Page) {
    this.page = page
  }

  /** Starts a new app process. `launchUrl` is its initial link. */
  async launchApp(launchUrl?: string): Promise<void> {
    await this.updateState({ launchUrl: launchUrl ?? null })
    await this.page.goto('/')
  }

  /** Terminates the app process without notice. */
  async killApp(): Promise<void> {
    await this.page.goto('/stopped.html')
  }

  /** `none` is airplane mode: requests, downloads and sockets fail, including those in progress. */
  setConnectionType(connectionType: ConnectionType): Promise<void> {
    return this.updateState({ connectionType })
  }

  /** Null simulates a receiver without a fix. */
  setPosition(position: (Coordinates & Partial<SimulatedPosition>) | null): Promise<void> {
    if (!position) {
      return this.updateState({ position })
    }
    const { lat, lng, accuracyM = 10, ageMs = 0 } = position
    return this.updateState({ position: { lat, lng, accuracyM, ageMs } })
  }

  setLocationEnabled(isLocationEnabled: boolean): Promise<void> {
    return this.updateState({ isLocationEnabled })
  }

  setColorScheme(colorScheme: DeviceState['colorScheme']): Promise<void> {
    return this.updateState({ colorScheme })
  }

  setFreeBytes(freeBytes: number): Promise<void> {
    return this.updateState({ freeBytes })
  }

  async setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    await this.loadTestInterface()
    await this.page.evaluate(args => window.previewDevice.setPermission(args.name, args.status), {
      name,
      status,
    })
  }

  /** Answers the prompt that a request for a `requestable` permission displays. */
  answerPermissionPrompt(status: 'granted' | 'denied'): Promise<void> {
    const name = status === 'granted' ? 'Allow' : 'Don’t allow'
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click()
  }

  moveToBackground(): Promise<void> {
    return this.page.evaluate(() => window.previewDevice.moveToBackground())
  }

  /** Also returns from the system settings, which cover the app after it opens them. */
  moveToForeground(): Promise<void> {
    return this.page.evaluate(() => window.previewDevice.moveToForeground())
  }

  /** Delivers a link to the running app. For a cold start, pass the link to `launchApp`. */
  openLink(url: string): Promise<void> {
    return this.page.evaluate(link => window.previewDevice.openLink(link), url)
  }

  /** Returns the displayed notifications, oldest first. */
  getNotifications(): Promise<LocalNotification[]> {
    return this.page.evaluate(() => window.previewDevice.deviceStore.getState().notifications)
  }

  /** Waits for a notification whose title or body contains `text`, then taps it. */
  async tapNotification(text: string): Promise<void> {
    const handle = await this.page.waitForFunction(
      expectedText =>
        window.previewDevice.deviceStore
          .getState()
          .notifications.find(({ title, body }) => `${title}\n${body}`.includes(expectedText)),
      text,
    )
    await handle.evaluate(notification => window.previewDevice.tapNotification(notification!))
  }

  async getOpenedSettings(): Promise<SettingsPage[]> {
    return (await this.getProcessState()).openedSettings
  }

  async getOpenedUrls(): Promise<string[]> {
    return (await this.getProcessState()).openedUrls
  }

  async getSharedTexts(): Promise<string[]> {
    return (await this.getProcessState()).sharedTexts
  }

  async getSharedFiles(): Promise<SharedFile[]> {
    return (await this.getProcessState()).sharedFiles
  }

  async isWakeLockHeld(): Promise<boolean> {
    return (await this.getProcessState()).wakeLockCount > 0
  }

  /** Clicks `trigger` and selects `file` in the file picker that it opens. */
  async pickFile(trigger: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()])
    await fileChooser.setFiles(file)
  }

  /** Selects `date` (`YYYY-MM-DD`) in the open date picker. */
  async pickDate(date: string): Promise<void> {
    const calendar = this.page.getByRole('group', { name: 'Calendar', exact: true })
    const visibleMonth = moment(await calendar.getByRole('heading').innerText(), 'MMMM YYYY')
    const monthOffset = moment(date).startOf('month').diff(visibleMonth, 'months')
    for (let index = 0; index < Math.abs(monthOffset); index++) {
      await calendar.getByRole('button', { name: monthOffset > 0 ? 'Next month' : 'Previous month' }).click()
    }
    await calendar.getByRole('button', { name: moment(date).format('D MMMM YYYY'), exact: true }).click()
  }

  async updateState(changes: Partial<DeviceState>): Promise<void> {
    await this.loadTestInterface()
    await this.page.evaluate(state => window.previewDevice.deviceStore.setState(state), changes)
  }

  private getProcessState(): Promise<ProcessState> {
    return this.page.evaluate(() => window.previewDevice.processStore.getState())
  }

  private async loadTestInterface(): Promise<void> {
    if (this.page.url() === 'about:blank') {
      await this.killApp()
    }
  }
}
