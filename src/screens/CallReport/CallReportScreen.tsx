import { useTranslation } from 'react-i18next'
import { CallAdverseEvents } from '@/features/adverse-events'
import { CallReportForm, useReportDraft } from '@/features/call-report'
import { NoOpenCallState } from '@/features/call-session'
import { Header, QueryView, Screen, Skeleton, Text } from '@/shared/ui'

export function CallReportScreen() {
  const { t } = useTranslation('calls')
  const query = useReportDraft()
  return (
    <Screen>
      <Header
        title={t('report.title')}
        actions={
          <Text color='textSecondary' align='right' flex={1} numberOfLines={1}>
            {query.data?.call.doctorName}
          </Text>
        }
      />
      <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
        {draft =>
          draft ? (
            <CallReportForm draft={draft}>
              <CallAdverseEvents callId={draft.call.id} />
            </CallReportForm>
          ) : (
            <NoOpenCallState />
          )
        }
      </QueryView>
    </Screen>
  )
}
