import { useEffect, useState } from 'react'
import { useCurrentUser } from '@/entities/session'
import { useDatabase, useDatabaseMutation } from '@/shared/database'
import { finalizeViewEvents } from '../api/viewEvents'
import { ViewTracker, type ViewSubject } from './ViewTracker'

const CHECKPOINT_INTERVAL_MS = 1000

/** Records a view event for each `slideIndex` until the component unmounts. `subject` is read once. */
export function useViewTracking(
  subject: Omit<ViewSubject, 'repId'>,
  slideIndex: number,
  isPaused: boolean,
): { setLiked: (liked: boolean) => void; isSaved: boolean } {
  const database = useDatabase()
  const user = useCurrentUser()
  const [isSaved, setIsSaved] = useState(true)
  // The server accepts no pushed record from an admin.
  const [tracker] = useState(() =>
    user.role === 'admin' ? undefined : new ViewTracker(database, { ...subject, repId: user.id }, setIsSaved),
  )

  useEffect(() => tracker?.startView(slideIndex), [tracker, slideIndex])

  useEffect(() => {
    if (tracker && !isPaused) {
      tracker.resumeTiming()
      const interval = setInterval(() => tracker.saveCheckpoint(), CHECKPOINT_INTERVAL_MS)
      return () => {
        clearInterval(interval)
        tracker.pauseTiming()
      }
    }
  }, [tracker, isPaused])

  useEffect(() => () => tracker?.finalizeViews(), [tracker])

  return { setLiked: liked => tracker?.setLiked(liked), isSaved }
}

/** Finalizes the checkpoints of a presentation during which the process ended. Call it once per session. */
export function useViewEventRecovery(): void {
  const { mutate: recoverViewEvents } = useDatabaseMutation(executor => finalizeViewEvents(executor))
  useEffect(() => recoverViewEvents(), [recoverViewEvents])
}
