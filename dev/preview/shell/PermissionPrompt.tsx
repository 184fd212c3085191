import { useStore } from 'zustand'
import type { PermissionName } from '@/shared/services'
import { answerPermissionPrompt } from '../device/deviceCommands'
import { processStore } from '../device/deviceStore'
import { Glyph } from './Glyph'

const QUESTIONS: Record<PermissionName, string> = {
  location: 'Allow Callora to use your location?',
  backgroundLocation: 'Allow Callora to use your location even when you are not using the app?',
  notifications: 'Allow Callora to send you notifications?',
}

export function PermissionPrompt() {
  const name = useStore(processStore, state => state.permissionPrompt)
  if (!name) {
    return null
  }
  return (
    <div className='system-ui prompt-backdrop'>
      <div className='prompt' role='alertdialog' aria-label={QUESTIONS[name]}>
        <Glyph name={name === 'notifications' ? 'bell' : 'map-pin'} size={26} />
        <h2>{QUESTIONS[name]}</h2>
        <button className='filled-button' onClick={() => answerPermissionPrompt(name, 'granted')}>
          Allow
        </button>
        <button className='tinted-button' onClick={() => answerPermissionPrompt(name, 'denied')}>
          Don’t allow
        </button>
      </div>
    </div>
  )
}
