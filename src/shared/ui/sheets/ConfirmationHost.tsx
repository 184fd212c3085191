import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { create } from 'zustand'
import { Button } from '../buttons/Button'
import { EmptyState } from '../feedback/EmptyState'
import type { IconName } from '../Icon'
import { Sheet } from './Sheet'

interface Confirmation {
  icon: IconName
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface ConfirmationState {
  /** Outlives `resolve`, so that the sheet keeps its text while it closes. */
  confirmation?: Confirmation
  resolve?: (isConfirmed: boolean) => void
}

const useConfirmationStore = create<ConfirmationState>(() => ({}))

function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolve?.(isConfirmed)
  useConfirmationStore.setState({ resolve: undefined })
}

/** Displays a confirmation sheet and resolves to whether the user confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false)
  return new Promise(resolve => useConfirmationStore.setState({ confirmation, resolve }))
}

const cancelConfirmation = () => settleConfirmation(false)

export function ConfirmationHost() {
  const { t } = useTranslation()
  const { confirmation, resolve } = useConfirmationStore()
  useEffect(() => cancelConfirmation, [])
  if (!confirmation) {
    return null
  }
  const {
    icon,
    title,
    message,
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    isDestructive,
  } = confirmation
  return (
    <Sheet isOpen={resolve !== undefined} onClose={cancelConfirmation} title={title} hidesTitle>
      <EmptyState
        icon={icon}
        tone={isDestructive ? 'error' : 'primary'}
        title={title}
        message={message}
        isCompact
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => settleConfirmation(true)}
      />
      <Button label={cancelLabel} variant='secondary' onPress={cancelConfirmation} />
    </Sheet>
  )
}
