import { useStore } from 'zustand'
import type { PermissionName } from '@/shared/services'
import { moveToForeground, setPermission } from '../device/deviceCommands'
import { deviceStore, type SettingsPage } from '../device/deviceStore'

export const PERMISSION_LABELS: [PermissionName, string][] = [
  ['location', 'Location'],
  ['backgroundLocation', 'Background location'],
  ['notifications', 'Notifications'],
]

interface SwitchProps {
  label: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <label className='switch-row'>
      {label}
      <input
        type='checkbox'
        role='switch'
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  )
}

export function SystemSettings({ page }: { page: SettingsPage }) {
  const { permissions, isLocationEnabled } = useStore(deviceStore)
  return (
    <section className='system-ui system-screen system-settings' aria-label='System settings'>
      <h2>{page === 'app' ? 'Callora permissions' : 'Location'}</h2>
      <div className='switch-group'>
        {page === 'app' ? (
          PERMISSION_LABELS.map(([name, label]) => (
            <Switch
              key={name}
              label={label}
              isOn={permissions[name] === 'granted'}
              onChange={isOn => setPermission(name, isOn ? 'granted' : 'denied')}
            />
          ))
        ) : (
          <Switch
            label='Use location'
            isOn={isLocationEnabled}
            onChange={isOn => deviceStore.setState({ isLocationEnabled: isOn })}
          />
        )}
      </div>
      <button className='filled-button' onClick={moveToForeground}>
        Return to Callora
      </button>
    </section>
  )
}
