import './shell.css'
import { useSyncExternalStore, type CSSProperties, type ReactNode } from 'react'
import { useStore } from 'zustand'
import type { ColorScheme } from '@/shared/services'
import { themes } from '@/shared/theme'
import { deviceStore, processStore } from '../device/deviceStore'
import { useScreenMetrics } from '../device/useScreenMetrics'
import { DevicePanel } from '../panel/DevicePanel'
import { display } from '../services/display'
import { startDragScrolling } from './dragScrolling'
import { PermissionPrompt } from './PermissionPrompt'
import { SystemBars } from './SystemBars'
import { SystemScreen } from './SystemScreen'

/** Exposes each theme color as a CSS variable, such as `--primary`. */
function getThemeStyle(colorScheme: ColorScheme): CSSProperties {
  const variables = Object.entries(themes[colorScheme].colors).map(([name, color]) => [`--${name}`, color])
  return { colorScheme, ...Object.fromEntries(variables) }
}

/** The element tree is the same with and without the frame, so a resize does not remount the app. */
export function PreviewShell({ children }: { children: ReactNode }) {
  const { isFramed, frame, insets } = useScreenMetrics()
  const colorScheme = useSyncExternalStore(display.addColorSchemeListener, display.getColorScheme)
  const formFactor = useStore(deviceStore, state => state.formFactor)
  const isAppCovered = useStore(
    processStore,
    state => !state.isInForeground || state.permissionPrompt !== null,
  )
  return (
    <div
      className='preview'
      data-frame={isFramed ? formFactor : undefined}
      style={getThemeStyle(colorScheme)}
    >
      <main className='device-area'>
        <div className='device-screen' style={{ width: frame.width, height: frame.height }}>
          <div
            className='app-root'
            inert={isAppCovered}
            onPointerDown={isFramed ? startDragScrolling : undefined}
          >
            {children}
          </div>
          <SystemScreen />
          <PermissionPrompt />
          {isFramed && <SystemBars statusBarHeight={insets.top} />}
        </div>
      </main>
      {isFramed && <DevicePanel colorScheme={colorScheme} />}
    </div>
  )
}
