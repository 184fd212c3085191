import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow, RowGroup } from '@/shared/ui'
import { useAdverseEvents } from '../model/useAdverseEvents'
import { AdverseEventRow } from './AdverseEventRow'

/** The events of one call, and the row that reports another. */
export function CallAdverseEvents({ callId }: { callId: string }) {
  const { t } = useTranslation('adverseEvents')
  const navigation = useAppNavigation()
  const { data: events = [] } = useAdverseEvents({ callId })
  return (
    <RowGroup>
      <MenuRow
        icon='alert-triangle'
        tone='error'
        title={t('report')}
        onPress={() => navigation.navigate('AdverseEventForm', { callId })}
      />
      {events.map(event => (
        <AdverseEventRow key={event.id} event={event} />
      ))}
    </RowGroup>
  )
}
