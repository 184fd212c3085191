import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'
import { useViewedSlides } from '@/entities/call'
import { useOpenCollateral } from '@/entities/collateral'
import { CallAdverseEvents } from '@/features/adverse-events'
import { findNextEntry, Playlist, usePlaylist } from '@/features/call-playlist'
import { useContinueCall, useEndCall } from '@/features/call-report'
import {
  CallBrief,
  CallTimer,
  CheckInStatus,
  CloseCallButton,
  DoctorUnavailableButton,
} from '@/features/call-session'
import type { Call } from '@/shared/database'
import { useConnectionType } from '@/shared/services'
import { useIsTablet } from '@/shared/theme'
import { Button, Column, Footer, Header, Row, Screen, ScrollContent } from '@/shared/ui'
import { ClinicTagCard } from './ClinicTagCard'
import { DoctorCard } from './DoctorCard'

const BriefPane = styled(Column)`
  border-right-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`

export function OpenCall({ call }: { call: Call }) {
  const { t } = useTranslation('calls')
  const isTablet = useIsTablet()
  const endCall = useEndCall()
  const continueCall = useContinueCall()
  const openCollateral = useOpenCollateral()
  const { data: entries } = usePlaylist(call)
  const isOffline = useConnectionType() === 'none'
  const presentableEntries = entries?.filter(entry => !isOffline || entry.localVersion !== null) ?? []
  const nextEntry = findNextEntry(presentableEntries)
  const isBeforePresenting = useViewedSlides(call.id).data?.length === 0
  const [briefOverride, setBriefOverride] = useState<boolean>()
  const isBriefExpanded = briefOverride ?? isBeforePresenting

  function presentCollateral(collateralId: string) {
    if (presentableEntries.some(entry => entry.id === collateralId)) {
      setBriefOverride(false)
      continueCall()
    }
    return openCollateral(collateralId, call.id)
  }

  const brief = (
    <>
      <CallBrief
        doctorId={call.doctorId}
        isExpanded={isBriefExpanded}
        onToggle={() => setBriefOverride(!isBriefExpanded)}
      />
      <ClinicTagCard call={call} />
      <DoctorUnavailableButton call={call} />
    </>
  )
  const adverseEvents = <CallAdverseEvents callId={call.id} />
  const hasNothingToPresent = entries !== undefined && !nextEntry
  return (
    <Screen>
      <Header
        isWide
        title={call.doctorName}
        actions={
          <>
            <CallTimer call={call} />
            <CloseCallButton call={call} />
          </>
        }
      >
        <CheckInStatus call={call} />
      </Header>
      <Row flex={1} align='stretch'>
        {isTablet && (
          <BriefPane flex={2}>
            <ScrollContent>
              <DoctorCard doctorId={call.doctorId} />
              {brief}
              {adverseEvents}
            </ScrollContent>
          </BriefPane>
        )}
        <Column flex={3}>
          <Playlist
            call={call}
            header={!isTablet && brief}
            footer={!isTablet && adverseEvents}
            onPresent={presentCollateral}
          />
        </Column>
      </Row>
      <Footer>
        <Button
          label={t(call.checkOutAt ? 'open.openReport' : 'open.end')}
          variant={hasNothingToPresent ? 'primary' : 'secondary'}
          flex={1}
          onPress={endCall}
        />
        {!hasNothingToPresent && (
          <Button
            icon='play'
            label={t('open.present')}
            flex={1}
            isDisabled={!nextEntry}
            onPress={() => presentCollateral(nextEntry!.id)}
          />
        )}
      </Footer>
    </Screen>
  )
}
