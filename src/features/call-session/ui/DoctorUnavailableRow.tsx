import { useTranslation } from 'react-i18next'
import { useViewedSlides } from '@/entities/call'
import type { Call } from '@/shared/database'
import { MenuRow, RowGroup, useExclusiveAction } from '@/shared/ui'
import { useCloseCallAsMissed } from '../model/useCloseCallAsMissed'

/** Renders nothing once a slide was presented in `call`. */
export function DoctorUnavailableRow({ call }: { call: Call }) {
  const { t } = useTranslation('calls')
  const { runAction: closeAsMissed } = useExclusiveAction(useCloseCallAsMissed(call))
  const { data: viewedSlides } = useViewedSlides(call.id)
  return (
    viewedSlides?.length === 0 && (
      <RowGroup>
        <MenuRow icon='user-x' tone='neutral' title={t('close.unavailable')} onPress={closeAsMissed} />
      </RowGroup>
    )
  )
}
