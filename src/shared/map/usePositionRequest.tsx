import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LocationUnavailableState, requestFreshPosition, type LocationFailure } from '@/shared/location'
import { useDeviceServices, type Position } from '@/shared/services'
import { Sheet } from '@/shared/ui'

interface PositionRequestOptions {
  requiredAccuracyM: number
  /** Tells the user what the position is needed for. */
  purpose: string
  onPosition: (position: Position) => void
}

interface PositionRequest {
  requestPosition: () => Promise<void>
  isLocating: boolean
  /** Explains a failed request. The caller must render it. */
  failureSheet: ReactElement
}

export function usePositionRequest(options: PositionRequestOptions): PositionRequest {
  const { t } = useTranslation('location')
  const services = useDeviceServices()
  const [failure, setFailure] = useState<LocationFailure>('timeout')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [isLocating, setIsLocating] = useState(false)

  // The failure may no longer apply when the user returns from the system settings.
  useEffect(
    () =>
      services.lifecycle.addForegroundListener(isInForeground => !isInForeground && setIsSheetOpen(false)),
    [services],
  )

  async function requestPosition() {
    setIsLocating(true)
    const result = await requestFreshPosition(services, { requiredAccuracyM: options.requiredAccuracyM })
    setIsLocating(false)
    setIsSheetOpen(result.status !== 'accurate')
    if (result.status === 'accurate') {
      options.onPosition(result.position)
    } else {
      setFailure(result.position ? 'timeout' : result.status)
    }
  }

  const failureSheet = (
    <Sheet
      isOpen={isSheetOpen}
      onClose={() => setIsSheetOpen(false)}
      title={t(`unavailable.${failure}`)}
      hidesTitle
    >
      <LocationUnavailableState
        reason={failure}
        message={options.purpose}
        onRetry={requestPosition}
        isCompact
      />
    </Sheet>
  )
  return { requestPosition, isLocating, failureSheet }
}
