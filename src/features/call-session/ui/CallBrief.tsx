import { useTranslation } from 'react-i18next'
import { useLastCallSummary, type LastCallSummary } from '@/entities/call'
import { useDoctor } from '@/entities/doctor'
import { OwnShareBadge } from '@/entities/rcpa'
import { formatDay } from '@/shared/i18n'
import { sizes, spacing, type ColorName } from '@/shared/theme'
import {
  Badge,
  Card,
  Column,
  Icon,
  QueryView,
  Row,
  Skeleton,
  Text,
  Touchable,
  type IconName,
} from '@/shared/ui'

function BriefLine({ icon, color, text }: { icon: IconName; color: ColorName; text: string }) {
  return (
    <Row gap='sm'>
      <Icon name={icon} size={14} color={color} />
      <Text color='textSecondary' numberOfLines={3}>
        {text}
      </Text>
    </Row>
  )
}

function LastCall({ doctorId, summary }: { doctorId: string; summary: LastCallSummary }) {
  const { t } = useTranslation('calls')
  const quoteText = (text: string) => t('brief.quote', { text })
  const discussed = t('brief.discussed', { products: summary.productsDiscussed.join(', ') })
  const likedTitles = summary.likedSlideTitles.map(quoteText).join(', ')
  return (
    <>
      <Text variant='rowTitle' numberOfLines={6}>
        {summary.note ? quoteText(summary.note) : discussed}
      </Text>
      {!!summary.note && <BriefLine icon='message-square' color='textSecondary' text={discussed} />}
      {likedTitles !== '' && (
        <BriefLine icon='heart' color='error' text={t('brief.liked', { titles: likedTitles })} />
      )}
      <Row gap='sm' wrap>
        <Badge icon='star' tone='primary' label={t('brief.feedback', { score: summary.feedbackScore })} />
        {summary.sampleCount > 0 && <Badge label={t('sampleCount', { count: summary.sampleCount })} />}
        <OwnShareBadge doctorId={doctorId} />
      </Row>
    </>
  )
}

function FirstCall({ doctorId }: { doctorId: string }) {
  const { t } = useTranslation('calls')
  const interests = useDoctor(doctorId).data?.interests ?? []
  return (
    <>
      {interests.length > 0 && (
        <Text variant='rowTitle'>{t('brief.interests', { interests: interests.join(', ') })}</Text>
      )}
      <Text color='textSecondary'>{t('brief.firstCallMessage')}</Text>
      <OwnShareBadge doctorId={doctorId} />
    </>
  )
}

interface CallBriefProps {
  doctorId: string
  /** A collapsed brief displays nothing that the doctor should not read. */
  isExpanded: boolean
  onToggle: () => void
}

export function CallBrief({ doctorId, isExpanded, onToggle }: CallBriefProps) {
  const { t } = useTranslation('calls')
  return (
    <QueryView query={useLastCallSummary(doctorId)} skeleton={<Skeleton shape='cards' count={1} isInline />}>
      {summary => (
        <Card padding='none' gap='none'>
          <Touchable aria-expanded={isExpanded} onPress={onToggle}>
            <Row paddingX='lg' style={{ minHeight: sizes.touchTarget }}>
              <Text variant='overline' color='textSecondary' flex={1}>
                {summary ? t('brief.lastCall', { date: formatDay(summary.callDate) }) : t('brief.firstCall')}
              </Text>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color='textSecondary' />
            </Row>
          </Touchable>
          {isExpanded && (
            <Column gap='sm' paddingX='lg' style={{ paddingBottom: spacing.lg }}>
              {summary ? (
                <LastCall doctorId={doctorId} summary={summary} />
              ) : (
                <FirstCall doctorId={doctorId} />
              )}
            </Column>
          )}
        </Card>
      )}
    </QueryView>
  )
}
