import type { LocalNotification } from '@/shared/services'
import { dismissNotification, tapNotification } from '../device/deviceCommands'
import { Glyph } from './Glyph'

export function NotificationCard({ notification }: { notification: LocalNotification }) {
  return (
    <div className='notification'>
      <button onClick={() => tapNotification(notification)}>
        <img src='/favicon.svg' alt='' width={32} height={32} />
        <span>
          <strong>{notification.title}</strong>
          <small>{notification.body}</small>
        </span>
      </button>
      <button aria-label='Dismiss notification' onClick={() => dismissNotification(notification.id)}>
        <Glyph name='x' />
      </button>
    </div>
  )
}
