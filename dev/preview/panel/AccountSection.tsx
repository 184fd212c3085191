import { useActionState } from 'react'
import { useStore } from 'zustand'
import type { SessionManager } from '@/entities/session'
import { getErrorMessage } from '@/shared/i18n'
import { getInitials } from '@/shared/lib'
import accounts from '../../accounts.json'
import { deviceStore } from '../device/deviceStore'
import { Section } from './controls'

type Account = (typeof accounts)[number]

const ROLE_LABELS: Record<string, string> = { rep: 'Representative', manager: 'Manager', admin: 'Admin' }

/** Resolves to an error message, or to null on success. */
async function switchAccount(
  sessionManager: SessionManager,
  { email, password }: Account,
): Promise<string | null> {
  try {
    await sessionManager.signOut()
    await sessionManager.signIn({ email, password })
    return null
  } catch (error) {
    return getErrorMessage(error)
  }
}

export function AccountSection({ sessionManager }: { sessionManager: SessionManager }) {
  const currentEmail = useStore(sessionManager.store, state =>
    state.status === 'signedIn' ? state.session.userStore.getState().email : null,
  )
  const isOffline = useStore(deviceStore, state => state.connectionType === 'none')
  const [errorMessage, selectAccount, isPending] = useActionState<string | null, Account>(
    (_, account) => (account.email === currentEmail ? null : switchAccount(sessionManager, account)),
    null,
  )
  return (
    <Section title='Account' action={isOffline && <small>Connect to switch accounts</small>}>
      <form className='accounts'>
        {accounts.map(account => (
          <button
            key={account.email}
            aria-pressed={account.email === currentEmail}
            disabled={isPending || isOffline}
            formAction={() => selectAccount(account)}
          >
            <span className='avatar' aria-hidden>
              {getInitials(account.name)}
            </span>
            <span>
              <strong>{account.name}</strong>
              <small>{ROLE_LABELS[account.role]}</small>
            </span>
          </button>
        ))}
      </form>
      {errorMessage && <p role='alert'>{errorMessage}</p>}
    </Section>
  )
}
