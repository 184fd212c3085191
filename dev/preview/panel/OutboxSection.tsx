import { useEffect, useState } from 'react'
import { formatTime } from '@/shared/i18n'
import { spacing } from '@/shared/theme'
import { API_PATH } from '../device/airplaneMode'
import { Glyph } from '../shell/Glyph'
import { ActionButton, Section } from './controls'
import { listOutboxMessages, type OutboxMessage } from './outbox'

const POLL_INTERVAL_MS = 3000
const VISIBLE_MESSAGE_COUNT = 5

const openUrl = (url: string) => window.open(url, '_blank', 'noopener')

function MessageItem({ message: { subject, recipient, sentAt, html, urls } }: { message: OutboxMessage }) {
  const openMessage = () => openUrl(URL.createObjectURL(new Blob([html], { type: 'text/html' })))
  return (
    <div className='outgoing-item'>
      <Glyph name='mail' />
      <span>
        <strong>{subject}</strong>
        <small>{`${recipient} · ${formatTime(sentAt)}`}</small>
        <span className='panel-row' style={{ marginTop: spacing.sm }}>
          <ActionButton icon='eye' label='Read' onClick={openMessage} />
          {urls.map(url => (
            <ActionButton key={url} icon='external-link' label='Follow link' onClick={() => openUrl(url)} />
          ))}
        </span>
      </span>
    </div>
  )
}

export function OutboxSection() {
  // Null while the server is unreachable.
  const [messages, setMessages] = useState<OutboxMessage[] | null>([])

  useEffect(() => {
    const loadMessages = () => listOutboxMessages(API_PATH).then(setMessages, () => setMessages(null))
    void loadMessages()
    const interval = setInterval(loadMessages, POLL_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [])

  return (
    <Section title='Mail outbox'>
      {messages === null && <p>The server is not reachable.</p>}
      {messages?.length === 0 && <p>Invitations and other mail appear here.</p>}
      {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map(message => (
        <MessageItem key={message.id} message={message} />
      ))}
    </Section>
  )
}
