import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useAppNavigation } from '@/shared/navigation'
import { Button, CardList, EmptyState, Footer, QueryView } from '@/shared/ui'
import { useAdverseEvents } from '../model/useAdverseEvents'
import { AdverseEventRow } from './AdverseEventRow'

/** Lists a representative's own events, or those of a manager's team. */
export function AdverseEventList() {
  const { t } = useTranslation('adverseEvents')
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const query = useAdverseEvents({ repId: user.role === 'manager' ? undefined : user.id })
  return (
    <>
      <QueryView query={query}>
        {events => (
          <CardList
            items={events}
            getKey={event => event.id}
            renderRow={event => <AdverseEventRow event={event} />}
            emptyState={
              <EmptyState icon='shield' title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
            }
          />
        )}
      </QueryView>
      <Footer>
        <Button
          icon='alert-triangle'
          label={t('report')}
          flex={1}
          onPress={() => navigation.navigate('AdverseEventForm')}
        />
      </Footer>
    </>
  )
}
