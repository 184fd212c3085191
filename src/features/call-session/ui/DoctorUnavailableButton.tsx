import { useTranslation } from 'react-i18next'
import { useViewedSlides } from '@/entities/call'
import type { Call } from '@/shared/database'
import { Row, TextButton } from '@/shared/ui'
import { useCloseCallAsMissed } from '../model/useCloseCallAsMissed'

/** Renders nothing once a slide was presented in `call`. */
export function DoctorUnavailableButton({ call }: { call: Call }) {
  const { t } = useTranslation('calls')
  const closeAsMissed = useCloseCallAsMissed(call)
  const { data: viewedSlides } = useViewedSlides(call.id)
  return (
    viewedSlides?.length === 0 && (
      <Row justify='center' paddingY='xs'>
        <TextButton icon='user-x' label={t('close.unavailableTitle')} onPress={closeAsMissed} />
      </Row>
    )
  )
}
