import { useTranslation } from 'react-i18next'
import { CallAdverseEvents } from '@/features/adverse-events'
import { CallReportForm, useReportDraft } from '@/features/call-report'
import { DoctorUnavailableButton, NoOpenCallState } from '@/features/call-session'
import { Header, QueryView, Screen, Skeleton } from '@/shared/ui'

export function CallReportScreen() {
  const { t } = useTranslation('calls')
  const query = useReportDraft()
  return (
    <Screen>
      <Header title={t('report.title')} caption={query.data?.call.doctorName} />
      <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
        {draft =>
          draft ? (
            <CallReportForm draft={draft} closeButton={<DoctorUnavailableButton call={draft.call} />}>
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
