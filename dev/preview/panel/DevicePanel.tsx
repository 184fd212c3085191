import './panel.css'
import { useStore } from 'zustand'
import type { ColorScheme, ConnectionType, PermissionStatus } from '@/shared/services'
import { moveToBackground, moveToForeground, openLink, setPermission } from '../device/deviceCommands'
import { deviceStore, processStore, type DeviceState } from '../device/deviceStore'
import { launchStore } from '../device/launchApp'
import { PERMISSION_LABELS } from '../shell/SystemSettings'
import { AccountSection } from './AccountSection'
import { ActivitySection } from './ActivitySection'
import { ActionButton, OptionGroup, Section, type Option } from './controls'
import { OutboxSection } from './OutboxSection'
import { PositionSection } from './PositionSection'

const FORM_FACTOR_OPTIONS: Option<DeviceState['formFactor']>[] = [
  { value: 'phone', label: 'Phone', icon: 'smartphone' },
  { value: 'tablet', label: 'Tablet', icon: 'tablet' },
]
const COLOR_SCHEME_OPTIONS: Option<DeviceState['colorScheme']>[] = [
  { value: 'system', label: 'Auto', icon: 'monitor' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
]
const CONNECTION_OPTIONS: Option<ConnectionType>[] = [
  { value: 'wifi', label: 'Wi-Fi', icon: 'wifi' },
  { value: 'cellular', label: 'Cellular', icon: 'bar-chart' },
  { value: 'none', label: 'Airplane', icon: 'wifi-off' },
]
const PERMISSION_OPTIONS: Option<PermissionStatus>[] = [
  { value: 'granted', label: 'Allowed' },
  { value: 'requestable', label: 'Ask' },
  { value: 'denied', label: 'Denied' },
]

function AppSection() {
  const isInForeground = useStore(processStore, state => state.isInForeground)
  const actions = (
    <>
      {isInForeground ? (
        <ActionButton icon='minimize-2' label='Send to background' onClick={moveToBackground} />
      ) : (
        <ActionButton icon='maximize-2' label='Bring to front' onClick={moveToForeground} />
      )}
      <ActionButton icon='power' label='Restart' onClick={() => location.reload()} />
    </>
  )
  return (
    <Section title='App' action={actions}>
      <form className='input-row' action={formData => openLink(String(formData.get('url')))}>
        <input name='url' type='url' aria-label='Link' placeholder='callora://…' required />
        <button>Open link</button>
      </form>
    </Section>
  )
}

export function DevicePanel({ colorScheme }: { colorScheme: ColorScheme }) {
  const device = useStore(deviceStore)
  const { runtime } = useStore(launchStore)
  const rotateDevice = () => deviceStore.setState({ isRotated: !device.isRotated })
  return (
    <aside className='system-ui panel' aria-label='Device panel' inert={!runtime}>
      <header>
        <img src='/favicon.svg' alt='' width={28} height={28} />
        <h2>Device preview</h2>
      </header>
      <div className='panel-content'>
        {runtime && <AccountSection sessionManager={runtime.sessionManager} />}
        <Section
          title='Device'
          action={<ActionButton icon='rotate-cw' label='Rotate' onClick={rotateDevice} />}
        >
          <OptionGroup
            label='Size'
            hidesLabel
            options={FORM_FACTOR_OPTIONS}
            value={device.formFactor}
            onChange={formFactor => deviceStore.setState({ formFactor, isRotated: false })}
          />
          <OptionGroup
            label='Theme'
            hidesLabel
            options={COLOR_SCHEME_OPTIONS}
            value={device.colorScheme}
            onChange={value => deviceStore.setState({ colorScheme: value })}
          />
          <OptionGroup
            label='Network'
            hidesLabel
            options={CONNECTION_OPTIONS}
            value={device.connectionType}
            onChange={connectionType => deviceStore.setState({ connectionType })}
          />
        </Section>
        <AppSection />
        <PositionSection colorScheme={colorScheme} />
        <Section title='Permissions'>
          {PERMISSION_LABELS.map(([name, label]) => (
            <OptionGroup
              key={name}
              label={label}
              options={PERMISSION_OPTIONS}
              value={device.permissions[name]}
              onChange={status => setPermission(name, status)}
            />
          ))}
        </Section>
      </div>
      <footer>
        <ActivitySection />
        <OutboxSection />
      </footer>
    </aside>
  )
}
