import { useStore } from 'zustand'
import type { IconName } from '@/shared/ui'
import { deviceStore, processStore } from '../device/deviceStore'
import { Glyph } from '../shell/Glyph'
import { NotificationCard } from '../shell/NotificationCard'
import { Section } from './controls'

function OutgoingItem({ icon, label, text }: { icon: IconName; label: string; text?: string }) {
  return (
    text && (
      <div className='outgoing-item'>
        <Glyph name={icon} />
        <span>
          <strong>{label}</strong>
          <small>{text}</small>
        </span>
      </div>
    )
  )
}

/** Lists the notifications and the latest items that the app passed to other apps. */
export function ActivitySection() {
  const notifications = useStore(deviceStore, state => state.notifications)
  const { openedUrls, sharedTexts, sharedFiles } = useStore(processStore)
  const isEmpty = [notifications, openedUrls, sharedTexts, sharedFiles].every(items => items.length === 0)
  return (
    <Section title='Notifications and sharing'>
      {isEmpty && <p>Reminders and shared items appear here.</p>}
      {notifications.toReversed().map(notification => (
        <NotificationCard key={notification.id} notification={notification} />
      ))}
      <OutgoingItem icon='external-link' label='Opened link' text={openedUrls.at(-1)} />
      <OutgoingItem icon='share-2' label='Shared text' text={sharedTexts.at(-1)} />
      <OutgoingItem icon='file-text' label='Shared file' text={sharedFiles.at(-1)?.name} />
    </Section>
  )
}
