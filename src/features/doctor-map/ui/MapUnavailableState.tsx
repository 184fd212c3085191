import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/shared/ui'

type MapUnavailableStateProps = Pick<ComponentProps<typeof EmptyState>, 'message' | 'isCompact' | 'children'>

/** Replaces the map in a build without a Google Maps key. */
export function MapUnavailableState(props: MapUnavailableStateProps) {
  const { t } = useTranslation('map')
  return <EmptyState {...props} icon='map' tone='neutral' title={t('unavailable.title')} />
}
