import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CallRow, useDoctorCalls } from '@/entities/call'
import { ProductShareCard, RecentRcpaEntries } from '@/features/rcpa-history'
import type { Doctor } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { useIsTablet } from '@/shared/theme'
import {
  Card,
  Column,
  EmptyState,
  QueryView,
  Row,
  RowGroup,
  SectionHeader,
  SegmentedControl,
  Skeleton,
  TextButton,
} from '@/shared/ui'

const RECENT_CALL_COUNT = 10
const MIN_TWO_COLUMN_WIDTH = 600

function CallsColumn({ doctorId }: { doctorId: string }) {
  const { t } = useTranslation(['doctors', 'common'])
  const navigation = useAppNavigation()
  const query = useDoctorCalls(doctorId, RECENT_CALL_COUNT)
  return (
    <Column flex={1} gap='md'>
      <SectionHeader title={t('detail.recentCalls')}>
        {!!query.data?.length && (
          <TextButton
            label={t('common:actions.seeAll')}
            onPress={() => navigation.navigate('CallList', { doctorId })}
          />
        )}
      </SectionHeader>
      <QueryView query={query} skeleton={<Skeleton count={3} isInline />}>
        {calls =>
          calls.length > 0 ? (
            <RowGroup>
              {calls.map(call => (
                <CallRow key={call.id} call={call} />
              ))}
            </RowGroup>
          ) : (
            <Card>
              <EmptyState
                icon='clipboard'
                tone='neutral'
                title={t('noCalls')}
                message={t('detail.noCallsMessage')}
                isCompact
              />
            </Card>
          )
        }
      </QueryView>
    </Column>
  )
}

function RcpaColumn({ doctor: { id: doctorId, active } }: { doctor: Doctor }) {
  const { t } = useTranslation(['rcpa', 'common'])
  const navigation = useAppNavigation()
  return (
    <Column flex={1} gap='md'>
      <SectionHeader title={t('list.title')}>
        {active && (
          <TextButton
            icon='plus'
            label={t('common:actions.add')}
            accessibilityLabel={t('add')}
            onPress={() => navigation.navigate('RcpaEntry', { doctorId })}
          />
        )}
      </SectionHeader>
      <ProductShareCard filter={{ doctorId }} />
      <RecentRcpaEntries doctorId={doctorId} />
    </Column>
  )
}

export function DoctorHistory({ doctor }: { doctor: Doctor }) {
  const { t } = useTranslation(['doctors', 'rcpa'])
  const [segment, setSegment] = useState<'calls' | 'rcpa'>('calls')
  // The measured width decides, because the detail pane of a tablet in portrait is as narrow as a phone.
  const [hasTwoColumns, setHasTwoColumns] = useState(useIsTablet())
  return (
    <Column
      gap='md'
      onLayout={({ nativeEvent: { layout } }) => setHasTwoColumns(layout.width >= MIN_TWO_COLUMN_WIDTH)}
    >
      {!hasTwoColumns && (
        <SegmentedControl
          options={[
            { value: 'calls', label: t('detail.calls') },
            { value: 'rcpa', label: t('rcpa:title') },
          ]}
          value={segment}
          onChange={setSegment}
        />
      )}
      <Row gap='lg' align='flex-start'>
        {(hasTwoColumns || segment === 'calls') && <CallsColumn doctorId={doctor.id} />}
        {(hasTwoColumns || segment === 'rcpa') && <RcpaColumn doctor={doctor} />}
      </Row>
    </Column>
  )
}
