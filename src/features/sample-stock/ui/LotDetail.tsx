import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { formatExpiry, LotBadge } from '@/entities/sample'
import { useCurrentUser } from '@/entities/session'
import { formatNumber } from '@/shared/i18n'
import { useToday } from '@/shared/lib'
import {
  Card,
  CardList,
  Column,
  Divider,
  EmptyState,
  FigureRow,
  Row,
  SegmentedControl,
  Text,
  useItemSheet,
} from '@/shared/ui'
import type { HolderBalance, LotDetailData } from '../api/lotDetail'
import type { StockLot } from '../api/stockLots'
import { HolderRow, MovementRow, RecipientRow } from './LotRows'
import { ReturnSheet } from './ReturnSheet'

const FIGURE_FIELDS = ['issuedQty', 'givenQty', 'returnedQty', 'balance'] as const
const SEGMENTS = ['recipients', 'balances', 'movements'] as const

function LotSummary({ lot }: { lot: StockLot }) {
  const { t } = useTranslation('samples')
  const today = useToday()
  return (
    lot.expiryDate !== null && (
      <Card>
        <Row gap='sm' justify='space-between' wrap>
          <Text variant='rowTitle'>{formatExpiry(lot.expiryDate)}</Text>
          <LotBadge lot={lot} date={today} />
        </Row>
        <Divider />
        <FigureRow
          figures={FIGURE_FIELDS.map(field => ({
            value: formatNumber(lot[field]),
            label: t(`lot.${field}`),
          }))}
        />
      </Card>
    )
  )
}

export function LotDetail({ detail, notices }: { detail: LotDetailData; notices: ReactNode }) {
  const { t } = useTranslation('samples')
  const isManager = useCurrentUser().role === 'manager'
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('recipients')
  const returnSheet = useItemSheet<HolderBalance>()
  const segments = SEGMENTS.filter(value => isManager || value !== 'balances')
  const doctorCount = new Set(detail.recipients.map(recipient => recipient.doctorId)).size
  const listProps = {
    hasFloatingButton: isManager,
    header: (
      <Column gap='md'>
        {notices}
        <LotSummary lot={detail.lot} />
        <SegmentedControl
          options={segments.map(value => ({ value, label: t(`lot.${value}.label`) }))}
          value={segment}
          onChange={setSegment}
        />
        {segment === 'recipients' && doctorCount > 0 && (
          <Text color='textSecondary'>{t('lot.doctorCount', { count: doctorCount })}</Text>
        )}
      </Column>
    ),
    emptyState: (
      <EmptyState
        icon='package'
        tone='neutral'
        title={t(`lot.${segment}.emptyTitle`)}
        message={t(`lot.${segment}.emptyMessage`)}
        isCompact
      />
    ),
  }

  function renderList() {
    switch (segment) {
      case 'recipients':
        return (
          <CardList
            {...listProps}
            items={detail.recipients}
            getKey={recipient => recipient.id}
            renderRow={recipient => <RecipientRow recipient={recipient} showsRep={isManager} />}
          />
        )
      case 'balances':
        return (
          <CardList
            {...listProps}
            items={detail.balances}
            getKey={holder => holder.repId}
            renderRow={holder => <HolderRow holder={holder} onReturn={() => returnSheet.open(holder)} />}
          />
        )
      case 'movements':
        return (
          <CardList
            {...listProps}
            items={detail.movements}
            getKey={movement => movement.id}
            renderRow={movement => <MovementRow movement={movement} />}
          />
        )
    }
  }

  return (
    <>
      {renderList()}
      {returnSheet.item && <ReturnSheet {...returnSheet.props} holder={returnSheet.item} />}
    </>
  )
}
