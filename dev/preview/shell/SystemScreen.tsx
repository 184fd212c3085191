import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { moveToForeground } from '../device/deviceCommands'
import { processStore } from '../device/deviceStore'
import { launchStore } from '../device/launchApp'
import { SystemSettings } from './SystemSettings'

function LogoScreen({ children }: { children?: ReactNode }) {
  return (
    <div className='system-ui system-screen logo-screen'>
      <img src='/favicon.svg' alt='' width={84} height={84} />
      {children}
    </div>
  )
}

/** Covers the app while it is starting or in the background. */
export function SystemScreen() {
  const { status } = useStore(launchStore)
  const { isSplashVisible, isInForeground, settingsPage } = useStore(processStore)

  if (status === 'waitingForLock') {
    return (
      <LogoScreen>
        <h2>Callora is open in another tab</h2>
        <p>Close that tab and the app starts here. For a second device, open a private window.</p>
      </LogoScreen>
    )
  }
  if (status === 'failed') {
    return (
      <LogoScreen>
        <h2>The preview could not start</h2>
        <p>
          Open it in Chromium, at localhost or over HTTPS, and allow site data. The console has the details.
        </p>
      </LogoScreen>
    )
  }
  if (settingsPage) {
    return <SystemSettings page={settingsPage} />
  }
  if (!isInForeground) {
    return (
      <LogoScreen>
        <h2>Callora is in the background</h2>
        <button className='filled-button' onClick={moveToForeground}>
          Return to Callora
        </button>
      </LogoScreen>
    )
  }
  return isSplashVisible && <LogoScreen />
}
