import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'
import { getDurationFigure, getNextVisitFigure } from '@/entities/call'
import { useDatabaseQuery } from '@/shared/database'
import { formatDate } from '@/shared/i18n'
import { useConnectionType } from '@/shared/services'
import { radius } from '@/shared/theme'
import { Button, Column, EmptyState, FigureRow, Sheet } from '@/shared/ui'
import { findSubmittedCall, type SubmittedCall } from '../api/submittedCall'
import { InterestSuggestions } from './InterestSuggestions'

const FigurePanel = styled(Column)`
  border-radius: ${radius.card}px;
  background-color: ${({ theme }) => theme.colors.background};
`

function CallOutcome({ call, slideCount, suggestedInterests }: SubmittedCall) {
  const { t } = useTranslation('calls')
  const isOffline = useConnectionType() === 'none'
  const deliveryState = call.syncState === 'pending' && isOffline ? 'offline' : call.syncState
  const figures = [
    getDurationFigure(call),
    call.isLate
      ? { value: formatDate(call.callDate), label: t('figures.callDate') }
      : { value: String(slideCount), label: t('figures.slidesShown', { count: slideCount }) },
    getNextVisitFigure(call),
  ]
  return (
    <>
      <EmptyState
        icon='check'
        title={t('submitted.title')}
        message={t(`submitted.${deliveryState}`)}
        isCompact
      />
      <FigurePanel padding='md'>
        <FigureRow figures={figures} />
      </FigurePanel>
      <InterestSuggestions doctorId={call.doctorId} topics={suggestedInterests} />
    </>
  )
}

interface CallSubmittedSheetProps {
  /** The sheet is open while this is set. */
  callId: string | undefined
  onClose: () => void
}

export function CallSubmittedSheet({ callId, onClose }: CallSubmittedSheetProps) {
  const { t } = useTranslation(['calls', 'common'])
  // The previous data keeps the content visible while the sheet closes.
  const { data } = useDatabaseQuery(
    ['submittedCall', callId],
    executor => findSubmittedCall(executor, callId!),
    {
      enabled: callId !== undefined,
      keepsPreviousData: true,
    },
  )
  if (!data) {
    return null
  }
  return (
    <Sheet isOpen={data.call.id === callId} onClose={onClose} title={t('submitted.title')} hidesTitle>
      <CallOutcome {...data} />
      <Button label={t('common:actions.done')} onPress={onClose} />
    </Sheet>
  )
}
