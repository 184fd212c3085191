import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { Badge, CardList, DateTile, EmptyState, ListRow, QueryView, Row } from '@/shared/ui'
import type { FlaggedCall } from '../api/flags'
import { useFlaggedCalls } from '../model/useFlaggedCalls'

export const FLAG_SEGMENTS = ['open', 'closed'] as const
export type FlagSegment = (typeof FLAG_SEGMENTS)[number]

function FlaggedCallRow({ call }: { call: FlaggedCall }) {
  const { t } = useTranslation('samples')
  const navigation = useAppNavigation()
  return (
    <ListRow
      title={call.doctorName}
      subtitle={call.repName ?? undefined}
      leading={<DateTile date={call.callDate} />}
      hasChevron
      onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
    >
      <Row gap='xs' wrap>
        {call.flags.map(flag => (
          <Badge
            key={flag.id}
            tone={call.status === 'open' ? 'error' : 'neutral'}
            label={t(`flags.${flag.kind}.badge`, flag)}
          />
        ))}
        {call.status === 'voided' && <Badge icon='slash' label={t('badges.voided')} />}
      </Row>
    </ListRow>
  )
}

export function FlaggedCallList({ segment }: { segment: FlagSegment }) {
  const { t } = useTranslation('samples')
  const isInSegment = (call: FlaggedCall) => (call.status === 'open' ? 'open' : 'closed') === segment
  return (
    <QueryView query={useFlaggedCalls()}>
      {calls => (
        <CardList
          items={calls.filter(isInSegment)}
          getKey={call => call.id}
          renderRow={call => <FlaggedCallRow call={call} />}
          scrollResetKey={segment}
          emptyState={
            <EmptyState
              icon={segment === 'open' ? 'check' : 'flag'}
              title={t(`flags.${segment}.emptyTitle`)}
              message={t(`flags.${segment}.emptyMessage`)}
            />
          }
        />
      )}
    </QueryView>
  )
}
