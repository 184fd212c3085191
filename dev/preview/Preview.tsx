import { useStore } from 'zustand'
import { App } from '@/app'
import { launchStore } from './device/launchApp'
import { PreviewShell } from './shell/PreviewShell'

export function Preview() {
  const { runtime } = useStore(launchStore)
  return <PreviewShell>{runtime && <App runtime={runtime} />}</PreviewShell>
}
