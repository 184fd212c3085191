import { useIsFocused, usePreventRemove } from '@react-navigation/native'
import { useEffect, useId, useState, useSyncExternalStore, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useDownloadManager, useDownloadState } from '@/entities/collateral'
import { useDatabaseQuery } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { useConnectionType, useDeviceServices } from '@/shared/services'
import { Column, ErrorState, Screen } from '@/shared/ui'
import { findPresentation } from '../api/presentation'
import type { Viewer } from '../model/viewer'
import { PresenterFrame } from './PresenterFrame'
import { DownloadStatus, NotFoundStatus, StatusLayout } from './StatusViews'
import { TrackedViewer, type TrackedViewerProps } from './TrackedViewer'

interface CollateralPresenterProps {
  collateralId: string
  callId?: string
  /** Opens the next item of the call's playlist. */
  onOpenItem?: (collateralId: string) => void
  onClose: () => void
}

type ItemPresenterProps = CollateralPresenterProps &
  Pick<Viewer, 'isPaused' | 'onOpenForm' | 'onFormComplete'>

/** Downloads a newer version before it presents, unless the device is offline, that fails or the user skips it. */
function LatestViewer(props: TrackedViewerProps) {
  const { item } = props.presentation
  const { error } = useDownloadState(item)
  const isOffline = useConnectionType() === 'none'
  const [isPresenting, setIsPresenting] = useState(false)
  if (!isPresenting && (item.localVersion === item.version || isOffline || error)) {
    setIsPresenting(true)
  }
  return isPresenting ? (
    <TrackedViewer {...props} />
  ) : (
    <StatusLayout onClose={props.onClose}>
      <DownloadStatus item={item} onClose={props.onClose} onSkip={() => setIsPresenting(true)} />
    </StatusLayout>
  )
}

function ItemPresenter({ collateralId, ...props }: ItemPresenterProps) {
  const { callId, onClose } = props
  const date = useToday()
  // The key is unique per mount, because a cached result could name a directory that has been deleted since.
  const query = useDatabaseQuery(
    ['presentation', useId(), collateralId, callId, date],
    executor => findPresentation(executor, { collateralId, callId, date }),
    { keepsPreviousData: true },
  )
  const presentation = query.data

  if (presentation && presentation.slides.length > 0) {
    return <LatestViewer {...props} presentation={presentation} />
  }
  return (
    <StatusLayout onClose={onClose}>
      {presentation && <DownloadStatus item={presentation.item} onClose={onClose} />}
      {presentation === null && <NotFoundStatus onClose={onClose} />}
      {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
    </StatusLayout>
  )
}

interface PresenterHostProps {
  callId?: string
  children: (viewerProps: Pick<Viewer, 'isPaused' | 'onOpenForm'>) => ReactNode
}

/** Frames a viewer. A form that a slide opens covers it and is timed as an item of its own. */
export function PresenterHost({ callId, children }: PresenterHostProps) {
  const { lifecycle } = useDeviceServices()
  const { storage } = useDownloadManager()
  const isInForeground = useSyncExternalStore(lifecycle.addForegroundListener, lifecycle.isInForeground)
  const isPaused = !useIsFocused() || !isInForeground
  const [formId, setFormId] = useState<string | null>(null)
  const isFormOpen = formId !== null
  const closeForm = () => setFormId(null)

  useEffect(() => storage.retainFiles(), [storage])
  // Android's back button closes the form first.
  usePreventRemove(isFormOpen, closeForm)

  return (
    <PresenterFrame>
      <Column flex={1} aria-hidden={isFormOpen}>
        {children({ isPaused: isPaused || isFormOpen, onOpenForm: setFormId })}
      </Column>
      {isFormOpen && (
        <Screen style={StyleSheet.absoluteFill}>
          <ItemPresenter
            key={formId}
            collateralId={formId}
            callId={callId}
            isPaused={isPaused}
            onOpenForm={setFormId}
            onFormComplete={closeForm}
            onClose={closeForm}
          />
        </Screen>
      )}
    </PresenterFrame>
  )
}

export function CollateralPresenter(props: CollateralPresenterProps) {
  return (
    <PresenterHost callId={props.callId}>
      {viewerProps => <ItemPresenter key={props.collateralId} {...props} {...viewerProps} />}
    </PresenterHost>
  )
}
