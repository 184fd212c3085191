import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useTeamMembers } from '@/entities/user'
import { useDatabaseQuery } from '@/shared/database'
import { EmptyState, QueryView, ScrollContent, Skeleton, TwoColumns } from '@/shared/ui'
import { findCallDetail, type CallDetailData } from '../api/callDetail'
import { CallOverview } from './CallOverview'
import { AnswersSection, DiscussionSection, SamplesSection } from './ReportSections'
import { ViewedCollateral } from './ViewedCollateral'
import { VoidCallButton } from './VoidCallButton'
import { VoidNotice } from './VoidNotice'

interface CallDetailSlots {
  /** Displayed above the overview. */
  notices: ReactNode
  /** Displayed below the report. */
  children?: ReactNode
}

function CallDetailContent({ detail, notices, children }: CallDetailSlots & { detail: CallDetailData }) {
  const { call, callVoid, sampleLines, viewedSlides, formAnswers } = detail
  const user = useCurrentUser()
  const { data: members = [] } = useTeamMembers(user.id)
  const canVoid = user.role === 'manager' && [user, ...members].some(member => member.id === call.repId)
  const records = (
    <>
      <SamplesSection call={call} sampleLines={sampleLines} />
      <ViewedCollateral viewedSlides={viewedSlides} />
      {formAnswers.length > 0 && <AnswersSection formAnswers={formAnswers} />}
      {children}
      {canVoid && !callVoid && <VoidCallButton call={call} />}
    </>
  )
  // A void changes the key, which resets the scroll position so that its notice is visible.
  return (
    <ScrollContent key={callVoid?.createdAt} isWide>
      <VoidNotice {...detail} />
      {notices}
      <TwoColumns secondColumn={records}>
        <CallOverview {...detail} />
        <DiscussionSection call={call} />
      </TwoColumns>
    </ScrollContent>
  )
}

export function CallDetail({ callId, ...slots }: CallDetailSlots & { callId: string }) {
  const { t } = useTranslation('calls')
  const query = useDatabaseQuery(['callDetail', callId], executor => findCallDetail(executor, callId))
  return (
    <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
      {detail =>
        detail ? (
          <CallDetailContent {...slots} detail={detail} />
        ) : (
          <EmptyState
            icon='file-text'
            tone='neutral'
            title={t('detail.notFoundTitle')}
            message={t('detail.notFoundMessage')}
          />
        )
      }
    </QueryView>
  )
}
