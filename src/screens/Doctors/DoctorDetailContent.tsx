import { useTranslation } from 'react-i18next'
import { CallRow, useDoctorCalls } from '@/entities/call'
import { DoctorFigures, DoctorInterests, DoctorProfile, InactiveDoctorBanner } from '@/features/doctor-detail'
import { LocationRow } from '@/features/location-tagging'
import { doctors, type Doctor } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import {
  Card,
  CardList,
  Column,
  EmptyState,
  QueryView,
  SectionHeader,
  Skeleton,
  TextButton,
} from '@/shared/ui'

const MAX_CALL_COUNT = 200

/** The scrolling part of the detail screen and of the tablet pane. */
export function DoctorDetailContent({ doctor }: { doctor: Doctor }) {
  const { t } = useTranslation(['doctors', 'common'])
  const navigation = useAppNavigation()
  const callsQuery = useDoctorCalls(doctor.id, MAX_CALL_COUNT)
  const calls = callsQuery.data ?? []
  return (
    <CardList
      items={calls}
      getKey={call => call.id}
      renderRow={call => <CallRow call={call} />}
      header={
        <Column gap='md'>
          {!doctor.active && <InactiveDoctorBanner doctorId={doctor.id} />}
          <DoctorFigures doctor={doctor} />
          <DoctorProfile
            doctor={doctor}
            locationRow={<LocationRow table={doctors} record={doctor} title={doctor.clinic} />}
          />
          <DoctorInterests doctor={doctor} />
          <SectionHeader title={t('detail.calls')}>
            {calls.length > 0 && (
              <TextButton
                label={t('common:actions.seeAll')}
                onPress={() => navigation.navigate('CallList', { doctorId: doctor.id })}
              />
            )}
          </SectionHeader>
        </Column>
      }
      emptyState={
        <QueryView query={callsQuery} skeleton={<Skeleton count={3} isInline />}>
          {() => (
            <Card>
              <EmptyState
                icon='clipboard'
                tone='neutral'
                title={t('noCalls')}
                message={t('detail.noCallsMessage')}
                isCompact
              />
            </Card>
          )}
        </QueryView>
      }
    />
  )
}
