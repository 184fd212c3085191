import './device/airplaneMode'
import './device/testInterface'
import './fonts.css'
import './views/views.css'
import { createRoot } from 'react-dom/client'
import { useStore } from 'zustand'
import { App } from '@/app'
import { launchApp, launchStore } from './device/launchApp'
import { PreviewShell } from './shell/PreviewShell'

function Preview() {
  const { runtime } = useStore(launchStore)
  return <PreviewShell>{runtime && <App runtime={runtime} />}</PreviewShell>
}

createRoot(document.getElementById('root')!).render(<Preview />)
void launchApp()
