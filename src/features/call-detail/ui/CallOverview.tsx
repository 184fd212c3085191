import { useTranslation } from 'react-i18next'
import { describeCheckIn, getDurationFigure, getNextVisitFigure } from '@/entities/call'
import { DoctorAvatar } from '@/entities/doctor'
import { useCurrentUser } from '@/entities/session'
import type { Call } from '@/shared/database'
import { formatDate, formatDay, formatNumber, formatTime, i18n } from '@/shared/i18n'
import { joinDetails, toDateString } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Avatar, Column, FigureRow, IconTile, ListRow, RowGroup } from '@/shared/ui'
import type { CallDetailData } from '../api/callDetail'

const SYNC_TILES = {
  synced: { icon: 'cloud', tone: 'primary' },
  pending: { icon: 'upload-cloud', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'error' },
} as const

/** Includes the date of the check-out if the call was left open past midnight. */
function formatTimeRange({ callDate, checkInAt, checkOutAt }: Call): string {
  const isSameDate = toDateString(checkOutAt!) === toDateString(checkInAt)
  return i18n.t(isSameDate ? 'calls:detail.timeRange' : 'calls:detail.dateTimeRange', {
    day: formatDay(callDate),
    start: formatTime(checkInAt),
    endDate: formatDate(checkOutAt!),
    end: formatTime(checkOutAt!),
  })
}

function LocationRow({ call }: { call: Call }) {
  const { t } = useTranslation('calls')
  if (call.isLate) {
    return (
      <ListRow
        title={t('flags.late')}
        subtitle={t('detail.lateLocation')}
        leading={<IconTile icon='clock' tone='info' />}
      />
    )
  }
  const { label, icon, tone } = describeCheckIn(call)
  const accuracy =
    call.accuracyM === null
      ? undefined
      : t('detail.accuracy', { meters: formatNumber(Math.ceil(call.accuracyM)) })
  return <ListRow title={label} subtitle={accuracy} leading={<IconTile icon={icon} tone={tone} />} />
}

export function CallOverview({ call, repName, hasDoctorRecord }: CallDetailData) {
  const { t } = useTranslation(['calls', 'doctors'])
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const authorName = repName ?? t('detail.formerRep')
  const figures = [
    getDurationFigure(call),
    { value: t('figures.score', { score: call.feedbackScore }), label: t('figures.feedback') },
    getNextVisitFigure(call),
  ]
  return (
    <>
      <RowGroup>
        <ListRow
          title={call.doctorName}
          subtitle={joinDetails(
            call.doctorSpecialty,
            t('doctors:classLabel', { doctorClass: call.doctorClass }),
          )}
          leading={<DoctorAvatar doctor={{ name: call.doctorName, class: call.doctorClass }} />}
          hasChevron={hasDoctorRecord}
          onPress={
            hasDoctorRecord
              ? () => navigation.navigate('DoctorDetail', { doctorId: call.doctorId })
              : undefined
          }
        />
        <Column padding='md'>
          <FigureRow figures={figures} />
        </Column>
      </RowGroup>
      <RowGroup>
        <ListRow
          title={formatTimeRange(call)}
          subtitle={t(call.planId ? 'detail.planned' : 'detail.unplanned')}
          leading={<IconTile icon='calendar' />}
        />
        <LocationRow call={call} />
        {call.repId === user.id ? (
          <ListRow
            title={t(`syncState.${call.syncState}`)}
            subtitle={t(`detail.sync.${call.syncState}`)}
            leading={<IconTile {...SYNC_TILES[call.syncState]} />}
            hasChevron={call.syncState !== 'synced'}
            onPress={call.syncState === 'synced' ? undefined : () => navigation.navigate('Sync')}
          />
        ) : (
          <ListRow
            title={authorName}
            subtitle={t('detail.author')}
            leading={repName ? <Avatar name={repName} size={40} /> : <IconTile icon='user' tone='neutral' />}
          />
        )}
      </RowGroup>
    </>
  )
}
