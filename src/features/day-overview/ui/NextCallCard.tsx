import { useTranslation } from 'react-i18next'
import type { PlannedDoctor } from '@/entities/call-plan'
import { ClassBadge, DoctorAvatar } from '@/entities/doctor'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { useIsLargeText } from '@/shared/theme'
import { Badge, Button, Card, Column, Row, Text, Touchable } from '@/shared/ui'
import { LastCallLine } from './LastCallLine'

interface NextCallCardProps {
  doctor: PlannedDoctor
  distanceText: string | null
  onStartCall: () => unknown
}

export function NextCallCard({ doctor, distanceText, onStartCall }: NextCallCardProps) {
  const { t } = useTranslation(['home', 'doctors'])
  const navigation = useAppNavigation()
  const isLargeText = useIsLargeText()
  return (
    <Card>
      <Row gap='sm' justify='space-between' wrap>
        <Text role='heading' variant='overline' color='textSecondary'>
          {t('nextCall.title')}
        </Text>
        {!!distanceText && (
          <Badge
            icon='navigation'
            tone='primary'
            label={t('nextCall.distance', { distance: distanceText })}
          />
        )}
      </Row>
      <Touchable onPress={() => navigation.navigate('DoctorDetail', { doctorId: doctor.id })}>
        <Row gap='md'>
          {!isLargeText && <DoctorAvatar doctor={doctor} />}
          <Column flex={1} gap='xxs'>
            <Row gap='xs' justify='space-between' wrap>
              <Text variant='rowTitle'>{doctor.name}</Text>
              <ClassBadge doctorClass={doctor.class} />
            </Row>
            <Text color='textSecondary'>{joinDetails(doctor.specialty, doctor.clinic)}</Text>
          </Column>
        </Row>
      </Touchable>
      <LastCallLine doctorId={doctor.id} />
      <Button label={t('doctors:actions.startCall')} icon='play' onPress={onStartCall} />
    </Card>
  )
}
