import { useLastCallSummary, type LastCallSummary } from '@/entities/call'
import { formatDate, i18n } from '@/shared/i18n'
import { Icon, Row, Text, type IconName } from '@/shared/ui'

function describeLastCall(summary: LastCallSummary | null): { icon: IconName; text: string } {
  if (!summary) {
    return { icon: 'user-plus', text: i18n.t('home:nextCall.firstCall') }
  }
  const date = formatDate(summary.callDate)
  const [title] = summary.likedSlideTitles
  if (title) {
    return { icon: 'heart', text: i18n.t('home:nextCall.liked', { title, date }) }
  }
  if (summary.note) {
    return { icon: 'message-square', text: `${date}: ${summary.note}` }
  }
  return {
    icon: 'clock',
    text: i18n.t('home:nextCall.discussed', { products: summary.productsDiscussed.join(', '), date }),
  }
}

export function LastCallLine({ doctorId }: { doctorId: string }) {
  const { data: summary } = useLastCallSummary(doctorId)
  if (summary === undefined) {
    return null
  }
  const { icon, text } = describeLastCall(summary)
  return (
    <Row gap='sm'>
      <Icon name={icon} size={16} color='textSecondary' />
      <Text color='textSecondary' numberOfLines={3}>
        {text}
      </Text>
    </Row>
  )
}
