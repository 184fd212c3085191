import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { useIsLargeText } from '@/shared/theme'
import { Avatar, Column, Icon, ProgressBar, Row, Text, Touchable } from '@/shared/ui'
import type { MemberDay } from '../api/listMemberDays'
import { useActivitySummary } from '../model/useActivitySummary'

export function MemberRow({ day }: { day: MemberDay }) {
  const { t } = useTranslation('team')
  const navigation = useAppNavigation()
  const isLargeText = useIsLargeText()
  const activity = useActivitySummary(day)
  const { member, planCount, donePlanCount } = day
  const hasPlan = planCount > 0
  const progressText = hasPlan ? t('day.progress', { donePlanCount, planCount }) : t('day.noPlan')
  return (
    <Touchable
      aria-label={`${member.name}, ${progressText}, ${activity.text}`}
      onPress={() => navigation.navigate('TeamMember', { repId: member.id })}
    >
      <Row gap='md' paddingX='lg' paddingY='md'>
        {!isLargeText && <Avatar name={member.name} />}
        <Column flex={1} gap='xs'>
          <Row gap='xs' justify='space-between' wrap>
            <Text variant='rowTitle'>{member.name}</Text>
            <Text variant='label' color={hasPlan ? 'text' : 'textSecondary'}>
              {progressText}
            </Text>
          </Row>
          <ProgressBar fraction={hasPlan ? donePlanCount / planCount : 0} accessibilityLabel={progressText} />
          <Row gap='xs'>
            {activity.isSyncStale && <Icon name='cloud-off' size={12} color='warning' />}
            <Text variant='caption' flex={1} color={activity.isSyncStale ? 'warning' : 'textSecondary'}>
              {activity.text}
            </Text>
          </Row>
        </Column>
        <Icon name='chevron-right' color='textSecondary' />
      </Row>
    </Touchable>
  )
}
